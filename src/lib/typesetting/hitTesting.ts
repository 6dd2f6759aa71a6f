import type { TextRange } from '../document/types';
import { getBoundingRect, getDistanceToRect, selectCells } from './rects';
import type { Cell, Page, PageLine, Point, Rect, TapTarget } from './types';

const MIN_TOUCH_SIZE = 44;

/** In em, on each side of a tinted column. */
const TINT_PADDING = 0.14;

function findMinimum<Item>(items: Item[], getCost: (item: Item) => number): Item | null {
  const costs = items.map(getCost);
  return items[costs.indexOf(Math.min(...costs))] ?? null;
}

function getDistance(point: Point, rect: Rect): number {
  const { x, y } = getDistanceToRect(point, rect);
  return Math.hypot(x, y);
}

function findNearestCell(page: Page, point: Point): Cell | null {
  // A column whose character or ruby is under the point comes before any that is merely near.
  const getLineDistance = ({ cells, gapRects }: PageLine) =>
    [...cells, ...gapRects].some(rect => getDistance(point, rect) === 0)
      ? -1
      : getDistanceToRect(point, getBoundingRect(cells)).x;
  const textLines = page.lines.filter(({ cells }) => cells.length > 0);
  const line = findMinimum(textLines, getLineDistance);
  return line && findMinimum(line.cells, cell => getDistance(point, cell));
}

/** For dragging: the column nearest to point, and its nearest character. */
export function findNearestCharacter(page: Page, point: Point): TextRange | null {
  const cell = findNearestCell(page, point);
  return cell && { start: cell.start, end: cell.end };
}

/** For pressing: the character under or beside point, or null in a blank area. */
export function findCharacterAt(page: Page, point: Point): TextRange | null {
  const cell = findNearestCell(page, point);
  if (!cell) {
    return null;
  }
  const { fontSize, linePitch } = page.geometry;
  const distance = getDistanceToRect(point, cell);
  const isNear =
    distance.x <= Math.max(linePitch - fontSize, fontSize) / 2 && distance.y <= fontSize / 2;
  return isNear ? { start: cell.start, end: cell.end } : null;
}

/** Returns one rectangle for each column that has a part of range, in reading order. */
export function getRangeRects(page: Page, range: TextRange): Rect[] {
  const { fontSize, linePitch } = page.geometry;
  const padding = Math.min(fontSize * TINT_PADDING, (linePitch - fontSize) / 2);
  return page.lines
    .map(line => selectCells(line.cells, range))
    .filter(cells => cells.length > 0)
    .map(getBoundingRect)
    .map(rect => ({ ...rect, x: rect.x - padding, width: rect.width + 2 * padding }));
}

export function findTapTarget(page: Page, point: Point): TapTarget | null {
  const touchedTargets = page.tapTargets.filter(({ rect }) => {
    const distance = getDistanceToRect(point, rect);
    return (
      distance.x <= Math.max(0, MIN_TOUCH_SIZE - rect.width) / 2 &&
      distance.y <= Math.max(0, MIN_TOUCH_SIZE - rect.height) / 2
    );
  });
  return findMinimum(touchedTargets, ({ rect }) => getDistance(point, rect));
}
