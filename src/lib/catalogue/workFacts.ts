import type { Era, LengthBand } from './types';

const CHARS_PER_MINUTE = 500;

/** A year in which the era changed belongs to the era that covers most of it. */
const ERA_START_YEARS = { meiji: 1868, taisho: 1912, showa: 1927, postwar: 1946 } as const;

const MAX_SHORT_MINUTES = 20;
const MAX_MEDIUM_MINUTES = 120;

export function getEra(year: number | null): Era | null {
  if (year === null) {
    return null;
  }
  const eras = ['postwar', 'showa', 'taisho', 'meiji'] as const;
  return eras.find(era => year >= ERA_START_YEARS[era]) ?? 'premodern';
}

/** Whole minutes, rounded up, so that only an empty text takes 0. */
export function estimateMinutes(charCount: number): number {
  return Math.ceil(charCount / CHARS_PER_MINUTE);
}

export function getLengthBand(charCount: number | null): LengthBand | null {
  if (charCount === null) {
    return null;
  }
  const minutes = estimateMinutes(charCount);
  if (minutes <= MAX_SHORT_MINUTES) {
    return 'short';
  }
  return minutes <= MAX_MEDIUM_MINUTES ? 'medium' : 'long';
}
