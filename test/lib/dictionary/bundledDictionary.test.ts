import fc from 'fast-check';
import { openBundledDictionaryDatabase } from '../../../scripts/dictionary/openDictionary';
import { createDictionary } from '../../../src/db/dictionary';
import { findEntries } from '../../../src/lib/dictionary/findEntries';
import { lookupRange, lookupWord } from '../../../src/lib/dictionary/lookupWord';
import { findRubyGlosses } from '../../../src/lib/dictionary/rubyGlosses';
import { segmentIntoCandidates, segmentText } from '../../../src/lib/dictionary/segmentText';
import type { Word, WordCandidate } from '../../../src/lib/dictionary/types';
import { getWordBreakdown } from '../../../src/lib/dictionary/wordBreakdown';
import { parsePassage } from './parsePassage';

// One file holds every test of the bundled dictionary, because each file must open it anew.
const dictionary = createDictionary(openBundledDictionaryDatabase);
const OPEN_TIMEOUT_MS = 60_000;

beforeAll(() => dictionary.getKanji(['本']), OPEN_TIMEOUT_MS);

function findCandidates(markup: string, pressedText: string): Promise<WordCandidate[]> {
  const passage = parsePassage(markup);
  return lookupWord(dictionary, { passage, offset: passage.text.indexOf(pressedText) });
}

async function findBestWord(markup: string, pressedText: string): Promise<WordCandidate> {
  return (await findCandidates(markup, pressedText))[0];
}

function describeChain({ headword, inflections }: Word): string {
  return [headword, ...inflections.map(({ id }) => id)].join(' + ');
}

describe('faults of other readers', () => {
  test('a ruby on a stem gives the whole verb, not the ruby alone', async () => {
    expect(await findBestWord('塗りの剥《は》げた箱がある。', '剥')).toMatchObject({
      surface: '剥げた',
      headword: '剥げる',
      reading: 'はげる',
      authorReading: null,
    });
  });

  test.each([
    ['母はさう云つて笑つた。', '云つて', '云う + te'],
    ['駅で友を待つてゐた。', '待つてゐた', '待つ + te + progressive + past'],
    ['宴も果てつ。', '果てつ', '果てる + perfective'],
    ['道は長けれど、急がず。', '長けれど', '長い + concessive'],
    ['灯は見えざりき。', '見えざりき', '見える + negative + past'],
  ])('%s explains the inflection of %s', async (sentence, surface, expectedChain) => {
    for (const text of [sentence, surface]) {
      const word = await findBestWord(text, surface);
      expect([word.surface, describeChain(word)]).toEqual([surface, expectedChain]);
    }
  });

  test.each([
    ['廣い', '広い'],
    ['圓柱', '円柱'],
  ])('%s is found as %s and keeps its printed form', async (surface, headword) => {
    expect(await findBestWord(`あの${surface}。`, surface)).toMatchObject({ surface, headword });
  });

  test('the user can shorten or extend a match', async () => {
    const passage = { text: '図書館員が来た。' };
    const headwords = [];
    for (const end of [2, 3, 4]) {
      const [word] = await lookupRange(dictionary, { passage, range: { start: 0, end } });
      headwords.push(word.entry && word.headword);
    }
    expect(headwords).toEqual(['図書', '図書館', '図書館員']);
  });
});

describe('boundaries', () => {
  test.each([...'停車場'])('pressing %s finds the whole compound', async character => {
    expect(await findBestWord('朝の停車場へ急ぐ。', character)).toMatchObject({ start: 2, end: 5 });
  });

  test.each([
    ['古い書物の箱', '書', '書物'],
    ['二三人の客', '二', '二三'],
    ['今日はいい猫を見た', 'い', 'いい'],
    ['それはもう遅い', 'も', 'もう'],
  ])(
    '%s at %s is %s, not a rarer word that covers more text',
    async (sentence, pressedText, headword) => {
      expect((await findBestWord(sentence, pressedText)).headword).toBe(headword);
    },
  );

  test('pressing an auxiliary finds its verb', async () => {
    expect((await findBestWord('灯は見えざりき。', 'ざ')).headword).toBe('見える');
  });

  test.each([-1, 1, 2, 9])(
    'offset %i, on punctuation or outside the text, has no word',
    async offset => {
      expect(await lookupWord(dictionary, { passage: { text: '猫。　' }, offset })).toEqual([]);
    },
  );

  test('either half of a surrogate pair finds the whole character', async () => {
    const [word] = await lookupWord(dictionary, { passage: { text: 'この𠮷は' }, offset: 3 });
    expect(word).toMatchObject({ start: 2, end: 4 });
  });

  test('every character of any text is covered by its first candidate', async () => {
    const characters = [...'見えざりき廣いゝゞ々〳〴〵ーっカヰ一二a1※𠮷'];
    await fc.assert(
      fc.asyncProperty(
        fc.array(fc.constantFrom(...characters), { minLength: 1, maxLength: 30 }),
        fc.nat(),
        async (items, seed) => {
          const text = items.join('');
          const offset = seed % text.length;
          const [word] = await lookupWord(dictionary, { passage: { text }, offset });
          expect(word.start <= offset && offset < word.end).toBe(true);
          expect(word.surface).toBe(text.slice(word.start, word.end));
        },
      ),
    );
  });
});

describe('old and variant spellings', () => {
  test.each([
    ['ふと思ひ出した。', '思', 'おもいだす'],
    ['けふは寒いやうだ。', 'け', 'きょう'],
    ['小さなこゑで云つた。', 'こ', 'こえ'],
    ['そのこゝろを知る。', 'ゝ', 'こころ'],
    ['村の人々が来る。', '々', 'ひとびと'],
    ['さま／″＼の花が咲く。', 'さ', 'さまざま'],
    ['顔色が變つた。', '變', 'かわる'],
    ['丁寧に取扱ふ。', '扱', 'とりあつかう'],
    ['谷を見おろした。', '見', 'みおろす'],
    ['赤い花がらすを置く。', 'ら', 'ガラス'],
    ['ステエシヨンに着いた。', 'シ', 'ステーション'],
  ])('%s at %s is read %s', async (sentence, pressedText, expectedReading) => {
    expect((await findBestWord(sentence, pressedText)).reading).toBe(expectedReading);
  });

  test('the surface reading is in modern kana', async () => {
    expect((await findBestWord('何とも思はなかつた。', '思')).surfaceReading).toBe(
      'おもわなかった',
    );
  });
});

describe('conjugation', () => {
  test.each([
    ['無理に歩かせられました。', '歩', '歩く + causative + passive + polite + past'],
    ['海を泳いでしまった。', '泳', '泳ぐ + te + completion + past'],
    ['明日は来ない。', '来', '来る + negative'],
    ['花は散りにけり。', '散', '散る + perfective + recollection'],
    ['板を叩きしかど、答なかりき。', '叩', '叩く + past + concessive'],
    ['庭に咲ける花は白かりき。', '咲', '咲く + resultative'],
    ['名を忘るべからず。', '忘', '忘れる + obligation + negative'],
    ['遠く聞ゆる鐘なり。', '聞', '聞こえる + classicalAttributive'],
    ['美しき月なり。', '美', '美しい + classicalAttributive'],
    ['いざ歌はむ。', '歌', '歌う + conjecture'],
    ['雨なりしが、日も暮れぬ。', '暮', '暮れる + perfective'],
    ['それは誰にも見えぬものだった。', '見', '見える + negative'],
  ])('%s at %s is %s', async (sentence, pressedText, expectedChain) => {
    expect(describeChain(await findBestWord(sentence, pressedText))).toBe(expectedChain);
  });
});

describe('ruby', () => {
  test.each(['いちば', 'しじょう'])('the ruby %s selects among the readings', async reading => {
    expect((await findBestWord(`町の市場《${reading}》へ`, '市')).reading).toBe(reading);
  });

  test('a ruby in historical kana agrees with the modern reading', async () => {
    expect(await findBestWord('白い蝶々《てふてふ》が', '蝶')).toMatchObject({
      reading: 'ちょうちょう',
      authorReading: null,
    });
  });

  test("an author's own reading accompanies the dictionary's, and is searched too", async () => {
    const [first, ...others] = await findCandidates('遠い故郷《いなか》を', '故');
    expect(first).toMatchObject({ headword: '故郷', authorReading: 'いなか' });
    expect(others.map(word => word.headword)).toContain('田舎');
  });

  test('an unlisted spelling is found by its ruby', async () => {
    expect(await findBestWord('独りで歔《な》いてゐた。', '歔')).toMatchObject({
      surface: '歔いてゐた',
      reading: 'なく',
    });
  });

  test('a name is found', async () => {
    const word = await findBestWord('あれは佐々木さんだ。', '木');
    expect(word.entry?.senses[0].partsOfSpeech).toContain('surname');
  });
});

describe('reordering', () => {
  const reorderCandidates = async (_: unknown, candidates: WordCandidate[]) =>
    candidates.filter(word => word.reading === 'しじょう');

  test('the hook decides the order', async () => {
    const [word] = await lookupWord(dictionary, {
      passage: { text: '市場へ' },
      offset: 0,
      reorderCandidates,
    });
    expect(word.reading).toBe('しじょう');
  });

  test('the hook cannot overrule a ruby', async () => {
    const passage = parsePassage('市場《いちば》へ');
    const [word] = await lookupWord(dictionary, { passage, offset: 0, reorderCandidates });
    expect(word.reading).toBe('いちば');
  });
});

describe('an edited reading', () => {
  const passage = { text: '窓が開いた。' };
  const range = { start: 2, end: 5 };

  test.each([
    ['あく', 'あく'],
    ['ひらいた', 'ひらく'],
    ['ヒラク', 'ひらく'],
  ])('%s selects the entry read %s', async (reading, expectedReading) => {
    const [word] = await lookupRange(dictionary, { passage, range, reading });
    expect(word).toMatchObject({ headword: '開く', reading: expectedReading, ...range });
  });

  test('a reading that no entry has is kept, with the meaning of the spelling', async () => {
    const [word] = await lookupRange(dictionary, { passage, range, reading: 'ぬぬぬ' });
    expect(word).toMatchObject({ headword: '開く', reading: 'ぬぬぬ' });
  });
});

describe('a word with no entry', () => {
  test('has the reading of its ruby, its parts and its kanji', async () => {
    const word = await findBestWord('その硝子灯台《ぎやまんのひ》は', '硝');
    const { parts, kanji } = await getWordBreakdown(dictionary, word);
    expect(word).toMatchObject({ surface: '硝子灯台', reading: 'ぎやまんのひ', entry: null });
    expect(parts.map(part => part.surface)).toEqual(['硝子', '灯台']);
    expect(kanji.map(({ character }) => character).join('')).toBe('硝子灯台');
  });

  test('a simple word has kanji but no parts', async () => {
    const { parts, kanji } = await getWordBreakdown(dictionary, await findBestWord('廣い', '廣'));
    expect(parts).toEqual([]);
    expect(kanji).toMatchObject([{ character: '広', strokeCount: 5 }]);
  });
});

describe('segmentation', () => {
  test('splits a sentence into words and skips punctuation', async () => {
    const words = await segmentText(dictionary, { text: '「猫が、屋根の上を歩いてゐた。」' });
    expect(words.map(word => word.surface)).toEqual([
      '猫',
      'が',
      '屋根',
      'の',
      '上',
      'を',
      '歩いてゐた',
    ]);
  });

  test('keeps offsets across the chunks of a long passage', async () => {
    const text = '猫が屋根を歩いた。'.repeat(40);
    const words = await segmentText(dictionary, { text });
    expect(words.map(({ start, end }) => text.slice(start, end)).join('')).toBe(
      text.replaceAll('。', ''),
    );
  });

  test('lists the other readings of each word', async () => {
    const [candidates] = await segmentIntoCandidates(dictionary, { text: '市場へ' });
    expect(candidates.map(word => word.reading)).toEqual(
      expect.arrayContaining(['いちば', 'しじょう']),
    );
  });
});

describe('ruby glosses', () => {
  const passage = { text: '佐々木は家で逡巡した。' };

  test('only a rare word gets a gloss', async () => {
    expect(await findRubyGlosses(dictionary, { passage, language: 'en' })).toEqual([
      { start: 6, end: 8, text: 'hesitation' },
    ]);
  });

  test('a Japanese gloss is a more familiar synonym', async () => {
    const [gloss] = await findRubyGlosses(dictionary, { passage, language: 'ja' });
    expect(gloss.text).toMatch(/ためらい|躊躇|迷い/);
  });
});

describe('facts of an entry', () => {
  async function findEntry(headword: string, reading: string) {
    return (await findEntries(dictionary, { headword, reading }))[0];
  }

  test('a loanword names its source', async () => {
    expect(await findEntry('カルタ', 'カルタ')).toMatchObject({
      origin: 'loanword',
      loanSource: { language: 'por', word: 'carta' },
    });
  });

  test('a native word has its historical spelling', async () => {
    expect(await findEntry('声', 'こえ')).toMatchObject({
      origin: 'native',
      historicalReading: 'こゑ',
    });
  });

  test('a word has collocations and the works that use it most', async () => {
    const { collocations, works } = await dictionary.getUsage(
      (await findEntry('溜息', 'ためいき')).id,
    );
    expect(collocations[0].text).toMatch(/息を/);
    expect(works[0].occurrenceCount).toBeGreaterThanOrEqual(works[1].occurrenceCount);
  });

  test('a headword with another reading is not found', async () => {
    expect(await findEntries(dictionary, { headword: '声', reading: 'ねこ' })).toEqual([]);
  });
});
