import { parse } from 'csv-parse/sync';
import * as fc from 'fast-check';

import { buildCsvFile } from '@/core/csv';
import { searchSpares } from '@/core/search/spareSearch';
import { createFormValues, parseSpareForm } from '@/core/spareForm';

import { buildFields, buildSpare, TODAY } from '../../../test/support/spares';
import { openTestStores } from '../../../test/support/testStores';

const SPECIAL_TEXT = [
  '\u0000',
  '\uD83D',
  '\uFEFF',
  '\r\n',
  '"',
  "'",
  ',',
  '=',
  '%',
  '16x25',
  '½',
  "'); DROP TABLE spares; --",
];

const textArbitrary = fc.string({
  unit: fc.oneof(
    fc.string({ unit: 'binary', maxLength: 1 }),
    fc.string({ unit: 'grapheme', maxLength: 1 }),
    fc.string({ maxLength: 2 }),
    fc.constantFrom(...SPECIAL_TEXT),
  ),
});

const fieldsArbitrary = fc
  .record({ name: textArbitrary, specNotes: textArbitrary })
  .map((text) =>
    parseSpareForm(createFormValues(buildFields(text)), { today: TODAY, savedDate: null }),
  )
  .filter((result) => result.isValid)
  .map((result) => result.fields);

test('accepted text is identical after a restart', async () => {
  const { commands, connection } = await openTestStores();
  const property = fc.asyncProperty(fieldsArbitrary, async (fields) => {
    await commands.eraseRecords();
    await commands.addSpare(fields, null);
    expect((await openTestStores(connection)).listSpares()).toMatchObject([fields]);
  });
  await fc.assert(property, { numRuns: 300 });
});

test('a spare is found by its own name', () => {
  const property = fc.property(fieldsArbitrary, (fields) => {
    expect(searchSpares([buildSpare(fields)], fields.name)).toHaveLength(1);
  });
  fc.assert(property, { numRuns: 1000 });
});

test('another CSV parser reads the text back, with at most an apostrophe added', () => {
  const property = fc.property(fieldsArbitrary, (fields) => {
    const bytes = Buffer.from(buildCsvFile([buildSpare(fields)], TODAY).content);
    const [row] = parse(bytes, { bom: true, columns: true });
    expect([fields.name, `'${fields.name}`]).toContain(row.name);
    expect([fields.specNotes, `'${fields.specNotes}`]).toContain(row.notes);
  });
  fc.assert(property, { numRuns: 500 });
});
