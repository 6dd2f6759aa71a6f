/** The letters that take each accent suffix, and the suffix's combining mark. */
const ACCENTS: Record<string, { letters: string; mark: string }> = {
  '`': { letters: 'aeiouAEIOU', mark: '\u0300' },
  "'": { letters: 'aeiouyAEIOUY', mark: '\u0301' },
  '^': { letters: 'aeiouAEIOU', mark: '\u0302' },
  '~': { letters: 'anoANO', mark: '\u0303' },
  _: { letters: 'aeiouAEIOU', mark: '\u0304' },
  ':': { letters: 'aeiouyAEIOU', mark: '\u0308' },
  '&': { letters: 'aA', mark: '\u030A' },
  ',': { letters: 'cC', mark: '\u0327' },
};

const SPECIAL_LETTERS: Record<string, string> = {
  'ae&': 'æ',
  'AE&': 'Æ',
  'oe&': 'œ',
  'OE&': 'Œ',
  's&': 'ß',
  'o/': 'ø',
  'O/': 'Ø',
  '!@': '¡',
  '?@': '¿',
};

// The French elision qu' and a comma that ends a word are punctuation, not accents.
const SEQUENCE_PATTERN = /[qQ]u'|(?:ae|AE|oe|OE)&|[cC],(?=[A-Za-z])|[A-Za-z][`'^~_:&/]|[!?]@/g;
// A span that is never closed ends with its line.
const SPAN_PATTERN = /〔([^〔〕]*)〕|〔([^〔〕\n]*)$/gm;

function decodeSequence(sequence: string): string {
  const [letter, suffix] = sequence;
  const accent = ACCENTS[suffix];
  if (accent?.letters.includes(letter)) {
    return (letter + accent.mark).normalize('NFC');
  }
  return SPECIAL_LETTERS[sequence] ?? sequence;
}

function decodeInnermostSpans(text: string): string {
  return text.replace(SPAN_PATTERN, (span, closedContent?: string, openContent?: string) => {
    const content = closedContent ?? openContent ?? '';
    const decodedContent = content.replace(SEQUENCE_PATTERN, decodeSequence);
    return decodedContent === content ? span : decodedContent;
  });
}

/** Turns 〔cafe'〕 into café. Brackets without an accent sequence are punctuation and stay. */
export function decodeAccents(text: string): string {
  // An editorial note inside a span can quote a span of its own.
  return decodeInnermostSpans(decodeInnermostSpans(text));
}
