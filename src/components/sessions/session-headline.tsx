import { StyleSheet } from 'react-native-unistyles';

import { compareWithEarlierDrills, type Session } from '@/domain';
import type { AdvisedSession } from '@/helpers/explain-advice';
import { formatModeAndTarget } from '@/helpers/format-sessions';
import { joinDetails } from '@/helpers/format-text';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { ScoreRing } from '../charts/score-ring';
import { Icon } from '../primitives/icon';
import { Fill, Row } from '../primitives/row';
import { Text } from '../primitives/text';

/** The fields that a saved session shares with one that is about to be saved. */
export type ReportedSession = AdvisedSession & Pick<Session, 'startedAt' | 'surface' | 'note'>;

function ScoreChange({ change }: { change: number }) {
    const count = Math.abs(change);
    const text = t(change > 0 ? 'summary.scoreUp' : 'summary.scoreDown', { count });
    return (
        <Text variant="captionStrong" color={change > 0 ? 'accentText' : 'textSecondary'}>
            {change === 0 ? t('summary.scoreSame') : text}
        </Text>
    );
}

interface SessionHeadlineProps {
    session: ReportedSession;
    golferSessions: readonly Session[];
}

export function SessionHeadline({ session, golferSessions }: SessionHeadlineProps) {
    const units = useUnits();
    const isSmallScreen = useIsSmallScreen();
    const { scoreChange, isPersonalBest } = compareWithEarlierDrills(session, golferSessions);
    const conditions = joinDetails(
        t('counts.putts', { count: session.puttCount }),
        t('summary.stimp', { stimp: session.stimp }),
        t(`surfaces.${session.surface}`),
    );
    return (
        <Row style={styles.headline}>
            <Fill style={styles.text}>
                <Text variant="caption" color="textSecondary">
                    {conditions}
                </Text>
                <Text role="heading" variant={isSmallScreen ? 'section' : 'title'}>
                    {formatModeAndTarget(session, units)}
                </Text>
                {isPersonalBest && (
                    <Row gap={6}>
                        <Icon name="trophy" color="accentText" size={16} />
                        <Text variant="captionStrong" color="accentText">
                            {t('summary.personalBest')}
                        </Text>
                    </Row>
                )}
                {scoreChange !== null && <ScoreChange change={scoreChange} />}
                {session.mode !== 'free' && session.score === null && (
                    <Text variant="captionStrong" color="warning">
                        {t('summary.endedEarly')}
                    </Text>
                )}
            </Fill>
            {session.score !== null && <ScoreRing score={session.score} />}
        </Row>
    );
}

const styles = StyleSheet.create({
    headline: { paddingHorizontal: 4 },
    text: { gap: 3 },
});
