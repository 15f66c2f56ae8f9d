import { getToday, isCalendarDate } from '@/core/calendar';
import { getSchedule } from '@/core/schedule';
import { INTERVALS_IN_MONTHS } from '@/core/spare';
import { strings } from '@/i18n/strings';

import { DUE_IN_12_DAYS, TODAY } from '../../../test/support/spares';

const DAY_MS = 86_400_000;
// Includes clock changes at midnight, a 30-minute change, and both extremes of the date line.
const TIME_ZONES = [
  'UTC',
  'America/Los_Angeles',
  'America/Santiago',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

function formatUtcDate(timestamp) {
  return new Date(timestamp).toISOString().slice(0, 10);
}

/** Independent of date-fns and of the local time zone. */
function computeExpectedDueTime(timestamp, monthCount) {
  const [year, month, day] = formatUtcDate(timestamp).split('-').map(Number);
  const lastDay = new Date(Date.UTC(year, month + monthCount, 0)).getUTCDate();
  return Date.UTC(year, month - 1 + monthCount, Math.min(day, lastDay));
}

test.each([
  [3, '2027-03-27', 'due in 12 days', 'upcoming'],
  [1, '2027-05-23', 'due in 8 days', 'upcoming'],
  [1, '2027-05-22', 'due in 7 days', 'dueWeek'],
  [1, '2027-05-16', 'due in 1 day', 'dueWeek'],
  [1, '2027-05-15', 'due today', 'dueWeek'],
  [1, '2027-05-14', 'overdue 1d', 'overdue'],
  [1, '2027-05-12', 'overdue 3d', 'overdue'],
])(
  '%i months from %s is "%s" (%s)',
  (intervalMonths, lastReplaced, expectedText, expectedState) => {
    const { daysUntilDue, dueState } = getSchedule({ intervalMonths, lastReplaced }, TODAY);
    expect(strings.schedule.formatCountdown(daysUntilDue)).toBe(expectedText);
    expect(dueState).toBe(expectedState);
  },
);

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2026-11-29', 3, '2027-02-28'],
  ['2027-11-30', 3, '2028-02-29'],
  ['2028-02-29', 12, '2029-02-28'],
])('%s plus %i months clamps to %s', (lastReplaced, intervalMonths, expected) => {
  expect(getSchedule({ intervalMonths, lastReplaced }, TODAY).nextDue).toBe(expected);
});

test.each([
  { intervalMonths: 3, lastReplaced: null },
  { intervalMonths: null, lastReplaced: TODAY },
])('%j has no due date', (fields) => {
  expect(getSchedule(fields, TODAY)).toEqual({
    dueState: 'none',
    nextDue: null,
    daysUntilDue: null,
  });
});

test('a cached schedule is recomputed for a new day', () => {
  getSchedule(DUE_IN_12_DAYS, TODAY);
  expect(getSchedule(DUE_IN_12_DAYS, '2027-06-16').daysUntilDue).toBe(11);
});

test('a clock change does not shorten the countdown', () => {
  globalThis.setTimeZone('America/Los_Angeles');
  jest.setSystemTime(new Date('2027-03-07T09:00-08:00'));
  const schedule = getSchedule({ intervalMonths: 1, lastReplaced: '2027-02-15' }, getToday());
  expect(schedule).toMatchObject({ daysUntilDue: 8, dueState: 'upcoming' });
});

test.each([
  ['America/Los_Angeles', '2027-01-31'],
  ['Pacific/Kiritimati', '2027-02-01'],
])('at 05:30 UTC on February 1, today in %s is %s', (timeZone, expected) => {
  globalThis.setTimeZone(timeZone);
  jest.setSystemTime(new Date('2027-02-01T05:30Z'));
  expect(getToday()).toBe(expected);
});

test.each(TIME_ZONES)('every day of a leap cycle has the right schedule in %s', (timeZone) => {
  jest.useRealTimers();
  globalThis.setTimeZone(timeZone);
  const actual = [];
  const expected = [];
  for (let time = Date.UTC(2027, 0, 1); time < Date.UTC(2031, 0, 1); time += DAY_MS) {
    for (const intervalMonths of INTERVALS_IN_MONTHS) {
      const dueTime = computeExpectedDueTime(time, intervalMonths);
      const schedule = getSchedule({ intervalMonths, lastReplaced: formatUtcDate(time) }, TODAY);
      actual.push([schedule.nextDue, schedule.daysUntilDue]);
      expected.push([formatUtcDate(dueTime), (dueTime - Date.parse(TODAY)) / DAY_MS]);
    }
  }
  expect(actual).toEqual(expected);
});

test.each(['2027', '2027-02-29', '2027-13-01', '27-01-01', '0027-01-01', '2027-01-01T00:00', ''])(
  '%j is not a calendar date',
  (text) => {
    expect(isCalendarDate(text)).toBe(false);
  },
);
