import { RunBuilder } from './draw/RunBuilder';
import { isLatinLabel, measureLabel, splitGraphemes } from './labels';
import { floorToPixel, getRubySize, LENGTH_TOLERANCE } from './lengths';
import { getBoundingRect, selectCells } from './rects';
import type { FontFace, OverlayText, Page, PageGeometry, PageLine, Rect, TextRun } from './types';

const OVERLAY_FACE: FontFace = { typeface: 'gothic', isBold: false };

/** In em of the base text: how far a label may reach past its word, and its gap to other labels. */
const READING_LIMITS = { overhang: 0.5, gap: 0 };
const GLOSS_LIMITS = { overhang: 4, gap: 0.3 };

/** In em: the size of a reading between columns that are too close for ruby. */
const MIN_READING_SIZE = 0.32;

/** A reading may shrink to this share of its size; one that still does not fit is left out. */
const MIN_READING_SHRINK = 0.6;

/** In em of the gloss: anything shorter says nothing. */
const MIN_SHORTENED_GLOSS_LENGTH = 2.5;

const ELLIPSIS = '…';

/** The gap to the right of one column. */
interface Lane {
  line: PageLine;
  geometry: PageGeometry;
  builder: RunBuilder;
  occupiedRects: Rect[];
}

interface LabelRequest {
  text: string;
  base: Rect;
  /** The words of the other labels, which keep the room beside them. */
  otherBases: Rect[];
}

function getBottom({ y, height }: Rect): number {
  return y + height;
}

/** Returns the free strips beside the base, from the text outwards. */
function listFreeStrips(
  lane: Lane,
  request: LabelRequest,
  width: number,
  limits: typeof GLOSS_LIMITS,
): Rect[] {
  const { base, otherBases } = request;
  const { fontSize, blockTop, lineLength } = lane.geometry;
  const middle = base.y + base.height / 2;
  const innerLeft = Math.min(
    base.x + base.width,
    (base.x + base.width + lane.line.laneRight - width) / 2,
  );
  const outerLefts = lane.occupiedRects
    .filter(rect => rect.y < getBottom(base) && getBottom(rect) > base.y)
    .map(rect => rect.x + rect.width)
    .filter(left => left + width <= lane.line.laneRight + LENGTH_TOLERANCE);
  return [innerLeft, ...outerLefts.sort((left, right) => left - right)].flatMap(x => {
    const obstacles = lane.occupiedRects.filter(
      rect => rect.x < x + width - LENGTH_TOLERANCE && rect.x + rect.width > x + LENGTH_TOLERANCE,
    );
    let top = Math.max(blockTop, base.y - limits.overhang * fontSize);
    let bottom = Math.min(blockTop + lineLength, getBottom(base) + limits.overhang * fontSize);
    for (const rect of [...obstacles, ...otherBases]) {
      if (rect.y + rect.height / 2 < middle) {
        top = Math.max(top, getBottom(rect) + limits.gap * fontSize);
      } else {
        bottom = Math.min(bottom, rect.y - limits.gap * fontSize);
      }
    }
    return top < middle && middle < bottom ? [{ x, y: top, width, height: bottom - top }] : [];
  });
}

/** Returns the innermost strip that holds length, or else the longest. */
function chooseStrip(strips: Rect[], length: number): Rect | undefined {
  return (
    strips.find(({ height }) => height >= length) ??
    [...strips].sort((left, right) => right.height - left.height)[0]
  );
}

/** Centres a label on its base as far as the strip allows, and marks its area as occupied. */
function addLabel(
  lane: Lane,
  { text, base }: LabelRequest,
  strip: Rect,
  role: 'gloss' | 'addedReading',
) {
  const isSpread = role === 'addedReading';
  const labelLength = measureLabel(text, OVERLAY_FACE) * strip.width;
  const length = Math.min(strip.height, Math.max(labelLength, isSpread ? base.height : 0));
  const centredTop = base.y + (base.height - length) / 2;
  const top = Math.max(strip.y, Math.min(centredTop, getBottom(strip) - length));
  const area = { x: strip.x + strip.width / 2, top, length, isSpread };
  lane.builder.addLabel(text, area, { role, face: OVERLAY_FACE, fontSize: strip.width });
  lane.occupiedRects.push({ ...strip, y: top, height: length });
}

function addReading(lane: Lane, request: LabelRequest): void {
  const { fontSize, pixelRatio } = lane.geometry;
  const laneWidth = lane.line.laneRight - request.base.x - request.base.width;
  const size = Math.min(
    getRubySize(fontSize, pixelRatio),
    floorToPixel(Math.max(laneWidth, fontSize * MIN_READING_SIZE), pixelRatio),
  );
  const length = measureLabel(request.text, OVERLAY_FACE) * size;
  const strip = chooseStrip(listFreeStrips(lane, request, size, READING_LIMITS), length);
  if (strip && strip.height >= length * MIN_READING_SHRINK) {
    addLabel(lane, request, strip, 'addedReading');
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

function addGloss(lane: Lane, request: LabelRequest): void {
  const size = getRubySize(lane.geometry.fontSize, lane.geometry.pixelRatio);
  const length = measureLabel(request.text, OVERLAY_FACE) * size;
  const strip = chooseStrip(listFreeStrips(lane, request, size, GLOSS_LIMITS), length);
  const text = strip && shortenGloss(request.text, strip.height / size);
  if (text) {
    addLabel(lane, { ...request, text }, strip, 'gloss');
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

function createRequests(line: PageLine, overlays: OverlayText[], getPart: typeof getGlossPart) {
  const labels = overlays
    .map(overlay => ({ text: getPart(overlay, line), cells: selectCells(line.cells, overlay) }))
    .filter(({ text, cells }) => text !== '' && cells.length > 0)
    .map(({ text, cells }) => ({ text, base: getBoundingRect(cells) }));
  return labels.map((label, index): LabelRequest => ({
    ...label,
    otherBases: labels.slice(index + 1).map(({ base }) => base),
  }));
}

/** Sets readings, then glosses, in the room that a laid-out page leaves beside its columns. */
export function layoutOverlays(
  page: Page,
  { readings, glosses }: { readings: OverlayText[]; glosses: OverlayText[] },
): TextRun[] {
  const { geometry } = page;
  return page.lines.flatMap(line => {
    const builder = new RunBuilder(geometry.pixelRatio);
    const lane = { line, geometry, builder, occupiedRects: [...line.laneRects] };
    createRequests(line, readings, getReadingPart).forEach(request => addReading(lane, request));
    createRequests(line, glosses, getGlossPart).forEach(request => addGloss(lane, request));
    return builder.runs;
  });
}
