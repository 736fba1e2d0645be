import dayjs from 'dayjs';

import { addDays, countDaysBetween, DAYS_PER_WEEK, type LocalDate } from '@/domain';
import { t } from '@/locale';

import { joinDetails } from './format-text';

/** Returns "7 Jan". */
export function formatDayAndMonth(time: string): string {
    return dayjs(time).format('D MMM');
}

/** Returns "7 Jan 2027". */
export function formatFullDate(time: string): string {
    return dayjs(time).format('D MMM YYYY');
}

/** Returns "Thu 7 Jan". */
export function formatWeekdayDate(time: string): string {
    return dayjs(time).format('ddd D MMM');
}

/** Returns "Thu 7 Jan · 17:20". */
export function formatDateAndTime(timestamp: string): string {
    return joinDetails(formatWeekdayDate(timestamp), dayjs(timestamp).format('HH:mm'));
}

/** Returns "28 Dec – 3 Jan", with the year if the range does not end in the year of `today`. */
export function formatDateRange(
    startDate: LocalDate,
    endDate: LocalDate,
    today: LocalDate,
): string {
    const formatEndDate = dayjs(endDate).isSame(today, 'year') ? formatDayAndMonth : formatFullDate;
    return `${formatDayAndMonth(startDate)} – ${formatEndDate(endDate)}`;
}

export function formatWeek(weekStart: LocalDate, today: LocalDate): string {
    const weekEnd = addDays(weekStart, DAYS_PER_WEEK - 1);
    const isCurrentWeek = weekStart <= today && today <= weekEnd;
    return isCurrentWeek ? t('history.thisWeek') : formatDateRange(weekStart, weekEnd, today);
}

/** Returns "yesterday", "Sunday" within six days of `today`, or "15 Jan". */
export function formatRelativeDay(date: LocalDate, today: LocalDate): string {
    const dayOffset = countDaysBetween(today, date);
    if (dayOffset === 0) return t('dates.today');
    if (dayOffset === 1) return t('dates.tomorrow');
    if (dayOffset === -1) return t('dates.yesterday');
    if (Math.abs(dayOffset) < DAYS_PER_WEEK) return dayjs(date).format('dddd');
    return dayjs(date).isSame(today, 'year') ? formatDayAndMonth(date) : formatFullDate(date);
}
