/** Shift_JIS decoders disagree on the first six; the keys are the variants that are not used. */
const REPLACEMENTS: Record<string, string> = {
  '\u2014': '\u2015',
  '\uFF5E': '\u301C',
  '\u2212': '\uFF0D',
  '\u2016': '\u2225',
  '¢': '￠',
  '£': '￡',
  '\t': '\u3000',
  '／＼': '〳〵',
  '／″＼': '〴〵',
};

const REPLACED_PATTERN = new RegExp(Object.keys(REPLACEMENTS).join('|'), 'g');
const HALF_WIDTH_KANA_PATTERN = /[\uFF61-\uFF9F]+/g;
const UNPRINTABLE_PATTERN = /[^\n -~\u00A0-\uFEFE\uFF00-\uFFFB]/g;

/** Gives each character one representation. Line ends must already be line feeds. */
export function normalizeCharacters(text: string): string {
  return text
    .replace(REPLACED_PATTERN, match => REPLACEMENTS[match])
    .replace(HALF_WIDTH_KANA_PATTERN, match => match.normalize('NFKC'))
    .replace(UNPRINTABLE_PATTERN, '');
}
