import { selectLibraryRows } from '@/core/library';
import { compareNames } from '@/core/spare';

import {
  buildSpare,
  DUE_IN_12_DAYS,
  DUE_IN_7_DAYS,
  listNames,
  OVERDUE_3_DAYS,
  TODAY,
} from '../../../test/support/spares';

function selectNames(spareFields, view) {
  const spares = spareFields.map(buildSpare).sort(compareNames);
  return listNames(
    selectLibraryRows(spares, { query: '', filter: 'all', sort: 'name', ...view }, TODAY),
  );
}

test.each([
  ['all', ['Archived', 'Later', 'Low and overdue', 'Out', 'This week']],
  ['active', ['Later', 'Low and overdue', 'Out', 'This week']],
  ['low', ['Low and overdue', 'Out']],
  ['due', ['Low and overdue', 'This week']],
])('the %s filter selects %j', (filter, expected) => {
  const spares = [
    { name: 'Archived', archived: true, quantity: 0, ...OVERDUE_3_DAYS },
    { name: 'Later', ...DUE_IN_12_DAYS },
    { name: 'Low and overdue', quantity: 1, ...OVERDUE_3_DAYS },
    { name: 'Out', quantity: 0 },
    { name: 'This week', ...DUE_IN_7_DAYS },
  ];
  expect(selectNames(spares, { filter })).toEqual(expected);
});

describe('sorting', () => {
  test('by name ignores case and accents, and compares numbers by value', () => {
    const spares = ['Fan', 'Bulb 10', 'Évier', 'bulb 2', 'apple'].map((name) => ({ name }));
    expect(selectNames(spares, {})).toEqual(['apple', 'bulb 2', 'Bulb 10', 'Évier', 'Fan']);
  });

  test('by next due puts unscheduled spares last, in name order', () => {
    const spares = [
      { name: 'B' },
      { name: 'A' },
      { name: 'C', ...DUE_IN_12_DAYS },
      { name: 'D', ...OVERDUE_3_DAYS },
    ];
    expect(selectNames(spares, { sort: 'nextDue' })).toEqual(['D', 'C', 'A', 'B']);
  });

  test('by stock compares quantity, then shortfall, then name', () => {
    const spares = [
      { name: 'A', quantity: 5 },
      { name: 'C', quantity: 2 },
      { name: 'B', quantity: 2 },
      { name: 'D', quantity: 2, reorderLevel: 8 },
      { name: 'E', quantity: 0 },
    ];
    expect(selectNames(spares, { sort: 'stock' })).toEqual(['E', 'D', 'B', 'C', 'A']);
  });

  test('by recently updated puts the newest first', () => {
    const spares = [
      { name: 'B' },
      { name: 'A' },
      { name: 'C', updatedAt: '2027-06-01T00:00:00.000Z' },
    ];
    expect(selectNames(spares, { sort: 'updated' })).toEqual(['C', 'A', 'B']);
  });
});

describe('search', () => {
  const spares = [
    { name: 'Furnace', sizePart: '16x25x1 MERV 8', category: 'hvac_filter', location: 'Basement' },
    { name: 'Return vent', sizePart: '13 1/2" X 19½"' },
    { name: 'Évier', location: 'Große Küche' },
    { name: 'Key fob', sizePart: 'CR2032 3V', category: 'battery', specNotes: 'unsearched' },
    { name: 'Scale', sizePart: 'CR 2450', location: 'Dad’s shelf' },
    { name: 'Microwave', sizePart: 'WB02X10733' },
    { name: 'Dishwasher salt', sizePart: '100% (coarse)' },
  ];

  test.each([
    ['evier', 'Évier'],
    ['ÉVIER', 'Évier'],
    ['grosse kuche', 'Évier'],
    ['16 x 25 x 1', 'Furnace'],
    ['25×16×1', 'Furnace'],
    ['16" by 25"', 'Furnace'],
    ['16x2', 'Furnace'],
    ['16 x 25 x', 'Furnace'],
    ['hvac filter', 'Furnace'],
    ['  basement   furnace ', 'Furnace'],
    ['19.5x13.5', 'Return vent'],
    ['cr 2032', 'Key fob'],
    ['CR-2032', 'Key fob'],
    ['battery', 'Key fob'],
    ['cr2450', 'Scale'],
    ['dads', 'Scale'],
    ["dad's", 'Scale'],
    ['02X10733', 'Microwave'],
    ['wb 02x10733', 'Microwave'],
    ['batteries', 'Key fob'],
    ['3 volt', 'Key fob'],
    ['furnace filters', 'Furnace'],
    ['1x16x25', 'Furnace'],
    ['16 by', 'Furnace'],
    ['washer', 'Dishwasher salt'],
    ['%', 'Dishwasher salt'],
    ['(', 'Dishwasher salt'],
  ])('%j finds only %s', (query, expected) => {
    expect(selectNames(spares, { query })).toEqual([expected]);
  });

  test.each(['_', '\\', '.*', '6x25', 'e-25', '16x25x4', 'furnace attic', 'unsearched'])(
    '%j finds nothing',
    (query) => {
      expect(selectNames(spares, { query })).toEqual([]);
    },
  );
});
