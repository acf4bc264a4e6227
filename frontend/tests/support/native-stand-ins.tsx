import 'react-native-gesture-handler/jestSetup';
import { phone as mockPhone, resetPhone } from './test-phone';

beforeEach(resetPhone);

jest.mock('@/src/api/http-api', () => ({
  connectHttpApi: (address: string, link: never) => mockPhone.backend.connectApi(address, link),
}));
jest.mock('@/src/services/default-server', () => ({
  defaultServerAddress: 'https://roads.test',
  allowsPlainHttp: () => false,
}));
jest.mock('@/src/services/cache-files', () => ({
  get cacheFiles() {
    return mockPhone.cacheFiles;
  },
}));
jest.mock('@react-native-async-storage/async-storage', () => ({
  getItem: (key: string) => mockPhone.storage.get(key),
  setItem: (key: string, value: string) => mockPhone.storage.set(key, value),
  removeItem: (key: string) => mockPhone.storage.remove(key),
  getAllKeys: () => mockPhone.storage.keys(),
}));
jest.mock('expo-secure-store', () => ({
  getItemAsync: (key: string) => mockPhone.secrets.get(key),
  setItemAsync: (key: string, value: string) => mockPhone.secrets.set(key, value),
  deleteItemAsync: (key: string) => mockPhone.secrets.remove(key),
}));
jest.mock('expo-location', () => {
  const answer = async () => ({
    granted: mockPhone.gps.permission === 'granted',
    canAskAgain: mockPhone.gps.permission !== 'denied',
  });
  return {
    Accuracy: {},
    hasServicesEnabledAsync: async () => true,
    getForegroundPermissionsAsync: answer,
    requestForegroundPermissionsAsync: jest.fn(answer),
    async watchPositionAsync(_options: object, watcher: (location: object) => void) {
      const { watchers, last } = mockPhone.gps;
      watchers.add(watcher);
      if (last) watcher(last);
      return { remove: () => watchers.delete(watcher) };
    },
  };
});
jest.mock('expo-localization', () => ({
  getLocales: () => [
    { languageTag: mockPhone.languageTag, languageCode: mockPhone.languageTag.slice(0, 2) },
  ],
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-haptics', () => ({
  NotificationFeedbackType: { Success: 'success', Warning: 'warning', Error: 'error' },
  selectionAsync: jest.fn(async () => undefined),
  notificationAsync: jest.fn(async () => undefined),
}));
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock('@react-native-community/datetimepicker', () => 'DateTimePicker');
jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('@gorhom/bottom-sheet', () => ({
  __esModule: true,
  ...require('@gorhom/bottom-sheet/mock'),
}));
// Nothing is laid out under Jest, so lists are told that the window is 390×844 and a row 100 high.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 390, height: 844 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 390, height: 100 }),
}));
