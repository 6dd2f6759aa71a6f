import { convertRomajiToKana } from '../japanese/romaji';
import { isKana } from '../japanese/scripts';

/** A vowel with a macron or a circumflex, after NFD. */
const LONG_VOWEL_PATTERN = /([aiueo])[\u0302\u0304]/g;

function expandLongVowels(romaji: string): string {
  return romaji.replace(
    LONG_VOWEL_PATTERN,
    (_match, vowel) => vowel + (vowel === 'o' ? 'u' : vowel),
  );
}

/** Returns typed kana or romaji as a reading, else null. Width, case and spaces do not matter. */
export function parseReadingInput(input: string): string | null {
  const text = expandLongVowels(input.normalize('NFKD').toLowerCase()).normalize('NFC');
  const reading = convertRomajiToKana(text.replace(/\s/g, ''));
  return isKana(reading) ? reading : null;
}
