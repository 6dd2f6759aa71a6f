import type { Annotation, AnnotationOf } from '../../document/types';
import type { TextMetrics } from '../types';
import { Flag, type MeasuredParagraph } from './MeasuredParagraph';

/** The columns that a figure leaves free for its caption. */
const CAPTION_COLUMN_COUNT = 2;

/** In pixels, for a figure whose size the source omits. */
const DEFAULT_FIGURE_SIDE = 320;

/** In pixels: an image up to this size is a character that has no code point. */
const MAX_GLYPH_IMAGE_SIDE = 32;

/** In em, between the text and a box around it. */
export const BOX_PADDING = 0.2;

export function getFigureSize(figure: AnnotationOf<'figure'>, metrics: TextMetrics) {
  const width = figure.width || DEFAULT_FIGURE_SIDE;
  const height = figure.height || DEFAULT_FIGURE_SIDE;
  const maxWidth = Math.max(
    metrics.blockWidth / 2,
    metrics.blockWidth - CAPTION_COLUMN_COUNT * metrics.linePitch,
  );
  const scale =
    Math.max(width, height) <= MAX_GLYPH_IMAGE_SIDE
      ? metrics.fontSize / Math.max(width, height)
      : Math.min(1, maxWidth / width, metrics.lineLength / height);
  return { width: width * scale, height: height * scale };
}

/** Returns the index at which the second row starts, if the source sets it and the note is short. */
export function getForcedRowBreak(
  measured: MeasuredParagraph,
  note: AnnotationOf<'inlineNote'>,
): number | null {
  const { fontSize, lineLength } = measured.metrics;
  const isShort = ((note.end - note.start) * fontSize) / 2 <= lineLength;
  return note.rowBreakOffset !== undefined && isShort
    ? note.rowBreakOffset - measured.paragraph.start
    : null;
}

/** Two characters share each row position, so a line can break only after an even number. */
function measureInlineNote(measured: MeasuredParagraph, note: AnnotationOf<'inlineNote'>): void {
  const cellStarts = measured.listCellStarts(measured.getIndexRange(note));
  const rowBreak = getForcedRowBreak(measured, note);
  const firstRowCount = cellStarts.filter(index => index < (rowBreak ?? 0)).length;
  const longerRowCount = Math.max(firstRowCount, cellStarts.length - firstRowCount);
  cellStarts.forEach((index, cellIndex) => {
    const takesLength = rowBreak === null ? cellIndex % 2 === 0 : cellIndex < longerRowCount;
    measured.advances[index] = takesLength ? measured.getPitch(measured.sizes[index]) : 0;
    if (cellIndex > 0) {
      const canBreak = takesLength && rowBreak === null;
      measured.flags[index] |= Flag.noSpaceBefore | (canBreak ? 0 : Flag.noBreakBefore);
    }
  });
}

function measureFigure(measured: MeasuredParagraph, figure: AnnotationOf<'figure'>): void {
  const index = measured.getIndexRange(figure).start;
  const { width, height } = getFigureSize(figure, measured.metrics);
  measured.advances[index] = height;
  measured.extents.right[index] = width / 2;
  measured.extents.left[index] = width / 2;
}

function measureBox(measured: MeasuredParagraph, box: Annotation): void {
  const { start, end } = measured.getIndexRange(box);
  const padding = BOX_PADDING * measured.metrics.fontSize;
  measured.padCell(measured.getCellStart(start), padding, 0);
  measured.padCell(measured.getCellStart(end - 1), 0, padding);
  for (let index = start; index < end; index++) {
    measured.extents.right[index] += padding;
    measured.extents.left[index] += padding;
  }
}

function addSpaceAfterHeading(measured: MeasuredParagraph, heading: Annotation): void {
  const { end } = measured.getIndexRange(heading);
  if (/\S/.test(measured.text.charAt(end))) {
    measured.padCell(measured.getCellStart(end - 1), 0, measured.metrics.characterPitch);
  }
}

/** Makes room for what sits in the column besides plain characters. */
export function measureInlineObjects(measured: MeasuredParagraph, annotations: Annotation[]): void {
  for (const annotation of annotations) {
    if (annotation.kind === 'inlineNote') {
      measureInlineNote(measured, annotation);
    }
  }
  for (const annotation of annotations.filter(({ start, end }) => start < end)) {
    if (annotation.kind === 'figure') {
      measureFigure(measured, annotation);
    } else if (annotation.kind === 'box') {
      measureBox(measured, annotation);
    } else if (annotation.kind === 'heading' && annotation.placement !== 'block') {
      addSpaceAfterHeading(measured, annotation);
    }
  }
}
