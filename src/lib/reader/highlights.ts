import { createAnchor } from '../document/anchor';
import { containsOffset } from '../document/ranges';
import { readText } from '../document/readWork';
import type { StoredWork, TextRange } from '../document/types';
import type { Highlight, HighlightColor } from '../reading/types';
import { removeFigures } from './excerpts';
import { createId } from '../random/createId';

export const MAX_NOTE_LENGTH = 2_000;

interface HighlightInput {
  workId: string;
  storedWork: StoredWork;
  range: TextRange;
  color: HighlightColor;
  now: number;
}

export async function readQuotation(storedWork: StoredWork, range: TextRange): Promise<string> {
  return removeFigures(await readText(storedWork, range)).trim();
}

export async function createHighlight(input: HighlightInput): Promise<Highlight> {
  const { workId, storedWork, range, color, now } = input;
  return {
    id: createId(),
    workId,
    start: range.start,
    end: range.end,
    snippet: (await createAnchor(storedWork, range.start)).snippet,
    text: await readQuotation(storedWork, range),
    color,
    note: null,
    createdAt: now,
  };
}

/** Returns the shortest highlight that holds offset, so that one inside another can be reached. */
export function findHighlightAt(highlights: Highlight[], offset: number): Highlight | undefined {
  return highlights
    .filter(highlight => containsOffset(highlight, offset))
    .sort((left, right) => left.end - left.start - (right.end - right.start))[0];
}

export function normalizeNote(text: string): string | null {
  return text.trim() === '' ? null : text.trim();
}
