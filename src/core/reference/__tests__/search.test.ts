import * as fc from 'fast-check';

import { parseCatalog } from '@/core/reference/catalog';
import { formatActualSize } from '@/core/reference/measures';
import { searchReference } from '@/core/reference/search';
import { buildSearchIndex } from '@/core/reference/searchIndex';
import { referenceFiles } from '@/services/referenceFiles';

const { entries } = parseCatalog(referenceFiles);
const index = buildSearchIndex(entries);

function findEntries(query) {
  return searchReference(index, query).map(({ entry }) => entry);
}

function findTitles(query) {
  return findEntries(query).map(({ title }) => title);
}

describe.each([
  ['16x25x1', ['16x25x1', '25 X 16 X 1', '16" x 25" x 1" furnace filter', '16×25', '16*25*1']],
  ['16x25x1', ['16 by 25 by 1', '16” x 25″ x 1’’', '1x16x25', '16 25 1', '16-25-1', '16x25x']],
  ['16x25x1', ['16-in W x 25-in L x 1-in', '16 in. x 25 in.', '15½ × 24½ × ¾', '15,5 x 24,5']],
  ['16x25x1', ['394 x 622 x 19 mm', 'Filtrete 16x25x1 Air Filter MERV 11 MPR 1000 2-Pack']],
  ['14x20x1', ['13.5x19.5', '13 5/8 x 19 5/8 x 3/4', '13-3/8 x 19-3/8 x .875', '13.75x19.75']],
  ['14x20x2', ['13.5 x 19.5 x 1.75']],
  ['FC100A1037', ['honeywell 20x25x5', 'FC100A1037/U']],
  ['AA', ['aa', 'lr6', 'AA batteries', '2xAA', 'AAs', '12 AA', 'double a']],
  ['AA NiMH', ['rechargeable aa', 'AA 1.2V']],
  ['ER14505', ['aa 3.6v', '3.6 volt lithium AA']],
  ['C', ['c', 'C batteries', 'size c']],
  ['9V', ['9v', '9 volt', '9-Volt battery', 'pp3']],
  [
    'CR2032',
    ['cr 2032', '2032', 'dl2032', 'CR2032 3V', 'CR2032BP2', '20 x 3.2 mm', 'ＣＲ２０３２'],
  ],
  ['LR44', ['ag13', '357', '357/303', 'LR-44']],
  ['4LR44', ['4lr44']],
  ['LIR2032', ['2032 3.6v']],
  ['16340', ['rechargeable cr123a', 'cr123a 3.7v']],
  ['CR123A', ['CR123A non-rechargeable']],
  ['10440', ['aaa 3.7v']],
  ['20x20x1', ['19.75x19.75', '20/20/1']],
  ['E26', ['light bulb']],
  ['SR626', ['lr626', 'V377', '6.8 mm diameter, 2.6 mm height']],
  ['CR2', ['cr2', 'CR 2']],
  ['Hearing aid 13', ['size 13', '13 hearing aid batteries', 'orange tab']],
  ['E12', ['candelabra', 'e-12', 'E–12', 'candelabra bulb 40W']],
  ['GU5.3', ['gx5.3', 'GU 5,3', 'gu53']],
  ['GX53', ['gx53']],
  ['G4', ['g4']],
  ['T8', ['F32T8']],
  ['PAR30', ['par 30', '30 par halogen bulbs']],
  ['EDR1RXD1', ['w10295370a', 'whirlpool filter 1', 'Filter 1 Whirlpool', 'every drop 1']],
  ['DA29-00020B', ['da2900020b', 'haf cin', 'da29 0002']],
  ['XWF', ['xwf']],
  ['XWFE', ['xwfe', 'GE XWFE refrigerator water filter']],
  ['MERV 9–12', ['merv 11', 'MERV11', '11 merv']],
  ['MERV 13–16', ['MERV 13-16 filters']],
  ['Oven bulb (120 V)', ['oven bulb', 'light for the oven']],
  ['Oven bulb (230 V)', ['oven e14']],
])('%s is the first result', (expectedTitle, queries) => {
  test.each(queries)('for %j', (query) => {
    expect(findTitles(query)[0]).toBe(expectedTitle);
  });
});

test('20x25x5 lists the deep filters of every brand that sells that size', () => {
  expect(new Set(findEntries('20x25x5').map(({ brand }) => brand))).toEqual(
    new Set([
      'Honeywell',
      'Lennox',
      'Carrier/Bryant',
      'Trion Air Bear',
      'Goodman/York',
      'GeneralAire',
    ]),
  );
});

test('aa lists AAA below AA', () => {
  expect(findTitles('aa').indexOf('AAA')).toBeGreaterThan(0);
});

test.each([
  ['a23', ['bulb', 'battery']],
  ['a23 battery', ['battery', 'bulb']],
])('%j lists both meanings, in the order %j', (query, expected) => {
  expect(findEntries(query).map(({ group }) => group)).toEqual(expected);
});

test.each([
  ['ag13', 'AG13'],
  ['lr44', null],
])('the result for %j reports the alias %j', (query, expected) => {
  expect(searchReference(index, query)[0].alias).toBe(expected);
});

test.each([
  'LIR2025',
  'lir 2025',
  'CR2450N 3V lithium',
  'cr 1130',
  '17x27x1 furnace filter',
  '12V 18Ah',
  '6v 7ah',
  '14250 li-ion',
  'lifepo4 18650',
  '2/3 aa',
  '255649-101',
  'toaster',
  '%',
])('%j has no result', (query) => {
  expect(findTitles(query)).toEqual([]);
});

test('no title lists one of its own look-alikes', () => {
  const failures = entries.filter(({ title, lookalikes }) =>
    lookalikes.some(({ name }) => findTitles(title).includes(name)),
  );
  expect(failures.map(({ id }) => id)).toEqual([]);
});

test('every title finds itself first', () => {
  const titles = entries.map(({ title }) => title);
  expect(titles.map((title) => findTitles(title)[0])).toEqual(titles);
});

test('every alias finds its entry', () => {
  const missedAliases = entries.flatMap((entry) =>
    [...entry.aliases, ...entry.unconfirmedAliases, ...entry.searchNames].filter(
      (alias) => !findEntries(alias).includes(entry),
    ),
  );
  expect(missedAliases).toEqual([]);
});

test('every displayed actual size finds its entry', () => {
  const failures = entries
    .filter(formatActualSize)
    .filter((entry) => !findEntries(formatActualSize(entry)).includes(entry));
  expect(failures.map(({ id }) => id)).toEqual([]);
});

test('letter case and surrounding spaces never change the results', () => {
  fc.assert(
    fc.property(fc.string({ maxLength: 20 }), (query) => {
      expect(findTitles(`  ${query.toUpperCase()} `)).toEqual(findTitles(query));
    }),
  );
});
