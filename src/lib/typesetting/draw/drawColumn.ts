import type { Line } from '../LineBreaker';
import type { Point } from '../types';
import { Column } from './Column';
import { drawBaseText } from './drawBaseText';
import { drawInlineObjects } from './drawInlineObjects';
import { drawKunten } from './drawKunten';
import { drawSideItems } from './drawSideItems';

/** origin is the top of the column's centre line. */
export function drawColumn(line: Line, origin: Point): Column {
  const column = new Column(line, origin);
  drawBaseText(column);
  drawSideItems(column);
  drawKunten(column);
  drawInlineObjects(column);
  return column;
}
