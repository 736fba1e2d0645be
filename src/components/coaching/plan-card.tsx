import { Fragment, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import type { Plan, PlanItem } from '@/domain';
import { t } from '@/locale';

import { Card } from '../primitives/card';
import { Divider } from '../primitives/divider';
import { Row } from '../primitives/row';
import { Text } from '../primitives/text';

const DIVIDER_INSET = 44;

interface PlanCardProps {
    plan: Plan;
    renderItem(item: PlanItem): ReactNode;
}

/** `children` are rendered after the items. */
export function PlanCard({ plan, renderItem, children }: PropsWithChildren<PlanCardProps>) {
    const total = plan.items.length;
    const doneCount = plan.items.filter((item) => item.done).length;
    return (
        <Card style={styles.card}>
            <Row isWrapping style={styles.header}>
                <Text role="heading" variant="section">
                    {plan.title}
                </Text>
                <Text variant="captionStrong" color="accentText">
                    {doneCount === total
                        ? t('plans.complete')
                        : t('plans.doneCount', { count: doneCount, total })}
                </Text>
            </Row>
            {plan.note !== '' && (
                <Text variant="caption" color="textSecondary">
                    {plan.note}
                </Text>
            )}
            <View style={styles.track}>
                <View style={styles.fill(doneCount / total)} />
            </View>
            <View>
                {plan.items.map((item, itemIndex) => (
                    <Fragment key={item.id}>
                        {itemIndex > 0 && <Divider inset={DIVIDER_INSET} />}
                        {renderItem(item)}
                    </Fragment>
                ))}
            </View>
            {children}
        </Card>
    );
}

const styles = StyleSheet.create((theme) => ({
    card: { gap: 6 },
    header: { justifyContent: 'space-between' },
    track: {
        marginTop: theme.spacing.smallGap,
        overflow: 'hidden',
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.surfaceRaised,
    },
    fill: (fraction: number) => ({
        width: `${fraction * 100}%`,
        height: 6,
        backgroundColor: theme.colors.accentText,
    }),
}));
