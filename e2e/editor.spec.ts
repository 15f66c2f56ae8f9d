import { expect, test } from './support/app';

test('every field is saved', async ({ app }) => {
  await app.openPage('/spare/new');
  await app.getField('Name').fill('  <b>Dryer</b> belt ');
  await app.pressButton('Category: Other');
  await app.selectRadio('Appliance part');
  await app.getField('Size or part').fill('00631200');
  await app.getField('Spec notes').fill('Say "ribbed",\nnot flat');
  await app.getField('Location').fill('Garage');
  await app.getField('Quantity').fill(' 007 ');
  await app.getField('Reorder level').fill('9');
  await app.selectRadio('Yearly');
  await app.pressButton('Today');
  await app.pressButton('Save');
  await expect(app.getText('<b>Dryer</b> belt')).toBeVisible();

  await app.openPage('/export');
  expect((await app.downloadCsv()).rows).toEqual([
    {
      name: '<b>Dryer</b> belt',
      category: 'appliance_part',
      size_part: "'00631200",
      location: 'Garage',
      quantity: '7',
      reorder_level: '9',
      low_flag: 'LOW',
      interval_months: '12',
      last_replaced: '2027-06-15',
      next_due: '2028-06-15',
      archived: 'false',
      notes: 'Say "ribbed",\nnot flat',
    },
  ]);
});

test('Save focuses the first invalid field', async ({ app }) => {
  await app.openPage('/spare/new');
  await app.getField('Quantity').fill('-1');
  await app.pressButton('Save');
  await expect(app.getField('Name')).toBeFocused();
});

test('a 100,000-character field is reported and kept', async ({ app }) => {
  const text = 'x'.repeat(100_000);
  await app.openPage('/spare/new');
  await app.getField('Spec notes').fill(text);
  await app.pressButton('Save');
  await expect(app.getText('Use at most 500 characters. This has 100000.')).toBeVisible();
  await expect(app.getField('Spec notes')).toHaveValue(text);
});

test('a date on a clock change survives three saves', async ({ app }) => {
  await app.openPage('/spare/a/edit', [{ id: 'a' }]);
  await app.getField('Last replaced').fill('2026-11-01');
  for (const location of ['Attic', 'Garage', 'Shed']) {
    await app.getField('Location').fill(location);
    await app.pressButton('Save');
    await app.pressButton('Edit');
  }
  await expect(app.getField('Last replaced')).toHaveValue('2026-11-01');
});

test('clearing the date of a scheduled spare asks for a new one', async ({ app }) => {
  await app.openPage('/spare/a/edit', [{ id: 'a', intervalMonths: 3, lastReplaced: '2027-01-05' }]);
  await app.pressButton('Clear');
  await app.pressButton('Save');
  await expect(app.getButton('Set last replaced')).toBeVisible();
});

const EXIT_ACTIONS = {
  Cancel: (app) => app.pressButton('Cancel'),
  'the header button': (app) => app.pressBack(),
  'the browser’s Back button': (app) => app.pressBrowserBack(),
};

for (const [exitName, leaveEditor] of Object.entries(EXIT_ACTIONS)) {
  test(`leaving through ${exitName} asks before discarding`, async ({ app }) => {
    await app.openPage('/');
    await app.pressButton('Add a spare');
    await app.getField('Name').fill('Fuse');
    await leaveEditor(app);
    await app.pressDialogButton('Discard');
    await expect(app.getText('No spares yet')).toBeVisible();
  });

  test(`leaving through ${exitName} is immediate without changes`, async ({ app, page }) => {
    await app.openPage('/');
    await app.pressButton('Add a spare');
    await expect(page).toHaveURL('/spare/new');
    await leaveEditor(app);
    await expect(page).toHaveURL('/');
  });
}
