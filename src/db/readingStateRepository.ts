import type { ReadingState } from '../lib/reading/types';
import type { Database } from '../services/Database';

export function listReadingStates(database: Database): Promise<ReadingState[]> {
  return database.selectRows(
    `SELECT work_id AS workId, position, snippet, percent, shelf,
       last_opened_at AS lastOpenedAt, daily_goal_chars AS dailyGoalChars
     FROM reading_states`,
  );
}

export function saveReadingState(database: Database, state: ReadingState): Promise<void> {
  const { workId, position, snippet, percent, shelf, lastOpenedAt, dailyGoalChars } = state;
  return database.executeTransaction([
    [
      `INSERT OR REPLACE INTO reading_states
         (work_id, position, snippet, percent, shelf, last_opened_at, daily_goal_chars)
       VALUES (?, ?, ?, ?, ?, ?, ?)`,
      [workId, position, snippet, percent, shelf, lastOpenedAt, dailyGoalChars],
    ],
  ]);
}

export function deleteReadingState(database: Database, workId: string): Promise<void> {
  return database.executeTransaction([['DELETE FROM reading_states WHERE work_id = ?', [workId]]]);
}
