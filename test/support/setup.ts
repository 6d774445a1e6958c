import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { configure } from '@testing-library/react-native';
import { i18n } from '../../src/i18n';
import { setCredentials } from '../../src/services/api/http';
import { waitForPersistedQueries } from '../../src/services/queryPersistence';
import { loadStoredValues } from '../../src/services/storage';

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () =>
  require('@react-native-community/netinfo/jest/netinfo-mock'),
);
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
// expo-video reads its native classes on import, and jest-expo has none for it.
jest.mock('expo-video', () => jest.requireActual('./fakeVideo'));
// FlashList renders no row until it has measured itself, and Jest has no layout.
jest.mock('@shopify/flash-list/dist/recyclerview/utils/measureLayout', () => ({
  ...jest.requireActual('@shopify/flash-list/dist/recyclerview/utils/measureLayout'),
  measureParentSize: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureFirstChildLayout: () => ({ x: 0, y: 0, width: 400, height: 900 }),
  measureItemLayout: () => ({ x: 0, y: 0, width: 400, height: 100 }),
}));

configure({ asyncUtilTimeout: 10_000 });

beforeEach(async () => {
  setCredentials(null);
  onlineManager.setOnline(true);
  await waitForPersistedQueries();
  await AsyncStorage.clear();
  await loadStoredValues();
  await i18n.changeLanguage('en');
});
