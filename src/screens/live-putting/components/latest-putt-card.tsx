import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Divider } from '@/components/primitives/divider';
import { Figure, QuantityText } from '@/components/primitives/figure';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import type { ModeAndTarget } from '@/domain';
import { getPuttQuantities, PUTT_READINGS } from '@/helpers/format-sessions';
import { NO_VALUE } from '@/helpers/format-text';
import { useActivePutts } from '@/hooks/use-active-session';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';

import { describeLeadReading, getLeadQuantity, LEAD_READINGS } from '../lead-reading';
import { ScoreDisc } from './score-disc';

export function LatestPuttCard({ session }: { session: ModeAndTarget }) {
    const putts = useActivePutts();
    const units = useUnits();
    const isSmallScreen = useIsSmallScreen();
    const { mode } = session;
    const putt = putts.at(-1);
    const quantities = putt && getPuttQuantities(putt, units);
    const otherReadings = PUTT_READINGS.filter((reading) => reading !== LEAD_READINGS[mode]);

    return (
        <View testID="latest-putt" style={styles.card(isSmallScreen)}>
            <Row gap={4}>
                <Fill>
                    <QuantityText
                        quantity={
                            putt
                                ? getLeadQuantity(putt, mode, units)
                                : { value: t('live.waitingTitle') }
                        }
                        variant={isSmallScreen ? 'display' : 'liveValue'}
                        unitVariant={isSmallScreen ? 'section' : 'title'}
                        color="onAccent"
                    />
                    <Text variant="rowTitle" color="onAccent">
                        {putt
                            ? describeLeadReading(putt, putts.slice(0, -1), session, units)
                            : t('live.waitingMessage')}
                    </Text>
                </Fill>
                <ScoreDisc putts={putts} mode={mode} />
            </Row>
            <Divider color="accentRaised" />
            <Row gap={6} isWrapping style={styles.readings}>
                {otherReadings.map((reading) => (
                    <Figure
                        key={reading}
                        label={t(`putt.${reading}`)}
                        color="onAccent"
                        {...(quantities?.[reading] ?? { value: NO_VALUE })}
                    />
                ))}
            </Row>
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: (isSmallScreen: boolean) => ({
        gap: isSmallScreen ? 6 : theme.spacing.gap,
        paddingHorizontal: isSmallScreen ? theme.spacing.page : theme.spacing.card,
        paddingBottom: theme.spacing.page,
    }),
    readings: { justifyContent: 'space-between', alignItems: 'flex-start' },
}));
