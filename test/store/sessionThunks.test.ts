import {
  listDailyTotals,
  listSessions,
  sumRecentPageReading,
} from '../../src/db/sessionRepository';
import type { ReadingEvent } from '../../src/lib/reading/sessions';
import { MINUTE_MS } from '../../src/lib/time/localDate';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { recordReading } from '../../src/store/sessionThunks';
import { createTestApp } from '../support/createTestApp';

const PAGE: ReadingEvent = {
  workId: '900001',
  source: 'page',
  charCount: 400,
  durationMs: MINUTE_MS,
};
const ALL_DATES = { since: '', until: '' };

test('concurrent events lose no characters', async () => {
  const { dispatch, services } = await createTestApp();
  await Promise.all([PAGE, PAGE, PAGE].map(event => dispatch(recordReading(event))));
  expect(await listSessions(services.userDatabase, ALL_DATES, 10)).toMatchObject([
    { charCount: 1200 },
  ]);
});

test('a session continues after a kill and a relaunch', async () => {
  const { dispatch, storage } = await createTestApp();
  await dispatch(recordReading(PAGE));
  const relaunched = await createTestApp({ storage });
  await relaunched.dispatch(recordReading(PAGE));
  expect(await listSessions(relaunched.services.userDatabase, ALL_DATES, 10)).toMatchObject([
    { charCount: 800 },
  ]);
});

test('a failed write is reported and leaves the earlier session whole', async () => {
  const { dispatch, getState, scenario, services } = await createTestApp();
  await dispatch(recordReading(PAGE));
  scenario.updateSettings({ storage: 'full' });
  await dispatch(recordReading(PAGE));
  expect(selectSaveFailure(getState())).toBe('storageFull');
  expect(await listDailyTotals(services.userDatabase)).toMatchObject([{ charCount: 400 }]);
});

test('listening does not change the reading speed', async () => {
  const { dispatch, services } = await createTestApp();
  await dispatch(recordReading({ ...PAGE, source: 'speech' }));
  expect(await sumRecentPageReading(services.userDatabase)).toEqual({
    charCount: 0,
    durationMs: 0,
  });
});
