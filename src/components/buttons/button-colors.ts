import type { ColorName } from '@/theme/colors';

export const BUTTON_COLORS = {
    primary: { background: 'textPrimary', content: 'background' },
    secondary: { background: 'surfaceRaised', content: 'textPrimary' },
    surface: { background: 'surface', content: 'textPrimary' },
    accent: { background: 'accent', content: 'onAccent' },
    danger: { background: 'danger', content: 'white' },
    primaryOnAccent: { background: 'onAccent', content: 'white' },
    secondaryOnAccent: { background: 'accentRaised', content: 'onAccent' },
} satisfies Record<string, { background: ColorName; content: ColorName }>;

export type ButtonVariant = keyof typeof BUTTON_COLORS;
