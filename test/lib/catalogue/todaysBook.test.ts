import { getDailyBooks } from '../../../src/lib/catalogue/todaysBook';
import { addDays } from '../../../src/lib/time/localDate';
import { createTestCatalogue, createTestWork } from './testCatalogue';

const WORK_IDS = ['1', '2', '3', '4', '5'];
const catalogue = createTestCatalogue(
  WORK_IDS.map(id => createTestWork(id)),
  WORK_IDS,
);

function getDailyIds(date: string, dayCount: number): string[] {
  return getDailyBooks(catalogue, date, dayCount).map(work => work.id);
}

test.each(['2027-03-12', '2027-11-05', '2027-12-29', '2028-02-27', '1969-12-30'])(
  'the days from %s show every featured work once',
  startDate => {
    const dailyIds = WORK_IDS.flatMap((_, index) => getDailyIds(addDays(startDate, index), 1));
    expect(dailyIds.sort()).toEqual(WORK_IDS);
  },
);

test("yesterday's book follows today's", () => {
  expect(getDailyIds('2027-01-11', 2)[1]).toBe(getDailyIds('2027-01-10', 1)[0]);
});

test('more days than featured works repeat none', () => {
  expect(getDailyIds('2027-01-11', 9).sort()).toEqual(WORK_IDS);
});
