import type { PropsWithChildren } from 'react';

import { t } from '@/locale';

import { StatusPanel } from '../feedback/status-panel';

export function NoSessions({ message, children }: PropsWithChildren<{ message: string }>) {
    return (
        <StatusPanel icon="history" isPositive title={t('history.emptyTitle')} message={message}>
            {children}
        </StatusPanel>
    );
}
