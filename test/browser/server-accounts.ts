import { randomUUID } from 'node:crypto';

import type { LoginRequest, SignUpRequest } from '@/api/api-client';
import { createHttpApiClient } from '@/api/http-api-client';
import { type DemoAccount, linkStudent, openDemoAccount } from '@dev/demo/demo-account';
import { loadDemoData } from '@dev/demo/load-demo-data';
import { DEMO_PASSWORD } from '@dev/demo/logins';

export type ServerAccount = DemoAccount & LoginRequest;

/** Prepares accounts on the real server, through its API. */
export class ServerAccounts {
    constructor(private readonly apiUrl: string) {}

    private readonly createApiClient = (token: string | null) =>
        createHttpApiClient(this.apiUrl, token);

    async createAccount(overrides: Partial<SignUpRequest> = {}): Promise<ServerAccount> {
        const email = `${randomUUID().slice(0, 8)}@example.com`;
        const profile = { email, displayName: 'Sam Carter', role: 'golfer' as const, ...overrides };
        const account = await openDemoAccount(this.createApiClient, profile);
        return { ...account, email: profile.email, password: DEMO_PASSWORD };
    }

    createCoach(displayName = 'Alex Reid'): Promise<ServerAccount> {
        return this.createAccount({ displayName, role: 'coach' });
    }

    async createStudent(
        coach: ServerAccount,
        overrides?: Partial<SignUpRequest>,
    ): Promise<ServerAccount> {
        const student = await this.createAccount(overrides);
        await linkStudent(coach, student);
        return student;
    }

    loadDemoAccounts(): Promise<void> {
        return loadDemoData(this.createApiClient);
    }
}

export async function unlinkFromCoach(student: ServerAccount): Promise<void> {
    const links = await student.api.listCoachLinks();
    await Promise.all(links.map((link) => student.api.deleteCoachLink(link.id)));
}
