import { expect, test } from './support/app';

test('a new user’s whole workflow survives a restart', async ({ app }) => {
  await app.openPage('/');
  await app.pressButton('Browse reference');
  await app.getField('Search reference').fill('15 1/2 x 24 1/2');
  await app.pressButton(/^16x25x1/);
  await app.pressButton('Add as a spare');
  await app.getField('Quantity').fill('2');
  await app.pressButton('Save');

  await app.pressButton('Set last replaced');
  await expect(app.getField('Last replaced')).toBeInViewport();
  await app.getField('Last replaced').fill('2027-03-27');
  await app.pressButton('Save');
  await expect(app.getText('due in 12 days')).toBeVisible();
  await app.pressBack();

  await app.openTab('Library');
  await app.pressButton('Remove one Furnace filter');
  await app.swipeElement(app.getElements('spare-row'), 160);
  await expect(app.getElements('spare-count')).toHaveText('0');
  await app.pressButton('Undo');

  await app.openTab('Export');
  await app.getElements('run-row').click();
  await app.pressButton('Add bought Furnace filter');
  await app.getField('Number bought').fill('6');
  await app.pressDialogButton('Add');
  await expect(app.getText('Nothing to buy — all stocked and on schedule.')).toBeVisible();

  await app.openPage('/export');
  expect((await app.downloadCsv()).rows).toMatchObject([
    { size_part: '16x25x1', quantity: '7', last_replaced: '2027-03-27', next_due: '2027-06-27' },
  ]);
});

test('a second browser tab waits for the first to close', async ({ app, page, context }) => {
  await app.openPage('/', [{ quantity: 7 }]);
  await expect(app.getButton('Units on hand: 7')).toBeVisible();
  const secondPage = await context.newPage();
  await secondPage.goto('/');
  await expect(secondPage.getByText('open in another tab')).toBeVisible();
  await page.close();
  await expect(secondPage.getByLabel('Units on hand: 7')).toBeVisible();
});
