import { fireEvent, screen } from 'expo-router/testing-library';
import * as SplashScreen from 'expo-splash-screen';
import { openDatabaseAsync } from 'expo-sqlite';

import {
  dumpTables,
  failNextCommit,
  injectFault,
  openNodeConnection,
} from '../support/nodeConnection';
import { listCounts, pressControl, renderApp, typeText } from '../support/renderApp';

const SAVE_FAILURE = /Couldn’t save, so nothing was changed/;

describe('opening the database', () => {
  test('uses a new connection to the released file name', async () => {
    await renderApp();
    expect(openDatabaseAsync.mock.calls).toEqual([['sparekeep.db', { useNewConnection: true }]]);
  });

  test('can be retried after a failure', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp({ spares: [{ quantity: 7 }] });
    expect(screen.getByText('Couldn’t open your spares')).toBeOnTheScreen();
    await pressControl('Retry');
    expect(screen.getByLabelText('Units on hand: 7')).toBeOnTheScreen();
  });

  test('hides the splash screen even after a failure', async () => {
    openDatabaseAsync.mockRejectedValueOnce(new Error('unable to open database file'));
    await renderApp();
    expect(SplashScreen.hide).toHaveBeenCalled();
  });

  test('asks for an update if the file is from a newer version', async () => {
    const connection = openNodeConnection();
    await connection.execAsync('PRAGMA user_version = 99');
    openDatabaseAsync.mockResolvedValueOnce(connection);
    await renderApp();
    expect(screen.getByText('Update Sparekeep to continue')).toBeOnTheScreen();
  });
});

describe('a failed write', () => {
  test.each([
    ['/spare/a', ['Add one Furnace filter']],
    ['/spare/a', ['Replaced']],
    ['/spare/a', ['Archive']],
    ['/spare/a', ['Delete', 'Delete']],
    ['/info', ['Load sample records']],
  ])('on %s after %j is reported and changes nothing', async (url, buttonNames) => {
    const { connection } = await renderApp({ url, spares: [{ id: 'a' }] });
    const originalTables = dumpTables(connection);
    failNextCommit(connection);
    for (const name of buttonNames) await pressControl(name);
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expect(dumpTables(connection)).toEqual(originalTables);
  });

  test('during Undo is reported and keeps the history entry', async () => {
    const { connection } = await renderApp({ url: '/spare/a', spares: [{ id: 'a' }] });
    await pressControl('Replaced');
    failNextCommit(connection);
    await pressControl('Undo');
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    expect(screen.getAllByTestId('history-row')).toHaveLength(1);
  });

  test.each([
    ['the editor', 'Edit'],
    ['the count dialog', /Set count of/],
  ])('in %s keeps the typed text for another attempt', async (_description, buttonName) => {
    const { connection } = await renderApp({ url: '/spare/a', spares: [{ id: 'a' }] });
    await pressControl(buttonName);
    typeText('Quantity', '24');
    failNextCommit(connection);
    await pressControl('Save');
    expect(screen.getByText(SAVE_FAILURE)).toBeOnTheScreen();
    await pressControl('Save');
    expect(listCounts()).toEqual([24]);
  });

  test.each([
    ['COMMIT', SAVE_FAILURE, 1],
    ['VACUUM', /Your records are erased, but/, 0],
  ])(
    'at %s during Erase reports what actually happened',
    async (failingSql, expectedMessage, expectedCount) => {
      const { connection, storage } = await renderApp({ url: '/info', spares: [{}] });
      injectFault(connection, (sql) => sql === failingSql);
      await pressControl('Erase all data');
      typeText('Type ERASE to confirm', 'ERASE');
      await pressControl('Erase');
      expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
      expect(await storage.listSpares()).toHaveLength(expectedCount);
    },
  );
});

test('a failed history read can be retried', async () => {
  const { connection } = await renderApp({ url: '/library', spares: [{}] });
  injectFault(connection, (sql) => sql.includes('FROM replacement_events'));
  await pressControl(/^Furnace filter,/);
  await pressControl('Retry');
  expect(screen.getByText(/Nothing recorded yet/)).toBeOnTheScreen();
});

test('a malformed reference disables only its own tab', async () => {
  await renderApp({ url: '/reference', serviceOverrides: { referenceFiles: [[{ entries: 1 }]] } });
  expect(screen.getByText('Reference unavailable')).toBeOnTheScreen();

  fireEvent.press(screen.getByText('Library'));
  await pressControl('Add a spare');
  typeText('Name', 'Fuse');
  await pressControl('Save');
  await pressControl('Add one Fuse');
  expect(listCounts()).toEqual([1]);
});

test('a render error shows a screen whose Retry restores the app', async () => {
  const consoleSpy = jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const DateInput = () => {
    throw new Error('Injected render error');
  };
  await renderApp({ serviceOverrides: { DateInput } });
  await pressControl('Add a spare');
  expect(screen.getByText('Something went wrong')).toBeOnTheScreen();
  await pressControl('Retry');
  expect(screen.getByText('No spares yet')).toBeOnTheScreen();
  consoleSpy.mockRestore();
});
