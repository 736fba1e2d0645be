import { StyleSheet } from 'react-native-unistyles';

import { ScrollBody } from '@/components/layout/scroll-body';
import { StackScreen } from '@/components/layout/stack-screen';
import { Pill, PILL_GAP } from '@/components/primitives/pill';
import { Row } from '@/components/primitives/row';
import { DRILL_PUTT_COUNT, START_LINE_BANDS } from '@/domain';
import { useSessions } from '@/hooks/use-sessions';
import { t } from '@/locale';

import { DistanceDrillCard } from './components/distance-drill-card';
import { DrillCard } from './components/drill-card';

const START_LINE_TARGETS = START_LINE_BANDS.map(
    ({ limitDeg, score }) => `±${limitDeg}° · ${score}`,
);
const CONSISTENCY_TARGETS = [
    t('counts.putts', { count: DRILL_PUTT_COUNT }),
    t('drills.anyDistance'),
];

function FixedTargets({ titles }: { titles: string[] }) {
    return (
        <Row gap={PILL_GAP} isWrapping style={styles.targets}>
            {titles.map((title) => (
                <Pill key={title} title={title} />
            ))}
        </Row>
    );
}

export function DrillLibraryScreen() {
    const sessions = useSessions();
    return (
        <StackScreen title={t('drills.title')}>
            <ScrollBody>
                <DistanceDrillCard sessions={sessions} />
                <DrillCard mode="startLine" sessions={sessions}>
                    <FixedTargets titles={START_LINE_TARGETS} />
                </DrillCard>
                <DrillCard mode="consistency" sessions={sessions}>
                    <FixedTargets titles={CONSISTENCY_TARGETS} />
                </DrillCard>
            </ScrollBody>
        </StackScreen>
    );
}

const styles = StyleSheet.create({
    targets: { rowGap: PILL_GAP, paddingTop: 4 },
});
