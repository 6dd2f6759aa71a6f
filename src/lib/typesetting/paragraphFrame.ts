// The limits of a paragraph's lines along the column, from the top of the block.
import type { AnnotationOf } from '../document/types';
import { LENGTH_TOLERANCE, sumLengths } from './lengths';
import type { MeasuredParagraph } from './measure/MeasuredParagraph';

/** The share of a column that indents may take from a paragraph of several lines. */
const MAX_INDENT_RATIO = 1 / 3;

/** In em, between a boxed block's edges and its text. */
export const BLOCK_BOX_PADDING = 0.5;

export interface ParagraphFrame {
  firstLineTop: number;
  wrappedLineTop: number;
  bottom: number;
  /** A heading that is cut into the top of the first two lines. */
  cutIn: { end: number; length: number } | null;
  /** The start index and the lower limit of bottom-aligned text. */
  alignment: { index: number; bottom: number } | null;
}

/** Shortens an indent that is typed as spaces, as getFrame does one that is annotated. */
export function clampLeadingSpaces(measured: MeasuredParagraph): void {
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

/** A heading that is long, annotated or within the text is set as a run-in heading instead. */
function findCutIn(measured: MeasuredParagraph): ParagraphFrame['cutIn'] {
  const { paragraph, metrics, sideItems } = measured;
  const heading = paragraph.annotations.find(
    item => item.kind === 'heading' && item.placement === 'cutIn' && item.start === paragraph.start,
  );
  if (!heading) {
    return null;
  }
  const { end } = measured.getIndexRange(heading);
  const length = sumLengths(measured.advances, 0, end + (measured.text[end] === '\u3000' ? 1 : 0));
  const isPlain = sideItems.every(item => item.start >= end);
  return isPlain && length <= metrics.lineLength * MAX_INDENT_RATIO ? { end, length } : null;
}

export function getFrame(measured: MeasuredParagraph): ParagraphFrame {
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
  return {
    firstLineTop,
    wrappedLineTop,
    bottom,
    cutIn: findCutIn(measured),
    alignment: alignment ?? null,
  };
}
