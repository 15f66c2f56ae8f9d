import { parse } from 'csv-parse/sync';

import { buildCsvFile } from '@/core/csv';

import { buildSpare, OVERDUE_3_DAYS, TODAY } from '../../../test/support/spares';

/** Exports `text` in every free-text column, and reads the cells back with another parser. */
function exportTextCells(text) {
  const spare = buildSpare({ name: text, sizePart: text, location: text, specNotes: text });
  const [row] = parse(buildCsvFile([spare], TODAY).content, { bom: true, columns: true });
  return new Set([row.name, row.size_part, row.location, row.notes]);
}

test('writes the published format', () => {
  const spares = [
    buildSpare({
      category: 'hvac_filter',
      sizePart: '16x25x1',
      location: 'Attic',
      quantity: 1,
      specNotes: 'MERV 8',
      ...OVERDUE_3_DAYS,
    }),
    buildSpare({ name: 'Fuse', quantity: 0, archived: true }),
    buildSpare({ name: 'Gasket' }),
  ];
  expect(buildCsvFile(spares, TODAY)).toEqual({
    fileName: 'spares-2027-06-15.csv',
    content:
      '\uFEFFname,category,size_part,location,quantity,reorder_level,low_flag,interval_months,last_replaced,next_due,archived,notes\r\n' +
      'Furnace filter,hvac_filter,16x25x1,Attic,1,1,LOW,1,2027-05-12,2027-06-12,false,MERV 8\r\n' +
      'Fuse,other,,,0,1,OUT,,,,true,\r\n' +
      'Gasket,other,,,3,1,,,,,false,\r\n',
  });
});

describe.each([
  ['formula', ['=2+2', '- top shelf', '@home', '+1', '=A1\nsecond line', '＝1']],
  [
    'number',
    [
      '00631200',
      '12E3',
      '1.5e-3',
      '123456789012',
      '1.50',
      '.5',
      '1,000',
      '10%',
      '$5',
      '(12)',
      '5$',
      '4 E 5',
      '12 +',
      '1 1/2',
    ],
  ],
  [
    'date',
    ['3-15', '1/2', '3/4/25', '2027-01-05', '12-2030', 'MAR-1', 'Sept 5', 'DEC1', '5 May 2027'],
  ],
  ['time', ['10:30', '1:2', '5 A', '3pm']],
  ['constant', ['true', '#N/A']],
])('text that a spreadsheet reads as a %s', (_kind, texts) => {
  test.each(texts)('%j gets an apostrophe', (text) => {
    expect(exportTextCells(text)).toEqual(new Set([`'${text}`]));
  });
});

test.each([
  ...['4396841', '16x25x1', '255649-102', '46-9081', 'E26', 'Évier', '0', '2.5', '9V', '23A'],
  ...['Maytag 4', '1/2 inch', 'a = b', 'He said "2, not 3"\nsecond line'],
])('%j is read back unchanged', (text) => {
  expect(exportTextCells(text)).toEqual(new Set([text]));
});
