import { getParagraphEnd } from './documentText';
import type { Paragraph, WorkDocument, WorkIndex } from './types';

/** About twenty pages. A chunk ends with the paragraph that reaches this length. */
const CHUNK_LENGTH = 8_000;

export function chunkDocument({ paragraphs, bodyEnd, headings }: WorkDocument): {
  index: WorkIndex;
  chunks: Paragraph[][];
} {
  const chunks: Paragraph[][] = [];
  const chunkOffsets: number[] = [];
  const pageBreakOffsets: number[] = [];
  let chunkEnd = 0;
  for (const paragraph of paragraphs) {
    if (paragraph.start >= chunkEnd) {
      chunks.push([]);
      chunkOffsets.push(paragraph.start);
      chunkEnd = paragraph.start + CHUNK_LENGTH;
    }
    chunks[chunks.length - 1].push(paragraph);
    if (paragraph.style?.hasPageBreakBefore) {
      pageBreakOffsets.push(paragraph.start);
    }
  }
  const textEnd = getParagraphEnd(paragraphs[paragraphs.length - 1]);
  return { index: { textEnd, bodyEnd, headings, pageBreakOffsets, chunkOffsets }, chunks };
}
