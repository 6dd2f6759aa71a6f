import type { Annotation } from '../../document/types';
import type { Line } from '../LineBreaker';
import { positionCells, type PositionedCell } from '../positionCells';
import type { Point, Rect, Rule, TapTarget } from '../types';
import { RunBuilder } from './RunBuilder';

/** One line at its position on the page, and what has been drawn for it. */
export class Column {
  readonly x: number;
  readonly top: number;
  /** Those that touch the line. */
  readonly annotations: Annotation[];
  readonly cells: PositionedCell[];
  readonly builder: RunBuilder;
  readonly rules: Rule[] = [];
  readonly tapTargets: TapTarget[] = [];
  readonly sideItemRects: Rect[] = [];
  readonly markCentres: Point[] = [];

  constructor(
    readonly line: Line,
    origin: Point,
  ) {
    this.x = origin.x;
    this.top = origin.y;
    this.annotations = line.measured.paragraph.annotations.filter(
      ({ start, end }) => end >= line.start && start <= line.end,
    );
    this.cells = positionCells(line, this.annotations, origin);
    this.builder = new RunBuilder(line.measured.metrics.pixelRatio);
  }
}
