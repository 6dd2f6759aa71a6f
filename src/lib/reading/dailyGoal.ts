import type { ReadingState } from './types';

export const DEFAULT_DAILY_GOAL_CHARS = 2000;

export const DAILY_GOAL_RANGE = { min: 500, max: 20_000, step: 500 };

/** Returns the characters still to read today for the work's goal; 0 once it is reached. */
export function getRemainingGoalChars(readingState: ReadingState, todayCharCount = 0): number {
  return Math.max(0, readingState.dailyGoalChars - todayCharCount);
}
