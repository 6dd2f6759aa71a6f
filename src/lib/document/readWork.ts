import { findFloorIndex } from '../collections/findFloorIndex';
import { clamp } from '../math/clamp';
import { getParagraphEnd, joinParagraphs } from './documentText';
import type { Paragraph, StoredWork, TextRange, WorkIndex } from './types';

export function clampOffset(index: WorkIndex, offset: number): number {
  return clamp(offset, 0, index.textEnd);
}

/** An offset outside the text gives the first or last chunk. */
export function findChunkIndex({ chunkOffsets }: WorkIndex, offset: number): number {
  return findFloorIndex(chunkOffsets, offset, start => start);
}

/** Visits the paragraph that holds fromOffset and each later one, until visit returns false. */
export async function visitParagraphs(
  work: StoredWork,
  fromOffset: number,
  visit: (paragraph: Paragraph) => boolean,
): Promise<void> {
  const start = clampOffset(work.index, fromOffset);
  const chunkCount = work.index.chunkOffsets.length;
  for (let index = findChunkIndex(work.index, start); index < chunkCount; index += 1) {
    for (const paragraph of await work.readChunk(index)) {
      if (getParagraphEnd(paragraph) >= start && !visit(paragraph)) {
        return;
      }
    }
  }
}

/** Returns the paragraphs that the range touches, at least one. A paragraph owns its line feed. */
export async function readParagraphs(work: StoredWork, range: TextRange): Promise<Paragraph[]> {
  const paragraphs: Paragraph[] = [];
  await visitParagraphs(work, range.start, paragraph => {
    paragraphs.push(paragraph);
    return getParagraphEnd(paragraph) + 1 < range.end;
  });
  return paragraphs;
}

export async function readParagraphAt(work: StoredWork, offset: number): Promise<Paragraph> {
  const [paragraph] = await readParagraphs(work, { start: offset, end: offset });
  return paragraph;
}

/** Returns the base text of the part of range that lies within the work. */
export async function readText(work: StoredWork, range: TextRange): Promise<string> {
  const paragraphs = await readParagraphs(work, range);
  const textStart = paragraphs[0].start;
  return `${joinParagraphs(paragraphs)}\n`.slice(
    clampOffset(work.index, range.start) - textStart,
    Math.max(clampOffset(work.index, range.end) - textStart, 0),
  );
}
