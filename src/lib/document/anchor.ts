import { clampOffset, readText } from './readWork';
import type { Anchor, StoredWork } from './types';

const SNIPPET_LENGTH = 32;
/** A correction inside the snippet leaves most parts of this length intact. */
const PART_LENGTH = 8;
/** A part is too short to be unique in the whole work. */
const MAX_PART_DISTANCE = 5_000;
const TRAILING_HIGH_SURROGATE_PATTERN = /[\uD800-\uDBFF]$/;

export async function createAnchor(work: StoredWork, offset: number): Promise<Anchor> {
  const text = await readText(work, { start: offset, end: offset + SNIPPET_LENGTH });
  return { offset, snippet: text.replace(TRAILING_HIGH_SURROGATE_PATTERN, '') };
}

/** Returns the index of the occurrence of query that is nearest to offset, or null. */
export function findNearest(text: string, query: string, offset: number): number | null {
  const before = text.lastIndexOf(query, offset);
  const after = text.indexOf(query, offset);
  if (before < 0) {
    return after < 0 ? null : after;
  }
  return after >= 0 && after - offset < offset - before ? after : before;
}

function findByPart(text: string, { offset, snippet }: Anchor): number | null {
  for (let partStart = 0; partStart + PART_LENGTH <= snippet.length; partStart += PART_LENGTH) {
    const part = snippet.slice(partStart, partStart + PART_LENGTH);
    const partOffset = findNearest(text, part, offset + partStart);
    if (partOffset !== null && Math.abs(partOffset - offset) <= MAX_PART_DISTANCE) {
      return partOffset - partStart;
    }
  }
  return null;
}

/**
 * Returns each anchor's offset in work: the nearest occurrence of its snippet, else of a part
 * of the snippet, else its old offset.
 */
export async function resolveAnchors(work: StoredWork, anchors: Anchor[]): Promise<number[]> {
  if (anchors.length === 0) {
    return [];
  }
  const text = await readText(work, { start: 0, end: work.index.textEnd });
  return anchors.map(anchor => {
    const offset = text.startsWith(anchor.snippet, anchor.offset)
      ? anchor.offset
      : (findNearest(text, anchor.snippet, anchor.offset) ?? findByPart(text, anchor));
    return clampOffset(work.index, offset ?? anchor.offset);
  });
}
