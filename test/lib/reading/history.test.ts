import { summarizeHistory } from '../../../src/lib/reading/history';

const TODAY = '2030-03-02';
const createTotals = (dates: string[]) =>
  dates.map(localDate => ({ localDate, charCount: 100, durationMs: 1000 }));

test('a week totals only the last seven days', () => {
  const totals = createTotals(['2030-02-23', '2030-02-24', TODAY]);
  expect(summarizeHistory(totals, 'week', TODAY).charCount).toBe(200);
});

test('a year has one bucket a month, ending with this one', () => {
  const { buckets } = summarizeHistory(createTotals(['2030-03-01', TODAY]), 'year', TODAY);
  expect([buckets.length, buckets[0].key, buckets[11]]).toEqual([
    12,
    '2029-04',
    { key: '2030-03', charCount: 200, durationMs: 2000 },
  ]);
});

test('all time starts in the year of the first session', () => {
  const { buckets } = summarizeHistory(createTotals(['2025-12-31']), 'all', TODAY);
  expect(buckets[0]).toMatchObject({ key: '2025', charCount: 100 });
});

test.each([
  ['counts consecutive days across a month end', ['2030-02-28', '2030-03-01', TODAY], 3],
  ['survives a today with no reading yet', ['2030-02-28', '2030-03-01'], 2],
  ['ends at a missed day', ['2030-02-27', '2030-02-28'], 0],
])('a streak %s', (_name, dates, expectedDayCount) => {
  expect(summarizeHistory(createTotals(dates), 'week', TODAY).streakDayCount).toBe(
    expectedDayCount,
  );
});
