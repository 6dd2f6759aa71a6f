import { MINUTE_MS } from '../time/localDate';

/** A title page or a figure has almost no characters, but must still be seen. */
const MIN_INTERVAL_MS = 3000;

export function getAutoTurnIntervalMs(charCount: number, charsPerMinute: number): number {
  return Math.max(MIN_INTERVAL_MS, Math.round((charCount / charsPerMinute) * MINUTE_MS));
}
