import { createSliceTimer } from '../async/createSliceTimer';
import { findFloorIndex } from '../collections/findFloorIndex';
import { clampOffset } from '../document/readWork';
import type { StoredWork, TextRange, WorkIndex } from '../document/types';
import { getNextLineStart, type Line } from './breakLines';
import { cutPageBackward, cutPageForward, findAnchorPageStart, type Section } from './cutPage';
import { layoutPage } from './layoutPage';
import { LineReader } from './LineReader';
import type { Page, PageGeometry } from './types';

const CACHED_PAGE_COUNT = 12;

/** Checked after each page, so it is well below the 8 ms that a slice may take. */
const COUNT_SLICE_DURATION_MS = 3;

/** The user waits for a jump, so it takes longer slices than the count. */
const JUMP_SLICE_DURATION_MS = 48;

interface PaginatorInput {
  work: StoredWork;
  geometry: PageGeometry;
  anchorOffset: number;
}

interface SectionPages extends Section {
  /** The page boundaries found so far: ascending, with no page missing between them. */
  boundaries: number[];
}

function createSections(index: WorkIndex, reader: LineReader): SectionPages[] {
  const end = index.textEnd + 1;
  const starts = [...new Set([0, ...index.pageBreakOffsets, index.bodyEnd + 1])]
    .filter(start => start < end)
    .sort((left, right) => left - right);
  return starts.map((start, position) => ({
    start,
    end: starts[position + 1] ?? end,
    reader,
    boundaries: [],
  }));
}

function hasPageAt({ boundaries }: SectionPages, offset: number): boolean {
  return boundaries[0] <= offset && offset < boundaries[boundaries.length - 1];
}

export function getPageNumber(pageStarts: number[], offset: number): number {
  return findFloorIndex(pageStarts, offset, start => start) + 1;
}

/**
 * Divides a work into pages. The section that holds anchorOffset is cut forward and backward from
 * it, so opening costs the same anywhere; the others are cut from their start. The result does not
 * depend on the order in which pages are requested.
 */
export class Paginator {
  private readonly index: WorkIndex;
  private readonly geometry: PageGeometry;
  private readonly anchorOffset: number;
  private readonly sections: SectionPages[];
  /** By start offset, the least recently used first. */
  private readonly cachedPages = new Map<number, Page>();

  constructor({ work, geometry, anchorOffset }: PaginatorInput) {
    this.index = work.index;
    this.geometry = geometry;
    this.anchorOffset = clampOffset(work.index, anchorOffset);
    this.sections = createSections(work.index, new LineReader(work, geometry));
  }

  async getPageAt(requestedOffset: number): Promise<Page> {
    const offset = clampOffset(this.index, requestedOffset);
    const section = this.sections[findFloorIndex(this.sections, offset, ({ start }) => start)];
    const waitIfSliceEnded = createSliceTimer(JUMP_SLICE_DURATION_MS);
    while (!hasPageAt(section, offset)) {
      await waitIfSliceEnded();
      await this.extendTowards(section, offset);
    }
    const position = findFloorIndex(section.boundaries, offset, boundary => boundary);
    const [start, end] = section.boundaries.slice(position);
    return this.getPage(section, { start, end });
  }

  async getNextPage(page: Page): Promise<Page | null> {
    return page.end > this.index.textEnd ? null : this.getPageAt(page.end);
  }

  async getPreviousPage(page: Page): Promise<Page | null> {
    return page.start === 0 ? null : this.getPageAt(page.start - 1);
  }

  /** Returns the start offset of every page, or null if signal aborts. */
  async countPages(signal?: AbortSignal): Promise<number[] | null> {
    const waitIfSliceEnded = createSliceTimer(COUNT_SLICE_DURATION_MS);
    for (const section of this.sections) {
      for (const offset of [section.start, section.end - 1]) {
        while (!signal?.aborted && !hasPageAt(section, offset)) {
          await this.extendTowards(section, offset);
          await waitIfSliceEnded();
        }
      }
    }
    return signal?.aborted
      ? null
      : this.sections.flatMap(({ boundaries }) => boundaries.slice(0, -1));
  }

  /** Finds one more boundary, on the side of offset. */
  private async extendTowards(section: SectionPages, offset: number): Promise<void> {
    // A concurrent call can add the same boundary during an await, hence each second check.
    const { boundaries } = section;
    if (boundaries.length === 0) {
      const hasAnchor = section.start <= this.anchorOffset && this.anchorOffset < section.end;
      const start = hasAnchor
        ? await findAnchorPageStart(section, this.anchorOffset)
        : section.start;
      if (boundaries.length === 0) {
        boundaries.push(start);
      }
    } else if (offset < boundaries[0]) {
      const start = await cutPageBackward(section, boundaries[0]);
      if (start < boundaries[0]) {
        boundaries.unshift(start);
      }
    } else if (offset >= boundaries[boundaries.length - 1]) {
      const end = await cutPageForward(section, boundaries[boundaries.length - 1]);
      if (end > boundaries[boundaries.length - 1]) {
        boundaries.push(end);
      }
    }
  }

  private async getPage(section: SectionPages, range: TextRange): Promise<Page> {
    const { cachedPages } = this;
    const newPage = cachedPages.get(range.start) ?? (await this.createPage(section, range));
    const page = cachedPages.get(range.start) ?? newPage;
    cachedPages.delete(range.start);
    cachedPages.set(range.start, page);
    if (cachedPages.size > CACHED_PAGE_COUNT) {
      const [oldestStart] = cachedPages.keys();
      cachedPages.delete(oldestStart);
    }
    return page;
  }

  private async createPage(section: SectionPages, range: TextRange): Promise<Page> {
    const lines: Line[] = [];
    await section.reader.visitLines(range.start, 1, line => {
      lines.push(line);
      return getNextLineStart(line) < range.end;
    });
    // Cutting backward leaves the remainder on a section's first page. Set to the left, it reads
    // as a chapter opening and joins the page that follows.
    const isRemainder =
      range.start === section.start &&
      range.end <= this.anchorOffset &&
      this.anchorOffset < section.end;
    return layoutPage({ range, lines, geometry: this.geometry, isRemainder });
  }
}
