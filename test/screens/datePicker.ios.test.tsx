import { fireEvent, screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../support/renderApp';
import { TODAY } from '../support/spares';

function selectDay(date) {
  fireEvent(screen.getByTestId('date-picker'), 'change', {
    nativeEvent: { timestamp: new Date(`${date}T12:00`).getTime() },
  });
}

beforeEach(async () => {
  await renderApp({ url: '/spare/new' });
  await pressControl(/^Last replaced/);
});

test('Done applies the selected day', async () => {
  selectDay('2026-11-01');
  await pressControl('Done');
  expect(screen.getByLabelText('Last replaced: Nov 1, 2026')).toBeOnTheScreen();
});

test('Done applies the preselected day, for which iOS emits no event', async () => {
  await pressControl('Done');
  expect(screen.getByLabelText('Last replaced: Jun 15, 2027')).toBeOnTheScreen();
});

test('dismissing the dialog discards the selection', () => {
  selectDay('2026-11-01');
  fireEvent(screen.getByTestId('date-picker'), 'accessibilityEscape');
  expect(screen.queryByTestId('date-picker')).toBeNull();
  expect(screen.getByLabelText('Last replaced: Choose a date')).toBeOnTheScreen();
});

test('the earliest selectable year has four digits', () => {
  expect(screen.getByTestId('date-picker')).toHaveProp(
    'minimumDate',
    new Date(1980, 0, 1).getTime(),
  );
});

test('the latest selectable time is the end of today', () => {
  expect(screen.getByTestId('date-picker')).toHaveProp(
    'maximumDate',
    new Date(`${TODAY}T23:59:59.999`).getTime(),
  );
});
