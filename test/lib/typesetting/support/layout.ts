import { getPhoneGeometry } from '../../../../scripts/shared/phoneGeometry';
import { parseMarkup } from '../../../../src/lib/aozora/parseWork';
import { createMemoryWork } from '../../../../src/lib/document/memoryWork';
import { breakLines } from '../../../../src/lib/typesetting/LineBreaker';
import { Paginator } from '../../../../src/lib/typesetting/Paginator';
import { getBottom } from '../../../../src/lib/typesetting/rects';
import type { TypeSettings } from '../../../../src/lib/typesetting/settings';
import type { Page, PageGeometry, Rect, TextRun } from '../../../../src/lib/typesetting/types';

export const FONT_SIZE = 20;

/** A page without character spacing, so that every length is a simple multiple of FONT_SIZE. */
export function createGeometry(rowCount = 20, settings: Partial<TypeSettings> = {}): PageGeometry {
  const geometry = getPhoneGeometry({ size: FONT_SIZE, charSpacing: 0, ...settings });
  return { ...geometry, lineLength: rowCount * geometry.characterPitch };
}

export function createPaginator(markup: string, geometry = createGeometry(), anchorOffset = 0) {
  return new Paginator({ work: createMemoryWork(parseMarkup(markup)), geometry, anchorOffset });
}

export function layoutFirstPage(markup: string, geometry = createGeometry()): Promise<Page> {
  return createPaginator(markup, geometry).getPageAt(0);
}

export async function listPages(paginator: Paginator): Promise<Page[]> {
  const pages: Page[] = [];
  let page: Page | null = await paginator.getPageAt(0);
  for (; page; page = await paginator.getNextPage(page)) {
    pages.push(page);
  }
  return pages;
}

export function getLineTexts(markup: string, rowCount: number): string[] {
  return parseMarkup(markup).paragraphs.flatMap(paragraph =>
    breakLines(paragraph, createGeometry(rowCount)).map(({ indexes }) =>
      paragraph.text.slice(indexes.start, indexes.end),
    ),
  );
}

interface GlyphBox extends Rect {
  text: string;
  run: TextRun;
}

/** Returns the em box of each stacked glyph, and the box of each single-row run. */
export function listGlyphBoxes(runs: TextRun[]): GlyphBox[] {
  return runs.flatMap(run =>
    run.rows.flatMap((text, row) => {
      const isSideways = run.orientation === 'rotated' && text.length > 1;
      const height = isSideways ? run.rowPitch : Math.min(run.fontSize, run.rowPitch);
      const y = run.y + (row + 0.5) * run.rowPitch - height / 2;
      const box = { text, run, x: run.x - run.fontSize / 2, y, width: run.fontSize, height };
      return text === '' ? [] : [box];
    }),
  );
}

export function findGlyph(page: Pick<Page, 'runs'>, text: string): GlyphBox {
  const box = listGlyphBoxes(page.runs).find(candidate => candidate.text === text);
  if (!box) {
    throw new Error(`No run has the glyph "${text}"`);
  }
  return box;
}

export function getCentre({ x, y, width, height }: Rect) {
  return { x: x + width / 2, y: y + height / 2 };
}

/** In em: small kana are shifted by 0.1 em within an em box that they do not fill. */
const COLLISION_TOLERANCE = 0.13;

function isOverlapping(first: GlyphBox, second: GlyphBox): boolean {
  const tolerance = COLLISION_TOLERANCE * (first.width + second.width);
  const getOverlap = (start: 'x' | 'y', size: 'width' | 'height') =>
    Math.min(first[start] + first[size], second[start] + second[size]) -
    Math.max(first[start], second[start]);
  return getOverlap('x', 'width') > tolerance && getOverlap('y', 'height') > tolerance;
}

/** Describes each glyph beside the text that overlaps any other glyph. */
export function findCollisions(runs: TextRun[]): string[] {
  const boxes = listGlyphBoxes(runs).filter(({ text }) => text !== '．');
  return boxes
    .filter(({ run }) => run.role !== 'body')
    .flatMap(box =>
      boxes
        .filter(other => other !== box && isOverlapping(box, other))
        .map(other => `${box.text} overlaps ${other.text}`),
    );
}

/** In points: the running head and foot have at least this much blank around their text. */
const EDGE_TOLERANCE = 6;

/** Describes whatever lies outside the window or within the running head or foot. */
export function findOverflows(page: Page, runs = page.runs): string[] {
  const { width, runningHead, runningFoot } = page.geometry;
  // A bracket or a hanging 、 has ink in only half of its em box.
  const glyphRects = listGlyphBoxes(runs).map(box =>
    /[︐-︒︵-﹄〝〟．・]/.test(box.text) ? { ...box, y: getCentre(box).y, height: 0 } : box,
  );
  const isInside = (rect: Rect) =>
    rect.x >= 0 &&
    rect.x + rect.width <= width &&
    rect.y >= getBottom(runningHead) - EDGE_TOLERANCE &&
    getBottom(rect) <= runningFoot.y + EDGE_TOLERANCE;
  return [...glyphRects, ...page.rules, ...page.tapTargets.map(({ rect }) => rect)]
    .filter(rect => !isInside(rect))
    .map(rect => JSON.stringify(rect));
}
