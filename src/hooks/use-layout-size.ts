import { useState } from 'react';
import type { LayoutChangeEvent } from 'react-native';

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
