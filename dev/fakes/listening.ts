import type { AudioLoop } from '../../src/lib/ambient/types';
import type { AudioPlayer } from '../../src/services/AudioPlayer';
import type { Clock } from '../../src/services/Clock';
import type { MediaEvent, MediaSession, NowPlaying } from '../../src/services/MediaSession';
import type {
  RecognitionListener,
  RecognitionOutcome,
  SpeechRecognizer,
} from '../../src/services/SpeechRecognizer';
import type { Scenario } from '../scenario';
import { createBrowserAudioPlayer, speakInBrowser } from './browserAudio';
import { createFakeSpeechSynthesizer } from './fakeSpeechSynthesizer';

function createFakeSpeechRecognizer({ settings }: Scenario, clock: Clock) {
  let session: { listener: RecognitionListener; transcript: string } | null = null;
  const recognizer = {
    settingsOpenCount: 0,
    isListening: () => session !== null,
    /** Adds words to the current session's transcript, as a partial result does. */
    feedTranscript(words: string) {
      if (session) {
        session.transcript += words;
        session.listener.onTranscript(session.transcript);
      }
    },
    endSession(outcome: RecognitionOutcome) {
      const listener = session?.listener;
      session = null;
      listener?.onEnd(outcome);
    },
    isAvailable: async () => settings.recognition !== 'unavailable',
    requestPermission: async () => settings.microphone === 'granted',
    async openPermissionSettings() {
      recognizer.settingsOpenCount++;
    },
    startRecognition(listener: RecognitionListener) {
      const startedSession = { listener, transcript: '' };
      session = startedSession;
      if (settings.recognition === 'languageMissing') {
        clock.startTimer(() => recognizer.endSession('languageMissing'), 0);
      }
      return () => {
        session = session === startedSession ? null : session;
      };
    },
  };
  return recognizer satisfies SpeechRecognizer;
}

function createFakeAudioPlayer(output?: AudioPlayer) {
  const player = {
    loop: null as AudioLoop | null,
    gain: 0,
    async playLoop(loop: AudioLoop) {
      player.loop = loop;
      await output?.playLoop(loop);
    },
    setGain(gain: number) {
      player.gain = gain;
      output?.setGain(gain);
    },
    async stopLoop() {
      player.loop = null;
      await output?.stopLoop();
    },
  };
  return player satisfies AudioPlayer;
}

function createFakeMediaSession() {
  const listeners = new Set<(event: MediaEvent) => void>();
  const session = {
    nowPlaying: null as NowPlaying | null,
    emitEvent: (event: MediaEvent) => listeners.forEach(listener => listener(event)),
    async setNowPlaying(nowPlaying: NowPlaying | null) {
      session.nowPlaying = nowPlaying;
    },
    subscribe(listener: (event: MediaEvent) => void) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
  return session satisfies MediaSession;
}

/** In a browser they are audible too. */
export function createListeningFakes(scenario: Scenario, clock: Clock) {
  const isAudible = typeof AudioContext !== 'undefined';
  return {
    speechSynthesizer: createFakeSpeechSynthesizer(
      scenario,
      clock,
      isAudible ? speakInBrowser : undefined,
    ),
    speechRecognizer: createFakeSpeechRecognizer(scenario, clock),
    audioPlayer: createFakeAudioPlayer(isAudible ? createBrowserAudioPlayer() : undefined),
    mediaSession: createFakeMediaSession(),
  };
}

export type ListeningFakes = ReturnType<typeof createListeningFakes>;
