import { OVERDUE_3_DAYS } from '../test/support/spares';
import { expect, test } from './support/app';

const MANY_SPARES = Array.from({ length: 300 }, (_, index) => ({
  name: `Bulb ${index}`,
  quantity: 0,
}));

test('a burst of twenty taps is saved', async ({ app, page }) => {
  await app.openPage('/library', [{ quantity: 5 }]);
  await app.getButton('Add one Furnace filter').click({ clickCount: 20 });
  await expect(app.getElements('spare-count')).toHaveText('25');
  await page.reload();
  await expect(app.getElements('spare-count')).toHaveText('25');
});

test('a drag that starts on the stepper does not also press it', async ({ app, page }) => {
  await app.openPage('/library', [{ quantity: 3 }]);
  await app.getButton('Add one Furnace filter').hover();
  const { y, height } = await app.getButton('Add one Furnace filter').boundingBox();
  await page.mouse.down();
  await page.mouse.move(180, y + height / 2, { steps: 10 });
  await page.mouse.up();
  await app.pressButton('Archive');
  await app.selectRadio('All');
  await expect(app.getElements('spare-row')).toContainText('Archived');
  await expect(app.getElements('spare-count')).toHaveText('3');
});

test('a vertical swipe over a row scrolls the list', async ({ app }) => {
  await app.openPage('/library', MANY_SPARES);
  await app.swipeElement(app.getElements('spare-row').nth(3), 20, -300);
  await expect(app.getText('Bulb 0')).not.toBeInViewport();
});

for (const [url, testId] of [
  ['/library', 'spare-row'],
  ['/export', 'run-row'],
]) {
  test(`${url} mounts only the rows near the viewport`, async ({ app }) => {
    await app.openPage(url, MANY_SPARES);
    await app.getText('Bulb 5').scrollIntoViewIfNeeded();
    await app.swipeElement(app.getText('Bulb 4'), 0, -300);
    await expect(app.getText('Bulb 7')).toBeAttached();
    expect(await app.getElements(testId).count()).toBeLessThan(40);
  });
}

test('the dashboard lists five spares and links to the rest', async ({ app, page }) => {
  await app.openPage('/', MANY_SPARES);
  await expect(app.getElements('attention-row')).toHaveCount(5);
  await app.pressButton('See all 300 on the run list');
  await expect(page).toHaveURL('/export');
});

test('Show all reveals history beyond the newest five entries', async ({ app, page }) => {
  await app.openPage('/spare/a', [{ id: 'a' }]);
  for (let day = 1; day <= 6; day += 1) {
    await page.clock.setFixedTime(new Date(`2027-07-0${day}T12:00-07:00`));
    await app.pressButton('Replaced');
    await expect(app.getElements('history-row').first()).toContainText(`Jul ${day}, 2027`);
  }
  await expect(app.getElements('history-row')).toHaveCount(5);
  await app.pressButton('Show all 6');
  await expect(app.getElements('history-row').last()).toContainText('Jul 1, 2027');
});

test('deleting by swipe asks first', async ({ app }) => {
  await app.openPage('/library', [{}]);
  await app.swipeElement(app.getElements('spare-row'), -180);
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await expect(app.getText('No spares yet')).toBeVisible();
});

test('deleting from the detail screen returns to the library', async ({ app, page }) => {
  await app.openPage('/library', [{}]);
  await app.pressButton(/^Furnace filter,/);
  await app.pressButton('Delete');
  await app.pressDialogButton('Delete');
  await expect(page).toHaveURL('/library');
});

test('Replaced is offered only after an archived spare is unarchived', async ({ app }) => {
  await app.openPage('/spare/a', [{ id: 'a', archived: true }]);
  await expect(app.getButton('Unarchive')).toBeVisible();
  await expect(app.getButton('Replaced')).toBeHidden();
  await app.pressButton('Unarchive');
  await expect(app.getButton('Replaced')).toBeVisible();
});

test('a second replacement on the same day needs confirmation', async ({ app }) => {
  await app.openPage('/spare/a', [{ id: 'a', quantity: 3 }]);
  await app.getButton('Replaced').dblclick({ delay: 50 });
  await expect(app.getText('Already replaced today')).toBeVisible();
  await expect(app.getElements('spare-count')).toHaveText('2');
  await app.pressDialogButton('Record again');
  await expect(app.getElements('history-row')).toHaveCount(2);
});

test('the newest history entry can be undone after a restart', async ({ app, page }) => {
  await app.openPage('/spare/a', [{ id: 'a', quantity: 3, ...OVERDUE_3_DAYS }]);
  await app.pressButton('Replaced');
  await expect(app.getElements('history-row')).toHaveCount(1);
  await page.reload();
  await app.pressButton('Undo the replacement of Jun 15, 2027');
  await app.pressDialogButton('Undo replacement');
  await expect(app.getText('overdue 3d')).toBeVisible();
  await expect(app.getElements('spare-count')).toHaveText('3');
});

test('the sort and filter survive a restart', async ({ app, page }) => {
  await app.openPage('/library', [{ quantity: 0 }]);
  await app.selectRadio('Low');
  await app.pressButton(/^Sort by/);
  await app.selectRadio('Recently updated');
  // Writes are queued in order, so a saved count implies saved settings.
  await app.pressButton('Add one Furnace filter');
  await expect(app.getElements('spare-count')).toHaveText('1');
  await page.reload();
  await expect(page.getByRole('radio', { name: 'Low' })).toBeChecked();
  await expect(app.getButton('Sort by: Recently updated')).toBeVisible();
});

for (const [tileName, filterName] of [
  ['Low stock', 'Low'],
  ['Units on hand', 'Active'],
  ['Due this week', 'Due'],
  ['Overdue', 'Due'],
]) {
  test(`the ${tileName} tile opens ${filterName} with an empty search`, async ({ app, page }) => {
    await app.openPage('/library');
    await app.selectRadio('All');
    await app.getField('Search spares').fill('fuse');
    await app.openTab('Dashboard');
    await app.pressButton(`${tileName}: 0`);
    await expect(page.getByRole('radio', { name: filterName })).toBeChecked();
    await expect(app.getField('Search spares')).toBeEmpty();
  });
}

test('Clear filters recovers from a 100,000-character query', async ({ app }) => {
  await app.openPage('/library', [{ archived: true }]);
  await app.getField('Search spares').fill('1 x '.repeat(25_000));
  await expect(app.getText('Only the first 200 characters are searched.')).toBeVisible();
  await app.pressButton('Clear filters');
  await expect(app.getElements('spare-row')).toHaveCount(1);
});
