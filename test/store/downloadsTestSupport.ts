import { createArchiveZip, readSampleText } from '../../dev/fixtures/sampleFiles';
import { createAnchor } from '../../src/lib/document/anchor';
import { readText } from '../../src/lib/document/readWork';
import type { WorkSource } from '../../src/services/WorkSource';
import { downloadWork, openStoredWork } from '../../src/store/downloadsThunks';
import { savePosition } from '../../src/store/librarySlice';
import { createTestApp, type TestApp } from '../support/createTestApp';

/** Has two chunks. */
export const WORK_ID = '900002';
export const MARKED_OFFSET = 9_000;
export const INSERTED_TEXT = '書き足した一文。';

/** Serves the work with INSERTED_TEXT in its first paragraph. */
export const revisedWorkSource: WorkSource = {
  async fetchWork(workId) {
    const text = readSampleText(workId).replace('汽車を降りて', `${INSERTED_TEXT}$&`);
    return { format: 'archiveZip', bytes: createArchiveZip(text) };
  },
};

export async function readWholeText({ dispatch }: TestApp): Promise<string> {
  const work = await dispatch(openStoredWork(WORK_ID));
  return readText(work, { start: 0, end: work.index.textEnd });
}

/** Downloads the work, and stores each kind of position at MARKED_OFFSET. */
export async function createAppWithMarks(): Promise<TestApp> {
  const app = await createTestApp();
  await app.dispatch(downloadWork(WORK_ID));
  const anchor = await createAnchor(await app.dispatch(openStoredWork(WORK_ID)), MARKED_OFFSET);
  const values = [WORK_ID, anchor.offset, anchor.snippet];
  await app.dispatch(savePosition(WORK_ID, anchor, 60));
  await app.services.userDatabase.executeTransaction([
    [
      "INSERT INTO bookmarks (id, created_at, work_id, position, snippet) VALUES ('b', 0, ?, ?, ?)",
      values,
    ],
    [
      `INSERT INTO highlights (id, text, color, created_at, end_offset, work_id, start_offset, snippet)
       VALUES ('h', '', 'pink', 0, ${MARKED_OFFSET + 5}, ?, ?, ?)`,
      values,
    ],
    [
      `INSERT INTO occurrences (id, word_id, length, passage, passage_offset, met_at, work_id, position, snippet)
       VALUES ('o', 'w', 2, '', 0, 0, ?, ?, ?)`,
      values,
    ],
  ]);
  return app;
}

/** Returns how far each stored position is from where createAppWithMarks put it. */
export async function listMarkShifts({ services }: TestApp): Promise<number[]> {
  const rows = await services.userDatabase.selectRows<{ position: number }>(
    `SELECT position FROM reading_states UNION ALL SELECT position FROM bookmarks
     UNION ALL SELECT position FROM occurrences UNION ALL SELECT start_offset FROM highlights
     UNION ALL SELECT end_offset - 5 FROM highlights`,
  );
  return rows.map(row => row.position - MARKED_OFFSET);
}

export function createMarkShifts(shift: number): number[] {
  return Array(5).fill(shift);
}
