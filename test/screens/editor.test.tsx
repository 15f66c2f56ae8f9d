import { router } from 'expo-router';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { DeviceEventEmitter, Platform, ScrollView, TextInput } from 'react-native';

import { advanceTime, pressControl, renderApp, typeText } from '../support/renderApp';
import { TODAY } from '../support/spares';

async function renderEditor(spare = {}) {
  const app = await renderApp({ url: '/spare/a', spares: [{ id: 'a', ...spare }] });
  await pressControl('Edit');
  return app;
}

function emitLayout(testId, height) {
  fireEvent(screen.getByTestId(testId), 'layout', {
    persist() {},
    nativeEvent: { layout: { x: 0, y: 0, width: 390, height } },
  });
}

async function showKeyboard() {
  const event = { endCoordinates: { screenX: 0, screenY: 500, width: 390, height: 300 } };
  act(() => {
    if (Platform.OS === 'ios') DeviceEventEmitter.emit('keyboardWillShow', event);
    if (Platform.OS === 'android') DeviceEventEmitter.emit('keyboardDidShow', event);
  });
  await advanceTime(0);
}

describe('Save', () => {
  test('stores a spare that was prefilled from the reference', async () => {
    const { storage } = await renderApp({ url: '/reference' });
    typeText('Search reference', '16x25x1');
    await pressControl(/^16x25x1/);
    await pressControl('Add as a spare');
    await pressControl('Today');
    await pressControl('Save');

    const [spare] = await storage.listSpares();
    expect(spare).toMatchObject({
      name: 'Furnace filter',
      referenceId: 'air-16x25x1',
      lastReplaced: TODAY,
    });
    expect(screen).toHavePathname(`/spare/${spare.id}`);
  });

  test('creates one spare for a double tap', async () => {
    const { storage } = await renderApp({ url: '/spare/new' });
    typeText('Name', 'Fuse');
    fireEvent.press(screen.getByRole('button', { name: 'Save' }));
    await pressControl('Save');
    expect(await storage.listSpares()).toHaveLength(1);
  });

  test('does not overwrite an Undo made while the editor was open', async () => {
    const { storage } = await renderApp({ url: '/spare/a', spares: [{ id: 'a' }] });
    await pressControl('Replaced');
    await pressControl('Edit');
    typeText('Location', 'Attic');
    await pressControl('Undo');
    await pressControl('Save');
    expect(await storage.listSpares()).toMatchObject([
      { location: 'Attic', quantity: 3, lastReplaced: null },
    ]);
  });
});

test('editing an invalid field clears only its own error', async () => {
  await renderApp({ url: '/spare/new' });
  typeText('Quantity', '1.5');
  await pressControl('Save');
  expect(screen.getByText('Give this spare a name.')).toBeOnTheScreen();
  typeText('Name', 'Fuse');
  expect(screen.queryByText('Give this spare a name.')).toBeNull();
  expect(screen.getByText('Enter a whole number from 0 to 999.')).toBeOnTheScreen();
});

describe('leaving the editor', () => {
  test('needs no confirmation without changes', async () => {
    await renderEditor();
    await pressControl('Cancel');
    expect(screen).toHavePathname('/spare/a');
  });

  test('by back navigation can be canceled, which keeps the text', async () => {
    await renderEditor();
    typeText('Name', 'Changed');
    act(() => router.back());
    await pressControl('Keep editing');
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('Changed');
  });

  test('with Discard saves nothing', async () => {
    const { storage } = await renderEditor();
    typeText('Name', 'Changed');
    await pressControl('Cancel');
    await pressControl('Discard');
    expect(screen).toHavePathname('/spare/a');
    expect(await storage.listSpares()).toMatchObject([{ name: 'Furnace filter' }]);
  });
});

describe('the keyboard', () => {
  test('pads a dialog by its overlap', async () => {
    await renderApp({ url: '/library', spares: [{}] });
    await pressControl(/Set count of/);
    emitLayout('dialog', 800);
    await showKeyboard();
    expect(screen.getByTestId('dialog')).toHaveStyle({ paddingBottom: 300 });
  });

  test('pads the screen by its overlap, allowing for the header', async () => {
    await renderEditor();
    emitLayout('screen', 700);
    await showKeyboard();
    const headerHeight = Platform.select({ ios: 44, android: 56 });
    expect(screen.getByTestId('screen')).toHaveStyle({ paddingBottom: 200 + headerHeight });
  });

  test('scrolls the focused input to the middle of the remaining space', async () => {
    await renderEditor();
    const focusedInput = { measureLayout: (_ancestor, onSuccess) => onSuccess(0, 600, 358, 48) };
    const focusSpy = jest.spyOn(TextInput.State, 'currentlyFocusedInput');
    emitLayout('editor-form', 620);
    focusSpy.mockReturnValueOnce(focusedInput);
    await showKeyboard();
    emitLayout('editor-form', 320);
    expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 480 });
  });
});
