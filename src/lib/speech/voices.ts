import type { Voice } from './types';

const QUALITY_RANKS: Record<Voice['quality'], number> = { premium: 0, enhanced: 1, standard: 2 };

/** Best first. Android lists voices in no fixed order, so the id breaks ties. */
export function sortVoices(voices: Voice[]): Voice[] {
  return [...voices].sort(
    (left, right) =>
      QUALITY_RANKS[left.quality] - QUALITY_RANKS[right.quality] || (left.id < right.id ? -1 : 1),
  );
}

/** Falls back to the best voice if the preferred one is not set or has been removed. */
export function resolveVoice(voices: Voice[], preferredVoiceId: string | null): Voice | undefined {
  return voices.find(voice => voice.id === preferredVoiceId) ?? sortVoices(voices)[0];
}
