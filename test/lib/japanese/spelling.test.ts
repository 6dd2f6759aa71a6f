import {
  foldKana,
  getPronunciationKey,
  modernizeReading,
} from '../../../src/lib/japanese/historicalKana';
import { convertToHiragana, convertToKatakana } from '../../../src/lib/japanese/kana';
import { modernizeKanji } from '../../../src/lib/japanese/oldKanji';
import {
  expandCharacterRepeatMarks,
  expandRepeatMarks,
} from '../../../src/lib/japanese/repeatMarks';
import { isKana, isKanji } from '../../../src/lib/japanese/scripts';

test('converts between the kana scripts and leaves other text alone', () => {
  expect(convertToHiragana('ヰスキーと猫')).toBe('ゐすきーと猫');
  expect(convertToKatakana('ゐすきーと猫')).toBe('ヰスキート猫');
});

test('classifies only whole, non-empty strings', () => {
  expect(['人々', '𠮷', '人と', ''].map(isKanji)).toEqual([true, true, false, false]);
  expect(['らンプー', 'ら猫', ''].map(isKana)).toEqual([true, false, false]);
});

test('modernizes old, variant and compatibility kanji', () => {
  expect(modernizeKanji('廣い圓、龍と烟、\uFA19𠮷')).toBe('広い円、竜と煙、神𠮷');
});

test.each([
  ['こゝろ', 'こころ'],
  ['すゞめ', 'すずめ'],
  ['ぶゝ', 'ぶふ'],
  ['人々', '人人'],
  ['一歩々々', '一歩一歩'],
  ['ゝあ', 'ゝあ'],
])('expands %s to %s', (text, expectedText) => {
  expect(expandCharacterRepeatMarks(text)).toBe(expectedText);
});

test.each([
  ['いろ〳〵', 'いろいろ'],
  ['しみ〴〵', 'しみじみ'],
  ['とき／″＼', 'ときどき'],
])('expands the くの字点 of %s', (text, expectedText) => {
  expect(expandRepeatMarks(text)).toBe(expectedText);
});

test.each([
  ['てふてふ', 'ちょうちょう'],
  ['くわんのん', 'かんのん'],
  ['しやうじ', 'しょうじ'],
  ['をとこ', 'おとこ'],
  ['いうれい', 'ゆうれい'],
  ['はな', 'はな'],
])('respells %s as %s', (reading, expectedReading) => {
  expect(modernizeReading(reading)).toBe(expectedReading);
});

test('folds script, size and long vowels without changing the length', () => {
  expect(foldKana('ステーション')).toBe(foldKana('すてえしよん'));
  expect(foldKana('ヴァー猫')).toHaveLength(4);
});

test.each([
  ['けふ', 'きょう'],
  ['たふれる', 'たおれる'],
  ['とほり', 'とおり'],
  ['ひむがし', 'ひんがし'],
])('%s and %s have one pronunciation key', (historicalReading, modernReading) => {
  expect(getPronunciationKey(historicalReading)).toBe(getPronunciationKey(modernReading));
});

test('different words have different pronunciation keys', () => {
  expect(getPronunciationKey('はし')).not.toBe(getPronunciationKey('わし'));
});
