export interface Clock {
  /** Milliseconds since the Unix epoch. */
  getTime(): number;
  /** Fires with the screen locked too. Returns the cancel function. */
  startTimer(callback: () => void, delayMs: number): () => void;
}
