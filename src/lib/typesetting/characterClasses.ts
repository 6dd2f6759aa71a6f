// The character classes of JLReq (Requirements for Japanese Text Layout), appendix A.

export const OPENING_BRACKETS = '「『（〔［｛〈《【〘〖｟〝“';
export const CLOSING_BRACKETS = '」』）〕］｝〉》】〙〗｠〟”';
const COMMAS = '、，';
export const FULL_STOPS = '。．';
export const MIDDLE_DOTS = '・：；';
export const SMALL_KANA =
  'ぁぃぅぇぉっゃゅょゎゕゖァィゥェォッャュョヮヵヶㇰㇱㇲㇳㇴㇵㇶㇷㇸㇹㇺㇻㇼㇽㇾㇿ';
export const DASHES = '―─';
export const IDEOGRAPHIC_SPACE = '\u3000';

export const HANGING_PUNCTUATION = COMMAS + FULL_STOPS;

const DIVIDING_PUNCTUATION = '！？‼⁇⁈⁉';
const ITERATION_MARKS = '々〻ゝゞヽヾ〳〴〵';
const HYPHENS = '‐〜～゠–';
const LATIN_CLOSING_PUNCTUATION = '!?,.:;)]’';

export const LINE_START_PROHIBITED =
  CLOSING_BRACKETS +
  HANGING_PUNCTUATION +
  MIDDLE_DOTS +
  SMALL_KANA +
  DIVIDING_PUNCTUATION +
  ITERATION_MARKS +
  HYPHENS +
  LATIN_CLOSING_PUNCTUATION +
  'ー゛゜％℃°′″';

export const LINE_END_PROHIBITED = `${OPENING_BRACKETS}([‘￥＄￡＃№`;

/** For use in a character class: combining marks and variation selectors. */
export const COMBINING_MARKS = '\\u0300-\\u036f\\u3099\\u309a\\ufe00-\\ufe0f';

/** For use in a character class: what is set proportionally, without § ° ± × ÷. */
export const LATIN_CHARACTERS =
  ' -~\\u00a0-\\u00a6\\u00a9-\\u00af\\u00b2-\\u00d6\\u00d8-\\u00f6\\u00f8-\\u04ff\\u1e00-\\u1fff‘’';
