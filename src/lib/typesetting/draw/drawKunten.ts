import type { KuntenGroup } from '../measure/MeasuredParagraph';
import type { PositionedCell } from '../positionCells';
import { getBottom } from '../rects';
import type { FontFace, Rect } from '../types';
import type { Column } from './Column';

/** In Mincho, the hairlines of 一 and 二 vanish at half size. */
const ORDER_MARK_FACE: FontFace = { typeface: 'gothic', isBold: false };

function drawMarks(column: Column, text: string, area: Rect, face: FontFace): void {
  if (text !== '') {
    column.builder.addLabel(
      text,
      { x: area.x + area.width / 2, top: area.y, length: area.height, isSpread: true },
      { role: 'body', face, fontSize: area.width },
    );
  }
}

function drawBelow(column: Column, cell: PositionedCell, group: KuntenGroup): void {
  const { measured } = column.line;
  const { okurigana, order, fontSize, length } = group;
  const createArea = (text: string, x: number) => ({
    x,
    y: getBottom(cell) - cell.expansion - length,
    width: fontSize,
    height: Math.min((text.length * measured.getPitch(cell.width)) / 2, length),
  });
  const face = measured.getFace(cell.index);
  drawMarks(column, okurigana, createArea(okurigana, cell.x + cell.width - fontSize), face);
  drawMarks(column, order, createArea(order, cell.x), ORDER_MARK_FACE);
}

/** Marks end level with their character; long okurigana start level with it instead. */
function drawBeside(column: Column, cell: PositionedCell, group: KuntenGroup): void {
  const { okurigana, order, fontSize } = group;
  const createArea = (text: string, x: number, minTop: number) => {
    const length = text.length * fontSize;
    const y = Math.max(minTop, cell.glyphTop + cell.width - length);
    const maxBottom = Math.max(column.top + column.line.bottom, y) + fontSize;
    return { x, y, width: fontSize, height: Math.min(length, maxBottom - y) };
  };
  drawMarks(column, order, createArea(order, cell.x - fontSize, cell.glyphTop), ORDER_MARK_FACE);
  if (okurigana !== '') {
    const minTop = Math.max(cell.glyphTop, ...column.sideItemRects.map(getBottom));
    const area = createArea(okurigana, cell.x + cell.width, minTop);
    drawMarks(column, okurigana, area, column.line.measured.getFace(cell.index));
    column.sideItemRects.push(area);
  }
}

export function drawKunten(column: Column): void {
  const { indexes, measured } = column.line;
  for (const group of measured.kuntenGroups) {
    const isInLine = indexes.start <= group.index && group.index < indexes.end;
    const cell = isInLine && column.cells.find(({ index }) => index === group.index);
    if (cell) {
      (group.length > 0 ? drawBelow : drawBeside)(column, cell, group);
    }
  }
}
