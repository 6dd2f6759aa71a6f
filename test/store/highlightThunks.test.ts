import { listWorkHighlights } from '../../src/db/highlightRepository';
import { deleteHighlight, highlightRange, saveHighlight } from '../../src/store/highlightThunks';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { createTestApp } from '../support/createTestApp';
import { createWork } from '../support/works';

const request = {
  workId: '1',
  storedWork: createWork('春《はる》が来た。\n夏が来た。'),
  range: { start: 0, end: 7 },
};

async function addHighlight() {
  const app = await createTestApp();
  const readHighlights = () => listWorkHighlights(app.services.userDatabase, '1');
  await app.dispatch(highlightRange({ ...request, color: 'pink' }));
  const [highlight] = await readHighlights();
  return { ...app, highlight, readHighlights };
}

test('a highlight holds its base text across paragraphs', async () => {
  const { highlight } = await addHighlight();
  expect(highlight).toMatchObject({
    start: 0,
    end: 7,
    text: '春が来た。\n夏',
    color: 'pink',
    note: null,
  });
});

test('highlighting the same range again changes the colour and keeps the note', async () => {
  const { dispatch, highlight, readHighlights } = await addHighlight();
  const note = `it's "quoted"; --`;
  await dispatch(saveHighlight({ ...highlight, note }));
  await dispatch(highlightRange({ ...request, color: 'blue' }));
  expect(await readHighlights()).toEqual([{ ...highlight, note, color: 'blue' }]);
});

test('a deleted highlight can be restored unchanged', async () => {
  const { dispatch, highlight, readHighlights } = await addHighlight();
  await dispatch(deleteHighlight(highlight));
  expect(await readHighlights()).toEqual([]);
  await dispatch(saveHighlight(highlight));
  expect(await readHighlights()).toEqual([highlight]);
});

test('a full disk is reported and adds nothing', async () => {
  const { dispatch, getState, scenario, readHighlights } = await addHighlight();
  scenario.updateSettings({ storage: 'full' });
  expect(await dispatch(highlightRange({ ...request, range: { start: 1, end: 2 } }))).toBeNull();
  expect(selectSaveFailure(getState())).toBe('storageFull');
  expect(await readHighlights()).toHaveLength(1);
});
