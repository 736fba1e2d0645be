import type { SessionOptions } from '@dev/demo/generate-session';

import { describeEachApi } from './api-under-test';
import { storeSession } from './records';

const MIN_READINGS = { speedMs: 0, launchDeg: -3276.8, spinRpm: -32_768, startLineDeg: -327.68 };
const MAX_READINGS = { speedMs: 65.535, launchDeg: 3276.7, spinRpm: 32_767, startLineDeg: 327.67 };
const SLOWEST_INCLUDED = { ...MIN_READINGS, speedMs: 0.2 };
const FASTEST_INCLUDED = { ...MAX_READINGS, speedMs: 6 };

const EXTREME_SESSIONS: [string, Partial<SessionOptions>][] = [
    [
        'excluded putts at the packet limits',
        { stimp: 14, strokes: [MIN_READINGS, MAX_READINGS, SLOWEST_INCLUDED] },
    ],
    [
        'the largest distance error',
        { mode: 'distance', distanceM: 1, stimp: 14, strokes: Array(10).fill(FASTEST_INCLUDED) },
    ],
    ['the longest target on the slowest green', { mode: 'distance', distanceM: 20, stimp: 6 }],
    ['a target of 3.3 ft', { mode: 'distance', distanceM: 1.00584, stimp: 7.5 }],
    [
        'an extreme speed spread',
        { mode: 'consistency', strokes: [FASTEST_INCLUDED, ...Array(9).fill(SLOWEST_INCLUDED)] },
    ],
    ['a drill that ended early', { mode: 'startLine', puttCount: 1 }],
    ['200 putts', { puttCount: 200 }],
    ['a note of 1,000 emoji', { note: '🏌'.repeat(1000) }],
    [
        'a note of 1,000 characters in other scripts',
        { note: 'パット推杆ضربةפאטпаттपटé'.repeat(50).padEnd(1000, 'ß') },
    ],
    ['a note with quotes, line breaks and outer spaces', { note: ' =1+1, "a"\r\n\t\'b\' \\ ' }],
    ['the time of a phone whose clock was reset', { startedAt: '1970-01-01T00:00:00.001Z' }],
];

describeEachApi((backend) => {
    it.each(EXTREME_SESSIONS)(
        'returns a session with %s unchanged',
        async (_description, options) => {
            const golfer = await backend.createAccount();
            const session = await storeSession(golfer, options);

            const storedSession = await golfer.api.getSession(session.id);

            expect(storedSession).toEqual({ ...session, runByDisplayName: null });
        },
    );
});
