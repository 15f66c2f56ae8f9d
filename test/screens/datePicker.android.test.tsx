import { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import {
  mockAndroidDialogDateChange,
  mockAndroidDialogDismissal,
} from '@react-native-community/datetimepicker/jest';
import { screen } from 'expo-router/testing-library';

import { pressControl, renderApp } from '../support/renderApp';

beforeEach(() => renderApp({ url: '/spare/new' }));

test('OK applies the selected day', async () => {
  mockAndroidDialogDateChange(new Date('2026-11-01T12:00'));
  await pressControl(/^Last replaced/);
  expect(screen.getByLabelText('Last replaced: Nov 1, 2026')).toBeOnTheScreen();
});

test('Cancel leaves the date blank', async () => {
  mockAndroidDialogDismissal();
  await pressControl(/^Last replaced/);
  expect(screen.getByLabelText('Last replaced: Choose a date')).toBeOnTheScreen();
});

test('the latest selectable time is the end of today', async () => {
  const openSpy = jest.spyOn(DateTimePickerAndroid, 'open');
  await pressControl(/^Last replaced/);
  expect(openSpy.mock.lastCall[0].maximumDate).toEqual(new Date('2027-06-15T23:59:59.999'));
});

test('a picker that fails to open is reported', async () => {
  jest
    .spyOn(DateTimePickerAndroid, 'open')
    .mockImplementationOnce(({ onError }) => onError(new Error('No activity')));
  await pressControl(/^Last replaced/);
  expect(screen.getByText(/Couldn’t open the calendar/)).toBeOnTheScreen();
});
