import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { t } from '@/locale';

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
