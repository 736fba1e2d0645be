import { range } from 'd3-array';
import { randomLcg } from 'd3-random';

import type { ErrorCode } from '@/api/api-client';
import { generateStroke, type PuttingSkill } from '@dev/generate-stroke';

import type { AppPage } from '../browser/app-page';

/** 80 characters, the longest name allowed. */
export const LONG_NAME =
    'Maximiliana Featherstonehaugh-Cholmondeley de la Cruz y Villanueva-Wolfeschlegel';

export const PUSHES_RIGHT = { startLineBiasDeg: 1.2, startLineSdDeg: 0.45, speedSdPct: 3.5 };
export const BEGINNER = { startLineBiasDeg: -1.5, startLineSdDeg: 1.4, speedSdPct: 12 };
export const EXPERT = { startLineBiasDeg: -0.1, startLineSdDeg: 0.3, speedSdPct: 1.2 };

export function createStrokes(count: number, skill: PuttingSkill, distanceM = 3) {
    const randomSource = randomLcg(7);
    return range(count).map(() => generateStroke({ distanceM, stimp: 10, skill }, randomSource));
}

/** Answers matching requests with an error that the real server cannot be asked to give. */
export async function stubErrorResponse(
    app: AppPage,
    url: string,
    status: number,
    code: ErrorCode,
) {
    await app.page.route(url, (route) => route.fulfill({ status, json: { code, message: code } }));
}

/** Leaves matching requests unanswered, and stops the app's request timeout from firing. */
export async function stallRequests(app: AppPage, url: string | RegExp) {
    await app.page.evaluate(() => {
        AbortController.prototype.abort = () => undefined;
    });
    await app.page.route(url, () => undefined);
}
