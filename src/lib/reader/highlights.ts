import { createAnchor, findNearest } from '../document/anchor';
import { containsOffset } from '../document/ranges';
import { clampOffset, readText } from '../document/readWork';
import type { StoredWork, TextRange } from '../document/types';
import type { Highlight, HighlightColor } from '../reading/types';
import { removeFigures } from './excerpts';
import { createId } from '../random/createId';

export const MAX_NOTE_LENGTH = 2_000;

/** The end of a highlight is found again by this many of its last characters. */
const TAIL_LENGTH = 8;
/** The most that corrections are taken to add to a highlighted passage. */
const MAX_INSERTED_LENGTH = 100;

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

/** Returns where highlight ends in a revised work, which can have corrections inside it. */
export async function resolveHighlightEnd(
  storedWork: StoredWork,
  highlight: Highlight,
): Promise<number> {
  const { start } = highlight;
  const end = clampOffset(storedWork.index, highlight.end);
  const tail = highlight.text.slice(-TAIL_LENGTH);
  if (tail === highlight.text || (await readQuotation(storedWork, highlight)).endsWith(tail)) {
    return end;
  }
  const text = await readText(storedWork, { start, end: end + MAX_INSERTED_LENGTH });
  const tailIndex = findNearest(text, tail, end - start - tail.length);
  return tailIndex === null ? end : start + tailIndex + tail.length;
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
