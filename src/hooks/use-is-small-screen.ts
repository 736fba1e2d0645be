import { useWindowDimensions } from 'react-native';

const SMALL_SCREEN_HEIGHT = 700;

/** Illustrations and display type shrink on a small screen, so that the content stays in view. */
export function useIsSmallScreen(): boolean {
    return useWindowDimensions().height < SMALL_SCREEN_HEIGHT;
}
