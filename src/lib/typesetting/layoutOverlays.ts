import { isLatinLabel, measureLabel, splitGraphemes } from './labels';
import { LineGap, type LabelRequest } from './LineGap';
import { floorToPixel, getRubySize, LENGTH_TOLERANCE } from './lengths';
import { getBoundingRect, selectCells } from './rects';
import type { FontFace, OverlayText, Page, PageLine, TextRun } from './types';

const OVERLAY_FACE: FontFace = { typeface: 'gothic', isBold: false };

const READING_LIMITS = { overhang: 0.5, gap: 0 };
const GLOSS_LIMITS = { overhang: 4, gap: 0.3 };

/** In em: the size of a reading between columns that are too close for ruby. */
const MIN_READING_SIZE = 0.32;

/** A reading may shrink to this share of its size; one that still does not fit is left out. */
const MIN_READING_SHRINK = 0.6;

/** In em of the gloss: a shorter prefix is not recognizable. */
const MIN_SHORTENED_GLOSS_LENGTH = 2.5;

const ELLIPSIS = '…';

function getLength(text: string, size: number): number {
  return measureLabel(text, OVERLAY_FACE) * size;
}

function addReading(lineGap: LineGap, request: LabelRequest): void {
  const { fontSize, pixelRatio } = lineGap.geometry;
  const size = Math.min(
    getRubySize(fontSize, pixelRatio),
    floorToPixel(Math.max(lineGap.width, fontSize * MIN_READING_SIZE), pixelRatio),
  );
  const length = getLength(request.text, size);
  const strip = lineGap.findStrip(request, { width: size, length }, READING_LIMITS);
  if (strip && strip.height >= length * MIN_READING_SHRINK) {
    const area = lineGap.reserveArea(strip, request.base, Math.max(length, request.base.height));
    const style = { role: 'addedReading', face: OVERLAY_FACE, fontSize: size } as const;
    lineGap.builder.addLabel(request.text, { ...area, isSpread: true }, style);
  }
}

/** Drops whole words from an English gloss if it can, and otherwise characters. */
function shortenGloss(text: string, maxLength: number): string | undefined {
  const listPrefixes = (parts: string[]) =>
    parts.map((_, index) => parts.slice(0, parts.length - index).join('') + ELLIPSIS).slice(1);
  const words = isLatinLabel(text) ? text.split(/(?=[,;]? )/) : [];
  return [text, ...listPrefixes(words), ...listPrefixes(splitGraphemes(text))].find(candidate => {
    const length = measureLabel(candidate, OVERLAY_FACE);
    return length <= maxLength && (candidate === text || length > MIN_SHORTENED_GLOSS_LENGTH);
  });
}

function addGloss(lineGap: LineGap, request: LabelRequest): void {
  const size = getRubySize(lineGap.geometry.fontSize, lineGap.geometry.pixelRatio);
  const length = getLength(request.text, size);
  const strip = lineGap.findStrip(request, { width: size, length }, GLOSS_LIMITS);
  const text = strip && shortenGloss(request.text, strip.height / size);
  if (text && size <= lineGap.width + LENGTH_TOLERANCE) {
    const area = lineGap.reserveArea(strip, request.base, getLength(text, size));
    const style = { role: 'gloss', face: OVERLAY_FACE, fontSize: size } as const;
    lineGap.builder.addLabel(text, { ...area, isSpread: false }, style);
  }
}

/** A reading is divided between the columns of its word in proportion. */
function getReadingPart({ start, end, text }: OverlayText, line: PageLine): string {
  const getIndex = (offset: number) =>
    Math.max(0, Math.round((text.length * (offset - start)) / (end - start)));
  return text.slice(getIndex(line.start), getIndex(line.end));
}

/** A gloss goes beside the column that has the middle of its word. */
function getGlossPart({ start, end, text }: OverlayText, line: PageLine): string {
  const middle = (start + end - 1) / 2;
  return line.start <= middle && middle < line.end ? text : '';
}

function createRequests(
  { line, geometry }: LineGap,
  overlays: OverlayText[],
  getPart: typeof getGlossPart,
): LabelRequest[] {
  // The two rows of an inline note have no line gap of their own.
  const noteSize = getRubySize(geometry.fontSize, geometry.pixelRatio);
  const lineCells = line.cells.filter(cell => cell.width > noteSize);
  const labels = overlays
    .map(overlay => ({ text: getPart(overlay, line), cells: selectCells(lineCells, overlay) }))
    .filter(({ text, cells }) => text !== '' && cells.length > 0)
    .map(({ text, cells }) => ({ text, base: getBoundingRect(cells) }));
  return labels.map((label, index) => ({
    ...label,
    laterBases: labels.slice(index + 1).map(({ base }) => base),
  }));
}

/** Sets readings, then glosses, in the room that a laid-out page leaves beside its columns. */
export function layoutOverlays(
  page: Page,
  { readings, glosses }: { readings: OverlayText[]; glosses: OverlayText[] },
): TextRun[] {
  return page.lines.flatMap(line => {
    const lineGap = new LineGap(line, page.geometry);
    createRequests(lineGap, readings, getReadingPart).forEach(request =>
      addReading(lineGap, request),
    );
    createRequests(lineGap, glosses, getGlossPart).forEach(request => addGloss(lineGap, request));
    return lineGap.builder.runs;
  });
}
