import { randomLcg } from 'd3-random';
import dayjs from 'dayjs';

import {
    DEFAULT_STIMP,
    DRILL_PUTT_COUNT,
    evaluateStroke,
    getDefaultTargetM,
    type SessionSetup,
    type SessionUpload,
    summarizeSession,
} from '@/domain';

import { type GeneratedStroke, generateStroke, type PuttingSkill } from '../generate-stroke';
import { createRandomUuid, type RandomSource } from '../random-uuid';

const SECONDS_PER_PUTT = 25;
const DEFAULT_DISTANCE_M = getDefaultTargetM('metric');
/** An accidental tap, too slow to count. */
const MISHIT_STROKE: GeneratedStroke = {
    speedMs: 0.14,
    launchDeg: 0.2,
    spinRpm: 4,
    startLineDeg: -6.5,
};

type OptionalFields = 'mode' | 'stimp' | 'surface' | 'note' | 'planItemId' | 'runById';

export interface SessionOptions extends Partial<Pick<SessionUpload, OptionalFields>> {
    /** A positive integer that fixes the readings and, with `golferId`, the ids. */
    seed: number;
    golferId: string;
    startedAt: string;
    /** The length of the putts, which is also the target of a distance drill. */
    distanceM?: number;
    skill?: PuttingSkill;
    /** The number of included putts. */
    puttCount?: number;
    hasMishit?: boolean;
    /** Replaces the generated readings. */
    strokes?: GeneratedStroke[];
}

function createIdSource({ seed, golferId }: SessionOptions): RandomSource {
    const hash = [...golferId].reduce((sum, char) => Math.imul(sum, 31) + char.charCodeAt(0), 0);
    return randomLcg((hash >>> 2) + seed);
}

function generateStrokes(options: SessionOptions, stimp: number): GeneratedStroke[] {
    const { distanceM = DEFAULT_DISTANCE_M, skill } = options;
    const randomSource = randomLcg(options.seed);
    const strokes = Array.from({ length: options.puttCount ?? DRILL_PUTT_COUNT }, () =>
        generateStroke({ distanceM, stimp, skill }, randomSource),
    );
    if (options.hasMishit) {
        strokes.splice(Math.floor(randomSource() * strokes.length), 0, MISHIT_STROKE);
    }
    return strokes;
}

function resolveSetup(options: SessionOptions): SessionSetup {
    const { mode = 'free', stimp = DEFAULT_STIMP, distanceM = DEFAULT_DISTANCE_M } = options;
    return { mode, stimp, targetDistanceM: mode === 'distance' ? distanceM : null };
}

/** Returns a session as the app would upload it. Equal options give an equal session. */
export function generateSession(options: SessionOptions): SessionUpload {
    const { golferId, startedAt } = options;
    const idSource = createIdSource(options);
    const sessionId = createRandomUuid(idSource);
    const setup = resolveSetup(options);
    const strokes = options.strokes ?? generateStrokes(options, setup.stimp);
    const getPuttTimestamp = (seq: number) =>
        dayjs(startedAt)
            .add(seq * SECONDS_PER_PUTT, 'second')
            .toISOString();
    const putts = strokes.map((stroke, index) => ({
        ...evaluateStroke({ ...stroke, strokeId: index + 1 }, setup),
        id: createRandomUuid(idSource),
        sessionId,
        seq: index + 1,
        at: getPuttTimestamp(index + 1),
    }));

    return {
        ...setup,
        ...summarizeSession(putts, setup),
        id: sessionId,
        golferId,
        runById: options.runById ?? golferId,
        surface: options.surface ?? 'outdoor',
        planItemId: options.planItemId ?? null,
        note: options.note ?? '',
        startedAt,
        endedAt: getPuttTimestamp(putts.length),
        status: 'saved',
        putts,
    };
}
