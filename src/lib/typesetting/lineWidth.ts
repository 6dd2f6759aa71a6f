import { FIGURE_PLACEHOLDER } from '../document/documentText';
import type { TextRange } from '../document/types';
import type { MeasuredParagraph } from './measure/MeasuredParagraph';
import { BLOCK_BOX_PADDING } from './paragraphFrame';

/** In em, beside a column that has no annotation. */
const MIN_COLUMN_GAP = 0.2;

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

/** A line is one pitch wide unless its ink needs more. */
export function measureLineWidth(measured: MeasuredParagraph, indexes: TextRange): LineWidth {
  const { fontSize, linePitch, outerLaneWidth } = measured.metrics;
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
  const firstLineRightWidth = Math.min(
    rightWidth,
    Math.max(rightExtent, halfSize + outerLaneWidth),
  );
  return {
    width: leftExtent + rightWidth,
    leadingGap: rightWidth - firstLineRightWidth,
    leftExtent,
    rightExtent,
  };
}
