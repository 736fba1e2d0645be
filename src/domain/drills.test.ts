import * as fc from 'fast-check';

import {
    convertToDisplayDistance,
    getDefaultTargetM,
    getPresetTargetsM,
    resolveTargetM,
} from './drills';
import { TARGET_RANGES } from './limits';

const SEED = 4;

it.each([
    ['metric', 3],
    ['imperial', 3.048],
] as const)('defaults a %s target to %d m', (units, expectedTargetM) => {
    expect(getDefaultTargetM(units)).toBe(expectedTargetM);
});

it('offers imperial presets in whole feet', () => {
    expect(getPresetTargetsM('imperial')).toEqual([1.8288, 3.048, 6.096, 9.144]);
});

describe('resolveTargetM', () => {
    it('keeps the exact prefilled target when its displayed value is unchanged', () => {
        expect(resolveTargetM(9.8, 'imperial', 3)).toBe(3);
    });

    it('converts a changed target', () => {
        expect(resolveTargetM(10, 'imperial', 3)).toBe(3.048);
    });

    it('keeps both ends of the imperial range within 1 to 20 m', () => {
        const { min, max } = TARGET_RANGES.imperial;

        const targetsM = [min, max].map((target) => resolveTargetM(target, 'imperial', 3));

        expect(targetsM).toEqual([1.00584, 19.99488]);
    });

    it('shows any typed target as it was typed', () => {
        const targets = fc.integer({ min: 10, max: 656 }).map((count) => count / 10);
        const unitSystems = fc.constantFrom('metric', 'imperial');

        const property = fc.property(targets, unitSystems, (target, units) => {
            expect(convertToDisplayDistance(resolveTargetM(target, units, 3), units)).toBe(target);
        });

        fc.assert(property, { seed: SEED, numRuns: 300 });
    });
});
