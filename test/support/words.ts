import { createSampleWordStatements } from '../../dev/fixtures/sampleWords';
import { parseMarkup } from '../../src/lib/aozora/parseWork';
import type { Word } from '../../src/lib/dictionary/types';
import { createMemoryWork } from '../../src/lib/document/memoryWork';
import { createId } from '../../src/lib/random/createId';
import { recordLookup } from '../../src/store/wordLookupThunks';
import { createTestApp, type TestApp, type TestAppOptions } from './createTestApp';

/** A word that no dictionary lists, printed as its headword. */
export function createWord(headword: string, fields: Partial<Word> = {}): Word {
  return {
    start: 0,
    end: headword.length,
    surface: headword,
    surfaceReading: '',
    headword,
    reading: '',
    inflections: [],
    entry: null,
    authorReading: null,
    ...fields,
  };
}

interface LookupOptions {
  workId?: string;
  reading?: string;
  occurrenceId?: string;
}

/** Records a lookup of headword in the second paragraph of a two-paragraph work. */
export function recordWord(app: TestApp, headword: string, options: LookupOptions = {}) {
  const { workId = '900001', reading = '', occurrenceId = createId() } = options;
  const document = parseMarkup(`序。\n朝が来た。その${headword}を見た。`);
  return app.dispatch(
    recordLookup({
      occurrenceId,
      workId,
      storedWork: createMemoryWork(document),
      paragraph: document.paragraphs[1],
      word: createWord(headword, { start: 7, end: 7 + headword.length, reading }),
    }),
  );
}

export async function createAppWithWords(wordCount: number, options?: TestAppOptions) {
  const app = await createTestApp(options);
  await app.services.userDatabase.executeTransaction(await createSampleWordStatements(wordCount));
  return app;
}

export async function readWordTables({ services: { userDatabase } }: TestApp) {
  return {
    words: await userDatabase.selectRows('SELECT * FROM words ORDER BY headword'),
    occurrences: await userDatabase.selectRows('SELECT * FROM occurrences ORDER BY id'),
  };
}
