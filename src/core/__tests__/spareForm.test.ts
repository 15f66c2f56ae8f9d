import { createFormValues, parseSpareForm } from '@/core/spareForm';

import { buildFields, TODAY } from '../../../test/support/spares';

function parseValues(overrides, savedDate = null) {
  return parseSpareForm(
    { ...createFormValues(buildFields()), ...overrides },
    { today: TODAY, savedDate },
  );
}

test.each([' 7 ', '007', '\u00A07', '７', '٧'])('quantity %j is 7', (quantity) => {
  expect(parseValues({ quantity }).fields.quantity).toBe(7);
});

test.each(['1.5', '1,5', '-1', '1e2', '0x10', '1000', '1 0', 'two', ''])(
  'quantity %j is rejected',
  (quantity) => {
    expect(parseValues({ quantity }).errors).toEqual({
      quantity: 'Enter a whole number from 0 to 999.',
    });
  },
);

test('reorder level 100 is rejected', () => {
  expect(parseValues({ reorderLevel: '100' }).errors).toEqual({
    reorderLevel: 'Enter a whole number from 0 to 99.',
  });
});

test.each(['', '   ', '\u0000\n', '\u200B'])('name %j is rejected', (name) => {
  expect(parseValues({ name }).errors).toEqual({ name: 'Give this spare a name.' });
});

describe.each([
  ['name', 80],
  ['sizePart', 60],
  ['location', 500],
  ['specNotes', 500],
])('%s', (fieldName, limit) => {
  test(`accepts ${limit} characters, counting an emoji as one`, () => {
    const text = '🔋'.repeat(limit);
    expect(parseValues({ [fieldName]: ` ${text} ` }).fields[fieldName]).toBe(text);
  });

  test(`reports ${limit + 1} characters instead of truncating`, () => {
    expect(parseValues({ [fieldName]: 'x'.repeat(limit + 1) }).errors).toEqual({
      [fieldName]: `Use at most ${limit} characters. This has ${limit + 1}.`,
    });
  });
});

test.each([
  ['name', ' Furnace\r\n\tfilter ', 'Furnace filter'],
  ['name', 'be\u0000fore', 'before'],
  ['name', 'half \uD83D', 'half \uFFFD'],
  ['specNotes', 'one\r\ntwo\rthree', 'one\ntwo\nthree'],
])('%s %j is saved as %j', (fieldName, text, expected) => {
  expect(parseValues({ [fieldName]: text }).fields[fieldName]).toBe(expected);
});

test('an interval outside the allowed set is rejected', () => {
  expect(parseValues({ intervalMonths: 4 }).errors).toEqual({
    intervalMonths: 'Choose one of the options.',
  });
});

test('a future date is rejected', () => {
  expect(parseValues({ lastReplaced: '2027-06-16' }).errors.lastReplaced).toMatch(/in the future/);
});

test('an unchanged future date is accepted', () => {
  expect(parseValues({ lastReplaced: '2027-06-16' }, '2027-06-16').isValid).toBe(true);
});
