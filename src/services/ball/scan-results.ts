import type { DiscoveredBall } from './ball-transport';
import { sanitizeDeviceText } from './device-text';

/** Keeps the order of `balls`, and each known value that `advertisement` lacks. */
export function mergeAdvertisement(
    balls: DiscoveredBall[],
    advertisement: DiscoveredBall,
): DiscoveredBall[] {
    const knownBall = balls.find((ball) => ball.id === advertisement.id);
    const mergedBall: DiscoveredBall = {
        id: advertisement.id,
        name: sanitizeDeviceText(advertisement.name) ?? knownBall?.name ?? null,
        rssi: advertisement.rssi ?? knownBall?.rssi ?? null,
        batteryPct: advertisement.batteryPct ?? knownBall?.batteryPct ?? null,
    };
    if (!knownBall) return [...balls, mergedBall];
    return balls.map((ball) => (ball === knownBall ? mergedBall : ball));
}
