// The patched TextToSpeech and Voice native modules. Import this file before the adapter under test.
import { Platform } from 'react-native';

import { registerNativeModule } from './platform';

type Callback = (...results: unknown[]) => void;

let utteranceCount = 0;

const createSuccessMock = () => jest.fn(async (..._parameters: unknown[]) => 'success');

export const nativeTts = registerNativeModule('TextToSpeech', {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  getInitStatus: createSuccessMock(),
  setDefaultVoice: createSuccessMock(),
  setDefaultRate: createSuccessMock(),
  setIgnoreSilentSwitch: createSuccessMock(),
  requestInstallData: createSuccessMock(),
  requestInstallEngine: createSuccessMock(),
  voices: jest.fn(async (): Promise<object[]> => []),
  speak: jest.fn(async () => (Platform.OS === 'ios' ? ++utteranceCount : String(++utteranceCount))),
  stop: jest.fn(async (..._parameters: unknown[]) => true),
});

export const nativeVoice = registerNativeModule('Voice', {
  addListener: jest.fn(),
  removeListeners: jest.fn(),
  // Android passes options before the callback.
  startSpeech: jest.fn((...parameters: unknown[]) => (parameters.at(-1) as Callback)(false)),
  destroySpeech: jest.fn((callback: Callback) => callback(false)),
  isSpeechAvailable: jest.fn((_locale: string, callback: Callback) => callback(true)),
  requestAuthorization: jest.fn((callback: Callback) => callback(false)),
});
