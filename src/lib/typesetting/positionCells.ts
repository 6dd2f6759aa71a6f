import type { Annotation } from '../document/types';
import type { Line } from './LineBreaker';
import { LENGTH_TOLERANCE } from './lengths';
import {
  getCompressibleBlanks,
  getCompressibleLength,
  getEndAllowance,
  getNaturalLength,
  getStartTrim,
} from './lineFitting';
import { Flag } from './measure/MeasuredParagraph';
import { getForcedRowBreak } from './measure/measureInlineObjects';
import { selectCells } from './rects';
import type { Cell, Point } from './types';

/** In em. A line that would need more between its characters stays short. */
const MAX_EXPANSION = 0.3;

const NO_BLANKS = { before: 0, after: 0 };

export interface PositionedCell extends Cell {
  /** Into the paragraph. */
  index: number;
  glyphTop: number;
  /** The space that justification added at the bottom of the cell. */
  expansion: number;
}

function getCompressionRatio(line: Line, excess: number): number {
  const { measured, indexes } = line;
  const remainingExcess = excess > 0 ? excess - getEndAllowance(measured, indexes) : 0;
  return remainingExcess > LENGTH_TOLERANCE
    ? Math.min(1, remainingExcess / getCompressibleLength(measured, indexes))
    : 0;
}

/**
 * Returns the space to add after each cell. It is spread in whole device pixels, the larger steps
 * first, so that a justified column is still only two runs of constant pitch.
 */
function distributeSlack(line: Line, cellStarts: number[], slack: number): number[] {
  const { measured } = line;
  const { fontSize, pixelRatio } = measured.metrics;
  const expansions = cellStarts.map(() => 0);
  const gapCellIndexes = [...cellStarts.keys()].filter(
    cellIndex =>
      cellIndex + 1 < cellStarts.length &&
      !measured.hasFlag(cellStarts[cellIndex + 1], Flag.noSpaceBefore),
  );
  const isTooLoose = slack > gapCellIndexes.length * fontSize * MAX_EXPANSION;
  if (slack > 0 && line.isJustified && !isTooLoose && !measured.isDiagram) {
    const pixelCount = Math.floor(slack * pixelRatio + LENGTH_TOLERANCE);
    gapCellIndexes.forEach((cellIndex, gapIndex) => {
      expansions[cellIndex] =
        Math.ceil((pixelCount - gapIndex) / gapCellIndexes.length) / pixelRatio;
    });
  }
  return expansions;
}

/** Moves the cells of an inline note into two rows, within the length that they share. */
function arrangeInlineNote(cells: PositionedCell[], rowBreak: number | null, centreX: number) {
  const firstRowCount =
    rowBreak === null
      ? Math.ceil(cells.length / 2)
      : cells.filter(({ index }) => index < rowBreak).length;
  const top = cells[0]?.y;
  const length = cells.reduce((total, cell) => total + cell.height - cell.expansion, 0);
  const rowPitch = length / Math.max(firstRowCount, cells.length - firstRowCount);
  cells.forEach((cell, cellIndex) => {
    const isFirstRow = cellIndex < firstRowCount;
    cell.x = isFirstRow ? centreX : centreX - cell.width;
    cell.y = top + (isFirstRow ? cellIndex : cellIndex - firstRowCount) * rowPitch;
    cell.glyphTop = cell.y;
    cell.height = rowPitch;
    cell.expansion = 0;
  });
}

function getCellLeft(line: Line, index: number, centreX: number): number {
  const { measured } = line;
  const size = measured.sizes[index];
  const halfColumnWidth = measured.metrics.fontSize / 2;
  if (index < line.cutInEnd) {
    return centreX - (measured.metrics.linePitch + size) / 2;
  }
  if (measured.hasFlag(index, Flag.alignRight)) {
    return centreX + halfColumnWidth - size;
  }
  return centreX - (measured.hasFlag(index, Flag.alignLeft) ? halfColumnWidth : size / 2);
}

function getTextTop(line: Line, naturalLength: number, cellCount: number): number {
  const { measured, indexes, role } = line;
  const freeLength = Math.max(0, measured.metrics.lineLength - naturalLength);
  const isWholeParagraph = indexes.end - indexes.start === measured.text.length;
  if (
    (role === 'figure' || role === 'caption') &&
    isWholeParagraph &&
    line.bottomAlignedIndex === null
  ) {
    return freeLength / 2;
  }
  // One cell that is longer than the indented line takes the indent's room.
  return cellCount === 1 ? Math.min(line.top, freeLength) : line.top;
}

/** Justifies a line and gives each cell its area. origin is the top of the column's centre line. */
export function positionCells(
  line: Line,
  annotations: Annotation[],
  origin: Point,
): PositionedCell[] {
  const { measured, indexes } = line;
  const { advances, insets, paragraph } = measured;
  const cellStarts = measured.listCellStarts(indexes);
  const naturalLength = getNaturalLength(measured, indexes);
  const slack = line.bottom - line.top - naturalLength;
  const compressionRatio = getCompressionRatio(line, -slack);
  const expansions = distributeSlack(line, cellStarts, slack);
  let y = origin.y + getTextTop(line, naturalLength, cellStarts.length);

  const cells = cellStarts.map((index, cellIndex): PositionedCell => {
    if (index === line.bottomAlignedIndex && !line.isJustified) {
      y += Math.max(0, slack);
    }
    const blanks =
      compressionRatio > 0 ? getCompressibleBlanks(measured, index, indexes) : NO_BLANKS;
    const trim = cellIndex === 0 ? getStartTrim(measured, index) : blanks.before * compressionRatio;
    const expansion = expansions[cellIndex];
    const cell = {
      index,
      start: paragraph.start + index,
      end: paragraph.start + measured.getCellEnd(index),
      x: getCellLeft(line, index, origin.x),
      y: y - Math.min(0, trim),
      width: measured.sizes[index],
      height: advances[index] - Math.max(0, trim) - blanks.after * compressionRatio + expansion,
      glyphTop: y - trim + insets[index],
      expansion,
    };
    y = cell.y + cell.height;
    return cell;
  });
  for (const annotation of annotations) {
    if (annotation.kind === 'inlineNote') {
      const noteCells = selectCells(cells, annotation);
      arrangeInlineNote(noteCells, getForcedRowBreak(measured, annotation), origin.x);
    }
  }
  return cells;
}
