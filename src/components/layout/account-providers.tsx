import { QueryClientProvider } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';

import { AccountContext } from '@/hooks/use-account';
import { WriteFailureContext } from '@/hooks/use-local-write';
import { useSheet } from '@/hooks/use-sheet';
import { t } from '@/locale';
import type { Account } from '@/stores/account';

import { Button } from '../buttons/button';
import { Sheet } from '../overlays/sheet';
import { SheetHost } from '../overlays/sheet-host';
import { Text } from '../primitives/text';

function WriteFailureSheet({ onClose }: { onClose(): void }) {
    return (
        <Sheet title={t('writeFailure.title')} onClose={onClose}>
            <Text color="textSecondary">{t('writeFailure.message')}</Text>
            <Button title={t('actions.close')} onPress={onClose} />
        </Sheet>
    );
}

/** Sheets render in a portal at `SheetHost`, so it must be inside every context that they use. */
export function AccountProviders({ account, children }: PropsWithChildren<{ account: Account }>) {
    const { isOpen, openSheet, closeSheet } = useSheet();
    return (
        <AccountContext value={account}>
            <QueryClientProvider client={account.queryClient}>
                <WriteFailureContext value={openSheet}>
                    <SheetHost>
                        {children}
                        {isOpen && <WriteFailureSheet onClose={closeSheet} />}
                    </SheetHost>
                </WriteFailureContext>
            </QueryClientProvider>
        </AccountContext>
    );
}
