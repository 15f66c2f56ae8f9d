import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { openDatabaseAsync } from 'expo-sqlite';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { ServicesContext } from '@/providers/ServicesContext';
import { openSqlStorage } from '@/repositories/sqlStorage';

import { phoneServices } from '../../index';
import { openNodeConnection } from './nodeConnection';
import { buildSpare } from './spares';

/** Renders the real routes with the phone entry's services, on real SQLite. */
export async function renderApp({ url = '/', spares = [], serviceOverrides = {} } = {}) {
  const connection = openNodeConnection();
  const storage = await openSqlStorage(connection);
  await storage.insertSpares(spares.map(buildSpare));
  // Closing is skipped so that the in-memory database survives a reopen.
  openDatabaseAsync.mockResolvedValue({ ...connection, closeAsync: async () => undefined });

  const services = { ...phoneServices, ...serviceOverrides };
  renderRouter('./app', {
    initialUrl: url,
    wrapper: ({ children }) => <ServicesContext value={services}>{children}</ServicesContext>,
  });
  await advanceTime(0);
  return { connection, storage };
}

export async function advanceTime(milliseconds) {
  await act(() => jest.advanceTimersByTimeAsync(milliseconds));
}

/** Presses the last match, which is the one in the topmost dialog or screen. */
export async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getAllByRole(role, { name }).at(-1));
  await advanceTime(0);
}

export function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

export async function swipeRow(translationX, finalState = State.END) {
  act(() => {
    fireGestureHandler(getByGestureTestId('row-swipe'), [
      { state: State.BEGAN, translationX: 0 },
      { state: State.ACTIVE, translationX: 0 },
      { state: State.ACTIVE, translationX },
      { state: finalState, translationX },
    ]);
  });
  await advanceTime(300);
}

export function listCounts() {
  return screen.queryAllByTestId('spare-count').map((element) => element.props.children);
}
