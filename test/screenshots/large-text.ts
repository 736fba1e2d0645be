import type { Page } from '@playwright/test';

import { getMaxFontScale, typography } from '@/theme/typography';

/** The largest standard text size on Android. */
const SYSTEM_FONT_SCALE = 1.3;
const TEXT_SELECTOR = '[dir=auto], [dir=auto] span, input, textarea';

const SCALES = {
    text: SYSTEM_FONT_SCALE,
    largeText: getMaxFontScale('metric'),
    minLargeFontSize: typography.metric.fontSize,
};

/** A browser has no system text size, so this enlarges the text that is on the page now. */
export async function enlargeText(page: Page): Promise<void> {
    await page.locator(TEXT_SELECTOR).evaluateAll((elements, scales) => {
        const measurements = elements.map((element) => {
            const { fontSize, lineHeight } = getComputedStyle(element);
            return { element, fontSize: parseFloat(fontSize), lineHeight: parseFloat(lineHeight) };
        });
        for (const { element, fontSize, lineHeight } of measurements) {
            const scale = fontSize >= scales.minLargeFontSize ? scales.largeText : scales.text;
            element.style.fontSize = `${fontSize * scale}px`;
            element.style.lineHeight = `${lineHeight * scale}px`;
        }
    }, SCALES);
}

export async function resetTextSize(page: Page): Promise<void> {
    await page
        .locator(TEXT_SELECTOR)
        .evaluateAll((elements) =>
            elements.forEach(({ style }) => Object.assign(style, { fontSize: '', lineHeight: '' })),
        );
}
