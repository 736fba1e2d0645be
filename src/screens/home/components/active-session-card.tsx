import { SummaryRowCard } from '@/components/buttons/summary-row-card';
import { IconBadge } from '@/components/primitives/badge';
import { MODE_ICONS } from '@/components/sessions/session-options';
import { selectIncludedPutts } from '@/domain';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { joinDetails } from '@/helpers/format-text';
import { openLivePutting } from '@/helpers/navigation';
import { useActivePutts } from '@/hooks/use-active-session';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';
import type { ActiveSession } from '@/storage/local-records';

export function ActiveSessionCard({ session }: { session: ActiveSession }) {
    const puttCount = selectIncludedPutts(useActivePutts()).length;
    const units = useUnits();
    return (
        <SummaryRowCard
            caption={t(session.isPaused ? 'home.sessionPaused' : 'home.sessionInProgress')}
            captionColor="accentText"
            title={formatModeAndTarget(session, units)}
            detail={joinDetails(t('counts.putts', { count: puttCount }), session.studentName)}
            leading={
                <IconBadge
                    icon={session.isPaused ? 'pause' : MODE_ICONS[session.mode]}
                    tone="accent"
                />
            }
            onPress={openLivePutting}
        />
    );
}
