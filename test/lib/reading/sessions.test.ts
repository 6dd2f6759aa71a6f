import { applyReadingEvent, type ReadingEvent } from '../../../src/lib/reading/sessions';
import { MINUTE_MS } from '../../../src/lib/time/localDate';

const NOON = new Date('2030-04-10T12:00').getTime();
const PAGE: ReadingEvent = { workId: '1', source: 'page', charCount: 400, durationMs: MINUTE_MS };
const [FIRST_SESSION] = applyReadingEvent(undefined, PAGE, NOON);

test('a page that is read starts a session', () => {
  expect(FIRST_SESSION).toMatchObject({
    localDate: '2030-04-10',
    startedAt: NOON - MINUTE_MS,
    endedAt: NOON,
    charCount: 400,
  });
});

test('the next page extends the session', () => {
  expect(applyReadingEvent(FIRST_SESSION, PAGE, NOON + MINUTE_MS)).toEqual([
    { ...FIRST_SESSION, endedAt: NOON + MINUTE_MS, durationMs: 2 * MINUTE_MS, charCount: 800 },
  ]);
});

test('a short pause is not counted as reading time', () => {
  const [session] = applyReadingEvent(FIRST_SESSION, PAGE, NOON + 4 * MINUTE_MS);
  expect(session.durationMs).toBe(2 * MINUTE_MS);
});

test.each<[string, Partial<ReadingEvent>, number]>([
  ['a long pause', {}, 30 * MINUTE_MS],
  ['another work', { workId: '2' }, MINUTE_MS],
  ['listening', { source: 'speech' }, MINUTE_MS],
])('%s starts a new session', (_name, changes, elapsedMs) => {
  const [session] = applyReadingEvent(FIRST_SESSION, { ...PAGE, ...changes }, NOON + elapsedMs);
  expect(session.id).not.toBe(FIRST_SESSION.id);
});

test('a page that is flipped past counts nothing', () => {
  expect(applyReadingEvent(undefined, { ...PAGE, durationMs: 1500 }, NOON)).toEqual([]);
});

test('idle time on a page is cut off', () => {
  const [session] = applyReadingEvent(undefined, { ...PAGE, durationMs: 120 * MINUTE_MS }, NOON);
  expect(session.durationMs).toBe(8 * MINUTE_MS);
});

test('a page read across midnight is split between the two dates', () => {
  const sessions = applyReadingEvent(undefined, PAGE, new Date('2030-04-11T00:00:15').getTime());
  expect(sessions).toMatchObject([
    { localDate: '2030-04-10', charCount: 300, durationMs: 45_000 },
    { localDate: '2030-04-11', charCount: 100, durationMs: 15_000 },
  ]);
});
