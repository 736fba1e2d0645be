import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './use-services';

/** Keeps the display on while the calling screen is in front. */
export function useScreenAwake(): void {
    const { handsFree } = useServices();
    useFocusEffect(useCallback(() => handsFree.keepScreenAwake(), [handsFree]));
}
