// Connects react-native-iap to the fake store. Import this file before the adapter under test.
import { endConnection } from 'react-native-iap';

import { nativeStore as mockNativeStore, resetNativeStore } from './nativeStore';

jest.mock('react-native-nitro-modules', () => ({
  NitroModules: { createHybridObject: () => mockNativeStore },
}));

beforeEach(() => {
  resetNativeStore();
  // The library logs every store error.
  jest.spyOn(console, 'error').mockImplementation();
});

afterEach(() => endConnection());
