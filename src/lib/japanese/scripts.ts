/** Character-class bodies, for use inside `[...]` in a regular expression with the `u` flag. */
export const HIRAGANA_CHARACTERS = 'ぁ-ゖゝゞ';
export const KATAKANA_CHARACTERS = 'ァ-ヺーヽヾ';
export const KANA_CHARACTERS = HIRAGANA_CHARACTERS + KATAKANA_CHARACTERS;
export const KANJI_CHARACTERS =
  '々〆〇〻\\u3400-\\u4DBF\\u4E00-\\u9FFF\\uF900-\\uFAFF\\u{20000}-\\u{3134F}';

const KANJI_PATTERN = new RegExp(`[${KANJI_CHARACTERS}]`, 'u');
const ALL_KANJI_PATTERN = new RegExp(`^[${KANJI_CHARACTERS}]+$`, 'u');
const ALL_KANA_PATTERN = new RegExp(`^[${KANA_CHARACTERS}]+$`);
const ALL_KATAKANA_PATTERN = new RegExp(`^[${KATAKANA_CHARACTERS}]+$`);

/** True if text is not empty and consists of kanji. */
export function isKanji(text: string): boolean {
  return ALL_KANJI_PATTERN.test(text);
}

/** True if text is not empty and consists of hiragana or katakana. */
export function isKana(text: string): boolean {
  return ALL_KANA_PATTERN.test(text);
}

/** True if text is not empty and consists of katakana. */
export function isKatakana(text: string): boolean {
  return ALL_KATAKANA_PATTERN.test(text);
}

export function containsKanji(text: string): boolean {
  return KANJI_PATTERN.test(text);
}
