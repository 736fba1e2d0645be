const LOW_BATTERY_THRESHOLD_PCT = 15;

export function isBatteryLow(batteryPct: number | null): boolean {
    return batteryPct !== null && batteryPct < LOW_BATTERY_THRESHOLD_PCT;
}
