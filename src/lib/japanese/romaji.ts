// Romaji is ambiguous (o is お, おう or おお; "rash" is unfinished), so it is converted to a regular
// expression over hiragana rather than to one spelling.

const VOWELS = 'aiueo';

/** For each consonant, the kana of a, i, u, e and o. "|" separates alternatives; "-" is a gap. */
const SYLLABLE_ROWS: Record<string, string> = {
  '': 'あ い|ゐ う え|ゑ お|を',
  k: 'か き く け こ',
  g: 'が ぎ ぐ げ ご',
  s: 'さ し す せ そ',
  z: 'ざ じ|ぢ ず|づ ぜ ぞ',
  t: 'た ち|てぃ つ|とぅ て と',
  d: 'だ ぢ|でぃ づ|どぅ で ど',
  n: 'な に ぬ ね の',
  h: 'は ひ ふ へ ほ',
  b: 'ば び ぶ べ ぼ',
  p: 'ぱ ぴ ぷ ぺ ぽ',
  m: 'ま み む め も',
  y: 'や - ゆ いぇ|え よ',
  r: 'ら り る れ ろ',
  l: 'ら|ぁ り|ぃ る|ぅ れ|ぇ ろ|ぉ',
  w: 'わ うぃ|ゐ う うぇ|ゑ を|うぉ',
  f: 'ふぁ ふぃ ふ ふぇ ふぉ',
  v: 'ゔぁ|ば ゔぃ|び ゔ|ぶ ゔぇ|べ ゔぉ|ぼ',
  x: 'ぁ ぃ ぅ ぇ ぉ',
  ts: 'つぁ つぃ つ つぇ つぉ',
  dz: '- - づ|ず - -',
  th: '- てぃ - - -',
  dh: '- でぃ - - -',
};

/** The kana that precedes a small ゃ, ゅ, ぇ or ょ. */
const CONTRACTED_STEMS: Record<string, string> = {
  ky: 'き',
  gy: 'ぎ',
  sh: 'し',
  sy: 'し',
  j: 'じぢ',
  jy: 'じぢ',
  zy: 'じぢ',
  ch: 'ち',
  ty: 'ち',
  dy: 'ぢ',
  ny: 'に',
  hy: 'ひ',
  by: 'び',
  py: 'ぴ',
  my: 'み',
  ry: 'り',
};
const CONTRACTED_ENDINGS = ['ゃ', '', 'ゅ', 'ぇ', 'ょ'];

/** The kana that can lengthen each vowel. */
const LONG_VOWEL_CLASSES: Record<string, string> = {
  a: '[あー]',
  i: '[いー]',
  u: '[うー]',
  e: '[えー]',
  o: '[うおー]',
};

/** は and へ are pronounced wa and e as particles. */
const PARTICLES: Record<string, string> = { wa: 'は', w: 'は', e: 'へ' };

function buildSyllableTable(): Map<string, string[]> {
  const table = new Map<string, string[]>();
  for (const [consonant, row] of Object.entries(SYLLABLE_ROWS)) {
    row.split(' ').forEach((spellings, index) => {
      if (spellings !== '-') {
        table.set(consonant + VOWELS[index], spellings.split('|'));
      }
    });
  }
  for (const [consonants, stems] of Object.entries(CONTRACTED_STEMS)) {
    CONTRACTED_ENDINGS.forEach((ending, index) => {
      const spellings = [...stems].map(stem => stem + ending);
      table.set(consonants + VOWELS[index], spellings);
    });
  }
  return table;
}

const SYLLABLES = buildSyllableTable();

const TOKEN_PATTERN = new RegExp(
  [
    '(nn$|nn?(?![aiueoy]|$)|m(?=[bpm]))', // ん
    '(([b-df-hj-np-tv-z])(?=\\3)|t(?=ch))', // っ
    '(?:[kgsztdnhbpmrj]y|[sctd]h|ts|dz|[b-df-hj-np-tv-z])(?:[aiueo]|$)',
    '[^]',
  ].join('|'),
  'g',
);

function splitTokens(text: string): string[] {
  return [...text.matchAll(TOKEN_PATTERN)].map(([token, syllabicN, doubledConsonant]) => {
    if (syllabicN) {
      return 'ん';
    }
    return doubledConsonant ? 'っ' : token;
  });
}

export function escapePattern(text: string): string {
  return text.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&');
}

function joinAlternatives(spellings: string[]): string {
  const uniqueSpellings = [...new Set(spellings)];
  if (uniqueSpellings.length === 1) {
    return uniqueSpellings[0];
  }
  return uniqueSpellings.every(spelling => spelling.length === 1)
    ? `[${uniqueSpellings.join('')}]`
    : `(?:${uniqueSpellings.join('|')})`;
}

/** The first kana of everything that consonants typed so far can still become. */
function getCompletions(consonants: string): string[] {
  const firstKana = [...SYLLABLES]
    .filter(([romaji]) => romaji.startsWith(consonants))
    .flatMap(([, spellings]) => spellings.map(spelling => spelling[0]));
  return consonants === 'n' || consonants === 'm' ? [...firstKana, 'ん'] : firstKana;
}

interface TokenContext {
  previousToken: string;
  nextToken: string;
  isPrefix: boolean;
}

function getSpellings(token: string, { previousToken, nextToken, isPrefix }: TokenContext) {
  const isWordStart = previousToken === '' && nextToken !== '';
  const particle = !isWordStart && PARTICLES[token] ? [PARTICLES[token]] : [];
  const spellings = SYLLABLES.get(token);
  if (spellings) {
    // "kinen" is きねん or きんえん, and so is "kinnen" on a Japanese keyboard.
    const afterN = token[0] === 'n' && previousToken !== '' ? SYLLABLES.get(token.slice(1)) : [];
    const nPrefix = previousToken === 'ん' ? '' : 'ん';
    return [...spellings, ...particle, ...(afterN ?? []).map(kana => nPrefix + kana)];
  }
  if (isPrefix && nextToken === '' && /^[a-z]/.test(token) && getCompletions(token).length > 0) {
    return [...getCompletions(token), ...particle, ...(previousToken === '' ? [] : ['っ'])];
  }
  return [token === 'n' ? 'ん' : escapePattern(token)];
}

function convertToken(token: string, context: TokenContext): string {
  const previousVowel = context.previousToken.slice(-1);
  if (token === 'ー' && context.previousToken !== '') {
    return '[あいうえおー]?';
  }
  if (token === 'h' && previousVowel === 'o') {
    return ''; // "Satoh"; the preceding o already accepts a long vowel.
  }
  const spellings = getSpellings(token, context);
  const isLengthening = token === previousVowel || (token === 'u' && previousVowel === 'o');
  const longVowelClass = LONG_VOWEL_CLASSES[token.slice(-1)];
  if (isLengthening && longVowelClass) {
    return joinAlternatives([...spellings, 'ー', ...(token === 'o' ? ['う'] : [])]);
  }
  return joinAlternatives(spellings) + (longVowelClass ? `${longVowelClass}?` : '');
}

/**
 * Returns a regular expression source that matches the hiragana spellings of lower-case Hepburn,
 * kunrei or keyboard romaji. Other characters match themselves. With isPrefix, trailing consonants
 * match every syllable that they can start.
 */
export function convertRomajiToPattern(text: string, isPrefix: boolean): string {
  const tokens = splitTokens(text);
  return tokens
    .map((token, index) =>
      convertToken(token, {
        previousToken: tokens[index - 1] ?? '',
        nextToken: tokens[index + 1] ?? '',
        isPrefix,
      }),
    )
    .join('');
}

/** Returns the hiragana that a Japanese keyboard gives for lower-case romaji. Other characters stay. */
export function convertRomajiToKana(text: string): string {
  return splitTokens(text.replace(/nn?(?:['’]|$)/g, 'ん'))
    .map(token => SYLLABLES.get(token)?.[0] ?? (token === '-' ? 'ー' : token))
    .join('');
}
