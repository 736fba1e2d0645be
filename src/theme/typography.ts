/** Android ignores `fontWeight` for a bundled font, so each weight is its own family. */
export const fontFamilies = {
    regular: 'Inter_400Regular',
    medium: 'Inter_500Medium',
    semibold: 'Inter_600SemiBold',
    bold: 'Inter_700Bold',
    extrabold: 'Inter_800ExtraBold',
} as const;

const { regular, medium, semibold, bold, extrabold } = fontFamilies;

export const typography = {
    liveValue: { fontFamily: extrabold, fontSize: 76, lineHeight: 84, letterSpacing: -3 },
    display: { fontFamily: extrabold, fontSize: 52, lineHeight: 60, letterSpacing: -1.5 },
    headline: { fontFamily: extrabold, fontSize: 40, lineHeight: 45, letterSpacing: -1.1 },
    tabTitle: { fontFamily: bold, fontSize: 34, lineHeight: 42, letterSpacing: -1 },
    title: { fontFamily: bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.6 },
    metric: { fontFamily: bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.5 },
    section: { fontFamily: bold, fontSize: 20, lineHeight: 26, letterSpacing: -0.4 },
    smallMetric: { fontFamily: bold, fontSize: 18, lineHeight: 24, letterSpacing: -0.4 },
    rowTitle: { fontFamily: semibold, fontSize: 17, lineHeight: 22, letterSpacing: -0.2 },
    body: { fontFamily: regular, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
    bodyMedium: { fontFamily: medium, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
    bodyStrong: { fontFamily: semibold, fontSize: 16, lineHeight: 22, letterSpacing: -0.1 },
    caption: { fontFamily: regular, fontSize: 14, lineHeight: 19, letterSpacing: 0 },
    captionStrong: { fontFamily: semibold, fontSize: 14, lineHeight: 19, letterSpacing: -0.1 },
    label: { fontFamily: regular, fontSize: 12, lineHeight: 16, letterSpacing: 0 },
    labelStrong: { fontFamily: semibold, fontSize: 12, lineHeight: 16, letterSpacing: -0.1 },
};

export type TextVariant = keyof typeof typography;

/** Returns `maxFontSizeMultiplier`: lower for a large `variant`, to prevent overflow. */
export function getMaxFontScale(variant: TextVariant): number {
    return typography[variant].fontSize >= typography.metric.fontSize ? 1.15 : 1.5;
}
