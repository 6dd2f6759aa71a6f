import { DASHES } from '../characterClasses';
import { measureTextWidth, resolveFace } from '../fonts';
import { LENGTH_TOLERANCE } from '../lengths';
import { Flag, type MeasuredParagraph } from '../measure/MeasuredParagraph';
import type { PositionedCell } from '../positionCells';
import { getRepeatMarkShift } from '../verticalForms';
import type { Column } from './Column';
import { getRuleThickness } from './rules';
import type { RunStyle } from './RunBuilder';

/** In em, at each end of a dash. */
const DASH_INSET = 0.07;

/** In em: horizontal text is condensed to this width. */
const MAX_HORIZONTAL_WIDTH = 1.1;

const STYLE_FLAGS = Flag.bold | Flag.italic | Flag.proportional | Flag.inlineNote;

function getCellText({ text, paragraph }: MeasuredParagraph, cell: PositionedCell): string {
  return text.slice(cell.index, cell.end - paragraph.start);
}

function getRunStyle(measured: MeasuredParagraph, index: number): RunStyle {
  return {
    role: 'body',
    face: measured.getFace(index),
    fontSize: measured.sizes[index],
    isItalic: measured.hasFlag(index, Flag.italic),
  };
}

function getSidewaysLength(measured: MeasuredParagraph, cell: PositionedCell): number {
  return measureTextWidth(getCellText(measured, cell), measured.getFace(cell.index)) * cell.width;
}

function isDash(measured: MeasuredParagraph, { index }: PositionedCell): boolean {
  return (
    DASHES.includes(measured.text[index]) &&
    !measured.hasFlag(index, Flag.proportional | Flag.horizontalInVertical)
  );
}

/** Whether two adjacent cells are drawn as one: a rule, or a run of sideways text. */
function isContinuous(measured: MeasuredParagraph, cell: PositionedCell, next: PositionedCell) {
  const hasSameStyle =
    cell.x === next.x &&
    ((measured.flags[cell.index] ^ measured.flags[next.index]) & STYLE_FLAGS) === 0;
  if (!hasSameStyle || !measured.hasFlag(cell.index, Flag.proportional)) {
    const isAdjacent = Math.abs(cell.y + cell.height - next.y) < LENGTH_TOLERANCE;
    return hasSameStyle && isAdjacent && isDash(measured, cell) && isDash(measured, next);
  }
  const getTypeface = (item: PositionedCell) =>
    resolveFace(getCellText(measured, item), measured.getFace(item.index)).typeface;
  const gap = next.glyphTop - cell.glyphTop - getSidewaysLength(measured, cell);
  return Math.abs(gap) < LENGTH_TOLERANCE && getTypeface(cell) === getTypeface(next);
}

function drawSidewaysText(column: Column, cells: PositionedCell[]): void {
  const { measured } = column.line;
  // Platforms differ in whether a space at an end counts when a row is centred.
  const inkCells = cells.filter(cell => getCellText(measured, cell).trim() !== '');
  if (inkCells.length > 0) {
    const [first, last] = [inkCells[0], inkCells[inkCells.length - 1]];
    const row = {
      orientation: 'rotated' as const,
      x: first.x + first.width / 2,
      y: first.glyphTop,
      rowPitch: last.glyphTop + getSidewaysLength(measured, last) - first.glyphTop,
    };
    const text = measured.text.slice(first.index, last.end - measured.paragraph.start);
    column.builder.addRow(text, row, getRunStyle(measured, first.index));
  }
}

/** The glyphs of ―― leave a gap, so a run of dashes is one rule. */
function drawDash(column: Column, cells: PositionedCell[]): void {
  const { measured } = column.line;
  const [first, last] = [cells[0], cells[cells.length - 1]];
  const thickness = getRuleThickness(measured.metrics);
  const inset = measured.text[first.index] === '―' ? first.width * DASH_INSET : 0;
  column.rules.push({
    lineStyle: 'solid',
    x: first.x + (first.width - thickness) / 2,
    y: first.glyphTop + inset,
    width: thickness,
    height: last.glyphTop + measured.getPitch(last.width) - first.glyphTop - 2 * inset,
  });
}

function drawUprightCell(column: Column, cell: PositionedCell): void {
  const { measured } = column.line;
  const text = getCellText(measured, cell);
  const style = getRunStyle(measured, cell.index);
  const pitch = measured.getPitch(cell.width);
  const x = cell.x + cell.width / 2;
  if (measured.hasFlag(cell.index, Flag.horizontalInVertical)) {
    const scaleX = Math.min(1, MAX_HORIZONTAL_WIDTH / measureTextWidth(text, style.face));
    const row = {
      orientation: 'horizontal' as const,
      x,
      y: cell.glyphTop,
      rowPitch: pitch,
      scaleX,
    };
    column.builder.addRow(text, row, style);
    return;
  }
  const shift = getRepeatMarkShift(text, pitch - cell.width);
  const centre = { x, y: cell.glyphTop + pitch / 2 + shift };
  column.builder.addGlyph(text, centre, pitch + cell.expansion, style);
}

export function drawBaseText(column: Column): void {
  const { measured } = column.line;
  const { cells } = column;
  for (let start = 0, end = 1; start < cells.length; start = end++) {
    while (end < cells.length && isContinuous(measured, cells[end - 1], cells[end])) {
      end++;
    }
    if (measured.hasFlag(cells[start].index, Flag.proportional)) {
      drawSidewaysText(column, cells.slice(start, end));
    } else if (isDash(measured, cells[start])) {
      drawDash(column, cells.slice(start, end));
    } else if (!measured.hasFlag(cells[start].index, Flag.figure)) {
      drawUprightCell(column, cells[start]);
    }
  }
}
