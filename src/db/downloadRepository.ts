import { resolveAnchors } from '../lib/document/anchor';
import { getWorkDirectory, WORKS_DIRECTORY } from '../lib/document/storedFormat';
import type { Anchor, StoredWork } from '../lib/document/types';
import type { Download, DownloadFailure } from '../lib/import/types';
import type { Database, SqlStatement } from '../services/Database';
import type { UserDatabase } from './userDatabase';

interface DownloadRow {
  workId: string;
  status: Download['status'];
  failure: DownloadFailure | null;
  byteCount: number;
  charCount: number;
  parsedAt: number;
}

/** Every table that stores an offset into a work, beside a snippet column. */
const ANCHOR_TABLES = [
  { name: 'reading_states', keyColumn: 'work_id', offsetColumn: 'position' },
  { name: 'bookmarks', keyColumn: 'id', offsetColumn: 'position' },
  { name: 'occurrences', keyColumn: 'id', offsetColumn: 'position' },
  { name: 'highlights', keyColumn: 'id', offsetColumn: 'start_offset', endColumn: 'end_offset' },
];

/** A row that is still downloading was interrupted by a kill, so it is read as failed. */
export async function listDownloads(database: Database): Promise<[workId: string, Download][]> {
  const rows = await database.selectRows<DownloadRow>(
    `SELECT work_id AS workId, status, failure, byte_count AS byteCount,
       char_count AS charCount, parsed_at AS parsedAt
     FROM downloads`,
  );
  return rows.map(({ workId, status, failure, ...facts }) => [
    workId,
    status === 'ready' ? { status, ...facts } : { status: 'failed', reason: failure ?? 'transfer' },
  ]);
}

function createSaveStatement(workId: string, download: Download): SqlStatement {
  if (download.status === 'none') {
    return ['DELETE FROM downloads WHERE work_id = ?', [workId]];
  }
  if (download.status === 'ready') {
    const { byteCount, charCount, parsedAt } = download;
    return [
      `INSERT OR REPLACE INTO downloads (work_id, status, byte_count, char_count, local_path, parsed_at)
       VALUES (?, 'ready', ?, ?, ?, ?)`,
      [workId, byteCount, charCount, getWorkDirectory(WORKS_DIRECTORY, workId), parsedAt],
    ];
  }
  return [
    'INSERT OR REPLACE INTO downloads (work_id, status, failure) VALUES (?, ?, ?)',
    [workId, download.status, download.status === 'failed' ? download.reason : null],
  ];
}

export function saveDownload(
  database: Database,
  workId: string,
  download: Download,
): Promise<void> {
  return database.executeTransaction([createSaveStatement(workId, download)]);
}

async function createAnchorUpdates(database: Database, workId: string, work: StoredWork) {
  const statements: SqlStatement[] = [];
  for (const { name, keyColumn, offsetColumn, endColumn } of ANCHOR_TABLES) {
    const rows = await database.selectRows<Anchor & { rowKey: string }>(
      `SELECT ${keyColumn} AS rowKey, ${offsetColumn} AS "offset", snippet FROM ${name} WHERE work_id = ?`,
      [workId],
    );
    const offsets = await resolveAnchors(work, rows);
    rows.forEach(({ rowKey, offset }, index) => {
      const shift = offsets[index] - offset;
      if (shift === 0) {
        return;
      }
      for (const column of endColumn ? [offsetColumn, endColumn] : [offsetColumn]) {
        statements.push([
          `UPDATE ${name} SET ${column} = MIN(${column} + ?, ${work.index.textEnd}) WHERE ${keyColumn} = ?`,
          [shift, rowKey],
        ]);
      }
    });
  }
  return statements;
}

/** Saves the download and, in the same transaction, moves stored positions to the new text. */
export function completeDownload(
  database: UserDatabase,
  { workId, download, work }: { workId: string; download: Download; work: StoredWork },
): Promise<void> {
  return database.runExclusive(async () => {
    const anchorUpdates = await createAnchorUpdates(database, workId, work);
    await database.executeTransaction([...anchorUpdates, createSaveStatement(workId, download)]);
  });
}
