import { getStartTimestamp } from '@/domain';
import { createSession, createStudent } from '@test/factories';

import { describeActivity } from './student-activity';

const TODAY = '2027-01-08';

function describeLastSession(date: string, weekSessionCount: number) {
    const lastSession = createSession({ startedAt: getStartTimestamp(date) });
    return describeActivity(createStudent({ lastSession, weekSessionCount }), TODAY);
}

it('returns the link date of a student without sessions', () => {
    const student = createStudent({ linkedAt: getStartTimestamp('2027-01-07') });

    expect(describeActivity(student, TODAY)).toEqual({
        text: 'Joined yesterday',
        isInactive: false,
    });
});

it("gives the last practice day and this week's session count", () => {
    expect(describeLastSession('2027-01-04', 2).text).toBe('Practised Monday · 2 this week');
});

it('leaves out a session count that was stored last week', () => {
    expect(describeLastSession('2027-01-03', 4).text).toBe('Practised Sunday');
});

it('counts a student as active after six days', () => {
    expect(describeLastSession('2027-01-02', 0).isInactive).toBe(false);
});

it('counts a student as inactive after seven days', () => {
    expect(describeLastSession('2027-01-01', 0)).toEqual({
        text: 'Last practised 7 days ago',
        isInactive: true,
    });
});
