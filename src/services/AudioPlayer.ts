import type { AudioLoop } from '../lib/ambient/types';

export interface AudioPlayer {
  /** Fades the loop in, replacing the current one. Await it before another playLoop or stopLoop. */
  playLoop(loop: AudioLoop): Promise<void>;
  /** Fades to a gain from 0 to 1, which also applies to later loops. */
  setGain(gain: number): void;
  stopLoop(): Promise<void>;
}
