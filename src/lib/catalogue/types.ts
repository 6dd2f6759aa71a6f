export type Orthography = 'modern' | 'historical';

export type Category =
  | 'fiction'
  | 'poetry'
  | 'drama'
  | 'essay'
  | 'diary'
  | 'criticism'
  | 'children'
  | 'history'
  | 'philosophy'
  | 'society'
  | 'science'
  | 'arts'
  | 'other';

export interface Author {
  id: string;
  name: string;
  nameKana: string;
  born: number | null;
  died: number | null;
}

export interface Work {
  id: string;
  title: string;
  titleKana: string;
  subtitle: string;
  authorId: string;
  /** Every author's name, joined for display. */
  authorName: string;
  translator: string;
  category: Category;
  orthography: Orthography;
  hasOldKanji: boolean;
  year: number | null;
  /** Null for a national library work, whose length is known only after download. */
  charCount: number | null;
  /** 1 is the most read; null is unranked. */
  popularityRank: number | null;
  source: 'archive' | 'library';
  sourceEdition: string;
  inputter: string;
  proofreader: string;
  fileUrl: string;
  /** The work's page at its source. */
  cardUrl: string;
}

export type Era = 'premodern' | 'meiji' | 'taisho' | 'showa' | 'postwar';

export type LengthBand = 'short' | 'medium' | 'long';

export type CollectionId = 'mostRead' | 'tenMinutes' | 'children' | 'poetry' | 'library';

/** An empty list accepts every value. */
export interface Filters {
  category: Category[];
  orthography: Orthography[];
  era: (Era | 'unknown')[];
  length: LengthBand[];
}

export interface SearchResult {
  /** Exact titles first, then by popularity. */
  workIds: string[];
  /** The best few people whose name matches the whole query. */
  authors: Author[];
  /** Nothing matched as typed, so a partly kana spelling or one wrong character was accepted. */
  isApproximate: boolean;
}

/** Lists of work ids are in popularity order. */
export interface Catalogue {
  /** Returns the same object for the same id. */
  getWork(id: string): Work | undefined;
  getAuthor(id: string): Author | undefined;
  /** The authors, translators and editors of a work. */
  getContributors(workId: string): Author[];
  /** Every work that the person wrote, translated or edited. */
  getAuthorWorkIds(authorId: string): string[];
  /** People in the order of their most read work. */
  getPopularAuthors(maxCount: number): Author[];
  getCollectionWorkIds(collectionId: CollectionId): string[];
  /** The rotation of Today's book, in its own order. */
  getFeaturedWorkIds(): string[];
  /** True if the author has another work with this title and subtitle. */
  isTitleShared(workId: string): boolean;
  searchWorks(query: string, filters?: Partial<Filters>): SearchResult;
}
