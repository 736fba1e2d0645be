import { randomUUID } from 'node:crypto';

import type { PlanCreate, SignUpRequest } from '@/api/api-client';
import {
    type Ball,
    evaluateStroke,
    type Plan,
    type PlanItem,
    type Putt,
    type Session,
    type SessionSetup,
    type SessionUpload,
    type SessionWithPutts,
    type Stroke,
    type Student,
    summarizeSession,
    type User,
} from '@/domain';
import type { SessionOptions } from '@/stores/live-session';

export const GOLFER_ID = '00000000-0000-4000-8000-000000000001';
export const COACH_ID = '00000000-0000-4000-8000-000000000002';

const TIMESTAMP = '2027-01-06T12:00:00.000Z';
const FREE_SETUP: SessionSetup = { mode: 'free', stimp: 10, targetDistanceM: null };

export function createSignUpRequest(overrides: Partial<SignUpRequest> = {}): SignUpRequest {
    return {
        email: 'alex@example.com',
        password: 'correct-horse',
        displayName: 'Alex Morgan',
        role: 'golfer',
        ...overrides,
    };
}

export function createUser(overrides: Partial<User> = {}): User {
    const { password: _password, ...profile } = createSignUpRequest();
    return { ...profile, id: GOLFER_ID, units: 'metric', createdAt: TIMESTAMP, ...overrides };
}

export function createBall(overrides: Partial<Ball> = {}): Ball {
    return {
        id: 'C4:7F:51:0B:4F:2A',
        ownerId: GOLFER_ID,
        name: 'Ball 4F2A',
        firmware: '1.4.2',
        lastBattery: 82,
        lastSeen: TIMESTAMP,
        ...overrides,
    };
}

export function createStroke(overrides: Partial<Stroke> = {}): Stroke {
    return {
        strokeId: 1,
        speedMs: 1.5,
        launchDeg: 1.5,
        spinRpm: 40,
        startLineDeg: 0,
        batteryPct: 82,
        ...overrides,
    };
}

/** The distance, score and exclusion follow from the readings and `setup` unless overridden. */
export function createPutt(overrides: Partial<Putt> = {}, setup = FREE_SETUP): Putt {
    return {
        ...evaluateStroke(createStroke(overrides), setup),
        id: randomUUID(),
        sessionId: randomUUID(),
        seq: 1,
        at: TIMESTAMP,
        ...overrides,
    };
}

/** Returns one putt for each element of `overridesList`, numbered from 1. */
export function createPutts(overridesList: Partial<Putt>[], setup = FREE_SETUP): Putt[] {
    return overridesList.map((overrides, index) =>
        createPutt({ seq: index + 1, strokeId: index + 1, ...overrides }, setup),
    );
}

export function repeatValue<Value>(count: number, value: Value): Value[] {
    return Array.from({ length: count }, () => value);
}

export function createSessionOptions(overrides: Partial<SessionOptions> = {}): SessionOptions {
    return {
        ...FREE_SETUP,
        golferId: GOLFER_ID,
        surface: 'outdoor',
        planItemId: null,
        note: '',
        studentName: null,
        ...overrides,
    };
}

/** The summary of a free practice of ten identical putts. */
export function createSession(overrides: Partial<Session> = {}): Session {
    const { studentName: _studentName, ...options } = createSessionOptions();
    return {
        ...options,
        id: randomUUID(),
        runById: overrides.golferId ?? GOLFER_ID,
        runByDisplayName: null,
        startedAt: TIMESTAMP,
        endedAt: overrides.startedAt ?? TIMESTAMP,
        status: 'saved',
        puttCount: 10,
        score: null,
        avgSpeed: 1.5,
        avgStartLineDeg: 0,
        avgAbsStartLineDeg: 0,
        avgDistanceErrorPct: null,
        speedSdPct: 0,
        advice: ['withinThresholds'],
        ...overrides,
    };
}

/** The summary fields are computed from `putts` (ten identical ones by default). */
export function createSessionUpload(overrides: Partial<SessionUpload> = {}): SessionUpload {
    const { runByDisplayName: _runByDisplayName, ...session } = createSession(overrides);
    const putts = overrides.putts ?? createPutts(repeatValue(10, {}), session);
    return {
        ...session,
        ...summarizeSession(putts, session),
        runById: session.golferId,
        ...overrides,
        putts: putts.map((putt) => ({ ...putt, sessionId: session.id })),
    };
}

export function createSessionWithPutts(overrides: Partial<SessionUpload> = {}): SessionWithPutts {
    return { ...createSessionUpload(overrides), runByDisplayName: null };
}

export function createPlanItem(overrides: Partial<PlanItem> = {}): PlanItem {
    return {
        id: randomUUID(),
        planId: randomUUID(),
        mode: 'distance',
        targetDistanceM: 3,
        reps: 2,
        dueDate: null,
        done: false,
        completedRoundCount: 0,
        bestScore: null,
        ...overrides,
    };
}

export function createPlanRequest(overrides: Partial<PlanCreate> = {}): PlanCreate {
    return {
        id: randomUUID(),
        golferId: GOLFER_ID,
        title: 'Lag putting',
        note: '',
        items: [{ mode: 'distance', targetDistanceM: 3, reps: 2, dueDate: null }],
        ...overrides,
    };
}

export function createPlan(overrides: Partial<Plan> = {}): Plan {
    const request = createPlanRequest();
    return {
        ...request,
        coachId: COACH_ID,
        coachDisplayName: 'Sam Rivera',
        createdAt: TIMESTAMP,
        items: [createPlanItem({ planId: overrides.id ?? request.id })],
        ...overrides,
    };
}

export function createStudent(overrides: Partial<Student> = {}): Student {
    return {
        id: randomUUID(),
        displayName: 'Alex Morgan',
        linkId: randomUUID(),
        linkedAt: TIMESTAMP,
        lastSession: null,
        weekSessionCount: 0,
        nextDueDate: null,
        ...overrides,
    };
}
