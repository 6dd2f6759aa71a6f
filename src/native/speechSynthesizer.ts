import { Platform } from 'react-native';
import Tts, { type Voice as PlatformVoice } from 'react-native-tts';
import { createTaskQueue } from '../lib/async/createTaskQueue';
import type { Voice } from '../lib/speech/types';
import type {
  SpeechOutcome,
  SpeechRequest,
  SpeechSynthesizer,
} from '../services/SpeechSynthesizer';
import { isAudioOutputReleased } from './audioOutput';

type UtteranceId = string | number;

const JAPANESE_LANGUAGE_TAG = /^(ja|jpn)(-|$)/;
// Google's "-language" alias may stand for a network voice; Eloquence voices are robotic.
const EXCLUDED_VOICE_ID = /-language$|\.eloquence\./;
const ENHANCED_QUALITY = 400;
const PREMIUM_QUALITY = 500;

// AVSpeechUtterance's scale is not linear: 0.5 is normal, and about 0.67 is double speed.
const IOS_NORMAL_RATE = 0.5;
const IOS_RATE_PER_MULTIPLE = 1 / 6;

function getPlatformRate(rate: number): number {
  if (Platform.OS === 'android') {
    return rate;
  }
  return rate <= 1 ? IOS_NORMAL_RATE * rate : IOS_NORMAL_RATE + (rate - 1) * IOS_RATE_PER_MULTIPLE;
}

function isUsableVoice(voice: PlatformVoice): boolean {
  return (
    JAPANESE_LANGUAGE_TAG.test(voice.language) &&
    !voice.networkConnectionRequired &&
    !voice.notInstalled &&
    !EXCLUDED_VOICE_ID.test(voice.id)
  );
}

function convertVoice({ id, name, quality }: PlatformVoice): Voice {
  const lowerQuality = quality >= ENHANCED_QUALITY ? 'enhanced' : 'standard';
  return {
    id,
    name: name === id ? null : name,
    quality: quality >= PREMIUM_QUALITY ? 'premium' : lowerQuality,
  };
}

function checkEngine(): Promise<boolean> {
  return Tts.getInitStatus().then(
    () => true,
    () => false,
  );
}

async function openAndroidInstaller(): Promise<void> {
  await ((await checkEngine()) ? Tts.requestInstallData() : Tts.requestInstallEngine());
}

async function configureEngine({ voiceId, rate }: SpeechRequest): Promise<void> {
  await Tts.setDefaultVoice(voiceId);
  await Tts.setDefaultRate(getPlatformRate(rate), true);
  // 'ignore' plays a single word over other audio, but would remove read-aloud's lock-screen controls.
  await Tts.setIgnoreSilentSwitch(isAudioOutputReleased() ? 'ignore' : 'inherit');
}

export function createSpeechSynthesizer(): SpeechSynthesizer {
  // Events share the queue with calls, because one can arrive before speak has returned its id.
  const enqueueTask = createTaskQueue();
  const activeRequests = new Map<SpeechRequest, UtteranceId | null>();

  function handleEvent(utteranceId: UtteranceId, handle: (request: SpeechRequest) => void): void {
    void enqueueTask(async () => {
      const entry = [...activeRequests].find(([, id]) => id === utteranceId);
      if (entry) {
        handle(entry[0]);
      }
    });
  }

  function endRequest(request: SpeechRequest, outcome: SpeechOutcome): void {
    if (activeRequests.delete(request)) {
      request.onEnd(outcome);
    }
  }

  async function submitRequest(request: SpeechRequest): Promise<void> {
    await configureEngine(request);
    const utteranceId = activeRequests.has(request) ? await Tts.speak(request.text) : null;
    if (activeRequests.has(request)) {
      activeRequests.set(request, utteranceId);
    }
  }

  Tts.addEventListener('tts-progress', event =>
    handleEvent(event.utteranceId, request =>
      request.onProgress?.('location' in event ? event.location : event.start),
    ),
  );
  Tts.addEventListener('tts-finish', event =>
    handleEvent(event.utteranceId, request => endRequest(request, 'finished')),
  );
  Tts.addEventListener('tts-cancel', event =>
    handleEvent(event.utteranceId, request => endRequest(request, 'interrupted')),
  );
  // iOS has no such event, and its emitter rejects an unknown name.
  if (Platform.OS === 'android') {
    Tts.addEventListener('tts-error', event =>
      handleEvent(event.utteranceId, request => endRequest(request, 'failed')),
    );
  }

  return {
    async listVoices() {
      const voices = (await checkEngine()) ? await Tts.voices() : [];
      return voices.filter(isUsableVoice).map(convertVoice);
    },
    enqueueSpeech(request) {
      activeRequests.set(request, null);
      enqueueTask(() => submitRequest(request)).catch(() => endRequest(request, 'failed'));
    },
    stopSpeaking() {
      activeRequests.clear();
      // Android rejects when it has no engine, and then nothing is being spoken.
      enqueueTask(() => Tts.stop(false)).catch(() => undefined);
    },
    openVoiceInstaller: Platform.OS === 'android' ? openAndroidInstaller : null,
  };
}
