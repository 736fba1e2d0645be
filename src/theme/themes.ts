import { darkColors, lightColors } from './colors';
import { typography } from './typography';

export const spacing = { page: 16, card: 20, gap: 12, smallGap: 8 };

const commonTokens = {
    typography,
    spacing,
    radii: { card: 32, field: 24, pill: 999 },
    sizes: { button: 56, touchTarget: 44 },
};

type Theme = typeof commonTokens & { scheme: 'light' | 'dark'; colors: typeof darkColors };

export const themes: Record<Theme['scheme'], Theme> = {
    dark: { ...commonTokens, scheme: 'dark', colors: darkColors },
    light: { ...commonTokens, scheme: 'light', colors: lightColors },
};
