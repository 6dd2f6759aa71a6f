import { isKana } from '../japanese/scripts';

/** Returns typed text as a reading, or null if it is not kana. Width and spaces do not matter. */
export function parseReadingInput(input: string): string | null {
  const reading = input.normalize('NFKC').replace(/\s/g, '');
  return isKana(reading) ? reading : null;
}
