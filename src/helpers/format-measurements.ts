import {
    convertFromMeters,
    convertSpeed,
    convertToDisplayDistance,
    convertToSmallUnit,
    DISTANCE_DECIMAL_COUNTS,
    roundHalfUp,
    START_LINE_BANDS,
    type Units,
} from '@/domain';
import { t } from '@/locale';

/** `value` and `unit` are separate, so that they can be rendered in different text variants. */
export interface Quantity {
    value: string;
    unit?: string;
}

export function formatQuantity({ value, unit }: Quantity): string {
    return unit ? `${value} ${unit}` : value;
}

/** Never returns a minus zero. */
export function formatDecimal(value: number, decimalCount: number): string {
    return roundHalfUp(value, decimalCount).toFixed(decimalCount);
}

export function formatPercent(percent: number): string {
    return `${formatDecimal(percent, Math.abs(roundHalfUp(percent, 1)) < 100 ? 1 : 0)}%`;
}

export function formatAngle(angleDeg: number): string {
    return `${formatDecimal(angleDeg, 1)}°`;
}

export function getDistanceQuantity(distanceM: number, units: Units): Quantity {
    const value = formatDecimal(
        convertFromMeters(distanceM, units),
        DISTANCE_DECIMAL_COUNTS[units],
    );
    return { value, unit: t(`units.distance.${units}`) };
}

export function getSpeedQuantity(speedMs: number, units: Units): Quantity {
    return {
        value: formatDecimal(convertSpeed(speedMs, units), 2),
        unit: t(`units.speed.${units}`),
    };
}

export function getSpinQuantity(spinRpm: number): Quantity {
    return { value: formatDecimal(spinRpm, 0), unit: t('units.spin') };
}

/** Has no trailing zeros: "3 m". */
export function formatTarget(distanceM: number, units: Units): string {
    return `${convertToDisplayDistance(distanceM, units)} ${t(`units.distance.${units}`)}`;
}

/** Has at most one decimal: "2.8 m". */
export function formatApproximateDistance(distanceM: number, units: Units): string {
    return `${roundHalfUp(convertFromMeters(distanceM, units), 1)} ${t(`units.distance.${units}`)}`;
}

interface RoundedStartLine {
    angleDeg: number;
    side: 'left' | 'right' | null;
}

/** Keeps a second decimal just outside a scoring band: 0.54° scores 7, so it is not "0.5°". */
export function roundStartLine(startLineDeg: number): RoundedStartLine {
    const coarseDeg = roundHalfUp(Math.abs(startLineDeg), 1);
    const fineDeg = roundHalfUp(Math.abs(startLineDeg), 2);
    const isJustOutsideBand = START_LINE_BANDS.some(
        ({ limitDeg }) => coarseDeg === limitDeg && fineDeg > limitDeg,
    );
    const angleDeg = isJustOutsideBand ? fineDeg : coarseDeg;
    if (angleDeg === 0) return { angleDeg, side: null };
    return { angleDeg, side: startLineDeg < 0 ? 'left' : 'right' };
}

export function getStartLineQuantity(
    startLineDeg: number,
    sideStyle: 'sides' | 'sideInitials' = 'sideInitials',
): Quantity {
    const { angleDeg, side } = roundStartLine(startLineDeg);
    const value = Number.isInteger(angleDeg) ? formatAngle(angleDeg) : `${angleDeg}°`;
    return { value, unit: side ? t(`${sideStyle}.${side}`) : undefined };
}

const SMALL_UNITS_PER_DISTANCE_UNIT: Record<Units, number> = { metric: 100, imperial: 12 };

interface RoundedLength {
    amount: number;
    scale: 'distance' | 'smallDistance';
}

/** Uses centimetres below a metre, and inches below a foot. */
export function roundLength(lengthM: number, units: Units): RoundedLength {
    const absoluteM = Math.abs(lengthM);
    const amount = roundHalfUp(convertToSmallUnit(absoluteM, units));
    if (amount < SMALL_UNITS_PER_DISTANCE_UNIT[units]) return { amount, scale: 'smallDistance' };
    return { amount: roundHalfUp(convertFromMeters(absoluteM, units), 1), scale: 'distance' };
}

export function formatLength(lengthM: number, units: Units): string {
    const { amount, scale } = roundLength(lengthM, units);
    return `${amount} ${t(`units.${scale}.${units}`)}`;
}

/** Returns "12 cm long". `errorM` is negative for a short putt. */
export function formatLengthError(
    errorM: number,
    units: Units,
    formatAmount = formatLength,
): string {
    if (roundLength(errorM, units).amount === 0) return t('lengthErrors.none');

    const distance = formatAmount(errorM, units);
    return t(errorM > 0 ? 'lengthErrors.long' : 'lengthErrors.short', { distance });
}

export function formatPaceDifference(differencePct: number): string {
    const percent = roundHalfUp(Math.abs(differencePct));
    if (percent === 0) return t('live.onPace');
    return t(differencePct > 0 ? 'live.fasterThanPace' : 'live.slowerThanPace', { percent });
}

export function formatBattery(batteryPct: number | null): string {
    return batteryPct === null ? t('ball.unknown') : `${batteryPct}%`;
}
