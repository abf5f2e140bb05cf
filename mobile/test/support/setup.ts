import 'react-native-gesture-handler/jestSetup';
import { Platform } from 'react-native';

// Babel writes this into what it transforms, and expo-router needs no transform.
Object.assign(process.env, { EXPO_OS: Platform.OS });

// React records a stack for each element that it makes, and Jest would have each 100 calls deep.
Error.stackTraceLimit = 10;

// Everything of the app's own is real, down to SQLite. Only what needs a device is replaced.
jest.mock('@/platform/device', () => {
  const { nodeDevice } = jest.requireActual('../../../tools/harness/node-device');
  const dir = jest.requireActual('./scratch').scratchDir;
  return { device: { ...nodeDevice({ dir, instant: true }), openStream: () => () => {} } };
});
jest.mock('expo-secure-store', () => ({ getItemAsync: async () => null, setItemAsync: async () => {} }));
jest.mock('expo-localization', () => ({
  getLocales: () => [{ languageTag: 'en-US', currencyCode: 'USD' }],
  getCalendars: () => [{ timeZone: 'UTC', firstWeekday: 1 }],
}));
jest.mock('expo-font', () => ({
  ...jest.requireActual('expo-font'),
  loadAsync: async () => {},
  isLoaded: () => true,
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: jest.fn(async () => {}),
  createAudioPlayer: jest.fn(() => ({ seekTo: async () => {}, play: jest.fn() })),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-notifications', () => ({
  AndroidImportance: { DEFAULT: 3 },
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(async () => {}),
  getPermissionsAsync: jest.fn(async () => ({ granted: true })),
  requestPermissionsAsync: jest.fn(async () => ({ granted: true })),
  scheduleNotificationAsync: jest.fn(async () => 'id'),
}));
jest.mock('@react-native-community/netinfo', () =>
  jest.requireActual('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => jest.requireActual('react-native-safe-area-context/jest/mock').default,
);
jest.mock('react-native-worklets', () => jest.requireActual('react-native-worklets/src/mock'));
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => {
  const { frames } = jest.requireActual('./frames');
  const box = (height) => (view) => frames.get(view) ?? { x: 0, y: 0, width: 800, height };
  return {
    ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
    measureParentSize: box(900),
    measureFirstChildLayout: box(900),
    measureItemLayout: box(100),
  };
});

afterAll(() => jest.requireActual('./scratch').removeScratchDir());
