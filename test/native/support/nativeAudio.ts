// react-native-audio-api is bound through JSI, so the whole library is replaced.
// Import this file before the adapter under test.
type Listener = (payload: object) => void;

const listeners = new Map<string, Listener>();

function addListener(name: string, listener: Listener) {
  listeners.set(name, listener);
  return { remove: () => listeners.delete(name) };
}

const createAsyncMock = () => jest.fn(async (..._parameters: unknown[]) => {});

export const audioContext = {
  currentTime: 2,
  destination: {},
  resume: createAsyncMock(),
  suspend: createAsyncMock(),
  createBuffer: jest.fn(() => ({ copyToChannel: jest.fn() })),
  createBufferSource: jest.fn(() => ({ connect: jest.fn(), start: jest.fn(), stop: jest.fn() })),
  createGain: jest.fn(() => ({
    gain: { setTargetAtTime: jest.fn() },
    connect: jest.fn(),
    disconnect: jest.fn(),
  })),
};

const mockLibrary = {
  AudioContext: jest.fn(() => audioContext),
  AudioManager: {
    setAudioSessionOptions: jest.fn(),
    setAudioSessionActivity: createAsyncMock(),
    observeAudioInterruptions: jest.fn(),
    addSystemEventListener: addListener,
  },
  PlaybackNotificationManager: {
    show: createAsyncMock(),
    hide: createAsyncMock(),
    enableControl: createAsyncMock(),
    addEventListener: addListener,
  },
};

jest.mock('react-native-audio-api', () => mockLibrary);

export const nativeAudio = mockLibrary;

export function emitAudioEvent(name: string, payload: object = {}): void {
  listeners.get(name)?.(payload);
}
