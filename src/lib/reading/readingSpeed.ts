import { MINUTE_MS } from '../time/localDate';

export const DEFAULT_CHARS_PER_MINUTE = 500;

/** Less reading than this gives an unreliable speed. */
const MIN_SAMPLE_MS = 5 * MINUTE_MS;

export interface ReadingTotal {
  charCount: number;
  durationMs: number;
}

/** Returns characters per minute, or null until there is enough reading to measure. */
export function measureReadingSpeed({ charCount, durationMs }: ReadingTotal): number | null {
  return durationMs < MIN_SAMPLE_MS ? null : Math.round((charCount * MINUTE_MS) / durationMs);
}

export function estimateMinutesLeft(charCount: number, charsPerMinute: number): number {
  return Math.ceil(Math.max(0, charCount) / charsPerMinute);
}
