import { handleRequest } from '../../../scripts/inspect/speech';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { createMemoryWork } from '../../../src/lib/document/memoryWork';
import { SpeechScript } from '../../../src/lib/speech/SpeechScript';
import { createDictionary } from '../../../src/db/dictionary';

async function getUtterances(markup: string): Promise<string[]> {
  return (await handleRequest({ markup })).utterances;
}

async function getSpeech(markup: string): Promise<string> {
  return (await getUtterances(markup)).join('');
}

/** A work in modern kana needs no dictionary. */
function createScript(markup: string): SpeechScript {
  const dictionary = createDictionary(() => Promise.reject(new Error('Unexpected query')));
  return new SpeechScript(createMemoryWork(parseMarkup(markup)), dictionary);
}

describe('faults of other readers', () => {
  test('a word with ruby is spoken once, as its reading', async () => {
    expect(await getSpeech('骨牌《カルタ》で遊ぶ。')).toBe('カルタで遊ぶ。');
  });

  test('a name keeps its first reading, and longer words with its kanji keep theirs', async () => {
    expect(await getSpeech('清《きよ》が来た。\n清は清水で清潔に手を清めた。')).toBe(
      'キヨが来た。キヨは清水で清潔に手を清めた。',
    );
  });

  test("a reading's は is katakana, unlike the particle", async () => {
    expect(await getSpeech('墓《はか》は丘にある。')).toBe('ハカは丘にある。');
  });
});

describe('reused readings', () => {
  test.each([
    ['before an honorific', '弥生子《やえこ》と弥生子様。', 'ヤエコとヤエコ様。'],
    ['for the same okurigana', '剥《は》げた壁も剥げる。', 'ハげた壁もハげる。'],
  ])('apply %s', async (_, markup, expected) => {
    expect(await getSpeech(markup)).toBe(expected);
  });

  test.each([
    ['before the ruby', '東雲と、東雲《しののめ》。', '東雲と、シノノメ。'],
    ['from a verb to a noun', '彷徨《さまよ》う彷徨の日。', 'サマヨう彷徨の日。'],
    ['to a common word with several readings', '家《うち》の家。', 'ウチの家。'],
    [
      'after a second reading',
      '紅葉《もみじ》、紅葉《こうよう》、紅葉。',
      'モミジ、コウヨウ、紅葉。',
    ],
    ['from inside a compound', '汽船｜会社《がいしゃ》の会社。', '汽船ガイシャの会社。'],
  ])('do not apply %s', async (_, markup, expected) => {
    expect(await getSpeech(markup)).toBe(expected);
  });

  test('apply when speech starts many chunks after the ruby', async () => {
    const filler = `${'雨が降る。'.repeat(400)}\n`.repeat(12);
    const script = createScript(`東雲《しののめ》。\n${filler}東雲だ。`);
    expect((await script.findUtterance(filler.length + 4))?.text).toBe('シノノメだ。');
  });
});

describe('historical kana', () => {
  test.each([
    ['けふは思ひ出の日である。', 'きょうは思い出の日である。'],
    ['さう思《おも》ひながら云《い》つた。', 'そうオモいながらイった。'],
    ['朝日《あさひ》が額《ひたひ》に当つてゐる。', 'アサヒがヒタイに当っている。'],
    ['涙が溢《あふ》れてゐた。', '涙がアフれていた。'],
    ['咄嗟《とつさ》に斯《か》う云ふ。', 'トッサにコう云う。'],
    ['病院服《びやうゐんふく》を着てゐる。', 'ビョウインフクを着ている。'],
    ['子ドモハ ニハヲ ハシツテ ヰマシタ。ネコハ ソレヲ ミテ ヰマシタ。', 'はしって いました。'],
  ])('%s is spoken as pronounced', async (markup, expected) => {
    expect(await getSpeech(markup)).toContain(expected);
  });

  test('a work in modern kana is left alone', async () => {
    expect(await getSpeech('額《ひたい》に朝日《あさひ》を受けふと笑っていた。そうだろう。')).toBe(
      'ヒタイにアサヒを受けふと笑っていた。そうだろう。',
    );
  });
});

test.each([
  ['old kanji', '廣い圓柱。', '広い円柱。'],
  ['kana repeat marks', 'こゝろはたゞ一つ。', 'こころはただ一つ。'],
  ['くの字点', 'いろ／＼としみ／″＼、ぽつり／＼。', 'いろいろとしみじみ、ぽつりぽつり。'],
  ['a repeat mark after ruby', '段《だん》々と、代《かわ》る／＼。', 'ダンダンと、カワるカワる。'],
  ['a kana word repeated after ruby', '朝風《あさかぜ》すが／＼しく。', 'アサカゼすがすがしく。'],
  ['々 in a word without ruby', '時々、一歩々々。', '時々、一歩一歩。'],
  ['emphasis ruby', '本当《・・》に、まさか《ヽヽヽ》。', '本当に、まさか。'],
  ['a sic mark', '講議《ママ》を聞く。', '講議を聞く。'],
  ['an editorial note', '朝だ［＃「朝だ」は底本では「朝た」］。', '朝だ。'],
  ['kunten', '読［＃（ム）］［＃レ］書。', '読書。'],
  ['a figure and a divider', '［＃挿絵（fig1_01.png）入る］\n＊　＊　＊\n夜。', '夜。'],
])('resolves %s', async (_, markup, expected) => {
  expect(await getSpeech(markup)).toBe(expected);
});

test('a long sentence is split at a comma', async () => {
  const clause = `${'あ'.repeat(59)}、`;
  expect(await getUtterances(`${clause}${clause}終り。`)).toEqual([clause, `${clause}終り。`]);
});

test('a ruby that spans a sentence end is spoken once', async () => {
  expect(await getUtterances('｜嗚呼！　無情《ああむじょう》だ。')).toEqual([
    'アアムジョウ',
    'だ。',
  ]);
});

test('the previous utterance is found across chunks, and none before the first', async () => {
  const paragraph = `${'雨が降る。'.repeat(1700)}終り。`;
  const script = createScript(`${paragraph}\n朝。`);
  expect((await script.findPreviousUtterance(paragraph.length + 1))?.text).toBe('終り。');
  expect(await script.findPreviousUtterance(0)).toBeNull();
});
