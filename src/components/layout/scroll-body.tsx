import type { PropsWithChildren } from 'react';
import { ScrollView, type ScrollViewProps, View } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { StyleSheet } from 'react-native-unistyles';

import { spacing } from '@/theme/themes';

/** Points between the keyboard and a focused field: space for its error and the sticky footer. */
const FOOTER_CLEARANCE = 150;
const FULL_HEIGHT = { flexGrow: 1 };

/** The padding of a page, for the `contentContainerStyle` of a list. */
export const PAGE_PADDING = {
    paddingHorizontal: spacing.page,
    paddingTop: spacing.smallGap,
    paddingBottom: spacing.gap,
};

export function PageContent({ children }: PropsWithChildren) {
    return <View style={styles.content}>{children}</View>;
}

export function ScrollBody({
    refreshControl,
    children,
}: Pick<ScrollViewProps, 'refreshControl' | 'children'>) {
    return (
        <ScrollView refreshControl={refreshControl} contentContainerStyle={FULL_HEIGHT}>
            <PageContent>{children}</PageContent>
        </ScrollView>
    );
}

export function FormScrollView({ children }: PropsWithChildren) {
    return (
        <KeyboardAwareScrollView
            bottomOffset={FOOTER_CLEARANCE}
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={FULL_HEIGHT}
        >
            {children}
        </KeyboardAwareScrollView>
    );
}

export function FormBody({ children }: PropsWithChildren) {
    return (
        <FormScrollView>
            <PageContent>{children}</PageContent>
        </FormScrollView>
    );
}

const styles = StyleSheet.create({
    content: { ...PAGE_PADDING, flexGrow: 1, gap: spacing.gap },
});
