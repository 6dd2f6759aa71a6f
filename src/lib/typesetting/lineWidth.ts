import { FIGURE_PLACEHOLDER } from '../document/documentText';
import type { TextRange } from '../document/types';
import { LENGTH_TOLERANCE } from './lengths';
import type { MeasuredParagraph } from './measure/MeasuredParagraph';
import { BLOCK_BOX_PADDING } from './paragraphFrame';
import type { TextMetrics } from './types';

/** In em, beside a column that has no annotation. */
const MIN_COLUMN_GAP = 0.2;

/** The share of a page's columns that consecutive blank lines may take. */
const MAX_BLANK_RATIO = 0.4;

export interface LineWidth {
  /** The share of the page's width, from the left edge of the previous line's ink. */
  width: number;
  /** The blank part of width, which the first line of a page omits. */
  leadingGap: number;
  /** From the centre line to the edge of the ink. */
  leftExtent: number;
  rightExtent: number;
}

function getMaximum(values: number[], { start, end }: TextRange, minimum: number): number {
  return Math.max(minimum, ...values.slice(start, end));
}

export function getBoxEnds({ paragraph }: MeasuredParagraph, { start, end }: TextRange) {
  const position = paragraph.style?.boxPosition;
  return {
    opensBox: start === 0 && (position === 'first' || position === 'only'),
    closesBox: end === paragraph.text.length && (position === 'last' || position === 'only'),
  };
}

/** Wider lines may reach into the left margin as far as ruby does into the right one. */
export function getMaxPageWidth({ blockWidth, outerGapWidth }: TextMetrics): number {
  return blockWidth + outerGapWidth + LENGTH_TOLERANCE;
}

/** Further blank lines in a row take no room, so that a title and its text share a narrow page. */
export function getMaxBlankLineCount({ blockWidth, linePitch }: TextMetrics): number {
  return Math.max(1, Math.floor(Math.ceil(blockWidth / linePitch) * MAX_BLANK_RATIO));
}

/** A line is one pitch wide unless its ink needs more. */
export function measureLineWidth(measured: MeasuredParagraph, indexes: TextRange): LineWidth {
  const { fontSize, linePitch, outerGapWidth } = measured.metrics;
  const { opensBox, closesBox } = getBoxEnds(measured, indexes);
  const padding = fontSize * BLOCK_BOX_PADDING;
  const halfSize = getMaximum(measured.sizes, indexes, fontSize) / 2;
  const rightExtent =
    getMaximum(measured.extents.right, indexes, halfSize) + (opensBox ? padding : 0);
  const leftExtent =
    getMaximum(measured.extents.left, indexes, halfSize) + (closesBox ? padding : 0);
  const isObject =
    opensBox || measured.text.slice(indexes.start, indexes.end).includes(FIGURE_PLACEHOLDER);
  const rightWidth = Math.max(
    linePitch - halfSize,
    halfSize + fontSize * MIN_COLUMN_GAP,
    rightExtent + (isObject ? padding : 0),
  );
  const firstLineRightWidth = Math.min(rightWidth, Math.max(rightExtent, halfSize + outerGapWidth));
  return {
    width: leftExtent + rightWidth,
    leadingGap: rightWidth - firstLineRightWidth,
    leftExtent,
    rightExtent,
  };
}
