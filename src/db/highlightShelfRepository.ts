import type { Highlight, HighlightColor } from '../lib/reading/types';
import type { Database } from '../services/Database';
import { HIGHLIGHT_COLUMNS } from './highlightRepository';

/** The most recently highlighted work comes first, and each work's highlights are in reading order. */
export function listShelfHighlights(
  database: Database,
  color: HighlightColor | null,
  limit: number,
): Promise<Highlight[]> {
  return database.selectRows(
    `SELECT ${HIGHLIGHT_COLUMNS} FROM highlights
     JOIN (SELECT work_id, MAX(created_at) AS latest_at FROM highlights GROUP BY work_id) USING (work_id)
     WHERE color = COALESCE(?, color)
     ORDER BY latest_at DESC, work_id, start_offset LIMIT ?`,
    [color, limit],
  );
}
