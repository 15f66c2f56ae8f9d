import { expect, test } from './support/app';

test('both buttons are disabled with no spares', async ({ app }) => {
  await app.openPage('/export');
  await expect(app.getButton('Share list')).toBeDisabled();
  await expect(app.getButton('Export CSV')).toBeDisabled();
});

test('a check lasts across tabs, until a restart', async ({ app, page }) => {
  await app.openPage('/export', [{ quantity: 0 }]);
  await page.getByRole('checkbox').click();
  await app.openTab('Library');
  await app.openTab('Export');
  await expect(page.getByRole('checkbox')).toBeChecked();
  await page.reload();
  await expect(page.getByRole('checkbox')).not.toBeChecked();
});

test('a late-evening replacement and export use the local date', async ({ app, page }) => {
  await page.clock.setFixedTime(new Date('2027-01-31T21:30-08:00'));
  await app.openPage('/spare/a', [{ id: 'a' }]);
  await app.pressButton('Replaced');
  await expect(app.getElements('history-row')).toContainText('Jan 31, 2027');
  await app.openPage('/export');
  expect((await app.downloadCsv()).fileName).toBe('spares-2027-01-31.csv');
});
