import { range } from 'd3-array';

import { openUserStorage } from '@/storage/user-storage';
import { createSessionOptions, createStroke, createUser } from '@test/factories';
import { createTestServices } from '@test/test-services';

import { LiveSession, type SessionOptions } from './live-session';

function setUpSession(options: Partial<SessionOptions> = {}) {
    const { services, fakeStorage } = createTestServices();
    const openStorage = () => openUserStorage(services, createUser());
    const storage = openStorage();
    const liveSession = new LiveSession(storage, services);
    liveSession.startSession(createSessionOptions(options));

    const listPutts = () => storage.activePutts.getItems();
    return {
        fakeStorage,
        storage,
        liveSession,
        openStorage,
        listPutts,
        listStrokeIds: () => listPutts().map((putt) => putt.strokeId),
        recordStrokes: (strokeIds: number[]) =>
            strokeIds.forEach((strokeId) => liveSession.recordStroke(createStroke({ strokeId }))),
        toggleFirstPutt: () => liveSession.toggleExclusion(listPutts()[0]?.id ?? ''),
    };
}

describe('starting', () => {
    it('leaves an active session and its putts unchanged', () => {
        const { liveSession, storage, recordStrokes, listStrokeIds } = setUpSession();
        recordStrokes([1]);

        liveSession.startSession(createSessionOptions({ mode: 'startLine' }));

        expect(storage.activeSession.getValue()?.mode).toBe('free');
        expect(listStrokeIds()).toEqual([1]);
    });

    it('stores stimp and surface as lastGreen', () => {
        const { openStorage } = setUpSession({ stimp: 12.5, surface: 'indoor' });

        expect(openStorage().lastGreen.getValue()).toEqual({ stimp: 12.5, surface: 'indoor' });
    });
});

describe('recording', () => {
    it('keeps the order of stroke ids that wrap around', () => {
        const { recordStrokes, listStrokeIds } = setUpSession();

        recordStrokes([65534, 65535, 0, 1]);

        expect(listStrokeIds()).toEqual([65534, 65535, 0, 1]);
    });

    it('drops a repeated strokeId', () => {
        const { recordStrokes, listStrokeIds } = setUpSession();

        recordStrokes([1, 2, 2, 1]);

        expect(listStrokeIds()).toEqual([1, 2]);
    });

    it('stores a putt before subscribers see it', () => {
        const { storage, openStorage, recordStrokes } = setUpSession();
        const storedCounts: number[] = [];
        storage.activePutts.store.subscribe(() =>
            storedCounts.push(openStorage().activePutts.getItems().length),
        );

        recordStrokes([1, 2]);

        expect(storedCounts).toEqual([1, 2]);
    });

    it('stops at 200 putts, counting excluded ones', () => {
        const { recordStrokes, toggleFirstPutt, listPutts } = setUpSession();
        recordStrokes(range(200));
        toggleFirstPutt();

        recordStrokes([200]);

        expect(listPutts()).toHaveLength(200);
    });
});

describe('pausing', () => {
    it('ignores a stroke, also when the ball repeats it later', () => {
        const { liveSession, recordStrokes, listStrokeIds } = setUpSession();
        liveSession.setPaused(true);
        recordStrokes([1]);

        liveSession.setPaused(false);
        recordStrokes([1, 2]);

        expect(listStrokeIds()).toEqual([2]);
    });

    it('records again only after every suspension has ended', () => {
        const { liveSession, recordStrokes, listStrokeIds } = setUpSession();
        const endFirstSuspension = liveSession.suspendRecording();
        const endSecondSuspension = liveSession.suspendRecording();

        endFirstSuspension();
        recordStrokes([1]);
        endSecondSuspension();
        recordStrokes([2]);

        expect(listStrokeIds()).toEqual([2]);
    });
});

describe('a drill', () => {
    it('ignores strokes after ten included putts', () => {
        const { recordStrokes, listPutts } = setUpSession({ mode: 'startLine' });

        recordStrokes(range(11));

        expect(listPutts()).toHaveLength(10);
    });

    it('takes one replacement after an exclusion', () => {
        const { recordStrokes, toggleFirstPutt, listStrokeIds } = setUpSession({
            mode: 'startLine',
        });
        recordStrokes(range(10));

        toggleFirstPutt();
        recordStrokes([20, 21]);

        expect(listStrokeIds().slice(9)).toEqual([9, 20]);
    });

    it('does not restore a putt that has been replaced', () => {
        const { recordStrokes, toggleFirstPutt, listPutts } = setUpSession({ mode: 'startLine' });
        recordStrokes([20]);
        toggleFirstPutt();
        recordStrokes(range(10));

        toggleFirstPutt();

        expect(listPutts()[0]?.excluded).toBe(true);
    });

    it('restores an excluded putt with its score', () => {
        const { recordStrokes, toggleFirstPutt, listPutts } = setUpSession({ mode: 'startLine' });
        recordStrokes([1]);
        toggleFirstPutt();

        toggleFirstPutt();

        expect(listPutts()).toMatchObject([{ excluded: false, score: 10 }]);
    });
});

it('does not restore a putt whose speed is out of range', () => {
    const { liveSession, toggleFirstPutt, listPutts } = setUpSession();
    liveSession.recordStroke(createStroke({ speedMs: 0.1 }));

    toggleFirstPutt();

    expect(listPutts()).toMatchObject([{ excluded: true }]);
});

describe('a failed write', () => {
    it('sets hasWriteFailed, and neither lists nor announces the putt', () => {
        const { liveSession, fakeStorage, recordStrokes, listPutts } = setUpSession();
        const listener = jest.fn();
        liveSession.recordedPutts.addListener(listener);
        fakeStorage.setFull(true);

        recordStrokes([1]);

        expect(liveSession.store.getState().hasWriteFailed).toBe(true);
        expect(listPutts()).toEqual([]);
        expect(listener).not.toHaveBeenCalled();
    });

    it('is cleared by the next putt that is stored', () => {
        const { liveSession, fakeStorage, recordStrokes } = setUpSession();
        fakeStorage.setFull(true);
        recordStrokes([1]);

        fakeStorage.setFull(false);
        recordStrokes([1]);

        expect(liveSession.store.getState().hasWriteFailed).toBe(false);
    });

    it('is cleared when the next session starts', () => {
        const { liveSession, storage, fakeStorage, recordStrokes } = setUpSession();
        fakeStorage.setFull(true);
        recordStrokes([1]);
        fakeStorage.setFull(false);
        storage.activeSession.resetValue();

        liveSession.startSession(createSessionOptions());

        expect(liveSession.store.getState().hasWriteFailed).toBe(false);
    });

    it('of an exclusion sets hasWriteFailed', () => {
        const { liveSession, fakeStorage, recordStrokes, toggleFirstPutt } = setUpSession();
        recordStrokes([1]);
        fakeStorage.setFull(true);

        toggleFirstPutt();

        expect(liveSession.store.getState().hasWriteFailed).toBe(true);
    });

    it('of a pause sets hasWriteFailed', () => {
        const { liveSession, fakeStorage } = setUpSession();
        fakeStorage.setFull(true);

        liveSession.setPaused(true);

        expect(liveSession.store.getState().hasWriteFailed).toBe(true);
    });
});
