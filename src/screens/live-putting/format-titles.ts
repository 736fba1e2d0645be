import { type ModeAndTarget, ON_LINE_LIMIT_DEG, type Putt, type Units } from '@/domain';
import { formatTarget } from '@/helpers/format-measurements';
import { t } from '@/locale';

export function formatToggleTitle(putt: Putt): string {
    return t(putt.excluded ? 'putt.restorePutt' : 'putt.markMishit');
}

export function formatLiveTitle({ mode, targetDistanceM }: ModeAndTarget, units: Units): string {
    if (targetDistanceM !== null) {
        return t('live.target', { target: formatTarget(targetDistanceM, units) });
    }
    if (mode === 'startLine') return t('live.target', { target: `±${ON_LINE_LIMIT_DEG}°` });
    return t(mode === 'consistency' ? 'live.samePace' : 'modes.free');
}
