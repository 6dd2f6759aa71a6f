import { flushPromises } from './support/flushPromises';
import { nativeAudio } from './support/nativeAudio';
import { nativeTts } from './support/nativeSpeech';

import { DeviceEventEmitter } from 'react-native';

import { createMediaSession } from '../../src/native/mediaSession';
import { createSpeechSynthesizer } from '../../src/native/speechSynthesizer';
import type { SpeechSynthesizer } from '../../src/services/SpeechSynthesizer';
import { PHONE_PLATFORMS, setPlatform } from './support/platform';

async function enqueueText(synthesizer: SpeechSynthesizer, rate = 1) {
  const request = { text: '雨。', voiceId: 'a', rate, onProgress: jest.fn(), onEnd: jest.fn() };
  synthesizer.enqueueSpeech(request);
  await flushPromises();
  return { ...request, utteranceId: await nativeTts.speak.mock.results.at(-1)?.value };
}

async function emitEvent(name: string, payload: object): Promise<void> {
  DeviceEventEmitter.emit(name, payload);
  await flushPromises();
}

beforeEach(() => jest.clearAllMocks());

describe.each(PHONE_PLATFORMS)('on %s', platform => {
  beforeEach(() => setPlatform(platform));

  test('ends only the request that the finish event names, although the texts are equal', async () => {
    const synthesizer = createSpeechSynthesizer();
    const [first, second] = [await enqueueText(synthesizer), await enqueueText(synthesizer)];
    await emitEvent('tts-finish', { utteranceId: first.utteranceId });
    expect(first.onEnd).toHaveBeenCalledWith('finished');
    expect(second.onEnd).not.toHaveBeenCalled();
  });

  test('reports progress as an index into the text', async () => {
    const { utteranceId, onProgress } = await enqueueText(createSpeechSynthesizer());
    const range = platform === 'ios' ? { location: 4, length: 2 } : { start: 4, end: 6, frame: 0 };
    await emitEvent('tts-progress', { utteranceId, ...range });
    expect(onProgress).toHaveBeenCalledWith(4);
  });

  test('ignores the events of a stopped request', async () => {
    const synthesizer = createSpeechSynthesizer();
    const { utteranceId, onEnd } = await enqueueText(synthesizer);
    synthesizer.stopSpeaking();
    await emitEvent('tts-cancel', { utteranceId });
    expect(nativeTts.stop.mock.calls).toEqual([platform === 'ios' ? [false] : []]);
    expect(onEnd).not.toHaveBeenCalled();
  });

  test('does not speak a request that is stopped before it reaches the engine', async () => {
    const synthesizer = createSpeechSynthesizer();
    synthesizer.enqueueSpeech({ text: '雨。', voiceId: 'a', rate: 1, onEnd: jest.fn() });
    synthesizer.stopSpeaking();
    await flushPromises();
    expect(nativeTts.speak).not.toHaveBeenCalled();
  });

  test("reports the system's cancellation as an interruption", async () => {
    const { utteranceId, onEnd } = await enqueueText(createSpeechSynthesizer());
    await emitEvent('tts-cancel', { utteranceId });
    expect(onEnd).toHaveBeenCalledWith('interrupted');
  });

  test('fails instead of falling back to the default voice', async () => {
    nativeTts.setDefaultVoice.mockRejectedValueOnce({ code: 'not_found' });
    const { onEnd } = await enqueueText(createSpeechSynthesizer());
    expect(onEnd).toHaveBeenCalledWith('failed');
    expect(nativeTts.speak).not.toHaveBeenCalled();
  });

  test("converts the rate to the platform's scale", async () => {
    await enqueueText(createSpeechSynthesizer(), 1.6);
    expect(nativeTts.setDefaultRate).toHaveBeenCalledWith(platform === 'ios' ? 0.6 : 1.6, true);
  });
});

describe('on ios', () => {
  beforeEach(() => setPlatform('ios'));

  test('lists Japanese voices with their names', async () => {
    nativeTts.voices.mockResolvedValueOnce([
      { id: 'com.apple.voice.premium.ja-JP.Kyoko', name: 'Kyoko', language: 'ja-JP', quality: 500 },
      { id: 'com.apple.eloquence.ja-JP.Eddy', name: 'Eddy', language: 'ja-JP', quality: 300 },
      { id: 'com.apple.voice.compact.en-US.Ava', name: 'Ava', language: 'en-US', quality: 300 },
    ]);
    expect(await createSpeechSynthesizer().listVoices()).toEqual([
      { id: 'com.apple.voice.premium.ja-JP.Kyoko', name: 'Kyoko', quality: 'premium' },
    ]);
  });

  test('has no installer and subscribes to no error event', () => {
    expect(createSpeechSynthesizer().openVoiceInstaller).toBeNull();
    expect(nativeTts.addListener).not.toHaveBeenCalledWith('tts-error');
  });

  test("overrides the silent switch for a word, but leaves read-aloud's audio session alone", async () => {
    const synthesizer = createSpeechSynthesizer();
    await enqueueText(synthesizer);
    await createMediaSession().setNowPlaying({ title: '題', author: '著者', isPlaying: true });
    await enqueueText(synthesizer);
    expect(nativeAudio.AudioManager.setAudioSessionActivity).toHaveBeenCalledWith(true);
    expect(nativeTts.setIgnoreSilentSwitch.mock.calls).toEqual([['ignore'], ['inherit']]);
  });
});

describe('on android', () => {
  beforeEach(() => setPlatform('android'));

  test('lists only installed voices that need no network', async () => {
    const createVoice = (id: string, changes = {}) => ({
      ...{ id, name: id, language: 'ja-JP', quality: 400, latency: 200 },
      ...{ networkConnectionRequired: false, notInstalled: false, ...changes },
    });
    nativeTts.voices.mockResolvedValueOnce([
      createVoice('ja-jp-x-htm-local'),
      createVoice('ja-jp-x-htm-network', { networkConnectionRequired: true }),
      createVoice('ja-jp-x-jab-local', { notInstalled: true }),
      createVoice('ja-JP-language'),
      createVoice('jv-id-x-jvf-local', { language: 'jav-ID' }),
    ]);
    expect(await createSpeechSynthesizer().listVoices()).toEqual([
      { id: 'ja-jp-x-htm-local', name: null, quality: 'enhanced' },
    ]);
  });

  test('has no voices without an engine', async () => {
    nativeTts.getInitStatus.mockRejectedValueOnce({ code: 'no_engine' });
    expect(await createSpeechSynthesizer().listVoices()).toEqual([]);
  });

  test("opens the engine's voice installer", async () => {
    await createSpeechSynthesizer().openVoiceInstaller?.();
    expect(nativeTts.requestInstallData).toHaveBeenCalled();
  });

  test('offers to install an engine if there is none', async () => {
    nativeTts.getInitStatus.mockRejectedValueOnce({ code: 'no_engine' });
    await createSpeechSynthesizer().openVoiceInstaller?.();
    expect(nativeTts.requestInstallEngine).toHaveBeenCalled();
  });

  test('reports an error that arrives before speak has returned', async () => {
    nativeTts.speak.mockImplementationOnce(async () => {
      DeviceEventEmitter.emit('tts-error', { utteranceId: 'early' });
      return 'early';
    });
    const { onEnd } = await enqueueText(createSpeechSynthesizer());
    expect(onEnd).toHaveBeenCalledWith('failed');
  });
});
