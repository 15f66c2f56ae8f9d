import { expect, test } from './support/app';

test('removing samples keeps the user’s own spares', async ({ app }) => {
  await app.openPage('/info', [{ name: 'Mine' }]);
  await app.pressButton('Load sample records');
  await app.pressButton('Remove sample records');
  await app.pressBack();
  await app.openTab('Library');
  await expect(app.getElements('spare-row')).toHaveText([/Mine/]);
});

test('Erase is disabled until the word is typed', async ({ app }) => {
  await app.openPage('/info');
  await app.pressButton('Erase all data');
  await app.getField('Type ERASE to confirm').fill('eras');
  await expect(app.getButton('Erase')).toBeDisabled();
  await app.getField('Type ERASE to confirm').fill('Erase ');
  await expect(app.getButton('Erase')).toBeEnabled();
});

test('Erase returns the app to its first state', async ({ app, page }) => {
  await app.openPage('/library', [{}]);
  await app.selectRadio('Due');
  await app.pressButton('Info');
  await app.pressButton('Erase all data');
  await app.getField('Type ERASE to confirm').fill('erase');
  await app.pressDialogButton('Erase');
  await app.pressBack();
  await expect(app.getText('No spares yet')).toBeVisible();
  await expect(page.getByRole('radio', { name: 'Active' })).toBeChecked();
});

for (const [url, title] of [
  ['/no/such/screen', 'This link leads nowhere'],
  ['/_sitemap', 'This link leads nowhere'],
  ['/spare/deleted', 'This spare is gone'],
  ['/spare/deleted/edit', 'This spare is gone'],
]) {
  test(`${url} explains itself and leads back`, async ({ app }) => {
    await app.openPage(url);
    await expect(app.getText(title)).toBeVisible();
    await app.pressButton('Go to Dashboard');
    await expect(app.getButton('Low stock: 0')).toBeVisible();
  });
}
