import type { UseQueryResult } from '@tanstack/react-query';

import { formatError } from '@/helpers/error-message';
import { t } from '@/locale';

import { EmptyState } from './empty-state';
import { ListSkeleton } from './list-skeleton';
import { Button } from '../buttons/button';
import { ScrollBody } from '../layout/scroll-body';

/** Stands in for a query without data: a skeleton while it loads, then its error and Retry. */
export function InlineQueryPlaceholder({ query }: { query: UseQueryResult }) {
    if (!query.error) return <ListSkeleton />;
    return (
        <EmptyState icon="cloudOff" title={t('requestFailed')} message={formatError(query.error)}>
            <Button
                title={t('actions.retry')}
                icon="refreshCw"
                variant="secondary"
                isCompact
                onPress={() => void query.refetch()}
            />
        </EmptyState>
    );
}

/** Takes the place of a screen's whole body. */
export function QueryPlaceholder({ query }: { query: UseQueryResult }) {
    return (
        <ScrollBody>
            <InlineQueryPlaceholder query={query} />
        </ScrollBody>
    );
}
