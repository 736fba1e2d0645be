import { memo, useRef } from 'react';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import { StyleSheet } from 'react-native-unistyles';

import { Icon } from '@/components/primitives/icon';
import { Row } from '@/components/primitives/row';
import { Text } from '@/components/primitives/text';
import { PuttRow } from '@/components/sessions/putt-row';
import type { Putt, Units } from '@/domain';
import { t } from '@/locale';

import { formatToggleTitle } from '../format-titles';

function SwipeAction({ isRestore }: { isRestore: boolean }) {
    const color = isRestore ? 'onAccent' : 'white';
    return (
        <Row aria-hidden gap={6} style={styles.action(isRestore)}>
            <Icon name={isRestore ? 'rotateCcw' : 'ban'} color={color} size={16} />
            <Text variant="captionStrong" color={color}>
                {t(isRestore ? 'putt.restore' : 'putt.mishit')}
            </Text>
        </Row>
    );
}

interface SwipeablePuttRowProps {
    putt: Putt;
    units: Units;
    onOpen(puttId: string): void;
    onToggle(puttId: string): void;
}

export const SwipeablePuttRow = memo(function SwipeablePuttRow({
    putt,
    units,
    onOpen,
    onToggle,
}: SwipeablePuttRowProps) {
    const swipeableRef = useRef<SwipeableMethods>(null);
    // The release that ends a swipe must not also count as a press.
    const isSwipingRef = useRef(false);

    function handleSwipe(): void {
        swipeableRef.current?.close();
        onToggle(putt.id);
    }

    function handlePress(): void {
        if (!isSwipingRef.current) onOpen(putt.id);
    }

    return (
        <Swipeable
            ref={swipeableRef}
            overshootRight={false}
            renderRightActions={() => <SwipeAction isRestore={putt.excluded} />}
            onSwipeableOpenStartDrag={() => (isSwipingRef.current = true)}
            onSwipeableWillOpen={handleSwipe}
            onSwipeableClose={() => (isSwipingRef.current = false)}
        >
            <PuttRow
                putt={putt}
                units={units}
                accessibilityActions={[{ name: 'toggleExclusion', label: formatToggleTitle(putt) }]}
                onAccessibilityAction={() => onToggle(putt.id)}
                onPress={handlePress}
            />
        </Swipeable>
    );
});

const styles = StyleSheet.create((theme) => ({
    action: (isRestore: boolean) => ({
        minWidth: 108,
        justifyContent: 'center',
        paddingHorizontal: theme.spacing.gap,
        backgroundColor: isRestore ? theme.colors.accent : theme.colors.danger,
    }),
}));
