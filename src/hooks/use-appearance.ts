import { useEffect } from 'react';
import { UnistylesRuntime } from 'react-native-unistyles';
import { useStore } from 'zustand';

import type { Appearance } from '@/storage/local-records';

import { useAppStores } from './use-services';

export function useAppearance(): Appearance {
    return useStore(useAppStores().appearance.store);
}

/** Makes the theme follow the system, or the override chosen in Profile. */
export function useThemeSelection(): void {
    const appearance = useAppearance();
    useEffect(() => {
        UnistylesRuntime.setAdaptiveThemes(appearance === 'system');
        if (appearance !== 'system') UnistylesRuntime.setTheme(appearance);
    }, [appearance]);
}
