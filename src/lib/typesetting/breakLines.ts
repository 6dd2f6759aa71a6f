import type { AnnotationOf, Paragraph, TextRange } from '../document/types';
import { LENGTH_TOLERANCE, sumLengths } from './lengths';
import { findLineEnd, getNaturalLength } from './lineFitting';
import type { MeasuredParagraph } from './measure/MeasuredParagraph';
import { measureParagraph } from './measure/measureParagraph';
import type { TextMetrics } from './types';

/** The share of a column that indents may take from a paragraph of several lines. */
const MAX_INDENT_RATIO = 1 / 3;

/** In em, beside a column that has no annotation. */
const MIN_COLUMN_GAP = 0.2;

/** In em, between a boxed block's edges and its text. */
export const BLOCK_BOX_PADDING = 0.5;

export interface Line extends TextRange {
  measured: MeasuredParagraph;
  /** start and end as indexes into the paragraph. */
  indexes: TextRange;
  /** The limits of the text along the column, from the top of the block. */
  top: number;
  bottom: number;
  isJustified: boolean;
  /** The index from which the text is aligned to the bottom. */
  bottomAlignedIndex: number | null;
  /** The share of the page's width, from the left edge of the previous line's ink. */
  width: number;
  /** The blank part of width, which the first line of a page omits. */
  leadingGap: number;
  leftExtent: number;
  rightExtent: number;
  isBlank: boolean;
  role: 'text' | 'heading' | 'caption';
}

interface ParagraphFrame {
  firstLineTop: number;
  wrappedLineTop: number;
  bottom: number;
  /** The start index and the lower limit of bottom-aligned text. */
  alignment: { index: number; bottom: number } | null;
}

/** Shortens an indent that is typed as spaces, as getFrame does one that is annotated. */
function clampLeadingSpaces(measured: MeasuredParagraph): void {
  const { lineLength } = measured.metrics;
  const spaceCount = measured.text.search(/[^\u3000]|$/);
  const spaceLength = sumLengths(measured.advances, 0, spaceCount);
  if (spaceCount > 2 && spaceLength > lineLength * MAX_INDENT_RATIO) {
    const freeLength = lineLength - sumLengths(measured.advances, spaceCount);
    const maxLength = Math.max(freeLength, lineLength * MAX_INDENT_RATIO);
    for (let index = 0; index < spaceCount; index++) {
      measured.advances[index] *= Math.min(1, maxLength / spaceLength);
    }
  }
}

function getFrame(measured: MeasuredParagraph): ParagraphFrame {
  const { style = {}, annotations } = measured.paragraph;
  const { characterPitch, lineLength } = measured.metrics;
  const padding = style.boxPosition ? characterPitch * BLOCK_BOX_PADDING : 0;
  const clampIndent = (characterCount = 0) => {
    if (characterCount === 0) {
      return 0;
    }
    const freeLength = lineLength - 2 * padding - sumLengths(measured.advances);
    const maxLength = Math.max(freeLength, lineLength * MAX_INDENT_RATIO) + LENGTH_TOLERANCE;
    return Math.min(characterCount, Math.floor(maxLength / characterPitch)) * characterPitch;
  };
  const firstLineTop = padding + clampIndent(style.firstLineIndent);
  const wrappedLineTop = padding + clampIndent(style.wrappedLineIndent);
  const bottom = Math.min(
    lineLength - padding,
    Math.max(firstLineTop, wrappedLineTop) + (style.maxLineLength || Infinity) * characterPitch,
  );
  const aligned = annotations.find(
    (annotation): annotation is AnnotationOf<'alignBottom'> => annotation.kind === 'alignBottom',
  );
  const alignment = aligned && {
    index: measured.getCellStart(measured.getIndexRange(aligned).start),
    bottom: Math.max(bottom - clampIndent(aligned.inset), firstLineTop, wrappedLineTop),
  };
  return { firstLineTop, wrappedLineTop, bottom, alignment: alignment ?? null };
}

type LineSpan = Pick<Line, 'indexes' | 'top' | 'bottom' | 'isJustified' | 'bottomAlignedIndex'>;

function findLineSpan(measured: MeasuredParagraph, frame: ParagraphFrame, start: number): LineSpan {
  const { alignment } = frame;
  const textLength = measured.text.length;
  const top = start === 0 ? frame.firstLineTop : frame.wrappedLineTop;
  const createSpan = (end: number, bottom: number, bottomAlignedIndex: number | null) => ({
    indexes: { start, end },
    top,
    bottom,
    isJustified: end < textLength && end !== alignment?.index,
    bottomAlignedIndex,
  });
  if (textLength === 0) {
    return createSpan(0, frame.bottom, null);
  }
  if (alignment && start >= alignment.index) {
    return createSpan(
      findLineEnd(measured, start, alignment.bottom - top),
      alignment.bottom,
      start,
    );
  }
  const end = findLineEnd(measured, start, frame.bottom - top);
  if (!alignment || end <= alignment.index) {
    return createSpan(end, frame.bottom, null);
  }
  const lengthWithGap =
    getNaturalLength(measured, { start, end: textLength }) + measured.metrics.characterPitch;
  return top + lengthWithGap <= alignment.bottom + LENGTH_TOLERANCE
    ? createSpan(textLength, alignment.bottom, alignment.index)
    : createSpan(alignment.index, frame.bottom, null);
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
function measureWidth(measured: MeasuredParagraph, indexes: TextRange) {
  const { fontSize, linePitch, outerLaneWidth } = measured.metrics;
  const { opensBox, closesBox } = getBoxEnds(measured, indexes);
  const padding = fontSize * BLOCK_BOX_PADDING;
  const halfSize = getMaximum(measured.sizes, indexes, fontSize) / 2;
  const rightExtent =
    getMaximum(measured.extents.right, indexes, halfSize) + (opensBox ? padding : 0);
  const leftExtent =
    getMaximum(measured.extents.left, indexes, halfSize) + (closesBox ? padding : 0);
  const isObject = opensBox || measured.text.slice(indexes.start, indexes.end).includes('\ufffc');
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

function getRole({ annotations }: Paragraph): Line['role'] {
  if (annotations.some(item => item.kind === 'heading' && item.placement === 'block')) {
    return 'heading';
  }
  return annotations.some(({ kind }) => kind === 'caption') ? 'caption' : 'text';
}

/** The last line of a paragraph is followed by a line feed. */
export function getNextLineStart({ end, indexes, measured }: Line): number {
  return indexes.end === measured.text.length ? end + 1 : end;
}

/** Breaks one paragraph, independently of all others. An empty paragraph has one line. */
export function breakLines(paragraph: Paragraph, metrics: TextMetrics): Line[] {
  const measured = measureParagraph(paragraph, metrics);
  clampLeadingSpaces(measured);
  const frame = getFrame(measured);
  const role = getRole(paragraph);
  const isBlank = paragraph.text.trim() === '' && !paragraph.style?.boxPosition;
  const lines: Line[] = [];
  let start = 0;
  do {
    const { indexes, top, bottom, isJustified, bottomAlignedIndex } = findLineSpan(
      measured,
      frame,
      start,
    );
    const { width, leadingGap, leftExtent, rightExtent } = measureWidth(measured, indexes);
    lines.push({
      start: paragraph.start + start,
      end: paragraph.start + indexes.end,
      measured,
      indexes,
      top,
      bottom,
      isJustified,
      bottomAlignedIndex,
      width,
      leadingGap,
      leftExtent,
      rightExtent,
      isBlank,
      role,
    });
    start = indexes.end;
  } while (start < paragraph.text.length);
  return lines;
}
