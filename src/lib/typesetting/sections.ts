import { containsOffset } from '../document/ranges';
import type { TextRange, WorkIndex } from '../document/types';
import type { LineReader } from './LineReader';
import { findAnchorPageStart, findPageEnd, findPageStart } from './pageBreaks';

/** The text between two forced page breaks. */
export interface Section extends TextRange {
  /** The page boundaries found so far: ascending, with no page missing between them. */
  boundaries: number[];
}

interface BoundaryRequest {
  reader: LineReader;
  section: Section;
  offset: number;
  anchorOffset: number;
}

export function createSections(index: WorkIndex): Section[] {
  const end = index.textEnd + 1;
  const starts = [...new Set([0, ...index.pageBreakOffsets, index.bodyEnd + 1])]
    .filter(start => start < end)
    .sort((left, right) => left - right);
  return starts.map((start, sectionIndex) => ({
    start,
    end: starts[sectionIndex + 1] ?? end,
    boundaries: [],
  }));
}

export function hasPageAt({ boundaries }: Section, offset: number): boolean {
  return boundaries[0] <= offset && offset < boundaries[boundaries.length - 1];
}

/** Finds one more boundary, on the side of offset. */
export async function addBoundary({
  reader,
  section,
  offset,
  anchorOffset,
}: BoundaryRequest): Promise<void> {
  // A concurrent call can add the same boundary during an await, hence each second check.
  const { boundaries } = section;
  if (boundaries.length === 0) {
    const hasAnchor = containsOffset(section, anchorOffset);
    const start = hasAnchor
      ? await findAnchorPageStart(reader, section, anchorOffset)
      : section.start;
    if (boundaries.length === 0) {
      boundaries.push(start);
    }
  } else if (offset < boundaries[0]) {
    const start = await findPageStart(reader, section, boundaries[0]);
    if (start < boundaries[0]) {
      boundaries.unshift(start);
    }
  } else if (offset >= boundaries[boundaries.length - 1]) {
    const end = await findPageEnd(reader, section, boundaries[boundaries.length - 1]);
    if (end > boundaries[boundaries.length - 1]) {
      boundaries.push(end);
    }
  }
}
