import {
    countDaysBetween,
    getLocalDate,
    getWeekStart,
    type LocalDate,
    type Student,
} from '@/domain';
import { formatRelativeDay } from '@/helpers/format-dates';
import { joinDetails } from '@/helpers/format-text';
import { t } from '@/locale';

/** A student with no session for this many days has stopped practising. */
const INACTIVE_DAY_COUNT = 7;

export interface StudentActivity {
    text: string;
    isInactive: boolean;
}

export function describeActivity(student: Student, today: LocalDate): StudentActivity {
    const { lastSession, linkedAt, weekSessionCount } = student;
    if (!lastSession) {
        const day = formatRelativeDay(getLocalDate(linkedAt), today);
        return { text: t('students.joined', { day }), isInactive: false };
    }

    const lastDate = getLocalDate(lastSession.startedAt);
    const idleDayCount = countDaysBetween(lastDate, today);
    if (idleDayCount >= INACTIVE_DAY_COUNT) {
        return { text: t('students.stopped', { count: idleDayCount }), isInactive: true };
    }

    // A list stored last week still carries last week's count.
    const hasWeekCount = weekSessionCount > 0 && lastDate >= getWeekStart(today);
    const text = joinDetails(
        t('students.practised', { day: formatRelativeDay(lastDate, today) }),
        hasWeekCount && t('students.weekSessionCount', { count: weekSessionCount }),
    );
    return { text, isInactive: false };
}
