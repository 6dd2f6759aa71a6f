import { findFloorIndex } from '../collections/findFloorIndex';
import { LruCache } from '../collections/LruCache';
import { clampOffset } from '../document/readWork';
import type { Paragraph, StoredWork, TextRange } from '../document/types';
import { getNextLineStart, type Line, type LineBreaker } from './LineBreaker';
import { layoutPage } from './layoutPage';
import { LineReader } from './LineReader';
import { addBoundary, createSections, hasPageAt, type Section } from './sections';
import type { Page, PageGeometry } from './types';

const CACHED_PAGE_COUNT = 12;

/** The count passes each paragraph once, and keeping more would lengthen garbage collections. */
const COUNT_CACHED_PARAGRAPH_COUNT = 4;

/** Well below the limit of 8 ms, because a slice ends only after the step that reaches it. */
const COUNT_SLICE_DURATION_MS = 3;

/** The user waits for a jump, so it takes longer slices than the count. */
const JUMP_SLICE_DURATION_MS = 48;

interface PaginatorInput {
  work: StoredWork;
  geometry: PageGeometry;
  anchorOffset: number;
}

export function getPageNumber(pageStarts: number[], offset: number): number {
  return findFloorIndex(pageStarts, offset, start => start) + 1;
}

/**
 * Divides a work into pages. The section that holds anchorOffset is paginated in both directions
 * from it, so opening costs the same anywhere; the others are paginated from their start. The
 * result does not depend on the order in which pages are requested.
 */
export class Paginator {
  private readonly work: StoredWork;
  private readonly geometry: PageGeometry;
  private readonly anchorOffset: number;
  private readonly sections: Section[];
  /** Weak, so that lines are released when the work drops a chunk from its own cache. */
  private readonly breakers = new WeakMap<Paragraph, LineBreaker>();
  /** By start offset. */
  private readonly cachedPages = new LruCache<number, Page>(CACHED_PAGE_COUNT);

  constructor({ work, geometry, anchorOffset }: PaginatorInput) {
    this.work = work;
    this.geometry = geometry;
    this.anchorOffset = clampOffset(work.index, anchorOffset);
    this.sections = createSections(work.index);
  }

  async getPageAt(requestedOffset: number): Promise<Page> {
    const offset = clampOffset(this.work.index, requestedOffset);
    const section = this.sections[findFloorIndex(this.sections, offset, ({ start }) => start)];
    const reader = new LineReader({
      work: this.work,
      metrics: this.geometry,
      breakers: this.breakers,
      sliceDurationMs: JUMP_SLICE_DURATION_MS,
    });
    while (!hasPageAt(section, offset)) {
      await addBoundary({ reader, section, offset, anchorOffset: this.anchorOffset });
    }
    const pageIndex = findFloorIndex(section.boundaries, offset, boundary => boundary);
    const [start, end] = section.boundaries.slice(pageIndex, pageIndex + 2);
    return this.getPage(reader, section, { start, end });
  }

  async getNextPage(page: Page): Promise<Page | null> {
    return page.end > this.work.index.textEnd ? null : this.getPageAt(page.end);
  }

  async getPreviousPage(page: Page): Promise<Page | null> {
    return page.start === 0 ? null : this.getPageAt(page.start - 1);
  }

  /** Returns the start offset of every page, or null if signal aborts. */
  async countPages(signal?: AbortSignal): Promise<number[] | null> {
    const reader = new LineReader({
      work: this.work,
      metrics: this.geometry,
      breakers: new LruCache(COUNT_CACHED_PARAGRAPH_COUNT),
      sliceDurationMs: COUNT_SLICE_DURATION_MS,
    });
    for (const section of this.sections) {
      for (const offset of [section.start, section.end - 1]) {
        while (!signal?.aborted && !hasPageAt(section, offset)) {
          await addBoundary({ reader, section, offset, anchorOffset: this.anchorOffset });
        }
      }
    }
    return signal?.aborted
      ? null
      : this.sections.flatMap(({ boundaries }) => boundaries.slice(0, -1));
  }

  private async getPage(reader: LineReader, section: Section, range: TextRange): Promise<Page> {
    const { cachedPages } = this;
    const newPage = cachedPages.get(range.start) ?? (await this.createPage(reader, section, range));
    const page = cachedPages.get(range.start) ?? newPage;
    cachedPages.set(range.start, page);
    return page;
  }

  private async createPage(reader: LineReader, section: Section, range: TextRange): Promise<Page> {
    const lines: Line[] = [];
    await reader.visitLines(range.start, 1, line => {
      lines.push(line);
      return getNextLineStart(line) < range.end;
    });
    // Paginating backward leaves the remainder on a section's first page. Set to the left, it reads
    // as a chapter opening and joins the page that follows.
    const isRemainder =
      range.start === section.start &&
      range.end <= this.anchorOffset &&
      this.anchorOffset < section.end;
    return layoutPage({ range, lines, geometry: this.geometry, isRemainder });
  }
}
