import { createStore } from 'zustand/vanilla';

import {
    evaluateStroke,
    getRestoreBlocker,
    getStopReason,
    isDrillComplete,
    type Putt,
    type Stroke,
} from '@/domain';
import { Emitter } from '@/helpers/emitter';
import { reportFailure } from '@/services/crash-reporter';
import type { Services } from '@/services/services';
import type { ActiveSession } from '@/storage/local-records';
import type { UserStorage } from '@/storage/user-storage';

export type SessionOptions = Omit<ActiveSession, 'id' | 'startedAt' | 'isPaused'>;

export interface RecordedPutt {
    putt: Putt;
    earlierPutts: readonly Putt[];
    session: ActiveSession;
}

/** Turns strokes into putts of the active session. The session and its putts live in storage. */
export class LiveSession {
    readonly store = createStore(() => ({ hasWriteFailed: false }));
    readonly recordedPutts = new Emitter<RecordedPutt>();
    /** The ball can send a stroke again, and one that was ignored must stay ignored. */
    private readonly ignoredStrokeIds = new Set<number>();
    private suspensionCount = 0;

    constructor(
        private readonly storage: UserStorage,
        private readonly services: Pick<Services, 'createUuid' | 'crashReporter'>,
    ) {}

    /** Does nothing while another session is active. */
    startSession(options: SessionOptions): void {
        if (this.storage.activeSession.getValue()) return;

        this.ignoredStrokeIds.clear();
        this.store.setState({ hasWriteFailed: false });
        this.storage.isDeletionRequested.resetValue();
        this.storage.activePutts.removeAllItems();
        this.storage.lastGreen.setValue({ stimp: options.stimp, surface: options.surface });
        this.storage.activeSession.setValue({
            ...options,
            id: this.services.createUuid(),
            startedAt: new Date().toISOString(),
            isPaused: false,
        });
    }

    recordStroke(stroke: Stroke): void {
        const session = this.storage.activeSession.getValue();
        if (!session || this.isRepeatedStroke(stroke)) return;

        const earlierPutts = this.storage.activePutts.getItems();
        const isSuspended = this.suspensionCount > 0;
        if (session.isPaused || isSuspended || getStopReason(earlierPutts, session.mode)) {
            this.ignoredStrokeIds.add(stroke.strokeId);
            return;
        }

        const putt: Putt = {
            ...evaluateStroke(stroke, session),
            id: this.services.createUuid(),
            sessionId: session.id,
            seq: (earlierPutts.at(-1)?.seq ?? 0) + 1,
            at: new Date().toISOString(),
        };
        const isStored = this.attemptWrite(() => this.storage.activePutts.putItems([putt]));
        if (isStored) this.recordedPutts.emitEvent({ putt, earlierPutts, session });
    }

    toggleExclusion(puttId: string): void {
        const { activeSession, activePutts } = this.storage;
        const session = activeSession.getValue();
        const putt = activePutts.findItem(puttId);
        if (!session || !putt) return;
        if (getRestoreBlocker(putt, isDrillComplete(activePutts.getItems(), session.mode))) return;

        this.attemptWrite(() => activePutts.putItems([{ ...putt, excluded: !putt.excluded }]));
    }

    setPaused(isPaused: boolean): void {
        const { activeSession } = this.storage;
        const session = activeSession.getValue();
        if (session) this.attemptWrite(() => activeSession.setValue({ ...session, isPaused }));
    }

    /** Ignores strokes until the returned function is called. Suspensions can overlap. */
    suspendRecording(): () => void {
        this.suspensionCount += 1;
        return () => {
            this.suspensionCount -= 1;
        };
    }

    private isRepeatedStroke({ strokeId }: Stroke): boolean {
        const putts = this.storage.activePutts.getItems();
        return (
            this.ignoredStrokeIds.has(strokeId) || putts.some((putt) => putt.strokeId === strokeId)
        );
    }

    /** Returns false if `writeValue` throws, for example when storage is full. */
    private attemptWrite(writeValue: () => void): boolean {
        try {
            writeValue();
            this.store.setState({ hasWriteFailed: false });
            return true;
        } catch (error) {
            reportFailure(this.services.crashReporter, 'storage', error);
            this.store.setState({ hasWriteFailed: true });
            return false;
        }
    }
}
