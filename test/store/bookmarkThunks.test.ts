import { listBookmarks } from '../../src/db/bookmarkRepository';
import { deleteBookmark, restoreBookmark, toggleBookmark } from '../../src/store/bookmarkThunks';
import { createTestApp } from '../support/createTestApp';
import { createWork } from '../support/works';

const storedWork = createWork('春が来た。\n夏が来た。');
const SECOND_LINE = { start: 6, end: 12 };

async function addBookmark() {
  const { dispatch, services } = await createTestApp();
  await dispatch(toggleBookmark('1', storedWork, SECOND_LINE));
  return { dispatch, readBookmarks: () => listBookmarks(services.userDatabase, '1') };
}

test('a bookmark holds the start of its page and the text there', async () => {
  const { readBookmarks } = await addBookmark();
  expect(await readBookmarks()).toMatchObject([{ position: 6, snippet: '夏が来た。' }]);
});

test('a page of another layout removes the bookmark within it', async () => {
  const { dispatch, readBookmarks } = await addBookmark();
  await dispatch(toggleBookmark('1', storedWork, { start: 0, end: 12 }));
  expect(await readBookmarks()).toEqual([]);
});

test('two concurrent toggles cancel each other', async () => {
  const { dispatch, readBookmarks } = await addBookmark();
  await Promise.all([0, 1].map(() => dispatch(toggleBookmark('1', storedWork, SECOND_LINE))));
  expect(await readBookmarks()).toHaveLength(1);
});

test('a deleted bookmark can be restored unchanged', async () => {
  const { dispatch, readBookmarks } = await addBookmark();
  const [bookmark] = await readBookmarks();
  await dispatch(deleteBookmark(bookmark));
  expect(await readBookmarks()).toEqual([]);
  await dispatch(restoreBookmark(bookmark));
  expect(await readBookmarks()).toEqual([bookmark]);
});
