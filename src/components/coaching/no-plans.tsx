import { t } from '@/locale';

import { StatusPanel } from '../feedback/status-panel';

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
