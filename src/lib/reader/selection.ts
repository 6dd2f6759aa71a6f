import type { TextRange } from '../document/types';
import { getRangeRects } from '../typesetting/hitTesting';
import type { Page, PageGeometry, Point } from '../typesetting/types';
import type { TurnDirection } from './slides';

export type SelectionEdge = 'start' | 'end';

/** Keeps a handle's touch target free of the menu. */
const HANDLE_CLEARANCE = 26;

/** Returns the top of the selection's first character or the bottom of its last; null off the page. */
export function getHandlePoint(
  page: Page,
  selection: TextRange,
  edge: SelectionEdge,
): Point | null {
  const isStart = edge === 'start';
  const isOnPage = isStart ? selection.start >= page.start : selection.end <= page.end;
  const rect = getRangeRects(page, selection).at(isStart ? 0 : -1);
  return isOnPage && rect
    ? { x: rect.x + rect.width / 2, y: isStart ? rect.y : rect.y + rect.height }
    : null;
}

/** Returns the page that a drag into the side margin at x continues on. */
export function getMarginDirection(geometry: PageGeometry, x: number): TurnDirection | null {
  if (x < geometry.blockRight - geometry.blockWidth) {
    return 'next';
  }
  return x > geometry.blockRight ? 'previous' : null;
}

/** Returns the menu's top: below the selection, else above it, else between its handles. */
export function getMenuTop(page: Page, selection: TextRange, menuHeight: number): number {
  const { runningHead, runningFoot } = page.geometry;
  const minTop = runningHead.y;
  const maxTop = runningFoot.y + runningFoot.height - menuHeight;
  const rects = getRangeRects(page, selection);
  const handleYs = (['start', 'end'] as const).flatMap(
    edge => getHandlePoint(page, selection, edge)?.y ?? [],
  );
  const isUsable = (top: number) =>
    top >= minTop &&
    top <= maxTop &&
    handleYs.every(y => y <= top - HANDLE_CLEARANCE || y >= top + menuHeight + HANDLE_CLEARANCE);
  const candidates = [
    Math.max(...rects.map(rect => rect.y + rect.height)) + HANDLE_CLEARANCE + 1,
    Math.min(...rects.map(rect => rect.y)) - HANDLE_CLEARANCE - menuHeight - 1,
    maxTop,
    minTop,
  ];
  return candidates.find(isUsable) ?? (minTop + maxTop) / 2;
}
