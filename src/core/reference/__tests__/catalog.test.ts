import { parseCatalog } from '@/core/reference/catalog';
import { buildSpareDraft } from '@/core/reference/draft';
import { formatActualSize, formatInches } from '@/core/reference/measures';
import { createFormValues, parseSpareForm } from '@/core/spareForm';
import { referenceFiles } from '@/services/referenceFiles';

import { TODAY } from '../../../../test/support/spares';

const catalog = parseCatalog(referenceFiles);

function getEntry(entryId) {
  return catalog.entries.find(({ id }) => id === entryId);
}

function listEntryIds(predicate) {
  return catalog.entries.filter(predicate).map(({ id }) => id);
}

describe('the bundled reference', () => {
  test('is valid', () => {
    expect(catalog.error).toBeUndefined();
    expect(catalog.entries.length).toBeGreaterThanOrEqual(360);
  });

  test('has unique ids', () => {
    expect(listEntryIds((entry) => getEntry(entry.id) !== entry)).toEqual([]);
  });

  test('gives every filter a typical interval', () => {
    expect(
      listEntryIds((entry) => entry.group === 'filter' && !entry.typicalIntervalMonths),
    ).toEqual([]);
  });

  test('gives every bulb a drawing', () => {
    expect(listEntryIds((entry) => entry.group === 'bulb' && !entry.drawing)).toEqual([]);
  });

  test('never lists a look-alike as an alias of the same entry', () => {
    const conflictingIds = listEntryIds(({ aliases, unconfirmedAliases, lookalikes }) =>
      lookalikes.some(({ name }) => [...aliases, ...unconfirmedAliases].includes(name)),
    );
    expect(conflictingIds).toEqual([]);
  });
});

test.each([
  ['null', null],
  ['no files', []],
  ['a family without shared fields', [[{ entries: [] }]]],
  ['an entry without a title', [[{ shared: { guidance: 'Text.' }, entries: [{ id: 'a' }] }]]],
])('%s is reported as invalid', (_description, files) => {
  expect(parseCatalog(files)).toEqual({
    isValid: false,
    error: expect.stringContaining('Invalid'),
  });
});

describe('drafts', () => {
  test('exist for every entry except the MERV bands', () => {
    expect(listEntryIds((entry) => !buildSpareDraft(entry))).toEqual([
      'merv-1-4',
      'merv-5-8',
      'merv-9-12',
      'merv-13-16',
    ]);
  });

  test('pass editor validation unchanged', () => {
    for (const fields of catalog.entries.map(buildSpareDraft).filter(Boolean)) {
      const result = parseSpareForm(createFormValues(fields), { today: TODAY, savedDate: null });
      expect(result).toEqual({ isValid: true, fields });
    }
  });

  test('prefill a furnace filter', () => {
    expect(buildSpareDraft(getEntry('air-16x25x1'))).toEqual({
      name: 'Furnace filter',
      category: 'hvac_filter',
      sizePart: '16x25x1',
      specNotes: 'Actual size: 15½ × 24½ × ¾ in\nTypical interval: Every 3 months',
      location: '',
      quantity: 0,
      reorderLevel: 1,
      intervalMonths: 3,
      lastReplaced: null,
    });
  });

  test.each([
    ['water-brita-faucet-filter', 4, 3],
    ['water-ro-membrane', 24, 12],
  ])('for %s note %i months and suggest %i', (entryId, typicalMonths, expectedMonths) => {
    expect(buildSpareDraft(getEntry(entryId))).toMatchObject({
      intervalMonths: expectedMonths,
      specNotes: expect.stringContaining(`Every ${typicalMonths} months`),
    });
  });
});

test.each([
  [0.75, '¾'],
  [16, '16'],
  [15.88, '15⅞'],
  [24.1875, '24 3/16'],
  [19.99, '20'],
])('%d inches reads as %s', (inches, expected) => {
  expect(formatInches(inches)).toBe(expected);
});

test.each(['air-10x24x1', 'media-fc100a1029'])(
  'the unconfirmed size of %s says "about"',
  (entryId) => {
    expect(formatActualSize(getEntry(entryId))).toMatch(/^about /);
  },
);
