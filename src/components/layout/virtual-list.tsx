import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** New rows arrive at the top, where they must come into view. */
const NO_SCROLL_ANCHOR = { disabled: true };
/** By default the first screenful is laid out two rows at a time. */
const FIRST_DRAW = { initialDrawBatchSize: 8 };
/** More rows than fit on a screen. */
const SCREEN_ROW_COUNT = 16;

/**
 * A FlashList that drops the rows below the visible ones while another screen covers it. A covered
 * screen can measure every row as 0 pt high, and the list would then render them all.
 */
export function VirtualList<Item>({
    data,
    ...listProps
}: FlashListProps<Item> & { data: readonly Item[] }) {
    const isFocused = useIsFocused();
    const [topIndex, setTopIndex] = useState(0);
    return (
        <FlashList
            {...listProps}
            data={isFocused ? data : data.slice(0, topIndex + SCREEN_ROW_COUNT)}
            maintainVisibleContentPosition={NO_SCROLL_ANCHOR}
            overrideProps={FIRST_DRAW}
            onViewableItemsChanged={({ viewableItems }) => {
                if (isFocused) setTopIndex(viewableItems[0]?.index ?? 0);
            }}
        />
    );
}
