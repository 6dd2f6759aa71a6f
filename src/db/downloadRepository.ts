import { getWorkDirectory, WORKS_DIRECTORY } from '../lib/document/storedFormat';
import type { StoredWork } from '../lib/document/types';
import type { Download, DownloadFailure } from '../lib/import/types';
import type { Database, SqlStatement } from '../services/Database';
import { createAnchorUpdates } from './anchorRepository';
import type { UserDatabase } from './userDatabase';

interface DownloadRow {
  workId: string;
  status: Download['status'];
  failure: DownloadFailure | null;
  byteCount: number;
  charCount: number;
  parsedAt: number;
}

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
