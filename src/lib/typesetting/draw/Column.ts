import type { Line } from '../breakLines';
import { roundToPixel } from '../lengths';
import { positionCells, type PositionedCell } from '../positionCells';
import type { Point, Rect, Rule, TapTarget, TextMetrics } from '../types';
import { RunBuilder } from './RunBuilder';

/** In em. */
const RULE_THICKNESS = 0.05;

/** One line at its position on the page, and what has been drawn for it. */
export class Column {
  readonly x: number;
  readonly top: number;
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
    this.cells = positionCells(line, origin);
    this.builder = new RunBuilder(line.measured.metrics.pixelRatio);
  }
}

export function getRuleThickness({ fontSize, pixelRatio }: TextMetrics): number {
  return roundToPixel(fontSize * RULE_THICKNESS, pixelRatio);
}

export type BoxEdge = 'top' | 'right' | 'bottom' | 'left';

export function createBoxRules(rect: Rect, edges: BoxEdge[], thickness: number): Rule[] {
  const edgeRects: Record<BoxEdge, Rect> = {
    top: { ...rect, height: thickness },
    right: { ...rect, x: rect.x + rect.width - thickness, width: thickness },
    bottom: { ...rect, y: rect.y + rect.height - thickness, height: thickness },
    left: { ...rect, width: thickness },
  };
  return edges.map(edge => ({ ...edgeRects[edge], lineStyle: 'solid' }));
}
