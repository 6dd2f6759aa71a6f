import type { TextRange } from '../document/types';

/** A sentence of a work, or a part of a long one. */
export interface Utterance extends TextRange {
  /** The text that is sent to the synthesizer. */
  text: string;
}

/** A Japanese voice that is installed on the device and needs no network. */
export interface Voice {
  id: string;
  /** Null if the platform has only a technical identifier. */
  name: string | null;
  quality: 'standard' | 'enhanced' | 'premium';
}

/** A number is a duration in minutes. */
export const SLEEP_TIMER_SETTINGS = ['off', 15, 30, 60, 'chapter'] as const;

export type SleepTimerSetting = (typeof SLEEP_TIMER_SETTINGS)[number];
