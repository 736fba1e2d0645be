import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

const SMALL_SCREEN_HEIGHT = 700;

interface LayoutSize {
    width: number;
    height: number;
    onLayout(event: LayoutChangeEvent): void;
}

/** The size is 0 × 0 until the view that receives `onLayout` has been laid out. */
export function useLayoutSize(): LayoutSize {
    const [{ width, height }, setSize] = useState({ width: 0, height: 0 });
    return { width, height, onLayout: (event) => setSize(event.nativeEvent.layout) };
}

/** Illustrations and display type shrink on a small screen, so that the content stays in view. */
export function useIsSmallScreen(): boolean {
    return useWindowDimensions().height < SMALL_SCREEN_HEIGHT;
}
