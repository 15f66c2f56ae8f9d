import { TurboModuleRegistry } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

// Only native boundaries are mocked. expo-file-system runs on its own in-memory mock.
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('expo-sqlite', () => ({ openDatabaseAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-splash-screen', () => ({ preventAutoHideAsync: jest.fn(), hide: jest.fn() }));
jest.mock('expo-crypto', () => jest.requireActual('node:crypto'));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  impactAsync: jest.fn(async () => undefined),
}));

// The Android date picker requires its native modules at import.
const { getEnforcing } = TurboModuleRegistry;
jest
  .spyOn(TurboModuleRegistry, 'getEnforcing')
  .mockImplementation((name) => (/^RNC\w+Picker$/.test(name) ? {} : getEnforcing(name)));

// The router's test library installs Reanimated's mock, which loses shared values at each render.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

// App uses Metro's require.context. renderRouter mounts the same routes instead.
jest.mock('@/App', () => ({}));

beforeEach(() => {
  jest.clearAllMocks();
  jest.useFakeTimers({ now: new Date('2027-06-15T12:00') });
});
