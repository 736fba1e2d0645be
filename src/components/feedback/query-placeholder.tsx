import type { UseQueryResult } from '@tanstack/react-query';

import { formatError } from '@/helpers/error-message';
import { t } from '@/locale';

import { ListSkeleton } from './list-skeleton';
import { StatusPanel } from './status-panel';
import { Button } from '../buttons/button';
import { ScrollBody } from '../layout/scroll-body';

/** Renders the loading or error state of a `query` that has no data. */
export function InlineQueryPlaceholder({ query }: { query: UseQueryResult }) {
    if (!query.error) return <ListSkeleton />;
    return (
        <StatusPanel icon="cloudOff" title={t('requestFailed')} message={formatError(query.error)}>
            <Button
                title={t('actions.retry')}
                icon="refreshCw"
                variant="secondary"
                isCompact
                onPress={() => void query.refetch()}
            />
        </StatusPanel>
    );
}

export function QueryPlaceholder({ query }: { query: UseQueryResult }) {
    return (
        <ScrollBody>
            <InlineQueryPlaceholder query={query} />
        </ScrollBody>
    );
}
