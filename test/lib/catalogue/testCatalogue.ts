import { createCatalogue } from '../../../src/lib/catalogue/createCatalogue';
import { encodeSnapshot, type WorkEntry } from '../../../src/lib/catalogue/encodeSnapshot';
import type { Author, Catalogue } from '../../../src/lib/catalogue/types';

export const TEST_AUTHORS: Author[] = [
  { id: 'a', name: '青木一', nameKana: 'あおき はじめ', born: 1880, died: 1940 },
  { id: 'b', name: '馬場二葉', nameKana: 'ばば ふたば', born: null, died: null },
];

/** Unless overridden, each id gets a title and reading of its own. */
export function createTestWork(id: string, overrides: Partial<WorkEntry> = {}): WorkEntry {
  return {
    id,
    title: `題${id}`,
    titleKana: `だい${id}`,
    subtitle: '',
    authorId: 'a',
    authorName: '青木一',
    translator: '',
    category: 'fiction',
    orthography: 'modern',
    hasOldKanji: false,
    year: 1920,
    charCount: 4000,
    popularityRank: null,
    source: 'archive',
    sourceEdition: '全集',
    inputter: '入力者',
    proofreader: '',
    fileUrl: `https://www.aozora.gr.jp/cards/000001/files/${id}.zip`,
    cardUrl: `https://example.test/~${id}`,
    ...overrides,
  };
}

export function createTestCatalogue(works: WorkEntry[], featuredWorkIds?: string[]): Catalogue {
  return createCatalogue(encodeSnapshot({ works, authors: TEST_AUTHORS, featuredWorkIds }));
}
