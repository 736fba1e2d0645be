import { useState } from 'react';

import { RestoreBanner } from '@/components/feedback/sync-banners';
import { ScrollBody } from '@/components/layout/scroll-body';
import { TabScreen } from '@/components/layout/tab-screen';
import { TrendCards } from '@/components/progress/trend-cards';
import { TrendFilter } from '@/components/progress/trend-filter';
import type { SessionFilter } from '@/domain';
import { useSessions } from '@/hooks/use-sessions';
import { t } from '@/locale';

export function ProgressScreen() {
    const sessions = useSessions();
    const [filter, setFilter] = useState<SessionFilter>({});
    return (
        <TabScreen
            title={t('tabs.progress')}
            action={<TrendFilter filter={filter} onChange={setFilter} />}
        >
            <ScrollBody>
                <RestoreBanner sessionCount={sessions.length} />
                <TrendCards sessions={sessions} filter={filter} />
            </ScrollBody>
        </TabScreen>
    );
}
