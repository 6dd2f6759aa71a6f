import type { Shelf } from '../../src/lib/reading/types';
import {
  moveToShelf,
  removeFromLibrary,
  savePosition,
  selectReadingState,
} from '../../src/store/librarySlice';
import { createTestApp } from '../support/createTestApp';

const WORK_ID = '900001';
const ANCHOR = { offset: 120, snippet: '門の下' };

async function createAppWithWork(shelf: Shelf) {
  const app = await createTestApp();
  await app.dispatch(savePosition(WORK_ID, ANCHOR, 10));
  await app.dispatch(moveToShelf(WORK_ID, shelf));
  return app;
}

test('a position survives a relaunch', async () => {
  const { storage } = await createAppWithWork('reading');
  const { getState } = await createTestApp({ storage });
  expect(selectReadingState(getState(), WORK_ID)).toMatchObject({
    position: 120,
    snippet: '門の下',
  });
});

test('setting a work aside keeps its position', async () => {
  const { getState } = await createAppWithWork('setAside');
  expect(selectReadingState(getState(), WORK_ID)).toMatchObject({
    shelf: 'setAside',
    position: 120,
  });
});

test.each([
  ['setAside', 'reading'],
  ['daily', 'daily'],
  ['finished', 'finished'],
] as const)('reading on moves a work from %s to %s', async (shelf, expectedShelf) => {
  const { dispatch, getState } = await createAppWithWork(shelf);
  await dispatch(savePosition(WORK_ID, ANCHOR, 20));
  expect(selectReadingState(getState(), WORK_ID)?.shelf).toBe(expectedShelf);
});

test('reading a finished work again starts at its first page', async () => {
  const { dispatch, getState } = await createAppWithWork('finished');
  await dispatch(moveToShelf(WORK_ID, 'reading'));
  expect(selectReadingState(getState(), WORK_ID)).toMatchObject({ position: 0, percent: 0 });
});

test('a removed work is absent after a relaunch', async () => {
  const { dispatch, storage } = await createAppWithWork('reading');
  await dispatch(removeFromLibrary(WORK_ID));
  expect(
    selectReadingState((await createTestApp({ storage })).getState(), WORK_ID),
  ).toBeUndefined();
});

test.each([
  ['removal', removeFromLibrary(WORK_ID)],
  ['restart', moveToShelf(WORK_ID, 'reading')],
])('a %s that cannot be saved leaves the position', async (_name, change) => {
  const { dispatch, getState, services } = await createAppWithWork('finished');
  const readingState = selectReadingState(getState(), WORK_ID);
  jest.spyOn(services.userDatabase, 'executeTransaction').mockRejectedValue(new Error('I/O error'));
  expect(await dispatch(change)).toBe(false);
  expect(selectReadingState(getState(), WORK_ID)).toEqual(readingState);
});
