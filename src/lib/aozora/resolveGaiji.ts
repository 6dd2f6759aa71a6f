import jisX0213 from './jisX0213.json';
import { normalizeCharacters } from './normalizeCharacters';

/** Printed for a character that has no code point. */
export const GAIJI_PLACEHOLDER = '※';

/** Each "plane-row" key holds that row's 94 cells, separated by commas. */
const JIS_ROWS: Record<string, string | undefined> = jisX0213;

// A code is a field of its own. Inside a description it names a component of the character.
const JIS_CODE_PATTERN =
  /(?:^|[、，,」）\s])(?:第[34３４三四]水準|面区点番号)?\s?([12])-0?(\d{1,2})-(\d{1,2})(?=」?$|[、，,\s]|に包摂)/;
const UNICODE_PATTERN = /(?:^|[、，,」）\s])(?:U\+|UCS-|unicode)([0-9A-F]{4,5})(?=$|[、，,\s])/i;
const NESTED_ANNOTATION_PATTERN = /［.*］/;
const PRINTABLE_PATTERN = /^[^\p{Cc}\p{Cs}\p{Zl}\p{Zp}\uFFFC]$/u;

/** Returns the character that a gaiji description encodes, or null if it has no valid code. */
export function resolveGaiji(description: string): string | null {
  const fields = description.replace(NESTED_ANNOTATION_PATTERN, '');
  const jisCode = JIS_CODE_PATTERN.exec(fields);
  if (jisCode) {
    const [, plane, row, cell] = jisCode;
    const character = JIS_ROWS[`${plane}-${row}`]?.split(',')[Number(cell) - 1];
    if (character) {
      return normalizeCharacters(character);
    }
  }
  const unicode = UNICODE_PATTERN.exec(fields);
  const character = unicode ? String.fromCodePoint(parseInt(unicode[1], 16)) : '';
  return PRINTABLE_PATTERN.test(character) ? character : null;
}
