import { getScriptCodes, SCRIPT_CODES } from '../dictionary/analysisText';
import type { Word } from '../dictionary/types';
import type { TextRange } from '../document/types';

export type RangeEdge = 'start' | 'end';
export type RangeChange = 'extend' | 'shorten';

const MAX_MATCH_LENGTH = 32;
/** A code point with its combining marks and variation selector. */
const CHARACTER = '[^][\\u0300-\\u036f\\u3099\\u309a\\ufe00-\\ufe0f]*';
const FIRST_CHARACTER_PATTERN = new RegExp(`^${CHARACTER}`, 'u');
const LAST_CHARACTER_PATTERN = new RegExp(`${CHARACTER}$`, 'u');
const MAX_CHARACTER_LENGTH = 4;

function getCharacterAfter(text: string, offset: number): string {
  return FIRST_CHARACTER_PATTERN.exec(text.slice(offset, offset + MAX_CHARACTER_LENGTH))?.[0] ?? '';
}

function getCharacterBefore(text: string, offset: number): string {
  const precedingText = text.slice(Math.max(0, offset - MAX_CHARACTER_LENGTH), offset);
  return LAST_CHARACTER_PATTERN.exec(precedingText)?.[0] ?? '';
}

function isWordCharacter(character: string): boolean {
  return character !== '' && !getScriptCodes(character).startsWith(SCRIPT_CODES.separator);
}

/**
 * Moves one edge of range by a character. Returns null if that would empty the range,
 * make it too long, or take in punctuation.
 */
export function adjustRange(
  text: string,
  range: TextRange,
  { edge, change }: { edge: RangeEdge; change: RangeChange },
): TextRange | null {
  const isForward = (edge === 'end') === (change === 'extend');
  const character = (isForward ? getCharacterAfter : getCharacterBefore)(text, range[edge]);
  const offset = range[edge] + (isForward ? character.length : -character.length);
  const adjustedRange = { start: range.start, end: range.end, [edge]: offset };
  const length = adjustedRange.end - adjustedRange.start;
  const isAllowed =
    change === 'shorten' ? length > 0 : length <= MAX_MATCH_LENGTH && isWordCharacter(character);
  return isAllowed ? adjustedRange : null;
}

/** Removes punctuation around a selection. Returns null if it is then empty or too long for a word. */
export function trimSelection(text: string, { start, end }: TextRange): TextRange | null {
  // The separator's script code is a space.
  const scriptCodes = getScriptCodes(text.slice(start, end));
  const trimmedStart = end - scriptCodes.trimStart().length;
  const { length } = scriptCodes.trim();
  return length > 0 && length <= MAX_MATCH_LENGTH
    ? { start: trimmedStart, end: trimmedStart + length }
    : null;
}

/** Moves a part, whose offsets index the headword, into the text. The last part takes the word's ending. */
export function locatePart(word: Word, part: Word): Word {
  const start = Math.min(part.start, word.surface.length - 1);
  const surface = word.surface.slice(start, part.end < word.headword.length ? part.end : undefined);
  return { ...part, surface, start: word.start + start, end: word.start + start + surface.length };
}
