import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { Divider } from '@/components/primitives/divider';
import { Figure, QuantityText } from '@/components/primitives/figure';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import type { Putt, Units } from '@/domain';
import type { Quantity } from '@/helpers/format-measurements';
import { getPuttQuantities, PUTT_READINGS } from '@/helpers/format-sessions';
import { NO_VALUE } from '@/helpers/format-text';
import { useActivePutts } from '@/hooks/use-active-session';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { useUnits } from '@/hooks/use-signed-in-user';
import { t } from '@/locale';
import type { ActiveSession } from '@/storage/local-records';

import { describeLeadReading, getLeadQuantity, LEAD_READINGS } from '../lead-reading';
import { ScoreDisc } from './score-disc';

function getHeadline(
    putts: readonly Putt[],
    session: ActiveSession,
    units: Units,
): { quantity: Quantity; caption: string } {
    if (session.isPaused)
        return { quantity: { value: t('live.pausedTitle') }, caption: t('live.pausedMessage') };

    const putt = putts.at(-1);
    if (!putt)
        return { quantity: { value: t('live.waitingTitle') }, caption: t('live.waitingMessage') };
    return {
        quantity: getLeadQuantity(putt, session.mode, units),
        caption: describeLeadReading(putt, putts.slice(0, -1), session, units),
    };
}

export function LatestPuttCard({ session }: { session: ActiveSession }) {
    const putts = useActivePutts();
    const units = useUnits();
    const isSmallScreen = useIsSmallScreen();
    const { mode } = session;
    const putt = putts.at(-1);
    const headline = getHeadline(putts, session, units);
    const quantities = putt && getPuttQuantities(putt, units);
    const otherReadings = PUTT_READINGS.filter((reading) => reading !== LEAD_READINGS[mode]);

    return (
        <View testID="latest-putt" style={styles.card(isSmallScreen)}>
            <Row gap={4}>
                <Fill>
                    <QuantityText
                        quantity={headline.quantity}
                        variant={isSmallScreen ? 'display' : 'liveValue'}
                        unitVariant={isSmallScreen ? 'section' : 'title'}
                        color="onAccent"
                    />
                    <Text variant="rowTitle" color="onAccent">
                        {headline.caption}
                    </Text>
                </Fill>
                {!session.isPaused && <ScoreDisc putts={putts} mode={mode} />}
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
