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
