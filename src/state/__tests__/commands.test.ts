import { getSchedule } from '@/core/schedule';

import { dumpTables } from '../../../test/support/nodeConnection';
import { buildFields, listNames, TODAY } from '../../../test/support/spares';
import { openStoresWithSpare, openTestStores } from '../../../test/support/testStores';

describe('quantity', () => {
  test('twenty overlapping increments are all saved', async () => {
    const { commands, connection, id } = await openStoresWithSpare({ quantity: 5 });
    await Promise.all(Array.from({ length: 20 }, () => commands.adjustQuantity(id, 1)));
    const restarted = await openTestStores(connection);
    expect(restarted.listSpares()[0].quantity).toBe(25);
  });

  test.each([
    [0, -1],
    [999, 1],
  ])('%i is unchanged by a step of %i', async (quantity, delta) => {
    const { commands, id } = await openStoresWithSpare({ quantity });
    expect(await commands.adjustQuantity(id, delta)).toBe(quantity);
  });

  test('a decrement changes only the quantity and updatedAt', async () => {
    const { commands, getSpare, id } = await openStoresWithSpare();
    const original = getSpare();
    jest.setSystemTime(new Date('2027-06-16T08:00Z'));
    await commands.adjustQuantity(id, -1);
    expect(getSpare()).toEqual({ ...original, quantity: 2, updatedAt: '2027-06-16T08:00:00.000Z' });
  });
});

describe('replacement', () => {
  test('moves the schedule forward from the day of replacement', async () => {
    const { commands, getSpare, id } = await openStoresWithSpare({
      intervalMonths: 3,
      lastReplaced: '2026-12-01',
    });
    jest.setSystemTime(new Date('2027-04-10T12:00Z'));
    await commands.recordReplacement(id);
    expect(getSchedule(getSpare(), TODAY).nextDue).toBe('2027-07-10');
  });

  test('is recorded once for two overlapping calls', async () => {
    const { commands, getSpare, id } = await openStoresWithSpare();
    const results = await Promise.all([
      commands.recordReplacement(id),
      commands.recordReplacement(id),
    ]);
    expect(results.map(({ status }) => status)).toEqual(['recorded', 'needsConfirmation']);
    expect(getSpare().quantity).toBe(2);
    expect(await commands.listEvents(id)).toHaveLength(1);
  });

  test('needs confirmation when the typed date is today', async () => {
    const { commands, id } = await openStoresWithSpare({ lastReplaced: TODAY });
    expect(await commands.recordReplacement(id)).toEqual({ status: 'needsConfirmation' });
  });

  test('needs confirmation when an event is from today and the date was edited since', async () => {
    const { commands, id } = await openStoresWithSpare();
    await commands.recordReplacement(id);
    await commands.editSpare(id, { lastReplaced: null });
    expect(await commands.recordReplacement(id)).toEqual({ status: 'needsConfirmation' });
  });

  test('needs no confirmation after an undo', async () => {
    const { commands, id } = await openStoresWithSpare();
    await commands.undoReplacement((await commands.recordReplacement(id)).event);
    expect((await commands.recordReplacement(id)).status).toBe('recorded');
  });

  test('is rejected for an archived spare', async () => {
    const { commands, id } = await openStoresWithSpare();
    await commands.setArchived(id, true);
    await expect(commands.recordReplacement(id)).rejects.toThrow('archived');
  });

  test('does not affect another spare of the same size', async () => {
    const { commands, listSpares, id } = await openStoresWithSpare({ sizePart: '16x25x1' });
    const other = await commands.addSpare(
      buildFields({ sizePart: '16x25x1', lastReplaced: '2027-02-02' }),
      null,
    );
    await commands.recordReplacement(id);
    expect(listSpares()).toContain(other);
  });
});

describe('undo', () => {
  test.each([
    { quantity: 3, lastReplaced: '2027-01-05' },
    { quantity: 3, lastReplaced: null },
    { quantity: 0, lastReplaced: null },
  ])('restores %j and deletes the event', async (fields) => {
    const { commands, getSpare, id } = await openStoresWithSpare(fields);
    await commands.undoReplacement((await commands.recordReplacement(id)).event);
    expect(getSpare()).toMatchObject(fields);
    expect(await commands.listEvents(id)).toEqual([]);
  });

  test.each([
    [1, 4],
    [999, 999],
  ])('after a later step of %i leaves quantity %i', async (delta, expected) => {
    const { commands, getSpare, id } = await openStoresWithSpare();
    const { event } = await commands.recordReplacement(id);
    await commands.adjustQuantity(id, delta);
    await commands.undoReplacement(event);
    expect(getSpare().quantity).toBe(expected);
  });

  test('keeps a date that was edited after the replacement', async () => {
    const { commands, getSpare, id } = await openStoresWithSpare();
    const { event } = await commands.recordReplacement(id);
    await commands.editSpare(id, { lastReplaced: '2027-06-01' });
    await commands.undoReplacement(event);
    expect(getSpare().lastReplaced).toBe('2027-06-01');
  });

  test('returns the unit only once', async () => {
    const { commands, getSpare, id } = await openStoresWithSpare();
    const { event } = await commands.recordReplacement(id);
    await Promise.all([commands.undoReplacement(event), commands.undoReplacement(event)]);
    expect(getSpare().quantity).toBe(3);
  });

  test('applies only to the last recorded event, even if the clock moved backward', async () => {
    const { commands, id } = await openStoresWithSpare();
    const first = await commands.recordReplacement(id);
    jest.setSystemTime(new Date('2027-06-10T12:00Z'));
    const second = await commands.recordReplacement(id);
    expect(await commands.undoReplacement(first.event)).toBe(false);
    expect(await commands.undoReplacement(second.event)).toBe(true);
  });
});

describe('samples', () => {
  test('cannot be loaded twice', async () => {
    const { commands, listSpares } = await openTestStores();
    await Promise.all([commands.loadSamples(), commands.loadSamples()]);
    expect(listSpares()).toHaveLength(6);
  });

  test('are removed without user spares or edited samples', async () => {
    const { commands, listSpares } = await openStoresWithSpare({ name: 'Mine' });
    await commands.loadSamples();
    await commands.editSpare(listSpares()[0].id, { location: 'Garage' });
    await commands.removeSamples();
    expect(listNames(listSpares())).toEqual(['AA batteries', 'Mine']);
  });
});

test('deleting a spare deletes its events', async () => {
  const { commands, connection, id } = await openStoresWithSpare();
  await commands.recordReplacement(id);
  await commands.deleteSpare(id);
  expect(dumpTables(connection).events).toEqual([]);
});

test('erasing empties every table', async () => {
  const { commands, connection, id } = await openStoresWithSpare();
  await commands.recordReplacement(id);
  await commands.saveSettings({ librarySort: 'stock' });
  await commands.eraseRecords();
  expect(dumpTables(connection)).toEqual({ spares: [], events: [], settings: [] });
});

test('an unrecognized saved setting falls back to its default', async () => {
  const { connection, storage } = await openTestStores();
  await storage.writeSettings({ librarySort: 'shuffle', libraryFilter: 'low' });
  const { viewStore } = await openTestStores(connection);
  expect(viewStore.getState()).toMatchObject({ librarySort: 'name', libraryFilter: 'low' });
});
