import { File } from 'expo-file-system';
import { screen } from 'expo-router/testing-library';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';

const shareSpy = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'dismissedAction' });

function renderExport() {
  const spares = [
    { name: 'AA', quantity: 2, reorderLevel: 8 },
    { name: 'Évier', sizePart: '10x2.5', quantity: 0 },
  ];
  return renderApp({ url: '/export', spares });
}

function getSharedFile() {
  return new File(shareAsync.mock.lastCall[0]);
}

test('a purchase is added to the checked spare only', async () => {
  const { storage } = await renderExport();
  await pressControl(/^AA/, 'checkbox');
  await pressControl('Add bought AA');
  typeText('Number bought', '24');
  await pressControl('Add');
  expect(await storage.listSpares()).toMatchObject([{ quantity: 26 }, { quantity: 0 }]);
});

test('a purchase that would exceed 999 is rejected', async () => {
  await renderExport();
  await pressControl(/^AA/, 'checkbox');
  await pressControl('Add bought AA');
  typeText('Number bought', '998');
  await pressControl('Add');
  expect(screen.getByText('Enter a whole number from 0 to 997.')).toBeOnTheScreen();
});

test('a restocked spare leaves the list, with its check, after two seconds', async () => {
  await renderExport();
  await pressControl(/^Évier/, 'checkbox');
  await pressControl('Add one Évier');
  await pressControl('Add one Évier');
  expect(screen.getByText('1 of 2 checked')).toBeOnTheScreen();
  await advanceTime(2000);
  expect(screen.getByText('1 item')).toBeOnTheScreen();
});

describe('Share list', () => {
  test('sends every row, checked or not', async () => {
    await renderExport();
    await pressControl(/^AA/, 'checkbox');
    await pressControl('Share list');
    expect(shareSpy).toHaveBeenCalledWith({ message: '☐ Évier — 10x2.5 — have 0\n☐ AA — have 2' });
  });

  test('still works after a sheet that never reported its result', async () => {
    await renderExport();
    shareSpy.mockReturnValueOnce(new Promise(() => undefined));
    await pressControl('Share list');
    await pressControl('Share list');
    expect(shareSpy).toHaveBeenCalledTimes(2);
  });

  test('shows no message when the sheet is dismissed', async () => {
    await renderExport();
    await pressControl('Share list');
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });

  test('reports a failure', async () => {
    await renderExport();
    shareSpy.mockRejectedValueOnce(new Error('No activity'));
    await pressControl('Share list');
    expect(screen.getByText(/Couldn’t share the list/)).toBeOnTheScreen();
  });
});

describe('Export CSV', () => {
  test('shares a dated file with the CSV type', async () => {
    await renderExport();
    await pressControl('Export CSV');
    expect(shareAsync).toHaveBeenCalledWith(expect.stringMatching(/\/spares-2027-06-15\.csv$/), {
      mimeType: 'text/csv',
      UTI: 'public.comma-separated-values-text',
    });
  });

  test('overwrites the file on a second export the same day', async () => {
    await renderExport();
    await pressControl('Export CSV');
    await pressControl(/^Évier/, 'checkbox');
    await pressControl('Add one Évier');
    await pressControl('Export CSV');
    expect(Buffer.from(getSharedFile().bytesSync()).toString()).toMatch(
      /^\uFEFFname,.*\r\nAA,.*\r\nÉvier,other,10x2.5,,1,.*\r\n$/,
    );
  });

  test('ignores a second press while the sheet is open', async () => {
    await renderExport();
    shareAsync.mockReturnValueOnce(new Promise(() => undefined));
    await pressControl('Export CSV');
    await pressControl('Export CSV');
    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('reports a failure', async () => {
    await renderExport();
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await pressControl('Export CSV');
    expect(screen.getByText(/Couldn’t export the CSV/)).toBeOnTheScreen();
  });

  test('keeps the file until the next launch', async () => {
    await renderExport();
    await pressControl('Export CSV');
    expect(getSharedFile().exists).toBe(true);
    screen.unmount();
    await renderApp();
    expect(getSharedFile().exists).toBe(false);
  });

  test('has its file deleted by Erase all data', async () => {
    await renderExport();
    await pressControl('Export CSV');
    await pressControl('Info');
    await pressControl('Erase all data');
    typeText('Type ERASE to confirm', 'erase');
    await pressControl('Erase');
    expect(getSharedFile().exists).toBe(false);
  });
});
