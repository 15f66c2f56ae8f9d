import { readFileSync } from 'node:fs';

import { test as baseTest, expect } from '@playwright/test';
import { parse } from 'csv-parse/sync';

import { buildSpare, TODAY } from '../../test/support/spares';

const SWIPE_STEP_COUNT = 10;

export function createAppDriver(page) {
  const app = {
    getButton: (name) => page.getByRole('button', { name, exact: true }),
    getField: (label) => page.getByLabel(label, { exact: true }),
    // Inactive tabs and screens stay mounted, hence the filters.
    getText: (text) => page.getByText(text, { exact: true }).and(app.getActiveElements()),
    getElements: (testId) => page.getByTestId(testId).and(app.getActiveElements()),
    getActiveElements: () => page.locator(':visible:not([aria-hidden=true] *)'),

    pressButton: (name) => app.getButton(name).click(),
    pressDialogButton: (name) =>
      page.getByRole('dialog').getByRole('button', { name, exact: true }).click(),
    selectRadio: (name) => page.getByRole('radio', { name, exact: true }).click(),
    openTab: (name) => page.getByRole('tab', { name }).click(),
    pressBack: () => page.getByLabel(/back$/i).and(app.getActiveElements()).click(),

    // page.goBack would wait for a navigation, which the editor can cancel.
    async pressBrowserBack() {
      const client = await page.context().newCDPSession(page);
      const { entries, currentIndex } = await client.send('Page.getNavigationHistory');
      await client.send('Page.navigateToHistoryEntry', { entryId: entries[currentIndex - 1].id });
    },

    /** Saves `spares` to the browser's database, then loads `url`. */
    async openPage(url, spares = []) {
      if (spares.length > 0) {
        await page.goto('/');
        await page.waitForFunction(() => window.preview);
        await page.evaluate(
          (records) => window.preview.storage.insertSpares(records),
          spares.map(buildSpare),
        );
      }
      await page.goto(url);
    },

    /** Sends real touch events, starting at the center of `locator`. */
    async swipeElement(locator, distanceX, distanceY = 0) {
      const box = await locator.boundingBox();
      const client = await page.context().newCDPSession(page);
      for (let step = 0; step <= SWIPE_STEP_COUNT; step += 1) {
        const x = box.x + box.width / 2 + (distanceX * step) / SWIPE_STEP_COUNT;
        const y = box.y + box.height / 2 + (distanceY * step) / SWIPE_STEP_COUNT;
        const type = step === 0 ? 'touchStart' : 'touchMove';
        await client.send('Input.dispatchTouchEvent', { type, touchPoints: [{ x, y }] });
      }
      await client.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
    },

    async downloadCsv() {
      const [download] = await Promise.all([
        page.waitForEvent('download'),
        app.pressButton('Export CSV'),
      ]);
      const rows = parse(readFileSync(await download.path()), { bom: true, columns: true });
      return { fileName: download.suggestedFilename(), rows };
    },
  };
  return app;
}

/** Freezes the date, and fails the test on any console warning or error. */
export const test = baseTest.extend({
  app: async ({ page }, runTest) => {
    const problems = [];
    page.on('pageerror', (error) => problems.push(error.message));
    page.on('console', (message) => {
      if (['warning', 'error'].includes(message.type())) problems.push(message.text());
    });
    await page.clock.setFixedTime(new Date(`${TODAY}T12:00-07:00`));
    await runTest(createAppDriver(page));
    expect(problems).toEqual([]);
  },
});

export { expect };
