import { expect, test } from './support/app';

async function expandFirstResult(app, query) {
  await app.getField('Search reference').fill(query);
  const row = app.getElements('reference-row').first();
  await row.click();
  await expect(row).toContainText('printed on your own equipment');
  return row;
}

test.beforeEach(({ app }) => app.openPage('/reference'));

test('a filter shows its nominal and actual size', async ({ app }) => {
  const row = await expandFirstResult(app, '13 5/8 x 19 5/8 x 3/4');
  await expect(row).toContainText(/Nominal size14x20x1.*Actual size13½ × 19½ × ¾ in/);
});

test('a battery found by another name shows that name', async ({ app }) => {
  await app.getField('Search reference').fill('ag13');
  await expect(app.getElements('reference-row')).toHaveText([/LR44.*Matches AG13/]);
});

test('look-alikes are listed apart from other names', async ({ app }) => {
  const row = await expandFirstResult(app, 'cr2032');
  await expect(row).toContainText(/Also sold asDL2032.*Don’t confuse withLIR2032/);
});

test('a bulb base has a drawing', async ({ app }) => {
  const row = await expandFirstResult(app, 'candelabra');
  await expect(row.getByRole('img', { name: 'Outline drawing of E12' })).toBeVisible();
});

test('Add as a spare keeps the variant that was typed', async ({ app }) => {
  await expandFirstResult(app, 'g24q-3');
  await app.pressButton('Add as a spare');
  await expect(app.getField('Size or part')).toHaveValue('G24q-3');
});

test('a MERV band has no add button', async ({ app }) => {
  await expandFirstResult(app, 'merv 11');
  await expect(app.getButton('Add as a spare')).toBeHidden();
});

test('a second tap collapses the entry', async ({ app }) => {
  await expandFirstResult(app, 'xwfe');
  await app.pressButton(/^XWFE/);
  await expect(app.getButton('Add as a spare')).toBeHidden();
});

test('a match under another chip is offered', async ({ app }) => {
  await app.selectRadio('Bulbs');
  await app.getField('Search reference').fill('cr2032');
  await expect(app.getText('CR2032 is under Batteries.')).toBeVisible();
  await app.pressButton('Search all groups');
  await expect(app.getElements('reference-row')).toHaveCount(1);
});

test('a 100,000-character query gives the empty state', async ({ app }) => {
  await app.getField('Search reference').fill('9'.repeat(100_000));
  await expect(app.getText('No match in the reference')).toBeVisible();
});
