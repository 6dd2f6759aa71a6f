import { splitGraphemes } from '../labels';
import { sumLengths } from '../lengths';
import { Flag, type MeasuredParagraph, type SideItem } from '../measure/MeasuredParagraph';
import type { PositionedCell } from '../positionCells';
import type { Rect } from '../types';
import type { Column } from './Column';

/** The part of a ruby or side note that lies in one column, or in one row of an inline note. */
interface LabelPart {
  item: SideItem;
  cells: PositionedCell[];
  area: Rect;
  /** The whole label. */
  text: string;
}

/** Returns the share of the label that belongs to the part, in proportion to its base. */
function sliceLabel(measured: MeasuredParagraph, { item, cells, text }: LabelPart): string {
  const graphemes = splitGraphemes(text);
  // In a note, only every second character has an advance.
  const lengths = item.isInNote ? measured.sizes : measured.advances;
  const baseLength = sumLengths(lengths, item.start, item.end);
  const getGraphemeIndex = (index: number) =>
    Math.round((graphemes.length * sumLengths(lengths, item.start, index)) / baseLength);
  const end = measured.getCellEnd(cells[cells.length - 1].index);
  return graphemes
    .slice(getGraphemeIndex(cells[0].index), getGraphemeIndex(Math.min(end, item.end)))
    .join('');
}

/** In a note, a label may cover half of a neighbour that is in its row and has no label. */
function getNoteOverhang({ cells, line }: Column, cell: PositionedCell, step: 1 | -1): number {
  const neighbor = cells[cells.indexOf(cell) + step];
  const isFree = neighbor?.x === cell.x && !line.measured.hasFlag(neighbor.index, Flag.annotated);
  return isFree ? neighbor.height / 2 : 0;
}

function getOverhangs(column: Column, { item, cells }: LabelPart) {
  const { indexes } = column.line;
  return item.isInNote
    ? {
        before: getNoteOverhang(column, cells[0], -1),
        after: getNoteOverhang(column, cells[cells.length - 1], 1),
      }
    : {
        before: item.start >= indexes.start ? item.startOverhang : 0,
        after: item.end <= indexes.end ? item.endOverhang : 0,
      };
}

/** Returns the area that the label covers. */
export function drawLabel(column: Column, part: LabelPart): Rect {
  const { item, area } = part;
  const { measured } = column.line;
  const text = sliceLabel(measured, part);
  if (text === '') {
    return area;
  }
  const { before, after } = getOverhangs(column, part);
  const isSpread =
    item.annotation.kind === 'ruby' &&
    !measured.hasFlag(item.start, Flag.proportional | Flag.inlineNote);
  const span = column.builder.addLabel(
    text,
    {
      x: area.x + area.width / 2,
      top: area.y - before,
      length: before + area.height + after,
      isSpread,
    },
    {
      role: 'ruby',
      face: { typeface: measured.metrics.typeface, isBold: false },
      fontSize: area.width,
    },
  );
  return { ...area, y: span.top, height: span.length };
}
