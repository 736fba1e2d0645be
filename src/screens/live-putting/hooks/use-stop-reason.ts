import { useStore } from 'zustand';

import { getStopReason, type SessionMode } from '@/domain';
import { useAccount } from '@/hooks/use-account';

/** Unlike `useActivePutts`, this does not render the caller again for every putt. */
export function useStopReason(mode: SessionMode): ReturnType<typeof getStopReason> {
    return useStore(useAccount().storage.activePutts.store, (putts) => getStopReason(putts, mode));
}
