import { addCalendarDays, addCalendarMonths, type CalendarDate } from '@/core/calendar';
import type { ScheduleFields } from '@/core/schedule';
import type { IntervalMonths, SpareFields } from '@/core/spare';
import { strings } from '@/i18n/strings';

const NO_SCHEDULE: ScheduleFields = { intervalMonths: null, lastReplaced: null };

/** One sample for each state: overdue, OUT, due this week, upcoming, LOW and unscheduled. */
export function buildSampleFields(today: CalendarDate): SpareFields[] {
  function buildSchedule(intervalMonths: IntervalMonths, dueInDays: number): ScheduleFields {
    const dueDate = addCalendarDays(today, dueInDays);
    return { intervalMonths, lastReplaced: addCalendarMonths(dueDate, -intervalMonths) };
  }

  const { furnace, fridge, hood, smokeAlarm, batteries, bulbs } = strings.samples;
  return [
    { ...furnace, category: 'hvac_filter', quantity: 3, reorderLevel: 1, ...buildSchedule(3, -3) },
    { ...fridge, category: 'fridge_filter', quantity: 0, reorderLevel: 1, ...buildSchedule(6, 26) },
    { ...hood, category: 'hood_filter', quantity: 2, reorderLevel: 1, ...buildSchedule(6, 5) },
    { ...smokeAlarm, category: 'battery', quantity: 4, reorderLevel: 2, ...buildSchedule(12, 140) },
    { ...batteries, category: 'battery', quantity: 2, reorderLevel: 8, ...NO_SCHEDULE },
    { ...bulbs, category: 'bulb', quantity: 6, reorderLevel: 2, ...NO_SCHEDULE },
  ];
}
