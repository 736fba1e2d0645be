import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { IconBadge } from '@/components/primitives/badge';
import { Card } from '@/components/primitives/card';
import { Chevron } from '@/components/primitives/chevron';
import { Fill, Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { Touchable } from '@/components/primitives/touchable';
import { MODE_ICONS } from '@/components/sessions/session-options';
import { type DrillMode, findBestScore, type Session } from '@/domain';
import { joinPhrases, NO_VALUE } from '@/helpers/format-text';
import { openSessionSetup } from '@/helpers/navigation';
import { useIsSmallScreen } from '@/hooks/use-is-small-screen';
import { t } from '@/locale';

interface DrillCardProps {
    mode: DrillMode;
    targetDistanceM?: number;
    sessions: Session[];
}

/** `children` are the drill's target settings. */
export function DrillCard({
    mode,
    targetDistanceM,
    sessions,
    children,
}: PropsWithChildren<DrillCardProps>) {
    const isSmallScreen = useIsSmallScreen();
    const bestScore = findBestScore(sessions, mode);
    const scoreCaption = t(bestScore === null ? 'drills.noScore' : 'drills.yourBest');
    const rules = t(`drills.rules.${mode}`);
    return (
        <Card style={styles.card}>
            <Touchable
                label={joinPhrases(t(`drills.names.${mode}`), scoreCaption, bestScore?.toString())}
                accessibilityHint={rules}
                onPress={() => openSessionSetup({ mode, targetDistanceM })}
                style={styles.summary}
            >
                <Row>
                    <IconBadge icon={MODE_ICONS[mode]} tone="accent" />
                    <Fill>
                        <Row gap={2}>
                            <Text
                                variant={isSmallScreen ? 'rowTitle' : 'section'}
                                allowFontScaling={false}
                            >
                                {t(`modes.${mode}`)}
                            </Text>
                            <Chevron />
                        </Row>
                    </Fill>
                    <View style={styles.score}>
                        <Text variant="metric">{bestScore ?? NO_VALUE}</Text>
                        <Text variant="label" color="textSecondary" allowFontScaling={false}>
                            {scoreCaption}
                        </Text>
                    </View>
                </Row>
                <Text variant="caption" color="textSecondary">
                    {rules}
                </Text>
            </Touchable>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { gap: theme.spacing.smallGap },
    summary: { gap: theme.spacing.gap },
    score: { alignItems: 'flex-end' },
}));
