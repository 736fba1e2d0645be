import { FlashList, type FlashListProps } from '@shopify/flash-list';
import { useIsFocused } from 'expo-router';
import { useState } from 'react';

/** With scroll anchoring, prepended rows would be inserted outside the viewport. */
const NO_SCROLL_ANCHOR = { disabled: true };
/** The default `initialDrawBatchSize` of 2 needs more layout passes to fill the viewport. */
const INITIAL_BATCH_PROPS = { initialDrawBatchSize: 8 };
/** Upper bound of the number of visible rows. */
const SCREEN_ROW_COUNT = 16;

/**
 * A FlashList that truncates `data` after the visible rows while its screen is unfocused. An
 * unfocused screen can measure every row as 0 pt high, and the list would then render them all.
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
            overrideProps={INITIAL_BATCH_PROPS}
            onViewableItemsChanged={({ viewableItems }) => {
                if (isFocused) setTopIndex(viewableItems[0]?.index ?? 0);
            }}
        />
    );
}
