import type { Voice } from '../lib/speech/types';

/** 'interrupted' means that the system, not stopSpeaking, cancelled the utterance. */
export type SpeechOutcome = 'finished' | 'interrupted' | 'failed';

export interface SpeechRequest {
  text: string;
  voiceId: string;
  /** A multiple of the voice's normal speed. */
  rate: number;
  /** Reports the index into text of the word being spoken. Some engines never call it. */
  onProgress?(textIndex: number): void;
  onEnd(outcome: SpeechOutcome): void;
}

export interface SpeechSynthesizer {
  listVoices(): Promise<Voice[]>;
  /** Speaks the text after all earlier requests. */
  enqueueSpeech(request: SpeechRequest): void;
  /** Discards all requests; none of their callbacks is called afterwards. */
  stopSpeaking(): void;
  /** Null on a platform where an app cannot start a voice download. */
  openVoiceInstaller: (() => Promise<void>) | null;
}
