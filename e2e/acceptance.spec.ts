import { version } from '../package.json';
import { DUE_IN_12_DAYS, OVERDUE_3_DAYS } from '../test/support/spares';
import { expect, test } from './support/app';

test('1. a fresh install is empty', async ({ app }) => {
  await app.openPage('/');
  for (const label of ['Low stock', 'Units on hand', 'Due this week', 'Overdue']) {
    await expect(app.getButton(`${label}: 0`)).toBeVisible();
  }
  await expect(app.getText('No spares yet')).toBeVisible();
  await app.openTab('Library');
  await expect(app.getField('Search spares')).toBeVisible();
  await expect(app.getElements('spare-row')).toHaveCount(0);
});

test('2. a spare is added from the reference', async ({ app }) => {
  await app.openPage('/reference');
  await app.getField('Search reference').fill('16x25x1');
  await app.pressButton(/^16x25x1/);
  await app.pressButton('Add as a spare');
  await app.getField('Quantity').fill('2');
  await app.pressButton('Save');
  await expect(app.getButton('Replaced')).toBeVisible();

  await app.openPage('/library');
  await expect(app.getElements('spare-row')).toContainText(/Furnace filter.*OK.*16x25x1/);
  await expect(app.getElements('spare-count')).toHaveText('2');
});

test('3. a spare is LOW at its reorder level', async ({ app }) => {
  await app.openPage('/library', [{ quantity: 2, reorderLevel: 1 }]);
  await app.pressButton('Remove one Furnace filter');
  await expect(app.getElements('spare-count')).toHaveText('1');
  await expect(app.getText('LOW')).toBeVisible();
  await app.openTab('Dashboard');
  await expect(app.getButton('Low stock: 1')).toBeVisible();
});

test('4. the count stops at zero, as OUT', async ({ app }) => {
  await app.openPage('/library', [{ quantity: 1 }]);
  await app.getButton('Remove one Furnace filter').dblclick();
  await expect(app.getElements('spare-count')).toHaveText('0');
  await expect(app.getText('OUT')).toBeVisible();
  await expect(app.getButton('Remove one Furnace filter')).toBeDisabled();
});

test('5. a spare enters Due only within seven days', async ({ app, page }) => {
  await app.openPage('/library', [DUE_IN_12_DAYS]);
  await expect(app.getText('due in 12 days')).toBeVisible();
  await app.openTab('Dashboard');
  await app.pressButton('Due this week: 0');
  await expect(app.getText('Nothing matches')).toBeVisible();

  await page.clock.setFixedTime(new Date('2027-06-20T12:00-07:00'));
  await page.evaluate(() => document.dispatchEvent(new Event('visibilitychange')));
  await expect(app.getText('due in 7 days')).toBeVisible();
});

test('6. an overdue spare shows its days', async ({ app }) => {
  await app.openPage('/', [OVERDUE_3_DAYS]);
  await app.pressButton('Overdue: 1');
  await expect(app.getElements('spare-row')).toContainText('overdue 3d');
});

test('7. a right swipe records a replacement, and Undo reverses it', async ({ app, page }) => {
  await app.openPage('/library', [{ quantity: 2, ...OVERDUE_3_DAYS }]);
  await app.swipeElement(app.getElements('spare-row'), 160);
  await expect(app.getText('due in 30 days')).toBeVisible();
  await expect(app.getButton('Archive')).toBeHidden();
  await app.pressButton(/^Furnace filter,/);
  await expect(app.getText('Jul 15, 2027')).toBeVisible();
  await expect(app.getElements('spare-count')).toHaveText('1');
  await expect(app.getElements('history-row')).toHaveText([/Jun 15, 2027/]);

  await app.pressButton('Undo');
  await expect(app.getElements('history-row')).toHaveCount(0);
  await page.reload();
  await expect(app.getText('May 12, 2027')).toBeVisible();
  await expect(app.getElements('spare-count')).toHaveText('2');
});

test('8. Replaced at zero records the date and says so', async ({ app }) => {
  await app.openPage('/spare/a', [{ id: 'a', quantity: 0 }]);
  await app.pressButton('Replaced');
  await expect(app.getText('Recorded — no units in stock.')).toBeVisible();
  await expect(app.getElements('history-row')).toHaveText([/Jun 15, 2027/]);
  await expect(app.getElements('spare-count')).toHaveText('0');
});

test('9. the run list is ordered OUT, overdue, LOW', async ({ app }) => {
  await app.openPage('/export', [
    { name: 'A low', sizePart: 'AA', quantity: 1 },
    { name: 'B overdue', sizePart: 'MWF', ...OVERDUE_3_DAYS },
    { name: 'C out', sizePart: 'E26', quantity: 0 },
    { name: 'D stocked' },
  ]);
  await expect(app.getElements('run-row')).toHaveText([/C out/, /B overdue/, /A low/]);
  await app.pressButton('Share list');
  await expect(app.getElements('shared-text')).toHaveText(
    '☐ C out — E26 — have 0\n☐ B overdue — MWF — have 3\n☐ A low — AA — have 1',
  );
});

test('10. the CSV has one row per spare', async ({ app }) => {
  await app.openPage('/export', [
    { intervalMonths: 3 },
    { name: 'Évier', quantity: 2, reorderLevel: 4 },
  ]);
  expect((await app.downloadCsv()).rows).toMatchObject([
    { name: 'Évier', quantity: '2', reorder_level: '4', low_flag: 'LOW', interval_months: '' },
    {
      name: 'Furnace filter',
      quantity: '3',
      reorder_level: '1',
      low_flag: '',
      interval_months: '3',
    },
  ]);
});

test('11. stock sorts low to high, and Active hides an archived spare', async ({ app }) => {
  await app.openPage(
    '/library',
    [5, 0, 2].map((quantity) => ({ quantity })),
  );
  await app.pressButton(/^Sort by/);
  await app.selectRadio('Stock low→high');
  await expect(app.getElements('spare-count')).toHaveText(['0', '2', '5']);
  await app.swipeElement(app.getElements('spare-row').nth(1), -180);
  await app.pressButton('Archive');
  await expect(app.getElements('spare-count')).toHaveText(['0', '5']);
});

test('12. every tab works offline, and Info shows the version', async ({
  app,
  page,
  context,
  baseURL,
}) => {
  const requestedOrigins = new Set();
  context.on('request', (request) => requestedOrigins.add(new URL(request.url()).origin));
  // The preview's own files stand for the installed app, so they load before the network is cut.
  await page.goto('/info', { waitUntil: 'networkidle' });
  await app.pressBack();
  await page.evaluate(() => document.fonts.ready);
  await context.setOffline(true);

  await app.pressButton('Load sample records');
  await app.openTab('Library');
  await app.pressButton('Add one AA batteries');
  await app.openTab('Reference');
  await app.getField('Search reference').fill('cr 2032');
  await expect(app.getElements('reference-row')).toHaveText([/CR2032/]);
  await app.openTab('Export');
  expect((await app.downloadCsv()).rows[0]).toMatchObject({ name: 'AA batteries', quantity: '3' });
  await app.pressButton('Info');
  await expect(app.getText(version)).toBeVisible();
  expect([...requestedOrigins]).toEqual([baseURL]);
});
