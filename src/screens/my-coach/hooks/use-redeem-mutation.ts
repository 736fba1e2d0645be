import { useMutation, type UseMutationResult } from '@tanstack/react-query';

import type { CoachLink } from '@/domain';
import { useAccount } from '@/hooks/use-account';

export function useRedeemMutation(): UseMutationResult<CoachLink, Error, string> {
    const { api, queries, queryClient } = useAccount();
    return useMutation({
        mutationFn: (code: string) => api.redeemInvite(code),
        onSuccess: (link) => queryClient.setQueryData(queries.coachLinks.queryKey, [link]),
        // Another device, or a request that timed out, can have created a link.
        onError: () => void queryClient.invalidateQueries(queries.coachLinks),
    });
}
