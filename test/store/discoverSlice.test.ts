import { recordWorkView, selectViewedWorkIds } from '../../src/store/discoverSlice';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { createMemoryStorage, createTestApp } from '../support/createTestApp';

test('viewed works are listed once, newest first, after a relaunch', async () => {
  const { dispatch, storage } = await createTestApp();
  ['127', '773', '789', '127'].forEach(workId => dispatch(recordWorkView(workId)));
  const { getState } = await createTestApp({ storage });
  expect(selectViewedWorkIds(getState())).toEqual(['127', '789', '773']);
});

test('only the latest 20 viewed works are kept', async () => {
  const { dispatch, getState } = await createTestApp();
  const workIds = Array.from({ length: 25 }, (_, index) => String(index));
  workIds.forEach(workId => dispatch(recordWorkView(workId)));
  expect(selectViewedWorkIds(getState())).toEqual(workIds.slice(5).reverse());
});

test.each(['{"viewedWorkIds":[1]}', '{"viewed'])('the stored value %s is ignored', async json => {
  const storage = await createMemoryStorage();
  storage.keyValueStore.setString('discover', json);
  const { getState } = await createTestApp({ storage });
  expect(selectViewedWorkIds(getState())).toEqual([]);
});

test('a full disk is reported', async () => {
  const { dispatch, getState, scenario } = await createTestApp();
  scenario.updateSettings({ storage: 'full' });
  dispatch(recordWorkView('127'));
  expect(selectSaveFailure(getState())).toBe('storageFull');
});
