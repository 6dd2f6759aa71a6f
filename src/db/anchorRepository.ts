import { resolveAnchors } from '../lib/document/anchor';
import { shiftRange } from '../lib/document/ranges';
import type { Anchor, StoredWork } from '../lib/document/types';
import { resolveHighlightEnd } from '../lib/reader/highlights';
import type { Database, SqlStatement } from '../services/Database';
import { listWorkHighlights } from './highlightRepository';

/** Every table with a position in a work and a snippet of the text there. */
const POSITION_TABLES = [
  { name: 'reading_states', keyColumn: 'work_id' },
  { name: 'bookmarks', keyColumn: 'id' },
  { name: 'occurrences', keyColumn: 'id' },
];

async function createPositionUpdates(database: Database, workId: string, work: StoredWork) {
  const statements: SqlStatement[] = [];
  for (const { name, keyColumn } of POSITION_TABLES) {
    const rows = await database.selectRows<Anchor & { rowKey: string }>(
      `SELECT ${keyColumn} AS rowKey, position AS "offset", snippet FROM ${name} WHERE work_id = ?`,
      [workId],
    );
    const offsets = await resolveAnchors(work, rows);
    const sql = `UPDATE ${name} SET position = ? WHERE ${keyColumn} = ?`;
    rows.forEach(({ rowKey, offset }, index) => {
      if (offsets[index] !== offset) {
        statements.push([sql, [offsets[index], rowKey]]);
      }
    });
  }
  return statements;
}

async function createHighlightUpdates(database: Database, workId: string, work: StoredWork) {
  const highlights = await listWorkHighlights(database, workId);
  const anchors = highlights.map(({ start, snippet }) => ({ offset: start, snippet }));
  const starts = await resolveAnchors(work, anchors);
  const statements: SqlStatement[] = [];
  for (const [index, highlight] of highlights.entries()) {
    const start = starts[index];
    const end = await resolveHighlightEnd(work, shiftRange(highlight, start - highlight.start));
    if (start !== highlight.start || end !== highlight.end) {
      statements.push([
        'UPDATE highlights SET start_offset = ?, end_offset = ? WHERE id = ?',
        [start, end, highlight.id],
      ]);
    }
  }
  return statements;
}

/** Returns the statements that move every stored offset of workId to the same text in work. */
export async function createAnchorUpdates(
  database: Database,
  workId: string,
  work: StoredWork,
): Promise<SqlStatement[]> {
  return [
    ...(await createPositionUpdates(database, workId, work)),
    ...(await createHighlightUpdates(database, workId, work)),
  ];
}
