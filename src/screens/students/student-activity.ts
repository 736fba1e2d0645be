import {
    countDaysBetween,
    getLocalDate,
    getMondayOfWeek,
    type LocalDate,
    type Student,
} from '@/domain';
import { formatRelativeDay } from '@/helpers/format-dates';
import { joinDetails } from '@/helpers/format-text';
import { t } from '@/locale';

/** The number of days without a session from which a student is inactive. */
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

    // `weekSessionCount` is stale in a list that was cached in an earlier week.
    const hasWeekCount = weekSessionCount > 0 && lastDate >= getMondayOfWeek(today);
    const text = joinDetails(
        t('students.practised', { day: formatRelativeDay(lastDate, today) }),
        hasWeekCount && t('students.weekSessionCount', { count: weekSessionCount }),
    );
    return { text, isInactive: false };
}
