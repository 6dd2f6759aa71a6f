import type { TextRange } from '../document/types';
import type { Page } from '../typesetting/types';

export type TurnDirection = 'next' | 'previous';

/** The title page precedes the text, so that one number addresses every slide. */
export const TITLE_OFFSET = -1;

/** One screen of the book. The ranges of consecutive slides are adjacent. */
export type Slide = TextRange &
  ({ kind: 'title' } | { kind: 'text'; page: Page } | { kind: 'finished' });

/** The part of Paginator that navigation uses. */
export interface PageSource {
  getPageAt(offset: number): Promise<Page>;
  getNextPage(page: Page): Promise<Page | null>;
  getPreviousPage(page: Page): Promise<Page | null>;
}

export function getFinishedOffset(textEnd: number): number {
  return textEnd + 1;
}

export function getSlidePage(slide: Slide | null): Page | null {
  return slide?.kind === 'text' ? slide.page : null;
}

const TITLE_SLIDE: Slide = { kind: 'title', start: TITLE_OFFSET, end: 0 };

function createTextSlide(page: Page): Slide {
  return { kind: 'text', start: page.start, end: page.end, page };
}

/** A work's pages between its title page and its Finished page. */
export class SlideSource {
  private readonly finishedSlide: Slide;

  constructor(
    private readonly pages: PageSource,
    textEnd: number,
  ) {
    this.finishedSlide = { kind: 'finished', start: getFinishedOffset(textEnd), end: Infinity };
  }

  async getSlideAt(offset: number): Promise<Slide> {
    if (offset < 0) {
      return TITLE_SLIDE;
    }
    return offset >= this.finishedSlide.start
      ? this.finishedSlide
      : createTextSlide(await this.pages.getPageAt(offset));
  }

  /** Returns null beyond either end of the book. */
  async getNeighbor(slide: Slide, direction: TurnDirection): Promise<Slide | null> {
    const isNext = direction === 'next';
    if (slide.kind === 'title') {
      return isNext ? this.getSlideAt(0) : null;
    }
    if (slide.kind === 'finished') {
      return isNext ? null : this.getSlideAt(slide.start - 1);
    }
    const page = await (isNext
      ? this.pages.getNextPage(slide.page)
      : this.pages.getPreviousPage(slide.page));
    if (page) {
      return createTextSlide(page);
    }
    return isNext ? this.finishedSlide : TITLE_SLIDE;
  }
}
