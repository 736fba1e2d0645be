import { ActivityIndicator } from 'react-native';
import { useUnistyles } from 'react-native-unistyles';

import { RowCard } from '@/components/buttons/row-card';
import { IconBadge } from '@/components/primitives/badge';
import { Chevron } from '@/components/primitives/chevron';
import { Icon } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { isBatteryLow } from '@/domain';
import { formatBattery } from '@/helpers/format-measurements';
import { joinPhrases } from '@/helpers/format-text';
import { t } from '@/locale';
import type { DiscoveredBall } from '@/services/ball/ball-transport';

const STRONG_RSSI_DBM = -65;
const FAIR_RSSI_DBM = -80;
const FULL_BATTERY_ICON_PCT = 60;
const SIGNAL_ICONS = { strong: 'signal', fair: 'signalMedium', weak: 'signalLow' } as const;

function classifySignal(rssi: number | null): keyof typeof SIGNAL_ICONS {
    if (rssi === null || rssi < FAIR_RSSI_DBM) return 'weak';
    return rssi >= STRONG_RSSI_DBM ? 'strong' : 'fair';
}

function selectBatteryIcon(batteryPct: number | null) {
    if (batteryPct === null) return 'battery';
    if (isBatteryLow(batteryPct)) return 'batteryLow';
    return batteryPct >= FULL_BATTERY_ICON_PCT ? 'batteryFull' : 'batteryMedium';
}

interface DiscoveredBallCardProps {
    ball: DiscoveredBall;
    isConnecting: boolean;
    isDisabled: boolean;
    onPress(): void;
}

export function DiscoveredBallCard({
    ball,
    isConnecting,
    isDisabled,
    onPress,
}: DiscoveredBallCardProps) {
    const { colors } = useUnistyles().theme;
    const name = ball.name ?? t('ball.unnamed');
    const signal = classifySignal(ball.rssi);
    const signalText = t(`pairing.signal.${signal}`);
    const level = formatBattery(ball.batteryPct);
    const batteryColor = isBatteryLow(ball.batteryPct) ? 'warning' : 'textPrimary';

    return (
        <RowCard
            label={joinPhrases(name, signalText, t('ball.batteryLabel', { level }))}
            disabled={isDisabled}
            leading={<IconBadge icon={SIGNAL_ICONS[signal]} />}
            trailing={
                <Row gap={6}>
                    <Icon name={selectBatteryIcon(ball.batteryPct)} color={batteryColor} />
                    <Text variant="captionStrong" color={batteryColor}>
                        {level}
                    </Text>
                    {isConnecting ? <ActivityIndicator color={colors.accentText} /> : <Chevron />}
                </Row>
            }
            onPress={onPress}
        >
            <Text variant="rowTitle" numberOfLines={2}>
                {name}
            </Text>
            <Text variant="caption" color="textSecondary">
                {signalText}
            </Text>
        </RowCard>
    );
}
