import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { BallStatus } from '@/hooks/use-ball';

import { Icon } from '../primitives/icon';

export const BALL_STATUS_COLORS = {
    connected: 'textPrimary',
    connecting: 'textSecondary',
    disconnected: 'textSecondary',
    lowBattery: 'warning',
} as const;

const BALL_STATUS_ICONS = {
    connecting: 'bluetoothSearching',
    disconnected: 'bluetoothOff',
    lowBattery: 'batteryLow',
} as const;

export function BallStatusIcon({ status }: { status: BallStatus }) {
    if (status === 'connected') return <View style={styles.dot} />;
    return <Icon name={BALL_STATUS_ICONS[status]} color={BALL_STATUS_COLORS[status]} size={16} />;
}

const styles = StyleSheet.create((theme) => ({
    dot: { width: 8, height: 8, borderRadius: 4, backgroundColor: theme.colors.accentText },
}));
