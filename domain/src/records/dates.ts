import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { parseISO } from 'date-fns/parseISO';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** The device's calendar date at that moment: 'YYYY-MM-DD'. */
export function calendarDateOf(moment: Date | number): string {
  return format(moment, 'yyyy-MM-dd');
}

/** The device's wall clock at that moment: 'HH:mm'. */
export function clockTimeOf(moment: Date | number): string {
  return format(moment, 'HH:mm');
}

/** The moment at which the device's calendar and clock read so. */
export function momentOf(calendarDate: string, clockTime: string = '12:00'): Date {
  return parseISO(`${calendarDate}T${clockTime}`);
}

export function daysAfter(calendarDate: string, days: number): string {
  return calendarDateOf(addDays(momentOf(calendarDate), days));
}

/** An instant that keeps the device's UTC offset, so its local date reads the same everywhere. */
export function instantWithOffset(moment: Date | number): string {
  return format(moment, "yyyy-MM-dd'T'HH:mm:ss.SSSxxx");
}

/** An edit always outranks the version that it was made from, even on a slow clock. */
export function nextUpdatedAt(now: Date | number, previous?: string): string {
  const earliest = previous === undefined ? 0 : Date.parse(previous) + 1;
  return new Date(Math.max(Number(now), earliest)).toISOString();
}

/** "Thu 7 Jan 2027" */
export function formatCalendarDate(calendarDate: string): string {
  return format(momentOf(calendarDate), 'EEE d MMM yyyy');
}

/** "Thu 7 Jan 2027, 09:00", on the device's clock. */
export function formatInstant(instant: string | number): string {
  return format(new Date(instant), 'EEE d MMM yyyy, HH:mm');
}

const MAX_DAYS_WITHOUT_YEAR = 90;

/** "today", "tomorrow", "yesterday" or "Mon 11 Jan". */
export function formatNearbyDate(calendarDate: string, today: string): string {
  if (calendarDate === today) return 'today';
  if (calendarDate === daysAfter(today, 1)) return 'tomorrow';
  if (calendarDate === daysAfter(today, -1)) return 'yesterday';
  const distanceMs = Math.abs(Date.parse(calendarDate) - Date.parse(today));
  if (distanceMs > MAX_DAYS_WITHOUT_YEAR * DAY_MS) return formatCalendarDate(calendarDate);
  return format(momentOf(calendarDate), 'EEE d MMM');
}

/** "just now", "4 min ago", "3 h ago" or "2 days ago". */
export function formatAge(then: number, now: number): string {
  const age = now - then;
  if (age < MINUTE_MS) return 'just now';
  if (age < HOUR_MS) return `${Math.floor(age / MINUTE_MS)} min ago`;
  if (age < 2 * DAY_MS) return `${Math.floor(age / HOUR_MS)} h ago`;
  return `${Math.floor(age / DAY_MS)} days ago`;
}

/** The earliest and latest dates that calendars around the world show at one moment. */
export function datesOnEarth(moment: Date): { earliest: string; latest: string } {
  const dateAtOffset = (hours: number): string =>
    new Date(Number(moment) + hours * HOUR_MS).toISOString().slice(0, 10);
  return { earliest: dateAtOffset(-12), latest: dateAtOffset(14) };
}

/** "Thu 7 Jan 2027, 09:00 (UTC+08:00)": as the clock read where the instant was written. */
export function formatWithOwnOffset(instant: string): string {
  const offset = instant.endsWith('Z') ? '' : instant.slice(-6);
  return `${formatCalendarDate(instant.slice(0, 10))}, ${instant.slice(11, 16)} (UTC${offset})`;
}

/**
 * Parses the date and time in `instant` as device-local, ignoring its UTC offset, so that it can be
 * compared with a record's wall-clock time in any time zone. An instant that ends in Z stays UTC.
 */
export function parseWallClockMs(instant: string): number {
  return Number(parseISO(instant.replace(/[+-]\d\d:\d\d$/, '')));
}
