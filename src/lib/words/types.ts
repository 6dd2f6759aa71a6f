export interface WordKey {
  headword: string;
  /** Empty if it is unknown. */
  reading: string;
}

/** What a list shows of a word without opening the dictionary. */
export interface WordSummary extends WordKey {
  /** English glosses; empty for a word that no dictionary lists. */
  meaning: string;
  /** Japanese synonyms; may be empty. */
  synonyms: string;
}

export interface SavedWord extends WordSummary {
  id: string;
  firstMetAt: number;
  lastMetAt: number;
  occurrenceCount: number;
  bookCount: number;
}

export interface Occurrence {
  id: string;
  wordId: string;
  workId: string;
  position: number;
  length: number;
  /** The text at position, by which it is found again in a revised work. */
  snippet: string;
  passage: string;
  /** The index of the word in passage. */
  passageOffset: number;
  metAt: number;
}

/** Everything that a deletion removed. */
export interface DeletedWord {
  word: SavedWord;
  occurrences: Occurrence[];
}

export type SaveOutcome =
  /** A read-only word was saved under Pro and lies beyond the free limit; it is left unchanged. */
  | { status: 'saved' | 'readOnly'; word: SavedWord }
  | { status: 'limitReached' | 'removed' | 'failed' };
