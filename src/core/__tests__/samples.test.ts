import { addCalendarDays } from '@/core/calendar';
import { buildSampleFields } from '@/core/samples';
import { getSchedule } from '@/core/schedule';
import { getStockStatus } from '@/core/stock';

test('the samples show the same six states on every day of a leap cycle', () => {
  const stateLists = Array.from({ length: 1461 }, (_, dayIndex) => {
    const today = addCalendarDays('2027-01-01', dayIndex);
    return buildSampleFields(today)
      .map((sample) => `${getStockStatus(sample)} ${getSchedule(sample, today).dueState}`)
      .join(', ');
  });
  expect(new Set(stateLists)).toEqual(
    new Set(['OK overdue, OUT upcoming, OK dueWeek, OK upcoming, LOW none, OK none']),
  );
});
