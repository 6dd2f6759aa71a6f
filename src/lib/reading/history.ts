import { addDays, type LocalDate } from '../time/localDate';
import type { ReadingTotal } from './readingSpeed';

export type HistoryPeriod = 'week' | 'month' | 'year' | 'all';

export interface DailyTotal extends ReadingTotal {
  localDate: LocalDate;
}

export interface HistoryBucket extends ReadingTotal {
  /** The date prefix that the bucket covers: YYYY-MM-DD, YYYY-MM or YYYY. */
  key: string;
}

export interface HistorySummary extends ReadingTotal {
  /** Oldest first; the last one holds today. */
  buckets: HistoryBucket[];
  streakDayCount: number;
}

const MIN_YEAR_COUNT = 3;

function listBackward(count: number, getKey: (stepsBack: number) => string): string[] {
  return Array.from({ length: count }, (_, index) => getKey(count - 1 - index));
}

function listBucketKeys(period: HistoryPeriod, today: LocalDate, firstDate: LocalDate): string[] {
  const [year, month] = today.split('-').map(Number);
  switch (period) {
    case 'week':
      return listBackward(7, dayCount => addDays(today, -dayCount));
    case 'month':
      return listBackward(30, dayCount => addDays(today, -dayCount));
    case 'year':
      return listBackward(12, monthCount =>
        new Date(Date.UTC(year, month - 1 - monthCount)).toISOString().slice(0, 'YYYY-MM'.length),
      );
    case 'all': {
      const yearCount = Math.max(MIN_YEAR_COUNT, year - parseInt(firstDate, 10) + 1);
      return listBackward(yearCount, stepsBack => String(year - stepsBack));
    }
  }
}

/** A streak that ended yesterday still counts, because today is not over. */
function countStreakDays(dailyTotals: DailyTotal[], today: LocalDate): number {
  const dates = new Set(dailyTotals.map(({ localDate }) => localDate));
  const lastDate = dates.has(today) ? today : addDays(today, -1);
  let dayCount = 0;
  while (dates.has(addDays(lastDate, -dayCount))) {
    dayCount++;
  }
  return dayCount;
}

/** dailyTotals are in ascending date order. */
export function summarizeHistory(
  dailyTotals: DailyTotal[],
  period: HistoryPeriod,
  today: LocalDate,
): HistorySummary {
  const keys = listBucketKeys(period, today, dailyTotals[0]?.localDate ?? today);
  const buckets = new Map(keys.map(key => [key, { key, charCount: 0, durationMs: 0 }]));
  const total = { charCount: 0, durationMs: 0 };
  for (const { localDate, charCount, durationMs } of dailyTotals) {
    const bucket = buckets.get(localDate.slice(0, keys[0].length));
    for (const sum of bucket ? [bucket, total] : []) {
      sum.charCount += charCount;
      sum.durationMs += durationMs;
    }
  }
  return {
    ...total,
    buckets: [...buckets.values()],
    streakDayCount: countStreakDays(dailyTotals, today),
  };
}
