import { EmptyState } from '@/components/feedback/empty-state';
import { t } from '@/locale';

export function NoPlans({ message }: { message: string }) {
    return (
        <EmptyState
            icon="clipboardList"
            isPositive
            title={t('plans.emptyTitle')}
            message={message}
        />
    );
}
