import { getMedianByArea, getPitch, type OcrBox } from './ocrBoxes';

/** In characters. Shorter runs above a gap are the first halves of lines of verse. */
const MIN_TIER_HEIGHT = 12;
const MIN_TIER_GAP = 0.5;
const MAX_TIER_GAP = 4;
/** A full line ends within this many characters of its tier's bottom. */
const MAX_LINE_END_DISTANCE = 1;
const MIN_FULL_LINE_COUNT = 5;
/** A title or a running head can stand beside both tiers. */
const MAX_CROSSING_BOX_COUNT = 1;
/** In characters, between the centres of the innermost lines of two pages. */
const MIN_GUTTER_WIDTH = 3;
/** Fewer boxes beyond a gap are a running head and a page number, not a page. */
const MIN_PAGE_BOX_COUNT = 3;

function partitionBoxes(boxes: OcrBox[], isFirst: (box: OcrBox) => boolean): OcrBox[][] {
  return [boxes.filter(isFirst), boxes.filter(box => !isFirst(box))];
}

function getHeight(boxes: OcrBox[]): number {
  return Math.max(...boxes.map(box => box.bottom)) - Math.min(...boxes.map(box => box.top));
}

/** Splits a spread at its widest gap between lines. The right page comes first. */
function splitPages(boxes: OcrBox[], pitch: number): OcrBox[][] {
  const centers = boxes.map(box => box.centerX).sort((left, right) => left - right);
  let gutter = { width: 0, left: 0 };
  for (let index = MIN_PAGE_BOX_COUNT; index <= centers.length - MIN_PAGE_BOX_COUNT; index += 1) {
    const width = centers[index] - centers[index - 1];
    if (width > gutter.width) {
      gutter = { width, left: centers[index - 1] };
    }
  }
  if (gutter.width >= pitch * MIN_GUTTER_WIDTH) {
    return partitionBoxes(boxes, box => box.centerX > gutter.left);
  }
  // A tight binding hides the gutter, but one page is never wider than it is high.
  const textWidth = centers[centers.length - 1] - centers[0];
  return textWidth > getHeight(boxes)
    ? partitionBoxes(boxes, box => box.centerX > centers[0] + textWidth / 2)
    : [boxes];
}

/** True if full lines end at y, and lines of a similar length start after a gap below it. */
function isUpperTierBottom(y: number, boxes: OcrBox[], pitch: number): boolean {
  const gapEnd = y + pitch * MIN_TIER_GAP;
  const crossingBoxes = boxes.filter(({ top, bottom }) => top < gapEnd && bottom > y);
  if (crossingBoxes.length > MAX_CROSSING_BOX_COUNT) {
    return false;
  }
  const upperBoxes = boxes.filter(box => box.bottom <= y);
  const lowerBoxes = boxes.filter(box => box.top >= gapEnd);
  const fullLines = upperBoxes.filter(box => y - box.bottom <= pitch * MAX_LINE_END_DISTANCE);
  const upperHeight = getHeight(upperBoxes);
  const lowerTop = Math.min(...lowerBoxes.map(box => box.top));
  return (
    fullLines.length >= MIN_FULL_LINE_COUNT &&
    upperHeight >= pitch * MIN_TIER_HEIGHT &&
    lowerTop - y <= pitch * MAX_TIER_GAP &&
    getHeight(lowerBoxes) >= upperHeight / 2
  );
}

function splitPage(boxes: OcrBox[], pitch: number): OcrBox[][] {
  const boundary = boxes
    .map(box => box.bottom)
    .sort((left, right) => right - left)
    .find(y => isUpperTierBottom(y, boxes, pitch));
  return boundary === undefined ? [boxes] : partitionBoxes(boxes, box => box.top < boundary);
}

/** Returns the boxes of each tier in reading order, or of the whole frame if it has one tier. */
export function splitTiers(boxes: OcrBox[]): OcrBox[][] {
  const pitch = getMedianByArea(boxes, getPitch);
  const pages = splitPages(boxes, pitch);
  const tiers = pages.flatMap(pageBoxes => splitPage(pageBoxes, pitch));
  return tiers.length > pages.length ? tiers : [boxes];
}
