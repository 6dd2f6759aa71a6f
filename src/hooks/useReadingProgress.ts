import { useCallback } from 'react';
import { listWorkTotals, sumRecentPageReading } from '../db/sessionRepository';
import { getRemainingGoalChars } from '../lib/reading/dailyGoal';
import { DEFAULT_CHARS_PER_MINUTE, measureReadingSpeed } from '../lib/reading/readingSpeed';
import type { Database } from '../services/Database';
import { selectReadingState } from '../store/librarySlice';
import { useAppSelector } from './storeHooks';
import { useDatabaseQuery } from './useDatabaseQuery';
import { useToday } from './useToday';

/** The user's characters per minute, or the default until that is known. */
export function useReadingSpeed(): number {
  const { data } = useDatabaseQuery('sessions', sumRecentPageReading);
  return (data && measureReadingSpeed(data)) ?? DEFAULT_CHARS_PER_MINUTE;
}

/** Today's character counts by work id; undefined while loading. */
export function useTodayCharCounts(): Record<string, number> | undefined {
  const today = useToday();
  const loadCharCounts = useCallback(
    async (database: Database) => {
      const totals = await listWorkTotals(database, today);
      return Object.fromEntries(totals.map(({ workId, charCount }) => [workId, charCount]));
    },
    [today],
  );
  return useDatabaseQuery('sessions', loadCharCounts).data;
}

/** True if the work is in daily mode and today's goal is reached. */
export function useIsDailyGoalReached(workId: string): boolean {
  const todayCharCount = useTodayCharCounts()?.[workId];
  return useAppSelector(state => {
    const readingState = selectReadingState(state, workId);
    return (
      readingState?.shelf === 'daily' && getRemainingGoalChars(readingState, todayCharCount) === 0
    );
  });
}
