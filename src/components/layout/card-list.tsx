import type { FlashListProps } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { RefreshControl, View } from 'react-native';
import { StyleSheet, useUnistyles } from 'react-native-unistyles';

import { PAGE_PADDING, ScrollBody } from './scroll-body';
import { VirtualList } from './virtual-list';

function CardGap() {
    return <View style={styles.gap} />;
}

interface CardListProps<Item> extends Pick<
    FlashListProps<Item>,
    'renderItem' | 'keyExtractor' | 'getItemType'
> {
    data: Item[];
    emptyState: ReactElement;
    onRefresh(): Promise<unknown>;
}

export function CardList<Item>({ data, emptyState, onRefresh, ...listProps }: CardListProps<Item>) {
    const { colors } = useUnistyles().theme;
    const [isRefreshing, setIsRefreshing] = useState(false);

    function handleRefresh(): void {
        setIsRefreshing(true);
        void onRefresh().finally(() => setIsRefreshing(false));
    }

    const refreshControl = (
        <RefreshControl
            refreshing={isRefreshing}
            onRefresh={handleRefresh}
            tintColor={colors.textSecondary}
        />
    );
    if (data.length === 0) {
        return <ScrollBody refreshControl={refreshControl}>{emptyState}</ScrollBody>;
    }
    return (
        <VirtualList
            {...listProps}
            data={data}
            refreshControl={refreshControl}
            ItemSeparatorComponent={CardGap}
            contentContainerStyle={PAGE_PADDING}

            keyboardDismissMode="on-drag"
            keyboardShouldPersistTaps="handled"
        />
    );
}

const styles = StyleSheet.create((theme) => ({
    gap: { height: theme.spacing.gap },
}));
