import { convertRomajiToKana } from '../japanese/romaji';
import { isKana } from '../japanese/scripts';

/** Returns typed kana or romaji as a reading, else null. Width, case and spaces do not matter. */
export function parseReadingInput(input: string): string | null {
  const reading = convertRomajiToKana(input.normalize('NFKC').toLowerCase().replace(/\s/g, ''));
  return isKana(reading) ? reading : null;
}
