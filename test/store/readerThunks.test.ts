import { createAnchor } from '../../src/lib/document/anchor';
import { TITLE_OFFSET } from '../../src/lib/reader/slides';
import { downloadWork } from '../../src/store/downloadsThunks';
import { selectReadingState } from '../../src/store/librarySlice';
import { openWork, recordPosition } from '../../src/store/readerThunks';
import { createTestApp } from '../support/createTestApp';

const workId = '900002';

async function openSample() {
  const app = await createTestApp();
  await app.dispatch(downloadWork(workId));
  return { ...app, ...(await app.dispatch(openWork(workId))) };
}

test('a new work opens on its title page and joins the Reading shelf', async () => {
  const { offset, getState } = await openSample();
  expect(offset).toBe(TITLE_OFFSET);
  expect(selectReadingState(getState(), workId)?.shelf).toBe('reading');
});

test.each([0, 9_000])('the last recorded position, %i, opens after a relaunch', async offset => {
  const { dispatch, storage, storedWork } = await openSample();
  await Promise.all(
    [12_000, offset].map(value => dispatch(recordPosition({ workId, storedWork, offset: value }))),
  );
  const relaunchedApp = await createTestApp({ storage });
  expect((await relaunchedApp.dispatch(openWork(workId))).offset).toBe(offset);
});

test('the colophon counts as 100 percent', async () => {
  const { dispatch, getState, storedWork } = await openSample();
  await dispatch(recordPosition({ workId, storedWork, offset: storedWork.index.textEnd }));
  expect(selectReadingState(getState(), workId)?.percent).toBe(100);
});

test('a passage opens with the reading position to return to, and writes nothing', async () => {
  const { dispatch, getState, storedWork } = await openSample();
  await dispatch(recordPosition({ workId, storedWork, offset: 500 }));
  const readingState = selectReadingState(getState(), workId);
  const passage = { ...(await createAnchor(storedWork, 7_000)), length: 4 };
  expect(await dispatch(openWork(workId, passage))).toMatchObject({
    offset: 7_000,
    passage: { start: 7_000, end: 7_004 },
    returnOffset: 500,
  });
  expect(selectReadingState(getState(), workId)).toBe(readingState);
});

test('a passage whose text has shifted is found by its snippet', async () => {
  const { dispatch, storedWork } = await openSample();
  const passage = { ...(await createAnchor(storedWork, 7_000)), offset: 6_980, length: 4 };
  expect((await dispatch(openWork(workId, passage))).offset).toBe(7_000);
});
