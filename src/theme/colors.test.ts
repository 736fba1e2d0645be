import { type ColorName, darkColors, lightColors } from './colors';

/** Each background, with the colours of the text that the components draw on it. */
const TEXT_COLORS_BY_BACKGROUND: [ColorName, ColorName[]][] = [
    ['background', ['textPrimary', 'textSecondary', 'accentText', 'warning', 'error']],
    ['surface', ['textPrimary', 'textSecondary', 'accentText', 'warning', 'error']],
    ['surfaceRaised', ['textPrimary', 'textSecondary', 'accentText', 'warning', 'error']],
    ['tabBar', ['textPrimary', 'textSecondary']],
    ['textPrimary', ['background']],
    ['accent', ['onAccent']],
    ['accentRaised', ['onAccent']],
    ['onAccent', ['white']],
    ['danger', ['white']],
    ['accentSurface', ['accentText']],
    ['warningSurface', ['warning']],
    ['errorSurface', ['error']],
    ['plotBackground', ['plotLabel']],
];

const COLOR_PAIRS = TEXT_COLORS_BY_BACKGROUND.flatMap(([background, textColors]) =>
    textColors.map((text) => ({ text, background })),
);

/** The relative luminance of a `#rrggbb` colour, as WCAG 2 defines it. */
function calculateLuminance(color: string) {
    const [red = 0, green = 0, blue = 0] = [1, 3, 5].map((offset) => {
        const channel = parseInt(color.slice(offset, offset + 2), 16) / 255;
        return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
    });
    return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function calculateContrast(firstColor: string, secondColor: string) {
    const luminances = [firstColor, secondColor].map(calculateLuminance);
    return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

describe.each([
    ['dark', darkColors],
    ['light', lightColors],
])('the %s theme', (_scheme, colors) => {
    it.each(COLOR_PAIRS)(
        'gives $text on $background a contrast of at least 4.5',
        ({ text, background }) => {
            expect(calculateContrast(colors[text], colors[background])).toBeGreaterThanOrEqual(4.5);
        },
    );
});
