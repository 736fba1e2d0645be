import { router } from 'expo-router';
import { useState } from 'react';

import { removeActiveSession, saveActiveSession } from '@/crud/sessions';
import type { Exercise } from '@/domain';
import { openSessionSetup } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useServices } from '@/hooks/use-services';
import { reportFailure } from '@/services/crash-reporter';
import type { ActiveSession } from '@/storage/local-records';

interface SessionActions {
    hasSaveFailed: boolean;
    /** Opens Session Setup with `nextDrill` after saving, for the same golfer. */
    saveSession(nextDrill?: Exercise): void;
    discardSession(): void;
}

export function useSessionActions({ golferId }: ActiveSession): SessionActions {
    const account = useAccount();
    const { crashReporter } = useServices();
    const [hasSaveFailed, setHasSaveFailed] = useState(false);
    const studentId = golferId === account.storage.userId ? undefined : golferId;
    const leavePractice = () => router.dismissTo(studentId ? '/coach' : '/');

    return {
        hasSaveFailed,
        saveSession(nextDrill) {
            try {
                saveActiveSession(account);
            } catch (error) {
                reportFailure(crashReporter, 'storage', error);
                setHasSaveFailed(true);
                return;
            }
            leavePractice();
            if (nextDrill) openSessionSetup({ ...nextDrill, studentId });
        },
        discardSession() {
            removeActiveSession(account);
            leavePractice();
        },
    };
}
