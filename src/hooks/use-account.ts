import { createContext } from 'react';

import type { Account } from '@/stores/account';

import { useRequiredContext } from './use-required-context';

export const AccountContext = createContext<Account | null>(null);

export function useAccount(): Account {
    return useRequiredContext(AccountContext, 'AccountContext');
}
