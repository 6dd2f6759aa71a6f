import { openBundledDictionaryDatabase } from '../../../scripts/dictionary/openDictionary';
import { loadBundledModel } from '../../../scripts/shared/nodeInferenceRuntime';
import { createDictionary } from '../../../src/db/dictionary';
import { createAiEngine } from '../../../src/lib/ai/AiEngine';
import {
  FACETS,
  type Answer,
  type AnswerItem,
  type ExampleLibrary,
  type ExplanationRequest,
  type Facet,
} from '../../../src/lib/ai/types';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { lookupWord } from '../../../src/lib/dictionary/lookupWord';
import { CorruptWorkError } from '../../../src/lib/document/CorruptWorkError';
import { createMemoryWork } from '../../../src/lib/document/memoryWork';
import { parsePassage } from '../dictionary/parsePassage';

// One file holds every test on the bundled dictionary and model, because each file must load them anew.
const dictionary = createDictionary(openBundledDictionaryDatabase);
const engine = createAiEngine({ loadModel: loadBundledModel }, dictionary);
const LOAD_TIMEOUT_MS = 120_000;

jest.setTimeout(LOAD_TIMEOUT_MS);

/** Each work's id is its index in markups. */
function createLibrary(markups: string[], endOffset = Infinity): ExampleLibrary {
  return {
    sources: markups.map((_, index) => ({ workId: String(index), endOffset })),
    openWork: async workId => createMemoryWork(parseMarkup(markups[Number(workId)])),
  };
}

/** An asterisk precedes the pressed character. */
async function explain(
  facet: Facet,
  markup: string,
  options: Partial<ExplanationRequest> = {},
): Promise<Answer> {
  const passage = parsePassage(markup.replace('*', ''));
  const offset = parsePassage(markup).text.indexOf('*');
  const [word] = await lookupWord(dictionary, { passage, offset });
  return engine.explainWord({
    passage,
    word,
    facet,
    language: 'en',
    library: createLibrary([]),
    ...options,
  });
}

function listItems<Kind extends AnswerItem['kind']>({ sections }: Answer, kind: Kind) {
  return sections
    .flatMap(section => section.items)
    .filter((item): item is AnswerItem & { kind: Kind } => item.kind === kind);
}

const getLead = (answer: Answer) => listItems(answer, 'lead')[0].text;
const listTerms = (answer: Answer) => listItems(answer, 'term').map(term => term.text);
const listTitles = (answer: Answer) => answer.sections.map(section => section.title);
const listExamples = (answer: Answer) =>
  listItems(answer, 'example').map(({ excerpt }) => excerpt.text);

test.each([
  ['a noun', '古い*灯台が見える。'],
  ['a classical verb', '舟の影は*見えざりき。'],
  ['a particle', '猫*は眠っている。'],
  ['a name', '汽車は*熊本に着いた。'],
  ['an unlisted word', 'それは*ゾルゲンフライの森だ。'],
  ['a foreign word', 'それは *Wanderlust である。'],
  ['a paragraph of one word', '*雨'],
])('every facet answers for %s in both languages', async (_, markup) => {
  for (const language of ['en', 'ja'] as const) {
    for (const facet of FACETS) {
      const { sections } = await explain(facet, markup, { language });
      expect(sections.length).toBeGreaterThan(0);
      expect(sections.filter(section => section.items.length === 0)).toEqual([]);
      expect(JSON.stringify(sections)).not.toMatch(/undefined|null|NaN/);
    }
  }
});

describe('Meaning', () => {
  test('says what each auxiliary adds, with て and いる as one', async () => {
    expect(listTerms(await explain('meaning', '猫が窓を*眺めてゐた。'))).toEqual(['ている', 'た']);
  });

  test('leads with Japanese words in Japanese', async () => {
    expect(getLead(await explain('meaning', '彼は*激怒した。', { language: 'ja' }))).toMatch(
      /^「.+」に近い意味$/,
    );
  });

  test('says so and shows an alternative when the model is unsure', async () => {
    const answer = await explain('meaning', '*かける');
    expect(listTitles(answer).slice(0, 2)).toEqual([
      'Most likely in this passage',
      'Also possible',
    ]);
  });

  test('says that a word is unlisted, which is not informative', async () => {
    const answer = await explain('meaning', 'それは*ゾルゲンフライの森だ。');
    expect(listItems(answer, 'text')[0].text).toContain('no entry for ゾルゲンフライ');
    expect(answer.isInformative).toBe(false);
  });
});

describe('Etymology', () => {
  test('names the source of a loanword, and does not explain it by its kanji', async () => {
    const answer = await explain('etymology', '老婆が*骨牌《カルタ》を並べる。');
    expect(getLead(answer)).toBe('Loanword from Portuguese');
    expect(listTitles(answer)).not.toContain('Kanji');
  });

  test('gives the kanji, the historical kana and the old forms', async () => {
    const answer = await explain('etymology', '空の*氣象を見る。');
    expect(getLead(answer)).toBe('Sino-Japanese');
    expect(listTerms(answer)).toEqual(['気', '象', 'きしやう', '氣象']);
  });
});

describe('Usage', () => {
  test('leads with the register', async () => {
    expect(getLead(await explain('usage', '先生が*おっしゃった。'))).toBe('Honorific');
  });

  test('names the role that the following particle gives', async () => {
    expect(listItems(await explain('usage', '私は*手紙を書いた。'), 'term')[0]).toMatchObject({
      text: '手紙を',
      detail: expect.stringContaining('object'),
    });
  });
});

describe('Synonyms', () => {
  test('have readings and leave out the word itself', async () => {
    const terms = listItems(await explain('synonyms', '彼は*激怒した。'), 'term');
    expect(terms.map(term => term.text)).not.toContain('激怒');
    expect(terms.filter(term => term.reading !== '').length).toBeGreaterThan(1);
  });
});

describe('English', () => {
  test('glosses the whole sentence by phrase and marks the word', async () => {
    const answer = await explain('english', '朝だ。少年は「*手紙」を隠した。夜になる。');
    expect(listItems(answer, 'gloss')[0].phrases).toEqual([
      { text: '少年は', gloss: 'boy [topic]', isMarked: false },
      { text: '「手紙」を', gloss: 'letter [object]', isMarked: true },
      { text: '隠した。', gloss: 'hide (past)', isMarked: false },
    ]);
  });

  test('joins a verbal noun with its する', async () => {
    const [{ phrases }] = listItems(await explain('english', '*彼は決心した。'), 'gloss');
    expect(phrases.map(phrase => phrase.text)).toEqual(['彼は', '決心した。']);
  });
});

describe('Examples', () => {
  const findExamples = async (markup: string, library: ExampleLibrary) =>
    listExamples(await explain('examples', markup, { library })).sort();

  test('include inflected forms, old kanji and historical kana', async () => {
    const sentences = ['その本を三度も讀んだ。', '手紙を読まずに捨てた。'];
    expect(await findExamples('新聞を*読む。', createLibrary(sentences))).toEqual(sentences);
    expect(
      await findExamples('それは*変える。', createLibrary(['途中で道を變へて歸つた。'])),
    ).toHaveLength(1);
  });

  test('leave out other words that contain the spelling', async () => {
    expect(
      await findExamples('庭の*花が咲く。', createLibrary(['川の向こうで花火が上がった。'])),
    ).toEqual([]);
  });

  test('leave out the sentence itself and repeated sentences', async () => {
    const library = createLibrary([
      '古い灯台が岬に見える。白い灯台まで歩いた。',
      '白い灯台まで歩いた。',
    ]);
    expect(await findExamples('古い*灯台が岬に見える。', library)).toEqual([
      '白い灯台まで歩いた。',
    ]);
  });

  test('stop at the last sentence that ends before the position', async () => {
    const markup = '白い灯台まで歩いた。灯台の中には犯人がいた。その灯台は消えてしまった。';
    const library = createLibrary([markup], markup.indexOf('犯人'));
    expect(await findExamples('*灯台が見える。', library)).toEqual(['白い灯台まで歩いた。']);
  });

  test('are anchored at the word', async () => {
    const library = createLibrary(['序。\n白い灯台まで歩いた。']);
    const [example] = listItems(
      await explain('examples', '*灯台が見える。', { library }),
      'example',
    );
    expect(example.anchor).toEqual({ offset: 5, snippet: '灯台まで歩いた。' });
  });

  test('skip a damaged work', async () => {
    const { sources, openWork } = createLibrary(['', '白い灯台まで歩いた。']);
    const library: ExampleLibrary = {
      sources,
      openWork: id => (id === '0' ? Promise.reject(new CorruptWorkError('Damaged')) : openWork(id)),
    };
    expect(await findExamples('*灯台が見える。', library)).toHaveLength(1);
  });

  test('read a bounded part of a large library', async () => {
    const work = createMemoryWork(parseMarkup(`${'雨が降る。'.repeat(2000)}\n`.repeat(20)));
    const readChunk = jest.spyOn(work, 'readChunk');
    const { sources } = createLibrary(new Array(1000).fill(''));
    await findExamples('*灯台が見える。', { sources, openWork: async () => work });
    expect(readChunk).toHaveBeenCalledTimes(64);
  });

  test('fall back to phrases and works of the archive', async () => {
    const answer = await explain('examples', '机に*煙草がある。');
    expect(listTerms(answer).length).toBeGreaterThan(0);
    expect(listItems(answer, 'work').length).toBeGreaterThan(0);
  });
});

describe('reading assist', () => {
  test('reads only the kanji that have no ruby', async () => {
    const passage = parsePassage('老婆《ろうば》が手紙を読んだ。');
    expect(await engine.assistReading({ passage, glossLanguage: null })).toEqual({
      readings: [
        { start: 3, end: 5, reading: 'てがみ' },
        { start: 6, end: 7, reading: 'よ' },
      ],
      glosses: [],
    });
  });

  test('glosses rare words on request', async () => {
    const passage = parsePassage('草の中で蟷螂が動いた。');
    const { glosses } = await engine.assistReading({ passage, glossLanguage: 'en' });
    expect(glosses).toEqual([{ start: 4, end: 6, text: expect.stringContaining('mantis') }]);
  });
});

test('the bundled model passes the launch check', async () => {
  expect(await engine.checkModel()).toBe(true);
});

test('a failing model leaves the dictionary’s order', async () => {
  const brokenEngine = createAiEngine(
    { loadModel: () => Promise.reject(new Error('No memory')) },
    dictionary,
  );
  const request = { passage: parsePassage('角を曲がる。'), offset: 0 };
  expect(
    await lookupWord(dictionary, { ...request, reorderCandidates: brokenEngine.reorderCandidates }),
  ).toEqual(await lookupWord(dictionary, request));
});
