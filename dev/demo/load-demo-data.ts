import type { ApiClient } from '@/api/api-client';
import { getErrorCode } from '@/api/api-error';
import type { Services } from '@/services/services';

import { linkStudent, openDemoAccount } from './demo-account';
import { DEMO_STUDENTS } from './demo-students';
import { DEMO_COACH, DEMO_PASSWORD } from './logins';

/** Created last, so it marks a finished load even after the other accounts are deleted. */
const MARKER_LOGIN = { email: 'demo-data-loaded@example.com', password: DEMO_PASSWORD };

async function isDemoDataLoaded(anonymousApi: ApiClient): Promise<boolean> {
    try {
        await anonymousApi.logIn(MARKER_LOGIN);
        return true;
    } catch (error) {
        if (getErrorCode(error) === 'invalid_credentials') return false;
        throw error;
    }
}

/** Loads the demo accounts once. After an interrupted load, it adds what is missing. */
export async function loadDemoData(createApiClient: Services['createApiClient']): Promise<void> {
    const anonymousApi = createApiClient(null);
    if (await isDemoDataLoaded(anonymousApi)) return;

    const coach = await openDemoAccount(createApiClient, {
        email: DEMO_COACH.email,
        displayName: 'Alex Reid',
        role: 'coach',
    });
    for (const { loadPractice, ...profile } of DEMO_STUDENTS) {
        const student = await openDemoAccount(createApiClient, { ...profile, role: 'golfer' });
        await linkStudent(coach, student);
        await loadPractice?.(coach, student);
    }
    await anonymousApi.signUp({ ...MARKER_LOGIN, displayName: 'Demo data marker', role: 'golfer' });
}
