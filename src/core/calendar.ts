import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { isValid } from 'date-fns/isValid';
import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

/** A day with no time or time zone, formatted YYYY-MM-DD. String order is chronological. */
export type CalendarDate = string;

export function isCalendarDate(text: string): boolean {
  // The pattern is required because parseISO also accepts partial dates such as '2027'.
  return /^[12]\d{3}-\d{2}-\d{2}$/.test(text) && isValid(parseISO(text));
}

/** Returns the day on which `instant` falls in the device's current time zone. */
export function getLocalDate(instant: Date): CalendarDate {
  // Hermes caches the time zone of Date until restart. A new formatter reads the system's.
  const parts = new Intl.DateTimeFormat('en-US', {
    year: 'numeric',
    month: '2-digit',
    day: '2-digit',
  }).formatToParts(instant);
  const { year, month, day } = Object.fromEntries(parts.map((part) => [part.type, part.value]));
  return `${year}-${month}-${day}`;
}

export function getToday(): CalendarDate {
  return getLocalDate(new Date());
}

/** Clamps to the last day of the resulting month. */
export function addCalendarMonths(date: CalendarDate, monthCount: number): CalendarDate {
  return lightFormat(addMonths(parseISO(date), monthCount), 'yyyy-MM-dd');
}

export function addCalendarDays(date: CalendarDate, dayCount: number): CalendarDate {
  return lightFormat(addDays(parseISO(date), dayCount), 'yyyy-MM-dd');
}

/** Negative when `end` is before `start`. */
export function countDaysBetween(start: CalendarDate, end: CalendarDate): number {
  return differenceInCalendarDays(parseISO(end), parseISO(start));
}
