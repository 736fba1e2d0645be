import { unparse } from 'papaparse';

import { type Putt, roundHalfUp, type Session, type SessionWithPutts } from '@/domain';
import { t } from '@/locale';

type CellReader = (session: Session, putt: Putt) => string | number | boolean | null;

/** Without it, Excel does not read the file as UTF-8. */
const BYTE_ORDER_MARK = '\uFEFF';
/** Text that a spreadsheet would run as a formula. The library's own pattern misses line breaks. */
const FORMULA_PATTERN = /^\s*[=+\-@]/;

/** Quoted text stays in one cell even where a spreadsheet also splits at semicolons or tabs. */
const CSV_OPTIONS = {
    escapeFormulae: FORMULA_PATTERN,
    quotes: (cell: unknown) => typeof cell === 'string',
};

const COLUMNS: Record<string, CellReader> = {
    'Session start (UTC)': (session) => session.startedAt,
    Mode: (session) => t(`modes.${session.mode}`),
    'Target (m)': (session) => session.targetDistanceM,
    Stimp: (session) => session.stimp,
    Surface: (session) => session.surface,
    'Session score': (session) => session.score,
    Putt: (_, putt) => putt.seq,
    'Putt time (UTC)': (_, putt) => putt.at,
    'Speed (m/s)': (_, putt) => putt.speedMs,
    'Estimated roll (m)': (_, putt) => roundHalfUp(putt.estDistanceM, 3),
    'Start line (deg right)': (_, putt) => putt.startLineDeg,
    'Launch (deg)': (_, putt) => putt.launchDeg,
    'Spin (rpm)': (_, putt) => putt.spinRpm,
    'Putt score': (_, putt) => (putt.excluded ? null : putt.score),
    Mishit: (_, putt) => putt.excluded,
    Note: (session) => session.note,
};

/** Returns one row for each putt, in metric units. */
export function createPuttsCsv(sessions: readonly SessionWithPutts[]): string {
    const cellReaders = Object.values(COLUMNS);
    const data = sessions.flatMap((session) =>
        session.putts.map((putt) => cellReaders.map((readCell) => readCell(session, putt))),
    );
    const csv = unparse({ fields: Object.keys(COLUMNS), data }, CSV_OPTIONS);
    return BYTE_ORDER_MARK + csv;
}
