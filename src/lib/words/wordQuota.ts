export interface WordQuota {
  wordCount: number;
  /** Null means unlimited. */
  wordLimit: number | null;
  /** The oldest words, up to wordLimit; null if every word is within the limit. */
  editableWordIds: string[] | null;
}

/** A word saved under Pro stays after expiry, but beyond the free limit it cannot change. */
export function isReadOnlyWord({ editableWordIds }: WordQuota, wordId: string): boolean {
  return editableWordIds !== null && !editableWordIds.includes(wordId);
}
