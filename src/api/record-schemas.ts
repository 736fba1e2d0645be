import { z } from 'zod';

import type { Ball, CoachLink, Plan, PlanItem, Putt, Session, Student, User } from '@/domain';

import {
    adviceCodeValues,
    coachLinkStatusValues,
    drillModeValues,
    errorCodeValues,
    roleValues,
    sessionModeValues,
    surfaceValues,
    unitsValues,
} from './generated';

// Run-time checks of records read from the network or from storage. Each `satisfies` makes the
// type check fail when a generated type gains or changes a field.

/** A code added by a later server is read as `internal_error`. */
export const errorCodeSchema = z.string().pipe(z.enum(errorCodeValues).catch('internal_error'));

export const userSchema = z.object({
    id: z.string(),
    email: z.string(),
    displayName: z.string(),
    role: z.enum(roleValues),
    units: z.enum(unitsValues),
    createdAt: z.string(),
}) satisfies z.ZodType<User>;

export const ballSchema = z.object({
    id: z.string(),
    ownerId: z.string(),
    name: z.string(),
    firmware: z.string().nullable(),
    lastBattery: z.number().nullable(),
    lastSeen: z.string(),
}) satisfies z.ZodType<Ball>;

export const puttSchema = z.object({
    id: z.string(),
    sessionId: z.string(),
    seq: z.number(),
    strokeId: z.number(),
    speedMs: z.number(),
    launchDeg: z.number(),
    spinRpm: z.number(),
    startLineDeg: z.number(),
    estDistanceM: z.number(),
    score: z.number().nullable(),
    excluded: z.boolean(),
    at: z.string(),
}) satisfies z.ZodType<Putt>;

export const sessionSchema = z.object({
    id: z.string(),
    golferId: z.string(),
    runById: z.string().nullable(),
    runByDisplayName: z.string().nullable(),
    mode: z.enum(sessionModeValues),
    stimp: z.number(),
    surface: z.enum(surfaceValues),
    targetDistanceM: z.number().nullable(),
    planItemId: z.string().nullable(),
    note: z.string(),
    startedAt: z.string(),
    endedAt: z.string(),
    status: z.literal('saved'),
    puttCount: z.number(),
    score: z.number().nullable(),
    avgSpeed: z.number(),
    avgStartLineDeg: z.number(),
    avgAbsStartLineDeg: z.number(),
    avgDistanceErrorPct: z.number().nullable(),
    speedSdPct: z.number(),
    advice: z.array(z.enum(adviceCodeValues)),
}) satisfies z.ZodType<Session>;

export const coachLinkSchema = z.object({
    id: z.string(),
    coachId: z.string(),
    coachDisplayName: z.string(),
    golferId: z.string(),
    status: z.enum(coachLinkStatusValues),
    createdAt: z.string(),
}) satisfies z.ZodType<CoachLink>;

export const studentSchema = z.object({
    id: z.string(),
    displayName: z.string(),
    linkId: z.string(),
    linkedAt: z.string(),
    lastSession: sessionSchema.nullable(),
    weekSessionCount: z.number(),
    nextDueDate: z.string().nullable(),
}) satisfies z.ZodType<Student>;

export const planItemSchema = z.object({
    id: z.string(),
    planId: z.string(),
    mode: z.enum(drillModeValues),
    targetDistanceM: z.number().nullable(),
    reps: z.number(),
    dueDate: z.string().nullable(),
    done: z.boolean(),
    completedRoundCount: z.number(),
    bestScore: z.number().nullable(),
}) satisfies z.ZodType<PlanItem>;

export const planSchema = z.object({
    id: z.string(),
    coachId: z.string(),
    coachDisplayName: z.string(),
    golferId: z.string(),
    title: z.string(),
    note: z.string(),
    createdAt: z.string(),
    items: z.array(planItemSchema),
}) satisfies z.ZodType<Plan>;
