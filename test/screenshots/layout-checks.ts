import { AxeBuilder } from '@axe-core/playwright';
import type { Page } from '@playwright/test';

const ACCESSIBILITY_RULES = [
    'color-contrast',
    'button-name',
    'label',
    'role-img-alt',
    'aria-command-name',
    'aria-toggle-field-name',
    'aria-required-attr',
];
const CONTROL_SELECTOR =
    'input, textarea, [role=button], [role=radio], [role=tab], [role=switch], [role=checkbox], [role=link]';
const MIN_TARGET_SIZE = 44;

async function listAccessibilityViolations(page: Page): Promise<string[]> {
    const builder = new AxeBuilder({ page }).setLegacyMode().withRules(ACCESSIBILITY_RULES);
    const { violations } = await builder.analyze();
    return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

function listSmallTargets(page: Page): Promise<string[]> {
    return page
        .locator(CONTROL_SELECTOR)
        .filter({ visible: true })
        .evaluateAll(
            (controls: HTMLElement[], minSize) =>
                controls
                    .filter(
                        (control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize,
                    )
                    .map((control) => `small target: ${control.ariaLabel}`),
            MIN_TARGET_SIZE,
        );
}

export async function listLayoutProblems(page: Page): Promise<string[]> {
    return [...(await listAccessibilityViolations(page)), ...(await listSmallTargets(page))];
}
