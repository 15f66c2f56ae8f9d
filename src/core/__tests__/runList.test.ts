import { buildRunList, formatRunList, getRunReason } from '@/core/runList';

import {
  buildSpare,
  DUE_IN_7_DAYS,
  listNames,
  OVERDUE_3_DAYS,
  TODAY,
} from '../../../test/support/spares';

test('lists OUT, then overdue, then LOW, each in name order', () => {
  const spares = [
    buildSpare({ name: 'A low', quantity: 1 }),
    buildSpare({ name: 'B overdue', ...OVERDUE_3_DAYS }),
    buildSpare({ name: 'C out', quantity: 0, ...OVERDUE_3_DAYS }),
    buildSpare({ name: 'D out', quantity: 0 }),
  ];
  expect(listNames(buildRunList(spares, TODAY))).toEqual(['C out', 'D out', 'B overdue', 'A low']);
});

test('lists a spare that is both low and overdue once, as overdue', () => {
  const spare = buildSpare({ quantity: 1, ...OVERDUE_3_DAYS });
  expect(buildRunList([spare], TODAY)).toEqual([spare]);
  expect(getRunReason(spare, TODAY)).toBe('OVERDUE');
});

test.each([{ archived: true, quantity: 0 }, DUE_IN_7_DAYS])('omits a spare with %j', (fields) => {
  expect(buildRunList([buildSpare(fields)], TODAY)).toEqual([]);
});

test('share text has one line per spare, and omits an empty size', () => {
  const spares = [
    buildSpare({ sizePart: '16x25x1 MERV 8', quantity: 0 }),
    buildSpare({ name: 'Fuses', quantity: 1 }),
  ];
  expect(formatRunList(spares)).toBe(
    '☐ Furnace filter — 16x25x1 MERV 8 — have 0\n☐ Fuses — have 1',
  );
});
