import { useStore } from 'zustand';

import { getStopReason, type SessionMode } from '@/domain';
import { useAccount } from '@/hooks/use-account';

/** Re-renders the caller only when the stop reason changes, not for every putt. */
export function useStopReason(mode: SessionMode): ReturnType<typeof getStopReason> {
    return useStore(useAccount().storage.activePutts.store, (putts) => getStopReason(putts, mode));
}
