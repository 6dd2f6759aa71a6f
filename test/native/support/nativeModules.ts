// The native modules that need no state. Import this file before the adapter under test.
import { registerNativeModule } from './platform';

const createEmitterMethods = () => ({ addListener: jest.fn(), removeListeners: jest.fn() });

export const nativeBackgroundTimer = registerNativeModule('RNBackgroundTimer', {
  ...createEmitterMethods(),
  start: jest.fn(),
  stop: jest.fn(),
  setTimeout: jest.fn<void, [timerId: number, delayMs: number]>(),
});

registerNativeModule('RNCNetInfo', {
  ...createEmitterMethods(),
  configure: jest.fn(),
  getCurrentState: jest.fn(async () => ({ type: 'wifi', isConnected: true, details: {} })),
});

export const nativeShare = registerNativeModule('RNShare', {
  getConstants: () => ({}),
  isBase64File: async () => false,
  open: jest.fn(),
});

export const nativeViewShot = registerNativeModule('RNViewShot', { captureRef: jest.fn() });

export const nativeBootSplash = registerNativeModule('RNBootSplash', {
  hide: jest.fn(async () => true),
});

export const nativeDeviceInfo = registerNativeModule('RNDeviceInfo', {
  ...createEmitterMethods(),
  appVersion: '1.2.3',
  getTotalMemory: jest.fn(),
});

export const nativeWebView = registerNativeModule('RNCWebViewModule', {
  shouldStartLoadWithLockIdentifier: jest.fn(),
});
