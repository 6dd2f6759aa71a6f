import type { Line } from '../breakLines';
import type { Point } from '../types';
import { Column } from './Column';
import { drawBaseText } from './drawBaseText';
import { drawInlineObjects } from './drawInlineObjects';
import { drawSideItems } from './drawSideItems';

/** origin is the top of the column's centre line. */
export function drawColumn(line: Line, origin: Point): Column {
  const column = new Column(line, origin);
  drawBaseText(column);
  drawSideItems(column);
  drawInlineObjects(column);
  return column;
}
