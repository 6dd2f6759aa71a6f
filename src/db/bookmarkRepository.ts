import type { Bookmark } from '../lib/reader/bookmarks';
import type { Database, SqlStatement } from '../services/Database';

export function listBookmarks(database: Database, workId: string): Promise<Bookmark[]> {
  return database.selectRows(
    `SELECT id, work_id AS workId, position, snippet, created_at AS createdAt
     FROM bookmarks WHERE work_id = ? ORDER BY position`,
    [workId],
  );
}

export function writeBookmark(database: Database, bookmark: Bookmark): Promise<void> {
  const { id, workId, position, snippet, createdAt } = bookmark;
  return database.executeTransaction([
    [
      `INSERT OR REPLACE INTO bookmarks (id, work_id, position, snippet, created_at)
       VALUES (?, ?, ?, ?, ?)`,
      [id, workId, position, snippet, createdAt],
    ],
  ]);
}

export function removeBookmarks(database: Database, bookmarks: Bookmark[]): Promise<void> {
  return database.executeTransaction(
    bookmarks.map(({ id }): SqlStatement => ['DELETE FROM bookmarks WHERE id = ?', [id]]),
  );
}
