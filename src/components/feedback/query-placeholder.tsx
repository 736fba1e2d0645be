import type { UseQueryResult } from '@tanstack/react-query';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { formatError } from '@/helpers/error-message';
import { t } from '@/locale';

import { EmptyState } from './empty-state';
import { Button } from '../buttons/button';
import { ScrollBody } from '../layout/scroll-body';
import { Card } from '../primitives/card';
import { Fill, Row } from '../primitives/row';

const SKELETON_ROW_OPACITIES = [1, 0.7, 0.4];

export function ListSkeleton() {
    return (
        <View accessible role="progressbar" aria-label={t('loading')} style={styles.skeleton}>
            {SKELETON_ROW_OPACITIES.map((opacity) => (
                <Card key={opacity} style={styles.card(opacity)}>
                    <Row>
                        <View style={styles.shape(44, 44)} />
                        <Fill style={styles.lines}>
                            <View style={styles.shape(110, 14)} />
                            <View style={styles.shape(170, 10)} />
                        </Fill>
                    </Row>
                </Card>
            ))}
        </View>
    );
}

/** Stands in for a query without data: a skeleton while it loads, then its error and Retry. */
export function InlineQueryPlaceholder({ query }: { query: UseQueryResult }) {
    if (!query.error) return <ListSkeleton />;
    return (
        <EmptyState icon="cloudOff" title={t('requestFailed')} message={formatError(query.error)}>
            <Button
                title={t('actions.retry')}
                icon="refreshCw"
                variant="secondary"
                isCompact
                onPress={() => void query.refetch()}
            />
        </EmptyState>
    );
}

/** Takes the place of a screen's whole body. */
export function QueryPlaceholder({ query }: { query: UseQueryResult }) {
    return (
        <ScrollBody>
            <InlineQueryPlaceholder query={query} />
        </ScrollBody>
    );
}

const styles = StyleSheet.create((theme) => ({
    skeleton: { gap: theme.spacing.gap },
    card: (opacity: number) => ({ opacity }),
    lines: { gap: theme.spacing.smallGap },
    shape: (width: number, height: number) => ({
        width,
        height,
        borderRadius: theme.radii.pill,
        backgroundColor: theme.colors.surfaceRaised,
    }),
}));
