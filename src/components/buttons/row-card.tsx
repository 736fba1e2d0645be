import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet } from 'react-native-unistyles';

import { TouchableCard } from '../primitives/card';
import { Chevron } from '../primitives/chevron';
import { Fill } from '../primitives/row';
import type { TouchableProps } from '../primitives/touchable';

interface RowCardProps extends Omit<TouchableProps, 'style' | 'children'> {
    leading: ReactNode;
    /** Replaces the chevron. */
    trailing?: ReactNode;
}

export function RowCard({
    leading,
    trailing,
    children,
    ...touchableProps
}: PropsWithChildren<RowCardProps>) {
    return (
        <TouchableCard style={styles.card} {...touchableProps}>
            {leading}
            <Fill>{children}</Fill>
            {trailing ?? <Chevron />}
        </TouchableCard>
    );
}

const styles = StyleSheet.create({
    card: { flexDirection: 'row', alignItems: 'center', paddingVertical: 15 },
});
