import { StatusPanel } from '@/components/feedback/status-panel';
import { t } from '@/locale';

export function NoPlans({ message }: { message: string }) {
    return (
        <StatusPanel
            icon="clipboardList"
            isPositive
            title={t('plans.emptyTitle')}
            message={message}
        />
    );
}
