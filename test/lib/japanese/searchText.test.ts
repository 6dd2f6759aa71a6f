import fc from 'fast-check';
import { createSearchKey, createSearchMatcher } from '../../../src/lib/japanese/searchText';

function isMatch(query: string, text: string): boolean {
  return createSearchMatcher(query)(createSearchKey([text], []));
}

test.each([
  ['Hepburn', 'shitsuchi', 'しつち'],
  ['kunrei', 'situti', 'しつち'],
  ['omitted long vowels', 'tokyo', 'とうきょう'],
  ['macrons', 'Tōkyō', 'とうきょう'],
  ['circumflexes', 'Tôkyô', 'とうきょう'],
  ['doubled vowels', 'tookyoo', 'とうきょう'],
  ['oh for a long o', 'ohno', 'おおの'],
  ['a long-vowel mark', 'raamen', 'ラーメン'],
  ['m before b', 'shimbun', 'しんぶん'],
  ['keyboard nn', 'konnnichiha', 'こんにちは'],
  ['n before a vowel', "kin'en", 'きんえん'],
  ['n before y', 'honya', 'ほんや'],
  ['tch', 'matcha', 'まっちゃ'],
  ['particles as pronounced', 'yamaeiku', 'やまへいく'],
  ['ji for ぢ', 'chijimu', 'ちぢむ'],
  ['an unfinished keyboard syllable', 'さくｒ', 'さくら'],
  ['half-width katakana', 'ｶﾞﾗｽ', 'がらす'],
  ['full-width capitals', 'ＡＢＣ', 'abc'],
  ['old kanji', '學校', '学校'],
  ['terms in any order', '　庭  冬 ', '冬の庭'],
  ['omitted punctuation', '冬春', '「冬、春」'],
])('matches %s', (_, query, text) => {
  expect(isMatch(query, text)).toBe(true);
});

test.each([
  ['shucchoujo', 'しゅっちょうじょ'],
  ['syuttyouzyo', 'しゅっちょうじょ'],
  ['shimbunsha', 'しんぶんしゃ'],
  ['onnanoko', 'おんなのこ'],
  ['tsuzumiwotataku', 'つづみをたたく'],
])('every prefix of %s matches while it is typed', (query, text) => {
  const prefixes = [...query].map((_, index) => query.slice(0, index + 1));
  expect(prefixes.filter(prefix => !isMatch(prefix, text))).toEqual([]);
});

test.each([
  ['a voiced kana for an unvoiced one', 'kaki', 'かぎ'],
  ['a long vowel that the text lacks', 'kouko', 'ここ'],
  ['wa for は at the start of a word', 'wana', 'はな'],
  ['pattern syntax', '.+×', 'あ'],
])('rejects %s', (_, query, text) => {
  expect(isMatch(query, text)).toBe(false);
});

test('any text matches itself', () => {
  fc.assert(
    fc.property(fc.oneof(fc.asciiString(), fc.fullUnicodeString()), text => isMatch(text, text)),
    { seed: 1 },
  );
});
