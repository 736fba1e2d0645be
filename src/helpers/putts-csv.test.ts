import { parse } from 'papaparse';

import type { SessionUpload } from '@/domain';
import { createPutts, createSessionWithPutts } from '@test/factories';

import { createPuttsCsv } from './putts-csv';

function exportSession(overrides: Partial<SessionUpload>) {
    const session = createSessionWithPutts({ putts: createPutts([{}]), ...overrides });
    return createPuttsCsv([session]);
}

function parseRows(csv: string) {
    return parse(csv, { header: true }).data;
}

it('writes a putt in metric units, which the header names', () => {
    const setup = { mode: 'distance', stimp: 10, targetDistanceM: 2 } as const;
    const putts = createPutts([{ startLineDeg: -0.8, spinRpm: -35 }], setup);

    expect(parseRows(exportSession({ ...setup, putts }))).toEqual([
        {
            'Session start (UTC)': '2027-01-06T12:00:00.000Z',
            Mode: 'Distance',
            'Target (m)': '2',
            Stimp: '10',
            Surface: 'outdoor',
            'Session score': '',
            Putt: '1',
            'Putt time (UTC)': '2027-01-06T12:00:00.000Z',
            'Speed (m/s)': '1.5',
            'Estimated roll (m)': '2.048',
            'Start line (deg right)': '-0.8',
            'Launch (deg)': '1.5',
            'Spin (rpm)': '-35',
            'Putt score': '9',
            Mishit: 'false',
            Note: '',
        },
    ]);
});

it('writes a mishit without its score', () => {
    const putts = createPutts([{ score: 10 }, { score: 7, excluded: true }]);

    expect(parseRows(exportSession({ putts }))).toMatchObject([
        { 'Putt score': '10', Mishit: 'false' },
        { 'Putt score': '', Mishit: 'true' },
    ]);
});

it('starts with a byte order mark', () => {
    expect(exportSession({}).charAt(0)).toBe('\uFEFF');
});

it.each(['slow, wet; windy', 'the "claw" grip', 'one\ntwo\r\nthree', 'Après la pluie 🏌'])(
    'returns the note %j unchanged when parsed',
    (note) => {
        expect(parseRows(exportSession({ note }))).toMatchObject([{ Note: note }]);
    },
);

it.each(['=1+1', '+1', '-2 today', '@SUM(A1)', '=1+1\nsecond line', '\t=1+1'])(
    'marks the note %j as text for a spreadsheet',
    (note) => {
        expect(parseRows(exportSession({ note }))).toMatchObject([{ Note: `'${note}` }]);
    },
);

it('quotes a note, so that a semicolon cannot start a formula cell', () => {
    expect(exportSession({ note: 'wet;=1+1' })).toMatch(/,"wet;=1\+1"$/);
});
