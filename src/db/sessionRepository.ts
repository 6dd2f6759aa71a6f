import type { HistoryWindow } from '../lib/plan/planRules';
import type { DailyTotal } from '../lib/reading/history';
import type { ReadingTotal } from '../lib/reading/readingSpeed';
import type { Session } from '../lib/reading/types';
import type { LocalDate } from '../lib/time/localDate';
import type { Database, SqlStatement } from '../services/Database';

const SESSION_COLUMNS = `id, work_id AS workId, source, local_date AS localDate,
  started_at AS startedAt, ended_at AS endedAt, duration_ms AS durationMs, char_count AS charCount`;
const TOTAL_COLUMNS =
  'COALESCE(SUM(char_count), 0) AS charCount, COALESCE(SUM(duration_ms), 0) AS durationMs';
const NEWEST_FIRST = 'ORDER BY local_date DESC, started_at DESC';

/** Speed follows recent reading, because a learner gets faster. */
const SPEED_SAMPLE_SESSION_COUNT = 30;

export function saveSessions(database: Database, sessions: Session[]): Promise<void> {
  return database.executeTransaction(
    sessions.map(
      ({
        id,
        workId,
        source,
        localDate,
        startedAt,
        endedAt,
        durationMs,
        charCount,
      }): SqlStatement => [
        `INSERT OR REPLACE INTO sessions
           (id, work_id, source, local_date, started_at, ended_at, duration_ms, char_count)
         VALUES (?, ?, ?, ?, ?, ?, ?, ?)`,
        [id, workId, source, localDate, startedAt, endedAt, durationMs, charCount],
      ],
    ),
  );
}

export async function findLatestSession(database: Database): Promise<Session | undefined> {
  const rows = await database.selectRows<Session>(
    `SELECT ${SESSION_COLUMNS} FROM sessions ORDER BY rowid DESC LIMIT 1`,
  );
  return rows[0];
}

export function listSessions(
  database: Database,
  { since, until }: HistoryWindow,
  limit: number,
): Promise<Session[]> {
  return database.selectRows(
    `SELECT ${SESSION_COLUMNS} FROM sessions
     WHERE local_date >= ? OR local_date <= ? ${NEWEST_FIRST} LIMIT ?`,
    [since, until, limit],
  );
}

export async function countHiddenSessions(
  database: Database,
  { since, until }: HistoryWindow,
): Promise<number> {
  const [{ sessionCount }] = await database.selectRows<{ sessionCount: number }>(
    'SELECT COUNT(*) AS sessionCount FROM sessions WHERE local_date < ? AND local_date > ?',
    [since, until],
  );
  return sessionCount;
}

export function listDailyTotals(database: Database): Promise<DailyTotal[]> {
  return database.selectRows(
    `SELECT local_date AS localDate, ${TOTAL_COLUMNS} FROM sessions
     GROUP BY local_date ORDER BY local_date`,
  );
}

export function listWorkTotals(
  database: Database,
  date: LocalDate,
): Promise<(ReadingTotal & { workId: string })[]> {
  return database.selectRows(
    `SELECT work_id AS workId, ${TOTAL_COLUMNS} FROM sessions WHERE local_date = ? GROUP BY work_id`,
    [date],
  );
}

export async function sumRecentPageReading(database: Database): Promise<ReadingTotal> {
  const [total] = await database.selectRows<ReadingTotal>(
    `SELECT ${TOTAL_COLUMNS} FROM
       (SELECT char_count, duration_ms FROM sessions WHERE source = 'page' ${NEWEST_FIRST} LIMIT ?)`,
    [SPEED_SAMPLE_SESSION_COUNT],
  );
  return total;
}
