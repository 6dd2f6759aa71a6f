import type { TextRange } from '../document/types';
import type { Point, Rect } from './types';

export function getRight({ x, width }: Rect): number {
  return x + width;
}

export function getBottom({ y, height }: Rect): number {
  return y + height;
}

/** rects must not be empty. */
export function getBoundingRect(rects: Rect[]): Rect {
  const x = Math.min(...rects.map(rect => rect.x));
  const y = Math.min(...rects.map(rect => rect.y));
  return {
    x,
    y,
    width: Math.max(...rects.map(getRight)) - x,
    height: Math.max(...rects.map(getBottom)) - y,
  };
}

/** Returns the distance from point to rect along each axis; 0 where it is within the rect. */
export function getDistanceToRect(point: Point, rect: Rect): Point {
  return {
    x: Math.max(0, rect.x - point.x, point.x - rect.x - rect.width),
    y: Math.max(0, rect.y - point.y, point.y - rect.y - rect.height),
  };
}

export function selectCells<Item extends TextRange>(cells: Item[], range: TextRange): Item[] {
  return cells.filter(({ start, end }) => end > range.start && start < range.end);
}
