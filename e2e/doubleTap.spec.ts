import { expect, test } from './support/app';

/** Taps twice at one position. Explicit timestamps keep the taps 150 ms apart on any machine. */
async function doubleTap(page, locator) {
  await locator.click({ trial: true });
  const box = await locator.boundingBox();
  const client = await page.context().newCDPSession(page);
  const position = { x: box.x + box.width / 2, y: box.y + box.height * 0.7 };
  const startSeconds = Date.now() / 1000;

  for (const timestamp of [startSeconds, startSeconds + 0.15]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await client.send('Input.dispatchMouseEvent', {
        type,
        timestamp,
        button: 'left',
        clickCount: 1,
        ...position,
      });
    }
    await expect(locator).toBeHidden();
  }
}

test('a double tap on Save does not press Replaced', async ({ app, page }) => {
  await app.openPage('/spare/a', [{ id: 'a', quantity: 3 }]);
  await app.pressButton('Edit');
  await doubleTap(page, app.getButton('Save'));
  // Commands run in order, so this increment reveals any earlier change.
  await app.pressButton('Add one Furnace filter');
  await expect(app.getElements('spare-count')).toHaveText('4');
});

test('a double tap on Archive does not press the next row’s stepper', async ({ app, page }) => {
  await app.openPage('/library', [{ name: 'A' }, { name: 'B', quantity: 3 }]);
  await app.swipeElement(app.getElements('spare-row').first(), -180);
  await doubleTap(page, app.getButton('Archive'));
  await app.pressButton('Add one B');
  await expect(app.getElements('spare-count')).toHaveText('4');
});
