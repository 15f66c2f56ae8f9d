import { impactAsync } from 'expo-haptics';
import { act, fireEvent, screen } from 'expo-router/testing-library';
import { AccessibilityInfo, AppState } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import * as rowActions from '@/ui/library/useRowActions';

import { DUE_IN_12_DAYS, OVERDUE_3_DAYS, TODAY } from '../support/spares';
import {
  advanceTime,
  listCounts,
  pressControl,
  renderApp,
  swipeRow,
  typeText,
} from '../support/renderApp';

function renderLibrary(...spares) {
  return renderApp({ url: '/library', spares });
}

function emitAppState(appState) {
  const listeners = AppState.addEventListener.mock.calls.filter(
    ([eventName]) => eventName === 'change',
  );
  act(() => listeners.forEach(([, listener]) => listener(appState)));
}

describe('Replaced', () => {
  test('a right swipe saves the date and takes one unit', async () => {
    const { storage } = await renderLibrary(OVERDUE_3_DAYS);
    await swipeRow(120);
    expect(await storage.listSpares()).toMatchObject([{ quantity: 2, lastReplaced: TODAY }]);
    expect(screen.getByText('due in 30 days')).toBeOnTheScreen();
  });

  test('gives haptic and spoken feedback', async () => {
    await renderLibrary({});
    await swipeRow(120);
    expect(impactAsync).toHaveBeenCalledWith('light');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith(
      expect.stringContaining('Replaced today'),
    );
  });

  test.each([
    ['a short swipe', {}, 40, State.END],
    ['a canceled swipe', {}, 120, State.CANCELLED],
    ['a swipe on an archived spare', { archived: true }, 120, State.END],
  ])('%s records nothing', async (_description, spare, distance, finalState) => {
    await renderLibrary(spare);
    await pressControl('All', 'radio');
    await swipeRow(distance, finalState);
    expect(listCounts()).toEqual([3]);
  });

  test('a swipe that closes the row actions records nothing', async () => {
    await renderLibrary({});
    await swipeRow(-200);
    await swipeRow(350);
    expect(listCounts()).toEqual([3]);
  });

  test('is available as a screen reader action', async () => {
    await renderLibrary({});
    fireEvent(screen.getByRole('button', { name: /^Furnace filter,/ }), 'accessibilityAction', {
      nativeEvent: { actionName: 'Replaced' },
    });
    await advanceTime(0);
    expect(listCounts()).toEqual([2]);
  });

  test('Undo restores the date and the unit', async () => {
    const { storage } = await renderLibrary(OVERDUE_3_DAYS);
    await swipeRow(120);
    await pressControl('Undo');
    expect(await storage.listSpares()).toMatchObject([{ quantity: 3, ...OVERDUE_3_DAYS }]);
  });

  test('the Undo snackbar lasts five seconds, across navigation', async () => {
    await renderApp({ url: '/spare/a', spares: [{ id: 'a' }] });
    await pressControl('Replaced');
    await advanceTime(4900);
    await pressControl('Edit');
    expect(screen.getByTestId('snackbar')).toBeOnTheScreen();
    await advanceTime(100);
    expect(screen.queryByTestId('snackbar')).toBeNull();
  });
});

test('the helper that a swipe calls on the UI thread is compiled as a worklet', async () => {
  await renderLibrary({});
  const { slideRow } = getByGestureTestId('row-swipe').handlers.onEnd.__closure;
  expect(slideRow.__workletHash).toEqual(expect.any(Number));
});

describe('the stepper', () => {
  test('keeps the row order until two seconds after the last tap', async () => {
    await renderLibrary({ name: 'A', quantity: 1 }, { name: 'B', quantity: 1 });
    await pressControl('Sort by: Name A–Z');
    await pressControl('Stock low→high', 'radio');
    await pressControl('Add one A');
    await advanceTime(1900);
    await pressControl('Add one A');
    await advanceTime(1900);
    expect(listCounts()).toEqual([3, 1]);
    await advanceTime(100);
    expect(listCounts()).toEqual([1, 3]);
  });

  test('does not delay a filter change', async () => {
    await renderLibrary({ name: 'A' }, { name: 'B', quantity: 0 });
    await pressControl('Add one A');
    await pressControl('Low', 'radio');
    expect(listCounts()).toEqual([0]);
  });

  test('re-renders only its own row', async () => {
    await renderLibrary({ name: 'A' }, { name: 'B' }, { name: 'C' });
    const rowRenderSpy = jest.spyOn(rowActions, 'useRowActions');
    await pressControl('Add one B');
    expect(rowRenderSpy.mock.calls.map(([spare]) => spare.name)).toEqual(['B']);
  });

  test('accepts a typed count', async () => {
    await renderLibrary({});
    await pressControl(/Set count of/);
    typeText('Quantity', ' 024 ');
    await pressControl('Save');
    expect(listCounts()).toEqual([24]);
  });
});

describe('countdowns', () => {
  test('refresh at midnight', async () => {
    jest.setSystemTime(new Date(`${TODAY}T23:59:30`));
    await renderLibrary(DUE_IN_12_DAYS);
    await advanceTime(30_000);
    expect(screen.getByText('due in 11 days')).toBeOnTheScreen();
  });

  test('refresh when the app returns to the foreground', async () => {
    await renderLibrary(DUE_IN_12_DAYS);
    emitAppState('background');
    jest.setSystemTime(new Date('2027-06-27T08:00'));
    emitAppState('active');
    expect(screen.getByText('due today')).toBeOnTheScreen();
  });
});
