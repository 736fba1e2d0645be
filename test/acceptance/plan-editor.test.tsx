import { screen } from '@testing-library/react-native';

import { setUpCoachPhone } from '@test/coaching-setup';
import { createPutts } from '@test/factories';
import { installFakeClock, launchApp } from '@test/test-app';
import { createTestUser } from '@test/test-user';
import { enterText, pickDate, pressButton, selectOption } from '@test/user-actions';

beforeEach(installFakeClock);

/** Opens a new plan for Kim Lee, who has none. The coach's other student has "Lag putting". */
async function openPlanEditor() {
    const { coach, phone } = await setUpCoachPhone();
    const student = await createTestUser(phone.device.fakeApi, { displayName: 'Kim Lee' });
    await coach.linkStudent(student);
    await student.uploadSession({ putts: createPutts([{ startLineDeg: 2 }]) });
    await launchApp(phone, `/students/${student.id}`);
    await pressButton('New plan');
    return { student, ...phone.device };
}

async function addDrill(drillName: string) {
    await pressButton('Add a drill');
    await selectOption(drillName);
    await pressButton('Add to plan');
}

async function writeDraft() {
    const fixture = await openPlanEditor();
    await enterText('Title', 'Short putts');
    await addDrill('Start line');
    return fixture;
}

describe('the draft', () => {
    it('needs a title and a drill', async () => {
        await openPlanEditor();

        await pressButton('Save and send');

        expect(screen.getByText('Give the plan a title.')).toBeOnTheScreen();
        expect(screen.getByText('Add at least one drill.')).toBeOnTheScreen();
    });

    it('sends the target, reps and due date of an item', async () => {
        const { student, services } = await openPlanEditor();
        await enterText('Title', 'Long putts');
        await pressButton('Add a drill');
        await enterText('Target', '7,5');
        await pressButton('Increase Reps');
        await selectOption('Pick a date');
        await pickDate(services, '2027-01-20');
        await pressButton('Add to plan');

        await pressButton('Save and send');

        const expectedItem = {
            mode: 'distance',
            targetDistanceM: 7.5,
            reps: 3,
            dueDate: '2027-01-20',
        };
        expect(await student.api.listPlans()).toMatchObject([{ items: [expectedItem] }]);
    });

    it('refuses more than 20 reps', async () => {
        await openPlanEditor();
        await pressButton('Add a drill');

        await enterText('Reps', '21');
        await pressButton('Add to plan');

        expect(screen.getByRole('alert')).toHaveTextContent('Enter a number from 1 to 20.');
    });

    it('replaces an edited item', async () => {
        await writeDraft();

        await pressButton(/^Edit Start line/);
        await enterText('Reps', '5');
        await selectOption('Tomorrow');
        await pressButton('Update drill');

        expect(screen.getByLabelText(/^Edit /)).toHaveAccessibleName(
            'Edit Start line, 5 rounds · due Sat 9 Jan',
        );
    });

    it('keeps the other items when one is removed', async () => {
        await writeDraft();
        await addDrill('Consistency');

        await pressButton('Remove Start line');

        expect(screen.getByLabelText(/^Edit /)).toHaveAccessibleName('Edit Consistency, 2 rounds');
    });

    it("starts from the student's recent advice", async () => {
        await openPlanEditor();

        await pressButton('Suggested by recent advice, Start line');

        expect(
            screen.getByLabelText('Edit Start line, 2 rounds · due Fri 15 Jan'),
        ).toBeOnTheScreen();
    });

    it("starts from a copy of another student's plan", async () => {
        const { student } = await openPlanEditor();

        await pressButton(/Copy a plan/);
        await selectOption('Lag putting, Jo Park · 1 drill');
        await pressButton('Save and send');

        expect(await student.api.listPlans()).toMatchObject([
            { title: 'Lag putting', items: [{ targetDistanceM: 3 }] },
        ]);
    });
});

describe('Save and send', () => {
    it("shows the plan among the student's plans", async () => {
        await writeDraft();

        await pressButton('Save and send');

        expect(screen.getByRole('heading', { name: 'Short putts' })).toBeOnTheScreen();
        expect(screen.queryByText('Lag putting')).not.toBeOnTheScreen();
    });

    it('keeps the draft when there is no connection', async () => {
        const { network } = await writeDraft();
        network.goOffline();

        await pressButton('Save and send');

        expect(screen.getByRole('alert')).toHaveTextContent(/^No connection.*draft is still here/);
        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Short putts');
        expect(screen.getByLabelText(/^Edit Start line/)).toBeOnTheScreen();
    });

    it.each([
        ['unchanged', 'Short putts'],
        ['edited', 'Holing out'],
    ])(
        'leaves one plan when a draft is sent again %s after a lost response',
        async (_state, title) => {
            const { student, network } = await writeDraft();
            network.dropNextResponse('createPlan');
            await pressButton('Save and send');

            await enterText('Title', title);
            await pressButton('Save and send');

            expect(await student.api.listPlans()).toMatchObject([{ title }]);
        },
    );

    it('shows a message when the student has unlinked meanwhile', async () => {
        const { student } = await writeDraft();
        const [link] = await student.api.listCoachLinks();
        await student.api.deleteCoachLink(link?.id ?? '');

        await pressButton('Save and send');

        expect(screen.getByText('This link has ended')).toBeOnTheScreen();
    });

    it('can be undone by deleting the plan', async () => {
        const { student } = await writeDraft();
        await pressButton('Save and send');

        await pressButton('Delete plan');
        await pressButton('Delete for good');

        expect(screen.getByText('No plans yet')).toBeOnTheScreen();
        expect(await student.api.listPlans()).toEqual([]);
    });
});

describe('Close', () => {
    it('closes an unchanged draft without a confirmation', async () => {
        await openPlanEditor();

        await pressButton('Close');

        expect(screen.getByRole('heading', { name: 'Kim Lee' })).toBeOnTheScreen();
    });

    it('keeps a changed draft on "Keep editing"', async () => {
        await writeDraft();

        await pressButton('Close');
        await pressButton('Keep editing');

        expect(screen.getByLabelText('Title')).toHaveDisplayValue('Short putts');
    });

    it('drops a changed draft on "Discard"', async () => {
        await writeDraft();

        await pressButton('Close');
        await pressButton('Discard');

        expect(screen.getByRole('heading', { name: 'Kim Lee' })).toBeOnTheScreen();
    });

    it('requires confirmation after a failed save', async () => {
        const { network } = await writeDraft();
        network.goOffline();
        await pressButton('Save and send');

        await pressButton('Close');

        expect(screen.getByText('Discard your changes?')).toBeOnTheScreen();
    });
});
