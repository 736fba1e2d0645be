const UUID_V4_TEMPLATE = 'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx';
const HEX_RADIX = 16;

/** Returns numbers in [0, 1), like `Math.random`. */
export type RandomSource = () => number;

/** Not cryptographically random: a seeded `randomSource` gives the same ids on every run. */
export function createRandomUuid(randomSource: RandomSource = Math.random): string {
    return UUID_V4_TEMPLATE.replace(/x/g, () =>
        Math.floor(randomSource() * HEX_RADIX).toString(HEX_RADIX),
    );
}
