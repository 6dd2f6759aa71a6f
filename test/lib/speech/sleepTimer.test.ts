import type { WorkIndex } from '../../../src/lib/document/types';
import { findChapterEnd } from '../../../src/lib/speech/sleepTimer';

function createIndex(headingOffsets: number[], pageBreakOffsets: number[] = []): WorkIndex {
  const headings = headingOffsets.map(offset => ({ offset, level: 2 as const, text: '一' }));
  return { textEnd: 1100, bodyEnd: 1000, chunkOffsets: [0], headings, pageBreakOffsets };
}

test.each([
  ['the next heading', createIndex([0, 300, 600], [200]), 100, 300],
  ["the heading after a part's first chapter", createIndex([0, 300, 304, 600]), 300, 600],
  ['the end of the body after the last heading', createIndex([0, 300], [700]), 400, 1000],
  ['the next page break without headings', createIndex([], [200, 1001]), 100, 200],
  ["the end of the body, not the colophon's page break", createIndex([], [1001]), 100, 1000],
])('a chapter ends at %s', (_, index, offset, expectedEnd) => {
  expect(findChapterEnd(index, offset)).toBe(expectedEnd);
});
