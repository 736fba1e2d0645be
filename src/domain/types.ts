import type { components } from '../api/generated';

type Schemas = components['schemas'];

export type AdviceCode = Schemas['AdviceCode'];
export type Ball = Schemas['Ball'];
export type CoachLink = Schemas['CoachLink'];
export type DrillMode = Schemas['DrillMode'];
export type Invite = Schemas['Invite'];
export type Plan = Schemas['Plan'];
export type PlanItem = Schemas['PlanItem'];
export type PlanItemCreate = Schemas['PlanItemCreate'];
export type Putt = Schemas['Putt'];
export type Role = Schemas['Role'];
export type Session = Schemas['Session'];
export type SessionMode = Schemas['SessionMode'];
export type SessionUpload = Schemas['SessionUpload'];
export type SessionWithPutts = Schemas['SessionWithPutts'];
export type Student = Schemas['Student'];
export type Surface = Schemas['Surface'];
export type Units = Schemas['Units'];
export type User = Schemas['User'];

export type StrokeReadings = Pick<
    Putt,
    'strokeId' | 'speedMs' | 'launchDeg' | 'spinRpm' | 'startLineDeg'
>;

export type Stroke = StrokeReadings & { batteryPct: number };

export type EvaluatedStroke = StrokeReadings & Pick<Putt, 'estDistanceM' | 'score' | 'excluded'>;

/** `targetDistanceM` is null unless `mode` is `distance`. */
export type ModeAndTarget = Pick<Session, 'mode' | 'targetDistanceM'>;

export type SessionSetup = ModeAndTarget & Pick<Session, 'stimp'>;

export type SessionStatistics = Pick<
    Session,
    | 'puttCount'
    | 'avgSpeed'
    | 'avgStartLineDeg'
    | 'avgAbsStartLineDeg'
    | 'speedSdPct'
    | 'avgDistanceErrorPct'
>;

export type SessionSummary = SessionStatistics & Pick<Session, 'score' | 'advice'>;
