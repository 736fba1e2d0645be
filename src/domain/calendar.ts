import dayjs, { type ConfigType } from 'dayjs';

/** A calendar day in the phone's time zone, as `YYYY-MM-DD`. These compare as strings. */
export type LocalDate = string;

export const DAYS_PER_WEEK = 7;

const MS_PER_DAY = 86_400_000;

export function getLocalDate(time: ConfigType): LocalDate {
    return dayjs(time).format('YYYY-MM-DD');
}

export function addDays(date: LocalDate, dayCount: number): LocalDate {
    return getLocalDate(dayjs(date).add(dayCount, 'day'));
}

export function countDaysBetween(earlierDate: LocalDate, laterDate: LocalDate): number {
    // `Date.parse` reads a date as UTC, where no clock change shortens a day.
    return (Date.parse(laterDate) - Date.parse(earlierDate)) / MS_PER_DAY;
}

/** Returns the Monday of the week that contains `time`. */
export function getMondayOfWeek(time: ConfigType): LocalDate {
    const day = dayjs(time);
    const daysSinceMonday = (day.day() + DAYS_PER_WEEK - 1) % DAYS_PER_WEEK;
    return getLocalDate(day.subtract(daysSinceMonday, 'day'));
}

/** Returns the first instant of `date` in UTC, which compares as a string with `startedAt`. */
export function getStartTimestamp(date: LocalDate): string {
    return dayjs(date).toISOString();
}
