import { router } from 'expo-router';

import { removeActiveSession, saveActiveSession } from '@/crud/sessions';
import type { ModeAndTarget } from '@/domain';
import { openSessionSetup } from '@/helpers/navigation';
import { useAccount } from '@/hooks/use-account';
import { useLocalWrite } from '@/hooks/use-local-write';
import type { ActiveSession } from '@/storage/local-records';

interface SessionActions {
    /** Opens Session Setup with `nextDrill` after saving, for the same golfer. */
    saveSession(nextDrill?: ModeAndTarget): void;
    discardSession(): void;
}

export function useSessionActions({ golferId, mode, planItemId }: ActiveSession): SessionActions {
    const account = useAccount();
    const attemptWrite = useLocalWrite();
    const studentId = golferId === account.storage.userId ? undefined : golferId;
    const leavePractice = () => router.dismissTo(studentId ? '/coach' : '/');

    return {
        saveSession(nextDrill) {
            if (!attemptWrite(() => saveActiveSession(account))) return;

            leavePractice();
            if (!nextDrill) return;

            const isNextRound = planItemId !== null && nextDrill.mode === mode;
            openSessionSetup({ ...nextDrill, studentId, ...(isNextRound && { planItemId }) });
        },
        discardSession() {
            if (attemptWrite(() => removeActiveSession(account))) leavePractice();
        },
    };
}
