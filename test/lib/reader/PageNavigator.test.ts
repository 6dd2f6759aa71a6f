import { containsOffset } from '../../../src/lib/document/ranges';
import type { NavigationEvent } from '../../../src/lib/reader/PageNavigator';
import { TITLE_OFFSET } from '../../../src/lib/reader/slides';
import { createWork } from '../../support/works';
import { createPaginator, createProse, getCurrentPage, openNavigator } from './support';

const work = createWork(createProse(400));
const MIDDLE_OFFSET = 8_000;

describe('turning', () => {
  test('goes from the title page through the text to the Finished page, and no further', async () => {
    const navigator = await openNavigator(createWork('短い話。'), TITLE_OFFSET);
    const kinds = [];
    for (const direction of ['previous', 'next', 'next', 'next', 'previous'] as const) {
      await navigator.turnPage(direction);
      kinds.push(navigator.getState().current?.kind);
    }
    expect(kinds).toEqual(['title', 'text', 'finished', 'finished', 'text']);
  });

  test('applies every turn that is requested before the first has finished', async () => {
    const navigator = await openNavigator(work);
    await Promise.all(Array.from({ length: 25 }, () => navigator.turnPage('next')));
    const pageStarts = await createPaginator(work).countPages();
    expect(navigator.getState()).toMatchObject({ slideIndex: 25, offset: pageStarts?.[25] });
  });

  test('keeps the two slides that stay on screen', async () => {
    const navigator = await openNavigator(work, MIDDLE_OFFSET);
    const { current, next } = navigator.getState();
    await navigator.turnPage('next');
    expect(navigator.getState().previous).toBe(current);
    expect(navigator.getState().current).toBe(next);
    expect(navigator.getState().next?.start).toBe(next?.end);
  });
});

describe('re-pagination', () => {
  test('keeps the offset unchanged and on screen through ten size changes, with no event', async () => {
    const navigator = await openNavigator(work, MIDDLE_OFFSET);
    const listener = jest.fn();
    navigator.subscribeToEvents(listener);
    for (const size of Array.from({ length: 10 }, () => [32, 16]).flat()) {
      await navigator.paginate(anchorOffset => createPaginator(work, anchorOffset, size));
      expect(containsOffset(getCurrentPage(navigator), MIDDLE_OFFSET)).toBe(true);
    }
    expect(navigator.getState().offset).toBe(MIDDLE_OFFSET);
    expect(listener).not.toHaveBeenCalled();
  });

  test('skips a layout that a later one supersedes', async () => {
    const navigator = await openNavigator(work);
    const results = await Promise.all(
      [20, 24].map(size => navigator.paginate(offset => createPaginator(work, offset, size))),
    );
    expect(results[0]).toBeNull();
    expect(getCurrentPage(navigator).geometry.fontSize).toBe(24);
  });

  test('reports an unreadable chunk and recovers on the next attempt', async () => {
    const navigator = await openNavigator({
      ...work,
      readChunk: () => Promise.reject(new Error('Unreadable')),
    });
    expect(navigator.getState().hasFailed).toBe(true);
    await navigator.paginate(offset => createPaginator(work, offset));
    expect(navigator.getState()).toMatchObject({ hasFailed: false, current: { start: 0 } });
  });
});

describe('the return offer', () => {
  test('restores the exact offset from before several jumps', async () => {
    const navigator = await openNavigator(work, 1_234);
    await navigator.jumpTo(MIDDLE_OFFSET);
    await navigator.jumpTo(12_000);
    await navigator.returnToOrigin();
    expect(navigator.getState()).toMatchObject({ offset: 1_234, returnOffset: null });
  });

  test('ends with the third turn after the jump', async () => {
    const navigator = await openNavigator(work);
    await navigator.jumpTo(MIDDLE_OFFSET);
    await navigator.turnPage('next');
    await navigator.turnPage('next');
    expect(navigator.getState().returnOffset).toBe(0);
    await navigator.turnPage('next');
    expect(navigator.getState().returnOffset).toBeNull();
  });

  test('is not made for a jump within the page', async () => {
    const navigator = await openNavigator(work);
    await navigator.jumpTo(20);
    expect(navigator.getState()).toMatchObject({ offset: 0, returnOffset: null });
  });

  test('is not made when a passage opens on the page of the reading position', async () => {
    const navigator = await openNavigator(work, 0, 20);
    expect(navigator.getState().returnOffset).toBeNull();
  });
});

describe('followOffset', () => {
  test('slides to the next page without a return offer', async () => {
    const navigator = await openNavigator(work);
    const events: NavigationEvent[] = [];
    navigator.subscribeToEvents(event => events.push(event));
    await navigator.followOffset(getCurrentPage(navigator).end + 5);
    expect(navigator.getState()).toMatchObject({ slideIndex: 1, returnOffset: null });
    expect(events.map(({ cause }) => cause)).toEqual(['follow']);
  });

  test('changes nothing for an offset on the page', async () => {
    const navigator = await openNavigator(work);
    const state = navigator.getState();
    await navigator.followOffset(5);
    expect(navigator.getState()).toBe(state);
  });
});
