import type { Passage } from '../dictionary/types';
import { contractLongVowel } from '../japanese/historicalKana';
import { convertToHiragana, convertToKatakana, voiceFirstKana } from '../japanese/kana';
import { modernizeKanji } from '../japanese/oldKanji';
import { expandCharacterRepeatMarks, expandRepeatMarks } from '../japanese/repeatMarks';
import { modernizeRunningText } from '../japanese/runningText';
import type { Orthography } from './orthography';

// While the text is respelled, a word with ruby is a token: a private-use character that holds
// the reading's index, then the word's last kanji, on which the rules for okurigana depend.
const FIRST_TOKEN_CODE = 0xe000;
const TOKEN = '[\\uE000-\\uEFFF][一-鿿]';
const DEFAULT_TOKEN_KANJI = '字';

/** Figures, characters with no code point, and private-use characters. */
const SILENT_CHARACTER = /[\uFFFC※〓\uE000-\uF8FF]/g;

// A くの字点 does not say how much it repeats. The leftmost, and so the longest, unit applies.
const LONG_REPEAT_UNITS = [
  `${TOKEN}[ぁ-ん]?`,
  '[一-鿿]{2}',
  '[一-鿿][ぁ-ん]?',
  '[ァ-ヺー]{2,4}',
  '(?![をにはがのともてでへ])[ぁ-ん]{2}り',
  '[ぁ-ん][ゃゅょ][ぁ-ん]',
  '[ぁ-ん]{2}',
];
const LONG_REPEAT = new RegExp(
  `(?!(?:${TOKEN}|[一-鿿])[をにはがのともへ])(${LONG_REPEAT_UNITS.join('|')})((?:[〳〴]〵)+)`,
  'g',
);

function replaceRubiesWithTokens({ text, rubies = [] }: Passage): string {
  let result = '';
  let textIndex = 0;
  rubies.forEach(({ start, end }, index) => {
    const lastKanji = /[一-鿿]$/.exec(text.slice(start, end))?.[0] ?? DEFAULT_TOKEN_KANJI;
    result += text.slice(textIndex, start).replace(SILENT_CHARACTER, '');
    result += String.fromCharCode(FIRST_TOKEN_CODE + index) + lastKanji;
    textIndex = end;
  });
  return result + text.slice(textIndex).replace(SILENT_CHARACTER, '');
}

/** Keeps a single 々 after a kanji without ruby: a synthesizer knows 時々, but not 時時. */
function resolveRepeatMarks(text: string): string {
  return text
    .replace(new RegExp(`(${TOKEN})[々〻]+`, 'g'), '$1$1')
    .replace(/[^々〻]+(?:[々〻]{2})?/g, expandCharacterRepeatMarks)
    .replace(/〻/g, '々')
    .replace(LONG_REPEAT, (_, unit: string, marks: string) => {
      const repetition = marks[0] === '〴' ? voiceFirstKana(unit) : unit;
      return unit + (/^[一-鿿]$/.test(unit) ? '々' : repetition.repeat(marks.length / 2));
    })
    .replace(/[〳〴〵]/g, '');
}

function replaceTokensWithReadings(text: string, readings: string[]): string {
  return text.replace(new RegExp(`(${TOKEN})([ゝゞヽヾ]?)`, 'g'), (_, token: string, mark) =>
    // A synthesizer never takes katakana for a particle, as it would the は of はか.
    convertToKatakana(expandRepeatMarks(readings[token.charCodeAt(0) - FIRST_TOKEN_CODE] + mark)),
  );
}

/** In historical kana, a stem's final a and a following う are one vowel: 斯《か》う is こう. */
function contractStemVowels({ text, rubies = [] }: Passage): string[] {
  return rubies.map(({ end, reading }) =>
    /^う(?:[、。とてしご存]|い[ふひ]|[云言])/.test(text.slice(end, end + 3))
      ? reading.replace(/[かがさたなばまら]$/, kana => contractLongVowel(kana)[0])
      : reading,
  );
}

/** Returns a sentence as it is sent to the synthesizer. Its rubies must be in modern kana. */
export function createSpeechText(sentence: Passage, orthography: Orthography): string {
  const text = modernizeKanji(
    orthography.isKatakanaScript ? convertToHiragana(sentence.text) : sentence.text,
  );
  const passage = { ...sentence, text };
  const tokenText = resolveRepeatMarks(replaceRubiesWithTokens(passage));
  return orthography.isHistorical
    ? replaceTokensWithReadings(modernizeRunningText(tokenText), contractStemVowels(passage))
    : replaceTokensWithReadings(tokenText, sentence.rubies?.map(ruby => ruby.reading) ?? []);
}
