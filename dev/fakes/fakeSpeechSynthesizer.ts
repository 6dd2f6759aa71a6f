import type { Voice } from '../../src/lib/speech/types';
import type { Clock } from '../../src/services/Clock';
import type { SpeechRequest, SpeechSynthesizer } from '../../src/services/SpeechSynthesizer';
import type { Scenario } from '../scenario';

export const MS_PER_SPOKEN_CHARACTER = 170;
const PROGRESS_STEP_LENGTH = 8;

const STANDARD_VOICES: Voice[] = [
  { id: 'standard-a', name: 'Hana', quality: 'standard' },
  { id: 'standard-b', name: 'Ren', quality: 'standard' },
];

const VOICES_BY_SETTING = {
  standard: STANDARD_VOICES,
  premium: [...STANDARD_VOICES, { id: 'premium-a', name: 'Hana', quality: 'premium' }],
  none: [],
} satisfies Record<string, Voice[]>;

/** Speaks one request and returns the cancel function, or returns null if it cannot speak. */
export type SpeakRequest = (request: SpeechRequest) => (() => void) | null;

export interface FakeSpeechSynthesizer extends SpeechSynthesizer {
  /** The request being spoken, then the waiting ones. */
  readonly queue: SpeechRequest[];
  /** Every text that has started. */
  readonly spokenTexts: string[];
}

function speakOnClock(clock: Clock, request: SpeechRequest): () => void {
  let cancelTimer: () => void;
  function speakFrom(textIndex: number): void {
    const length = Math.min(PROGRESS_STEP_LENGTH, request.text.length - textIndex);
    cancelTimer = clock.startTimer(
      () => {
        if (textIndex + length < request.text.length) {
          speakFrom(textIndex + length);
          request.onProgress?.(textIndex + length);
        } else {
          request.onEnd('finished');
        }
      },
      (length * MS_PER_SPOKEN_CHARACTER) / request.rate,
    );
  }
  speakFrom(0);
  return () => cancelTimer();
}

/** Without speakAudibly, or where that cannot speak, an utterance takes its time on the clock. */
export function createFakeSpeechSynthesizer(
  scenario: Scenario,
  clock: Clock,
  speakAudibly?: SpeakRequest,
): FakeSpeechSynthesizer {
  const queue: SpeechRequest[] = [];
  const spokenTexts: string[] = [];
  let cancelSpeech: (() => void) | undefined;

  function speakFirstRequest(): void {
    const [request] = queue;
    const trackedRequest: SpeechRequest = {
      ...request,
      onEnd(outcome) {
        queue.shift();
        if (queue.length > 0) {
          speakFirstRequest();
        }
        request.onEnd(outcome);
      },
    };
    spokenTexts.push(request.text);
    cancelSpeech = speakAudibly?.(trackedRequest) ?? speakOnClock(clock, trackedRequest);
  }

  return {
    queue,
    spokenTexts,
    listVoices: async () => VOICES_BY_SETTING[scenario.settings.voices],
    enqueueSpeech(request) {
      if (queue.push(request) === 1) {
        speakFirstRequest();
      }
    },
    stopSpeaking() {
      queue.length = 0;
      cancelSpeech?.();
    },
    openVoiceInstaller:
      scenario.settings.voiceDownload === 'installer'
        ? async () => scenario.updateSettings({ voices: 'premium' })
        : null,
  };
}
