import { StyleSheet } from 'react-native-unistyles';

import { calculatePuttStatistics, type Putt, type Session } from '@/domain';
import { t } from '@/locale';

import { AdviceCards } from './advice-cards';
import type { DrillAction } from './drill-button';
import { type ReportedSession, SessionHeadline } from './session-headline';
import { AveragesCard, DispersionCard, KeyFigures } from './statistics-cards';
import { GreenPlot } from '../charts/green-plot';
import { Card } from '../primitives/card';
import { Text } from '../primitives/text';

const PLOT_HEIGHT = 236;

interface SessionReportProps extends DrillAction {
    session: ReportedSession;
    putts: readonly Putt[];
    /** The saved sessions that the score is compared with. */
    golferSessions: readonly Session[];
}

export function SessionReport({
    session,
    putts,
    golferSessions,
    ...drillAction
}: SessionReportProps) {
    const puttStatistics = calculatePuttStatistics(putts);
    return (
        <>
            <SessionHeadline session={session} golferSessions={golferSessions} />
            <KeyFigures session={session} puttStatistics={puttStatistics} />
            <GreenPlot
                putts={putts}
                targetDistanceM={session.targetDistanceM}
                emphasis="spread"
                height={PLOT_HEIGHT}
            />
            <AdviceCards session={session} {...drillAction} />
            <AveragesCard session={session} puttStatistics={puttStatistics} />
            <DispersionCard session={session} puttStatistics={puttStatistics} />
            {session.note !== '' && (
                <Card style={styles.note}>
                    <Text variant="label" color="textSecondary">
                        {t('sessionDetail.note')}
                    </Text>
                    <Text selectable>{session.note}</Text>
                </Card>
            )}
        </>
    );
}

const styles = StyleSheet.create({
    note: { gap: 4 },
});
