import { AxeBuilder } from '@axe-core/playwright';

import { DUE_IN_7_DAYS, OVERDUE_3_DAYS } from '../test/support/spares';
import { expect, test } from './support/app';

const SPARES = [
  {
    id: 'a',
    name: 'A long name '.repeat(7).slice(0, 80),
    location: 'x'.repeat(500),
    quantity: 999,
    ...OVERDUE_3_DAYS,
  },
  { name: 'Fuse', quantity: 1, specNotes: 'Slow blow', ...DUE_IN_7_DAYS },
  { name: 'Gasket', quantity: 0, intervalMonths: 3 },
  { name: 'Hose', archived: true },
];

/** Each state is a URL and the controls to press there, as role and name. */
const SCREEN_STATES = {
  'empty dashboard': { url: '/', spares: [] },
  dashboard: { url: '/' },
  library: { url: '/library', controls: [['radio', 'All']] },
  'sort menu': { url: '/library', controls: [['button', 'Sort by']] },
  'count dialog': { url: '/library', controls: [['button', 'Set count of Fuse']] },
  reference: {
    url: '/reference',
    controls: [
      ['radio', 'Bulbs'],
      ['button', /^E26 /],
    ],
  },
  'run list': { url: '/export', controls: [['checkbox', 'Gasket']] },
  detail: { url: '/spare/a', controls: [['button', /^Replaced/]] },
  'editor with an error': { url: '/spare/new', controls: [['button', 'Save']] },
  info: { url: '/info' },
  'erase dialog': { url: '/info', controls: [['button', 'Erase all data']] },
  'unknown link': { url: '/unknown' },
};

async function openScreenState(app, page, { url, spares = SPARES, controls = [] }) {
  await page.emulateMedia({ reducedMotion: 'reduce' });
  await app.openPage(url, spares);
  await page.getByRole('heading').first().waitFor();
  for (const [role, name] of controls) await page.getByRole(role, { name }).click();
}

for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
  for (const colorScheme of ['light', 'dark']) {
    test(`${stateName} has no serious axe violation in ${colorScheme}`, async ({ app, page }) => {
      await page.emulateMedia({ colorScheme });
      await openScreenState(app, page, state);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const seriousViolations = violations
        .filter(({ impact }) => impact === 'serious' || impact === 'critical')
        .map(({ id, nodes }) => `${id}: ${nodes[0].html}`);
      expect(seriousViolations).toEqual([]);
    });
  }

  test(`${stateName} has 48 dp controls at 320 wide`, async ({ app, page }) => {
    await page.setViewportSize({ width: 320, height: 568 });
    await openScreenState(app, page, state);
    const controls = page
      .locator('button, input, [role=radio], [role=checkbox], [role=tab]')
      .and(app.getActiveElements());
    const shortestSides = await controls.evaluateAll((elements) =>
      elements.map((element) => Math.min(element.offsetWidth, element.offsetHeight)),
    );
    expect(shortestSides).not.toHaveLength(0);
    expect(Math.min(...shortestSides)).toBeGreaterThanOrEqual(48);
  });
}

test('focus enters a dialog and returns to its opener', async ({ app, page }) => {
  await app.openPage('/library', [{}]);
  await app.getButton(/Set count of/).press('Enter');
  await expect(page.getByRole('dialog').getByLabel('Quantity')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(app.getButton(/Set count of/)).toBeFocused();
});
