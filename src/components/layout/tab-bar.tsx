import type { BottomTabBarProps } from 'expo-router/js-tabs';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';

import { Icon } from '../primitives/icon';
import { Text } from '../primitives/text';
import { Touchable } from '../primitives/touchable';

const TABS = [
    { routeName: 'index', title: t('tabs.home'), icon: 'house' },
    { routeName: 'history', title: t('tabs.history'), icon: 'history' },
    { routeName: 'progress', title: t('tabs.progress'), icon: 'chartLine' },
    { routeName: 'coach', title: t('tabs.coach'), icon: 'users' },
    { routeName: 'profile', title: t('tabs.profile'), icon: 'circleUserRound' },
] as const;

export function TabBar({ state, navigation, insets }: BottomTabBarProps) {
    const selectedRouteName = state.routes[state.index]?.name;
    const availableTabs = TABS.filter((tab) => state.routeNames.includes(tab.routeName));
    return (
        <View role="tablist" style={styles.bar(insets.bottom)}>
            {availableTabs.map(({ routeName, title, icon }) => {
                const isSelected = routeName === selectedRouteName;
                const color = isSelected ? 'textPrimary' : 'textSecondary';
                return (
                    <Touchable
                        key={routeName}
                        role="tab"
                        label={title}
                        aria-selected={isSelected}
                        onPress={() => navigation.navigate(routeName)}
                        style={styles.tab}
                    >
                        <Icon name={icon} color={color} size={22} />
                        <Text
                            variant={isSelected ? 'labelStrong' : 'label'}
                            color={color}
                            allowFontScaling={false}
                        >
                            {title}
                        </Text>
                    </Touchable>
                );
            })}
        </View>
    );
}

const styles = StyleSheet.create((theme) => ({
    bar: (bottomInset: number) => ({
        flexDirection: 'row',
        paddingBottom: Math.max(bottomInset, theme.spacing.smallGap),
        borderTopLeftRadius: 16,
        borderTopRightRadius: 16,
        borderTopWidth: 1,
        borderColor: theme.colors.tabBarBorder,
        backgroundColor: theme.colors.tabBar,
    }),
    tab: { flex: 1, alignItems: 'center', gap: 3, paddingTop: 10 },
}));
