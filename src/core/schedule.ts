import { addCalendarMonths, countDaysBetween, type CalendarDate } from '@/core/calendar';
import type { SpareFields } from '@/core/spare';

export type Schedule =
  | { dueState: 'none'; nextDue: null; daysUntilDue: null }
  | { dueState: 'upcoming' | 'dueWeek' | 'overdue'; nextDue: CalendarDate; daysUntilDue: number };
export type DueState = Schedule['dueState'];

export type ScheduleFields = Readonly<Pick<SpareFields, 'intervalMonths' | 'lastReplaced'>>;

const DUE_WEEK_DAYS = 7;

// Metrics, filters and sorts read every schedule after each write, and only one spare has changed.
const scheduleCache = new WeakMap<ScheduleFields, { today: CalendarDate; schedule: Schedule }>();

export function getSchedule(spare: ScheduleFields, today: CalendarDate): Schedule {
  const cached = scheduleCache.get(spare);
  if (cached?.today === today) return cached.schedule;

  const schedule = computeSchedule(spare, today);
  scheduleCache.set(spare, { today, schedule });
  return schedule;
}

function computeSchedule(
  { intervalMonths, lastReplaced }: ScheduleFields,
  today: CalendarDate,
): Schedule {
  if (intervalMonths === null || lastReplaced === null) {
    return { dueState: 'none', nextDue: null, daysUntilDue: null };
  }
  const nextDue = addCalendarMonths(lastReplaced, intervalMonths);
  const daysUntilDue = countDaysBetween(today, nextDue);
  if (daysUntilDue < 0) return { dueState: 'overdue', nextDue, daysUntilDue };
  if (daysUntilDue <= DUE_WEEK_DAYS) return { dueState: 'dueWeek', nextDue, daysUntilDue };
  return { dueState: 'upcoming', nextDue, daysUntilDue };
}

/** True when an interval is set but `nextDue` cannot be computed yet. */
export function isMissingDate(spare: ScheduleFields): boolean {
  return spare.intervalMonths !== null && spare.lastReplaced === null;
}
