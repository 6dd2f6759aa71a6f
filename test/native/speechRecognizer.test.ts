import './support/nativeAudio';
import { flushPromises } from './support/flushPromises';
import { nativeVoice } from './support/nativeSpeech';

import { DeviceEventEmitter, PermissionsAndroid } from 'react-native';

import { createSpeechRecognizer } from '../../src/native/speechRecognizer';
import { PHONE_PLATFORMS, type PhonePlatform, setPlatform } from './support/platform';

const recognizer = createSpeechRecognizer();
const emitEvent = (name: string, payload?: object) => DeviceEventEmitter.emit(name, payload);
let cancelRecognition = () => {};

async function startSession(platform: PhonePlatform) {
  setPlatform(platform);
  const listener = { onTranscript: jest.fn(), onEnd: jest.fn() };
  cancelRecognition = recognizer.startRecognition(listener);
  await flushPromises();
  return listener;
}

beforeEach(async () => {
  cancelRecognition();
  await flushPromises();
  jest.clearAllMocks();
});

test('ios: each result is reported once, and onSpeechEnd ends the session', async () => {
  const { onTranscript, onEnd } = await startSession('ios');
  emitEvent('onSpeechResults', { value: ['雨が'] });
  emitEvent('onSpeechPartialResults', { value: ['雨が', '飴が'] });
  emitEvent('onSpeechRecognized', { isFinal: true });
  emitEvent('onSpeechEnd');
  expect(onTranscript.mock.calls).toEqual([['雨が']]);
  expect(onEnd.mock.calls).toEqual([['completed']]);
});

test('android: the session lasts until the final result, which follows onSpeechEnd', async () => {
  const { onTranscript, onEnd } = await startSession('android');
  emitEvent('onSpeechPartialResults', { value: [''] });
  emitEvent('onSpeechPartialResults', { value: ['雨が'] });
  emitEvent('onSpeechEnd', { error: false });
  emitEvent('onSpeechResults', { value: ['雨が降る', '飴が降る'] });
  expect(onTranscript.mock.calls).toEqual([['雨が'], ['雨が降る']]);
  expect(onEnd.mock.calls).toEqual([['completed']]);
});

test.each([
  ['android', { code: '7', message: '7/No match' }, 'completed'],
  ['android', { code: '9', message: '9/Insufficient permissions' }, 'denied'],
  ['android', { code: '13', message: "13/Didn't understand" }, 'languageMissing'],
  ['android', { code: '8', message: '8/RecognitionService busy' }, 'failed'],
  ['ios', { code: 'recognition_fail', message: '1110/No speech detected' }, 'completed'],
  ['ios', { code: 'recognition_fail', message: '201/Dictation is disabled' }, 'languageMissing'],
  ['ios', { code: 'on_device_unavailable' }, 'languageMissing'],
  ['ios', { code: 'not_authorized' }, 'denied'],
  ['ios', { message: 'Speech recognition is not available now' }, 'failed'],
] as const)('%s: the error %j is the outcome %s', async (platform, error, expectedOutcome) => {
  const { onEnd } = await startSession(platform);
  emitEvent('onSpeechError', { error });
  expect(onEnd.mock.calls).toEqual([[expectedOutcome]]);
});

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  test('cancelling releases the microphone and silences the listener', async () => {
    const { onTranscript } = await startSession(platform);
    cancelRecognition();
    emitEvent('onSpeechResults', { value: ['雨が'] });
    await flushPromises();
    expect(nativeVoice.destroySpeech).toHaveBeenCalledTimes(1);
    expect(onTranscript).not.toHaveBeenCalled();
  });

  test('a second session gets its own events', async () => {
    await startSession(platform);
    cancelRecognition();
    const { onTranscript } = await startSession(platform);
    emitEvent('onSpeechResults', { value: ['風も'] });
    expect(onTranscript.mock.calls).toEqual([['風も']]);
  });
});

test('android: a start that the native module refuses fails the session', async () => {
  nativeVoice.startSpeech.mockImplementationOnce((_locale, _options, callback) =>
    (callback as (error: string) => void)('On-device speech recognition is not available'),
  );
  expect((await startSession('android')).onEnd).toHaveBeenCalledWith('failed');
});

test('availability is checked for Japanese, and an error means unavailable', async () => {
  expect(await recognizer.isAvailable()).toBe(true);
  nativeVoice.isSpeechAvailable.mockImplementationOnce((_, callback) => callback(false, 'error'));
  expect(await recognizer.isAvailable()).toBe(false);
  expect(nativeVoice.isSpeechAvailable.mock.calls[0][0]).toBe('ja-JP');
});

test.each(PHONE_PLATFORMS)('%s: a refused permission resolves to false', async platform => {
  setPlatform(platform);
  jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('never_ask_again');
  expect(await recognizer.requestPermission()).toBe(false);
  expect(nativeVoice.requestAuthorization).toHaveBeenCalledTimes(platform === 'ios' ? 1 : 0);
});
