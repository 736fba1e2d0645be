import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '@/theme/themes';

import { PAGE_PADDING } from './scroll-body';

/** A padded container for controls above a list. */
export function Toolbar({ children }: PropsWithChildren) {
    return <View style={styles.toolbar}>{children}</View>;
}

const styles = StyleSheet.create({
    toolbar: { ...PAGE_PADDING, paddingBottom: 4, gap: spacing.gap },
});
