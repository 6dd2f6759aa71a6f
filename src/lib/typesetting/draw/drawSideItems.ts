import type { EmphasisMark, SideLineStyle } from '../../document/types';
import { floorToPixel } from '../lengths';
import { Flag, type SideItem } from '../measure/MeasuredParagraph';
import type { PositionedCell } from '../positionCells';
import { getBoundingRect } from '../rects';
import type { Rect } from '../types';
import type { Column } from './Column';
import { drawLabel } from './drawLabel';
import { getRuleThickness } from './rules';

/** scale is relative to the ruby size; the geometric marks fill their em box, the sesame does not. */
const EMPHASIS_GLYPHS: Record<EmphasisMark, { glyph: string; scale: number }> = {
  sesame: { glyph: '﹅', scale: 0.8 },
  openSesame: { glyph: '﹆', scale: 0.9 },
  circle: { glyph: '●', scale: 0.6 },
  openCircle: { glyph: '○', scale: 0.7 },
  triangle: { glyph: '▲', scale: 0.7 },
  openTriangle: { glyph: '△', scale: 0.7 },
  doubleCircle: { glyph: '◎', scale: 0.8 },
  fisheye: { glyph: '◉', scale: 0.8 },
  cross: { glyph: '×', scale: 1 },
};

const UNMARKED_PATTERN = /[\s、。，．「」『』（）]/;

/** In em, at each end of a side line, so that adjacent lines stay distinct. */
const SIDE_LINE_INSET = 0.06;

function getItemArea(column: Column, item: SideItem, cells: PositionedCell[]): Rect {
  const { y, height } = getBoundingRect(cells);
  const isRight = item.isInNote ? cells[0].x >= column.x : item.annotation.side === 'right';
  return {
    x: isRight ? column.x + item.distance : column.x - item.distance - item.thickness,
    y,
    width: item.thickness,
    height: height - cells[cells.length - 1].expansion,
  };
}

function drawEmphasisMark(column: Column, cell: PositionedCell, area: Rect, mark: EmphasisMark) {
  const { measured } = column.line;
  const { glyph, scale } = EMPHASIS_GLYPHS[mark];
  const pitch = measured.getPitch(cell.width);
  const glyphLength = Math.min(pitch, area.height);
  const centre = { x: area.x + area.width / 2, y: cell.glyphTop + glyphLength / 2 };
  // Sideways letters can be narrower than a mark, and then share one.
  const isCrowded = column.markCentres.some(
    ({ x, y }) => x === centre.x && Math.abs(y - centre.y) < area.width * scale,
  );
  if (isCrowded || UNMARKED_PATTERN.test(measured.text[cell.index])) {
    return;
  }
  column.markCentres.push(centre);
  column.builder.addGlyph(glyph, centre, pitch + cell.expansion, {
    role: 'ruby',
    face: { typeface: measured.metrics.typeface, isBold: false },
    fontSize: floorToPixel(area.width * scale, measured.metrics.pixelRatio),
  });
}

function drawSideLine(column: Column, area: Rect, lineStyle: SideLineStyle): void {
  const { metrics } = column.line.measured;
  const height = Math.min(area.height, column.top + column.line.bottom - area.y);
  const inset = metrics.fontSize * SIDE_LINE_INSET;
  if (height <= 2 * inset) {
    return;
  }
  const isWide = lineStyle === 'double' || lineStyle === 'wavy';
  const width = isWide ? area.width * 0.8 : getRuleThickness(metrics);
  column.rules.push({
    lineStyle,
    x: area.x + (area.width - width) / 2,
    y: area.y + inset,
    width,
    height: height - 2 * inset,
  });
}

function drawSideItem(column: Column, item: SideItem, cells: PositionedCell[]): void {
  const { annotation } = item;
  let area = getItemArea(column, item, cells);
  if (annotation.kind === 'sideLine') {
    drawSideLine(column, area, annotation.lineStyle);
  } else if (annotation.kind === 'emphasisMark') {
    drawEmphasisMark(column, cells[0], area, annotation.mark);
  } else {
    area = drawLabel(column, { item, cells, area, text: annotation.text });
  }
  column.sideItemRects.push(area);
}

function splitNoteRows({ x, line }: Column, cells: PositionedCell[]): PositionedCell[][] {
  const noteCells = cells.filter(({ index }) => line.measured.hasFlag(index, Flag.inlineNote));
  const rows = [noteCells.filter(cell => cell.x >= x), noteCells.filter(cell => cell.x < x)];
  return rows.filter(row => row.length > 0);
}

export function drawSideItems(column: Column): void {
  const { indexes, measured } = column.line;
  for (const item of measured.sideItems) {
    if (item.end > indexes.start && item.start < indexes.end) {
      const cells = column.cells.filter(({ index }) => index >= item.start && index < item.end);
      const rows = item.isInNote ? splitNoteRows(column, cells) : [cells];
      rows.forEach(row => drawSideItem(column, item, row));
    }
  }
}
