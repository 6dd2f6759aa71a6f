import type { TextRange } from '../../../src/lib/document/types';
import { getHandlePoint, getMenuTop } from '../../../src/lib/reader/selection';
import { MARGIN_DWELL_MS, SelectionDrag } from '../../../src/lib/reader/SelectionDrag';
import { getRangeRects } from '../../../src/lib/typesetting/hitTesting';
import type { Page, Point } from '../../../src/lib/typesetting/types';
import { createWork } from '../../support/works';
import { getCurrentPage, openNavigator } from './support';

const work = createWork('雨は朝まで静かに降り続いた。'.repeat(100));
const FIXED_RANGE = { start: 50, end: 51 };
const LEFT_MARGIN_POINT = { x: 2, y: 400 };

function getCharacterPoint(page: Page, offset: number): Point {
  const [{ x, y, width, height }] = getRangeRects(page, { start: offset, end: offset + 1 });
  return { x: x + width / 2, y: y + height / 2 };
}

async function startDrag() {
  const navigator = await openNavigator(work);
  const selections: TextRange[] = [];
  const drag = new SelectionDrag(navigator, FIXED_RANGE, selection => selections.push(selection));
  return { navigator, page: getCurrentPage(navigator), drag, selections };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a drag selects across columns in both directions', async () => {
  const { page, drag, selections } = await startDrag();
  drag.moveTo(getCharacterPoint(page, 130));
  drag.moveTo(getCharacterPoint(page, 3));
  expect(selections).toEqual([
    { start: 50, end: 131 },
    { start: 3, end: 51 },
  ]);
});

test('a finger that rests in the left margin continues on the next page, once', async () => {
  const { navigator, page, drag, selections } = await startDrag();
  drag.moveTo(LEFT_MARGIN_POINT);
  await jest.advanceTimersByTimeAsync(MARGIN_DWELL_MS);
  drag.moveTo({ ...LEFT_MARGIN_POINT, y: 401 });
  await jest.advanceTimersByTimeAsync(5 * MARGIN_DWELL_MS);
  drag.moveTo(getCharacterPoint(getCurrentPage(navigator), page.end + 4));
  expect(selections.at(-1)).toEqual({ start: 50, end: page.end + 5 });
});

test('a drag that ends in the margin turns no page', async () => {
  const { navigator, drag } = await startDrag();
  drag.moveTo(LEFT_MARGIN_POINT);
  drag.stop();
  await jest.advanceTimersByTimeAsync(MARGIN_DWELL_MS);
  expect(navigator.getState().offset).toBe(0);
});

test('a drag does not continue onto the title page', async () => {
  const { navigator, drag } = await startDrag();
  drag.moveTo({ x: 389, y: 400 });
  await jest.advanceTimersByTimeAsync(MARGIN_DWELL_MS);
  expect(navigator.getState().current?.kind).toBe('text');
});

test('an end on another page has no handle', async () => {
  const { page } = await startDrag();
  const selection = { start: 10, end: page.end + 10 };
  expect(getHandlePoint(page, selection, 'start')).not.toBeNull();
  expect(getHandlePoint(page, selection, 'end')).toBeNull();
});

test('the menu stays on screen and covers no handle', async () => {
  const { page } = await startDrag();
  const menuHeight = 100;
  for (let start = 0; start < 40; start += 3) {
    for (let end = start + 1; end < 90; end += 4) {
      const top = getMenuTop(page, { start, end }, menuHeight);
      const coveredEdges = (['start', 'end'] as const).filter(edge => {
        const y = getHandlePoint(page, { start, end }, edge)?.y ?? NaN;
        return y > top && y < top + menuHeight;
      });
      expect(coveredEdges).toEqual([]);
      expect(top > 0 && top + menuHeight < page.geometry.height).toBe(true);
    }
  }
});
