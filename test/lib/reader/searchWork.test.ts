import { MAX_MATCH_COUNT, searchWork } from '../../../src/lib/reader/searchWork';
import { createWork } from '../../support/works';
import { createProse } from './support';

async function findTexts(markup: string, query: string): Promise<string[]> {
  return (await searchWork(createWork(markup), query)).map(match => match.text);
}

test.each([
  ['下人が', { start: 3, end: 6, text: '下人が' }],
  ['げにん', { start: 3, end: 5, text: '下人' }],
])('reader fault: 下人《げにん》が searched as %s marks the base text', async (query, expected) => {
  expect(await searchWork(createWork('一人の下人《げにん》が来た。'), query)).toMatchObject([
    expected,
  ]);
});

test.each([
  ['part of a reading', '一人の下人《げにん》が来た。', 'にんが', '下人が'],
  ['a reading after other ruby', '門《もん》の下の下人《げにん》が', 'のげにんが', 'の下人が'],
  ['an old kanji by its new form', '廣い野原', '広い', '廣い'],
  ['a new kanji by its old form', '広い野原', '廣い', '広い'],
  ['katakana by hiragana', '古い骨牌《カルタ》', 'かるた', '骨牌'],
  ['half-width kana', 'ガラスの窓', 'ｶﾞﾗｽ', 'ガラス'],
  ['romaji', '下人《げにん》が', 'Genin', '下人'],
  ['romaji with a small kana', '躊躇《ちゅうちょ》した', 'chuucho', '躊躇'],
  ['historical kana', '待つてゐた', '待っていた', '待つてゐた'],
  ['Latin of another width and case', 'ＰＡＲＩＳの朝', 'paris', 'ＰＡＲＩＳ'],
  ['a query with stray spaces', '古い門の下', ' 古い　門 ', '古い門'],
  ['a wave dash typed as a full-width tilde', '三〜四日', '三\uFF5E四', '三〜四'],
  ['a dash typed as an em dash', '門――その下', '門\u2014\u2014', '門――'],
  ['romaji with a macron', '躊躇《ちゅうちょ》した', 'chūcho', '躊躇'],
  ['an accented letter typed without its accent', "〔cafe'〕の窓", 'cafe', 'café'],
  ['an ellipsis', 'そして……', '……', '……'],
  ['a surrogate pair', '子を𠮟る', '𠮟る', '𠮟る'],
])('finds %s', async (_name, markup, query, expected) => {
  expect(await findTexts(markup, query)).toEqual([expected]);
});

test.each(['', '　 ', '.*', '(', '[', '\\', '山川'])('finds nothing for %j', async query => {
  expect(await findTexts('高い山\n川の水', query)).toEqual([]);
});

test('lists a match once when both the base and the reading text hold it', async () => {
  expect(await findTexts('雨の門《もん》に雨が降る', '雨')).toEqual(['雨', '雨']);
});

test('gives context from the same paragraph only', async () => {
  expect(await searchWork(createWork('前の行\n白い花が咲く\n次の行'), '花')).toMatchObject([
    { start: 6, textBefore: '白い', textAfter: 'が咲く' },
  ]);
});

test('stops at the match limit and reports matches chunk by chunk', async () => {
  const onMatches = jest.fn();
  const matches = await searchWork(createWork(createProse(2_000)), '川の音', { onMatches });
  expect(matches).toHaveLength(MAX_MATCH_COUNT);
  expect(onMatches.mock.calls.length).toBeGreaterThan(1);
});

test('reads no further chunk after an abort', async () => {
  const abortController = new AbortController();
  const onMatches = jest.fn(() => abortController.abort());
  const options = { signal: abortController.signal, onMatches };
  await expect(searchWork(createWork(createProse(2_000)), '川', options)).rejects.toThrow(
    'aborted',
  );
  expect(onMatches).toHaveBeenCalledTimes(1);
});
