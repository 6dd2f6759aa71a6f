// A label is a short text beside the base text: ruby, a side note, a gloss or an added reading.
import { COMBINING_MARKS, LATIN_CHARACTERS } from './characterClasses';
import { measureTextWidth } from './fonts';
import type { FontFace } from './types';

const LATIN_LABEL_PATTERN = new RegExp(`^(?!…)[${LATIN_CHARACTERS}“”—–…]+$`);
const MULTI_UNIT_PATTERN = new RegExp(`[\\ud800-\\udbff${COMBINING_MARKS}]`);
const GRAPHEME_PATTERN = new RegExp(`(?:[\\ud800-\\udbff].|.)[${COMBINING_MARKS}]*`, 'g');

export function isLatinLabel(text: string): boolean {
  return LATIN_LABEL_PATTERN.test(text);
}

export function splitGraphemes(text: string): string[] {
  return MULTI_UNIT_PATTERN.test(text) ? (text.match(GRAPHEME_PATTERN) ?? []) : text.split('');
}

/** Returns the length of a label along the line, in em. */
export function measureLabel(text: string, face: FontFace): number {
  if (isLatinLabel(text)) {
    return measureTextWidth(text, face);
  }
  return MULTI_UNIT_PATTERN.test(text) ? splitGraphemes(text).length : text.length;
}
