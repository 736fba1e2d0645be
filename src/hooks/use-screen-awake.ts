import { useFocusEffect } from 'expo-router';
import { useCallback } from 'react';

import { useServices } from './use-services';

/** Holds a wake lock while the calling screen is focused. */
export function useScreenAwake(): void {
    const { handsFree } = useServices();
    useFocusEffect(useCallback(() => handsFree.keepScreenAwake(), [handsFree]));
}
