import { describeEachApi } from './api-under-test';

describeEachApi((backend) => {
    it('creates a code of six unambiguous characters', async () => {
        const coach = await backend.createAccount('coach');

        const { code } = await coach.api.createInvite();

        expect(code).toMatch(/^[2-9A-HJKMNP-Z]{6}$/);
    });

    it('refuses to create a code for a golfer', async () => {
        const golfer = await backend.createAccount();

        const request = golfer.api.createInvite();

        await expect(request).rejects.toMatchObject({ code: 'coach_role_required', status: 403 });
    });

    it('activates the link when a code is redeemed', async () => {
        const { coach, golfer, link } = await backend.createLinkedAccounts();

        expect(link).toMatchObject({
            coachId: coach.user.id,
            coachDisplayName: 'Alex Reid',
            golferId: golfer.user.id,
            status: 'active',
        });
    });

    it('lists the active link for its golfer', async () => {
        const { golfer, link } = await backend.createLinkedAccounts();

        expect(await golfer.api.listCoachLinks()).toEqual([link]);
    });

    it('ignores case, spaces and hyphens in a code', async () => {
        const coach = await backend.createAccount('coach');
        const golfer = await backend.createAccount();
        const { code } = await coach.api.createInvite();

        const link = await golfer.api.redeemInvite(` ${[...code.toLowerCase()].join('-')} `);

        expect(link.coachId).toBe(coach.user.id);
    });

    it('refuses an unknown code', async () => {
        const golfer = await backend.createAccount();

        const request = golfer.api.redeemInvite('000000');

        await expect(request).rejects.toMatchObject({ code: 'invite_code_not_found', status: 404 });
    });

    it("refuses the caller's own code", async () => {
        const coach = await backend.createAccount('coach');
        const { code } = await coach.api.createInvite();

        const request = coach.api.redeemInvite(code);

        await expect(request).rejects.toMatchObject({ code: 'invite_code_own', status: 409 });
    });

    it('refuses a used code', async () => {
        const coach = await backend.createAccount('coach');
        const firstGolfer = await backend.createAccount();
        const secondGolfer = await backend.createAccount();
        const { code } = await coach.api.createInvite();
        await firstGolfer.api.redeemInvite(code);

        const request = secondGolfer.api.redeemInvite(code);

        await expect(request).rejects.toMatchObject({ code: 'invite_code_used', status: 409 });
    });

    it('refuses a second link', async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const { code } = await coach.api.createInvite();

        const request = golfer.api.redeemInvite(code);

        await expect(request).rejects.toMatchObject({ code: 'already_linked', status: 409 });
    });

    it('does not consume the code of a refused redemption', async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();
        const otherGolfer = await backend.createAccount();
        const { code } = await coach.api.createInvite();
        await expect(golfer.api.redeemInvite(code)).rejects.toThrow('already_linked');

        const link = await otherGolfer.api.redeemInvite(code);

        expect(link.status).toBe('active');
    });

    it('refuses a redemption after 10 failures', async () => {
        const { api } = await backend.createAccount();
        await Promise.allSettled(Array.from({ length: 10 }, () => api.redeemInvite('000000')));

        const request = api.redeemInvite('000000');

        await expect(request).rejects.toMatchObject({ code: 'too_many_attempts', status: 429 });
    });

    it.each(['coach', 'golfer'] as const)('lets the %s end the link', async (role) => {
        const accounts = await backend.createLinkedAccounts();

        await accounts[role].api.deleteCoachLink(accounts.link.id);

        expect(await accounts.golfer.api.listCoachLinks()).toEqual([]);
    });

    it('refuses to end a link for a stranger', async () => {
        const { link } = await backend.createLinkedAccounts();
        const stranger = await backend.createAccount();

        const request = stranger.api.deleteCoachLink(link.id);

        await expect(request).rejects.toMatchObject({ code: 'not_found', status: 404 });
    });

    it("ends the link when the coach's account is deleted", async () => {
        const { coach, golfer } = await backend.createLinkedAccounts();

        await coach.api.deleteUser();

        expect(await golfer.api.listCoachLinks()).toEqual([]);
    });
});
