import type { Highlight } from '../lib/reading/types';
import type { Database } from '../services/Database';

export const HIGHLIGHT_COLUMNS = `id, work_id AS workId, start_offset AS start, end_offset AS "end",
  snippet, text, color, note, created_at AS createdAt`;

export function listWorkHighlights(database: Database, workId: string): Promise<Highlight[]> {
  return database.selectRows(
    `SELECT ${HIGHLIGHT_COLUMNS} FROM highlights WHERE work_id = ? ORDER BY start_offset`,
    [workId],
  );
}

export function writeHighlight(database: Database, highlight: Highlight): Promise<void> {
  const { id, workId, start, end, snippet, text, color, note, createdAt } = highlight;
  return database.executeTransaction([
    [
      `INSERT OR REPLACE INTO highlights
         (id, work_id, start_offset, end_offset, snippet, text, color, note, created_at)
       VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
      [id, workId, start, end, snippet, text, color, note, createdAt],
    ],
  ]);
}

export function removeHighlight(database: Database, id: string): Promise<void> {
  return database.executeTransaction([['DELETE FROM highlights WHERE id = ?', [id]]]);
}
