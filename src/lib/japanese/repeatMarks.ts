import { devoiceFirstKana, voiceFirstKana } from './kana';

/** The くの字点, in Unicode's forms and in the archive's notation. */
const LONG_REPEAT_MARK_PATTERN = /[〳〴]〵|／″?＼|[〱〲]/;
const VOICED_LONG_REPEAT_MARK_PATTERN = /[〴″〲]/;
const DEFAULT_REPEAT_LENGTH = 2;

function repeatCharacter(character: string, mark: string): string {
  if (mark === 'ゞ' || mark === 'ヾ') {
    return voiceFirstKana(character);
  }
  return mark === 'ゝ' || mark === 'ヽ' ? devoiceFirstKana(character) : character;
}

/** Expands ゝ ゞ ヽ ヾ 々 and 〻. The result has the length of text. */
export function expandCharacterRepeatMarks(text: string): string {
  return text
    .replace(/([一-鿿]{2})[々〻]{2}/g, '$1$1')
    .replace(
      /([ぁ-ゖァ-ヺ一-鿿])([ゝゞヽヾ々〻]+)/g,
      (_, character: string, marks: string) =>
        character + [...marks].map(mark => repeatCharacter(character, mark)).join(''),
    );
}

/**
 * Expands each くの字点 to the repeatLength characters before it. The mark does not say how much
 * it repeats; a caller that knows where the word starts passes Infinity.
 */
export function expandLongRepeatMarks(text: string, repeatLength = DEFAULT_REPEAT_LENGTH): string {
  const match = LONG_REPEAT_MARK_PATTERN.exec(text);
  if (!match) {
    return text;
  }
  const head = text.slice(0, match.index);
  const unit = head.slice(-repeatLength);
  const repetition = VOICED_LONG_REPEAT_MARK_PATTERN.test(match[0]) ? voiceFirstKana(unit) : unit;
  const tail = text.slice(match.index + match[0].length);
  return expandLongRepeatMarks(head + repetition + tail, repeatLength);
}

/** Expands every repeat mark; a くの字点 repeats two characters. The length may change. */
export function expandRepeatMarks(text: string): string {
  return expandLongRepeatMarks(expandCharacterRepeatMarks(text));
}
