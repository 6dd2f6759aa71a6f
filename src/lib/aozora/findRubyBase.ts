/** A ruby without ｜ covers the preceding run of one of these scripts. */
const SCRIPT_PATTERNS = [
  /[\u3400-\u9FFF\uF900-\uFAFF\uD840-\uD8BF\uDC00-\uDFFF\u2E80-\u2FDF々仝〆〇ヶ〻※]/,
  /[ぁ-ゖゝゞ\u309A〳〴〵]/,
  /[ァ-ヵヷ-ヺーヽヾㇰ-ㇿ\u309A〳〴〵]/,
  /[０-９Ａ-Ｚａ-ｚ\u0370-\u04FF\u1F00-\u1FFF－＆’，．]/,
  /[A-Za-z0-9\u00C0-\u00D6\u00D8-\u00F6\u00F8-\u036F\u1E00-\u1EFF#&',-]/,
];

const KANA_SUFFIX_PATTERN = /[\u309A〳〴〵]/;
const LATIN_TERMINATOR_PATTERN = /[.;"?!)]/;
const LOW_SURROGATE_PATTERN = /[\uDC00-\uDFFF]/;

/** Returns the start of the base that ends at end: at least one character, and not before minStart. */
export function findRubyBase(text: string, minStart: number, end: number): number {
  let start = end - 1;
  let scriptPattern = SCRIPT_PATTERNS[0];
  if (!scriptPattern.test(text[start])) {
    // These characters continue the script of the character before them.
    while (start > minStart && KANA_SUFFIX_PATTERN.test(text[start])) {
      start -= 1;
    }
    const isTerminator = start > minStart && LATIN_TERMINATOR_PATTERN.test(text[start]);
    const lastCharacter = text[isTerminator ? start - 1 : start];
    const matchingPattern = SCRIPT_PATTERNS.find(pattern => pattern.test(lastCharacter));
    if (!matchingPattern) {
      return start;
    }
    scriptPattern = matchingPattern;
  }
  while (start > minStart && scriptPattern.test(text[start - 1])) {
    start -= 1;
  }
  return start > minStart && LOW_SURROGATE_PATTERN.test(text[start]) ? start - 1 : start;
}
