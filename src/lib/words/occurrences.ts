import { createAnchor } from '../document/anchor';
import type { Paragraph, StoredWork, TextRange } from '../document/types';
import { createExcerpt, MAX_PASSAGE_LENGTH, type Excerpt } from './passages';
import type { Occurrence } from './types';

export interface WordLocation {
  workId: string;
  storedWork: StoredWork;
  paragraph: Paragraph;
  /** Relative to paragraph. */
  word: TextRange;
}

export async function createOccurrence(
  { workId, storedWork, paragraph, word }: WordLocation,
  { id, metAt }: Pick<Occurrence, 'id' | 'metAt'>,
): Promise<Omit<Occurrence, 'wordId'>> {
  const { offset, snippet } = await createAnchor(storedWork, paragraph.start + word.start);
  const excerpt = createExcerpt(paragraph.text, word, MAX_PASSAGE_LENGTH);
  return {
    id,
    workId,
    position: offset,
    length: word.end - word.start,
    snippet,
    passage: excerpt.text,
    passageOffset: excerpt.start,
    metAt,
  };
}

export function getOccurrenceExcerpt({ passage, passageOffset, length }: Occurrence): Excerpt {
  return { text: passage, start: passageOffset, end: passageOffset + length };
}
