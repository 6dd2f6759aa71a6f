import { changeVowel, convertToHiragana, getVowel } from './kana';
import { expandRepeatMarks } from './repeatMarks';

function createTranslator(source: string, target: string): (text: string) => string {
  const pattern = new RegExp(`[${source}]`, 'g');
  return text => text.replace(pattern, character => target[source.indexOf(character)]);
}

export const replaceObsoleteKana = createTranslator('ゐゑヰヱぢづヂヅ', 'いえイエじずジズ');
export const softenHRow = createTranslator('はひふへほ', 'わいうえお');
const enlargeSmallKana = createTranslator(
  'ぁぃぅぇぉっゃゅょゎゕゖゔ',
  'あいうえおつやゆよわかけぶ',
);
export const reduceYRow = createTranslator('やゆよ', 'ゃゅょ');

const VOWEL_KANA = { a: 'あ', i: 'い', u: 'う', e: 'え', o: 'お' };

/** Respells the long vowel that kana forms with a following う: かう, きう, けう give こう, きゅう, きょう. */
export function contractLongVowel(kana: string): string {
  switch (getVowel(kana)) {
    case 'a':
      return `${kana === 'わ' ? 'お' : changeVowel(kana, 'o')}う`;
    case 'i':
      return kana === 'い' ? 'いう' : `${kana}ゅう`;
    case 'e':
      return kana === 'え' ? 'よう' : `${changeVowel(kana, 'i')}ょう`;
    default:
      return `${kana}う`;
  }
}

/**
 * Applies the regular sound changes to the hiragana of one word, leaving the size of kana alone.
 * Spelling does not mark morpheme boundaries, so a word such as あさひ changes too.
 */
export function applySoundChanges(word: string): string {
  const initialSpelling = replaceObsoleteKana(word).replace(/いう/g, 'ゆう');
  return (initialSpelling.slice(0, 1) + softenHRow(initialSpelling.slice(1)))
    .replace(/を/g, 'お')
    .replace(/([くぐ])[わゎ]/g, (_, kana: string) => changeVowel(kana, 'a'))
    .replace(/([ぁ-ん])う/g, (_, kana: string) => contractLongVowel(kana));
}

/** Respells one word's reading, such as a ruby, in modern kana: てふてふ gives ちょうちょう. */
export function modernizeReading(reading: string): string {
  return applySoundChanges(expandRepeatMarks(reading))
    .replace(
      /[きぎしじちにひびぴみり](?:[ゆよ]う|[やゆよ][くつん])|[しじ][ゆよ]|[じち]や/g,
      reduceYRow,
    )
    .replace(/つ(?=[ぱぴぷぺぽ])/g, 'っ');
}

/**
 * Folds script, kana size, obsolete kana and ー, on which editions differ. The result has the
 * length of text.
 */
export function foldKana(text: string): string {
  return enlargeSmallKana(
    replaceObsoleteKana(convertToHiragana(text)).replace(/([ぁ-ん])ー/g, (match, kana: string) => {
      const vowel = getVowel(kana);
      return vowel ? kana + VOWEL_KANA[vowel] : match;
    }),
  );
}

/** Returns a key that is equal for the historical and the modern spelling of a reading. */
export function getPronunciationKey(reading: string): string {
  return foldKana(applySoundChanges(foldKana(expandRepeatMarks(reading))))
    .replace(/いう/g, 'ゆう')
    .replace(/([あかがさざただなはばまやらわ])お/g, (_, kana: string) => contractLongVowel(kana))
    .replace(/([おこごそぞとどのほぼぽもよろ])お/g, '$1う')
    .replace(/(.)む/g, '$1ん');
}
