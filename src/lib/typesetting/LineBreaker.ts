import { FIGURE_PLACEHOLDER } from '../document/documentText';
import type { Paragraph, TextRange } from '../document/types';
import { LENGTH_TOLERANCE } from './lengths';
import { findLineEnd, getNaturalLength } from './lineFitting';
import { measureLineWidth, type LineWidth } from './lineWidth';
import type { MeasuredParagraph } from './measure/MeasuredParagraph';
import { measureParagraph } from './measure/measureParagraph';
import { clampLeadingSpaces, getFrame, type ParagraphFrame } from './paragraphFrame';
import type { TextMetrics } from './types';

export interface Line extends TextRange, LineWidth {
  measured: MeasuredParagraph;
  /** start and end as indexes into the paragraph. */
  indexes: TextRange;
  /** The limits of the text along the column, from the top of the block. */
  top: number;
  bottom: number;
  isJustified: boolean;
  /** The index from which the text is aligned to the bottom. */
  bottomAlignedIndex: number | null;
  /** The characters before this index straddle this line and the next. */
  cutInEnd: number;
  isBlank: boolean;
  role: 'text' | 'heading' | 'figure' | 'caption';
}

function getLineTop(
  { firstLineTop, wrappedLineTop, cutIn }: ParagraphFrame,
  lineIndex: number,
): number {
  if (lineIndex === 1 && cutIn) {
    return firstLineTop + cutIn.length;
  }
  return lineIndex === 0 ? firstLineTop : wrappedLineTop;
}

type LineSpan = Pick<Line, 'indexes' | 'top' | 'bottom' | 'isJustified' | 'bottomAlignedIndex'>;

function findLineSpan(
  measured: MeasuredParagraph,
  frame: ParagraphFrame,
  previousLines: Line[],
): LineSpan {
  const { alignment } = frame;
  const textLength = measured.text.length;
  const start = previousLines[previousLines.length - 1]?.indexes.end ?? 0;
  const top = getLineTop(frame, previousLines.length);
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

function getRole({ text, annotations }: Paragraph): Line['role'] {
  if (text.trim() === FIGURE_PLACEHOLDER) {
    return 'figure';
  }
  if (annotations.some(item => item.kind === 'heading' && item.placement === 'block')) {
    return 'heading';
  }
  return annotations.some(({ kind }) => kind === 'caption') ? 'caption' : 'text';
}

function isBlankParagraph({ text, style, annotations }: Paragraph): boolean {
  return (
    text.trim() === '' &&
    !style?.boxPosition &&
    !annotations.some(({ kind }) => kind === 'editorialNote')
  );
}

/** The last line of a paragraph is followed by a line feed. */
export function getNextLineStart({ end, indexes, measured }: Line): number {
  return indexes.end === measured.text.length ? end + 1 : end;
}

/** Breaks one paragraph into lines on demand, independently of all other paragraphs. */
export class LineBreaker {
  /** The lines found so far. An empty paragraph has one. */
  readonly lines: Line[] = [];
  private readonly measured: MeasuredParagraph;
  private readonly frame: ParagraphFrame;
  private readonly role: Line['role'];
  private readonly isBlank: boolean;

  constructor(paragraph: Paragraph, metrics: TextMetrics) {
    this.measured = measureParagraph(paragraph, metrics);
    clampLeadingSpaces(this.measured);
    this.frame = getFrame(this.measured);
    this.role = getRole(paragraph);
    this.isBlank = isBlankParagraph(paragraph);
  }

  /** Appends the next line to lines; returns false if the paragraph has no more. */
  addLine(): boolean {
    const { measured, frame, lines } = this;
    const { paragraph, text } = measured;
    if (lines[lines.length - 1]?.indexes.end === text.length) {
      return false;
    }
    const span = findLineSpan(measured, frame, lines);
    const cutIn = lines.length === 0 && span.indexes.end < text.length ? frame.cutIn : null;
    lines.push({
      start: paragraph.start + span.indexes.start,
      end: paragraph.start + span.indexes.end,
      measured,
      cutInEnd: cutIn?.end ?? 0,
      isBlank: this.isBlank,
      role: cutIn ? 'heading' : this.role,
      ...span,
      ...measureLineWidth(measured, span.indexes),
    });
    return true;
  }
}

export function breakLines(paragraph: Paragraph, metrics: TextMetrics): Line[] {
  const breaker = new LineBreaker(paragraph, metrics);
  let hasMoreLines = true;
  while (hasMoreLines) {
    hasMoreLines = breaker.addLine();
  }
  return breaker.lines;
}
