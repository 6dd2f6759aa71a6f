import { guardWrites, type StorageServices } from '../../dev/fakes/guardWrites';
import { createArchiveZip } from '../../dev/fixtures/sampleFiles';
import { createSampleWorkSource } from '../../dev/fixtures/sampleWorkSource';
import { listWorkHighlights } from '../../src/db/highlightRepository';
import { CorruptWorkError } from '../../src/lib/document/CorruptWorkError';
import { WORK_LIMITS } from '../../src/lib/document/limits';
import { readText } from '../../src/lib/document/readWork';
import { StorageFullError } from '../../src/services/StorageFullError';
import type { WorkSource } from '../../src/services/WorkSource';
import { selectDownload } from '../../src/store/downloadsSlice';
import {
  cancelDownload,
  deleteDownload,
  downloadWork,
  openStoredWork,
} from '../../src/store/downloadsThunks';
import { highlightRange } from '../../src/store/highlightThunks';
import { savePosition, selectReadingState } from '../../src/store/librarySlice';
import { createTestApp, TEST_START_TIME, type TestApp } from '../support/createTestApp';
import {
  createAppWithMarks,
  createMarkShifts,
  INSERTED_TEXT,
  listMarkShifts,
  MARKED_OFFSET,
  readWholeText,
  revisedWorkSource,
  WORK_ID,
} from './downloadsTestSupport';

function getDownload(app: TestApp) {
  return selectDownload(app.getState(), WORK_ID);
}

function createAppWithSource(
  fetchWork: WorkSource['fetchWork'],
  storage?: StorageServices,
): Promise<TestApp> {
  return createTestApp({ storage, services: { workSource: { fetchWork } } });
}

function createAppWithText(text: string, storage?: StorageServices): Promise<TestApp> {
  return createAppWithSource(
    async () => ({ format: 'archiveZip', bytes: createArchiveZip(text) }),
    storage,
  );
}

/** Calls action once, when the download's progress first exceeds minProgress. */
function runAtProgress(app: TestApp, minProgress: number, action: () => unknown): void {
  const unsubscribe = app.store.subscribe(() => {
    const download = getDownload(app);
    if (download.status === 'downloading' && download.progress > minProgress) {
      unsubscribe();
      action();
    }
  });
}

test('a downloaded work is ready after a relaunch', async () => {
  const app = await createTestApp();
  expect(await app.dispatch(downloadWork(WORK_ID))).toBe(true);
  expect(getDownload(app)).toMatchObject({ status: 'ready', parsedAt: TEST_START_TIME });
  const relaunchedApp = await createTestApp({ storage: app.storage });
  expect(getDownload(relaunchedApp)).toEqual(getDownload(app));
  expect(await readWholeText(relaunchedApp)).toContain('底本：');
});

test('progress only rises, through the transfer and the import', async () => {
  const app = await createAppWithSource((workId, options) => {
    [0.4, 0.1, null, 1].forEach(fraction => options?.onProgress?.(fraction));
    return createSampleWorkSource().fetchWork(workId);
  });
  const values: number[] = [];
  app.store.subscribe(() => {
    const download = getDownload(app);
    values.push(download.status === 'downloading' ? download.progress : 1);
  });
  await app.dispatch(downloadWork(WORK_ID));
  expect(values.slice(0, 4)).toEqual([0, 0.2, 0.23, 0.5]);
  expect(values).toEqual([...values].sort((left, right) => left - right));
});

test('repeated requests fetch the work once', async () => {
  const fetchWork = jest.fn(createSampleWorkSource().fetchWork);
  const { dispatch } = await createAppWithSource(fetchWork);
  const results = await Promise.all([
    dispatch(downloadWork(WORK_ID)),
    dispatch(downloadWork(WORK_ID)),
  ]);
  expect([...results, await dispatch(downloadWork(WORK_ID))]).toEqual([true, true, true]);
  expect(fetchWork).toHaveBeenCalledTimes(1);
});

test('a failed transfer can be retried', async () => {
  const fetchWork = jest
    .fn(createSampleWorkSource().fetchWork)
    .mockRejectedValueOnce(new Error('503'));
  const app = await createAppWithSource(fetchWork);
  expect(await app.dispatch(downloadWork(WORK_ID))).toBe(false);
  expect(getDownload(app)).toEqual({ status: 'failed', reason: 'transfer' });
  expect(await app.dispatch(downloadWork(WORK_ID))).toBe(true);
});

test('a work above a limit fails as too large', async () => {
  const app = await createAppWithText(
    `題\n\n［＃${'長'.repeat(WORK_LIMITS.annotationLength + 1)}］`,
  );
  await app.dispatch(downloadWork(WORK_ID));
  expect(getDownload(app)).toEqual({ status: 'failed', reason: 'tooLarge' });
});

test('unknown annotations are logged', async () => {
  const logInfo = jest.spyOn(console, 'info').mockImplementation();
  await (await createAppWithText('題\n\n岬［＃謎］')).dispatch(downloadWork(WORK_ID));
  expect(logInfo).toHaveBeenCalledWith(expect.stringContaining(WORK_ID), ['［＃謎］']);
  logInfo.mockRestore();
});

test.each([0.6, 0.99])('a download that is cancelled after %d leaves nothing', async progress => {
  const app = await createTestApp();
  const cancellation = new Promise(resolve =>
    runAtProgress(app, progress, () => resolve(app.dispatch(cancelDownload(WORK_ID)))),
  );
  expect(await app.dispatch(downloadWork(WORK_ID))).toBe(false);
  await cancellation;
  const { fileStore } = app.storage;
  expect(await Promise.all(['works', 'works-staging'].map(fileStore.hasPath))).toEqual([
    false,
    false,
  ]);
  expect(getDownload(await createTestApp({ storage: app.storage }))).toEqual({ status: 'none' });
});

test('a download that starts directly after a cancellation completes', async () => {
  const app = await createTestApp();
  const restart = new Promise(resolve =>
    runAtProgress(app, 0.6, () => {
      void app.dispatch(cancelDownload(WORK_ID));
      resolve(app.dispatch(downloadWork(WORK_ID)));
    }),
  );
  expect([await app.dispatch(downloadWork(WORK_ID)), await restart]).toEqual([false, true]);
  expect(await readWholeText(app)).toContain('底本：');
});

test('a late cancellation keeps the finished work', async () => {
  const app = await createAppWithMarks();
  await app.dispatch(cancelDownload(WORK_ID));
  expect(getDownload(app).status).toBe('ready');
});

test('a deletion removes the files and keeps the marks, even on a full disk', async () => {
  const { storage } = await createAppWithMarks();
  const app = await createTestApp({ storage, settings: { storage: 'full' } });
  expect(await app.dispatch(deleteDownload(WORK_ID))).toBe(true);
  expect([getDownload(app).status, await storage.fileStore.hasPath('works')]).toEqual([
    'none',
    false,
  ]);
  expect(await listMarkShifts(app)).toEqual(createMarkShifts(0));
});

test('a deletion frees space on a disk that is too full for the database journal', async () => {
  const { storage } = await createAppWithMarks();
  let isFull = false;
  const { databaseProvider } = guardWrites(storage, () => {
    if (isFull) {
      throw new StorageFullError('No space left');
    }
  });
  const app = await createTestApp({ storage: { ...storage, databaseProvider } });
  isFull = true;
  expect(await app.dispatch(deleteDownload(WORK_ID))).toBe(true);
  expect(await storage.fileStore.hasPath('works')).toBe(false);
  expect(getDownload(await createTestApp({ storage }))).toEqual({ status: 'none' });
});

test('a completed download keeps the unsaved position of another work', async () => {
  const app = await createTestApp();
  app.scenario.updateSettings({ storage: 'full' });
  await app.dispatch(savePosition('900001', { offset: 120, snippet: '門の下' }, 10));
  app.scenario.updateSettings({ storage: 'available' });
  await app.dispatch(downloadWork(WORK_ID));
  expect(selectReadingState(app.getState(), '900001')?.position).toBe(120);
});

test.each([
  ['an insertion', '夜が明けたばかりの岬に白い霧が深く立ちこめて、灯台の光も見えなかった。'],
  ['a deletion', '夜が明けたばかりの岬に霧が立ち、灯台の光も見えなかった。'],
])('a highlight covers the same passage after %s inside it', async (_name, revisedSentence) => {
  const sentence = '夜が明けたばかりの岬に霧が立ちこめて、灯台の光も見えなかった。';
  const followingText = '舟はまだ帰らず、浜の人々は黙って沖を眺めていた。';
  const createAppWithSentence = (text: string, storage?: StorageServices) =>
    createAppWithText(`題\n\n${text}${followingText}`, storage);
  const app = await createAppWithSentence(sentence);
  await app.dispatch(downloadWork(WORK_ID));
  const storedWork = await app.dispatch(openStoredWork(WORK_ID));
  const range = { start: 0, end: sentence.length };
  await app.dispatch(highlightRange({ workId: WORK_ID, storedWork, range }));
  await app.dispatch(deleteDownload(WORK_ID));

  const { dispatch, services } = await createAppWithSentence(revisedSentence, app.storage);
  await dispatch(downloadWork(WORK_ID));
  const [highlight] = await listWorkHighlights(services.userDatabase, WORK_ID);
  expect(await readText(await dispatch(openStoredWork(WORK_ID)), highlight)).toBe(revisedSentence);
});

test('after a restored backup, a revised download moves every mark with its text', async () => {
  const { storage } = await createAppWithMarks();
  await storage.fileStore.removePath('works');
  const app = await createTestApp({ storage, services: { workSource: revisedWorkSource } });
  expect(getDownload(app)).toEqual({ status: 'none' });
  await app.dispatch(downloadWork(WORK_ID));
  expect(await listMarkShifts(app)).toEqual(createMarkShifts(INSERTED_TEXT.length));
  expect(selectReadingState(app.getState(), WORK_ID)?.position).toBe(
    MARKED_OFFSET + INSERTED_TEXT.length,
  );
});

test.each(['manifest.json', 'chunk-1.json'])('a damaged %s offers a new download', async name => {
  const app = await createAppWithMarks();
  await app.storage.fileStore.writeText(`works/${WORK_ID}/${name}`, '{');
  await expect(readWholeText(app)).rejects.toThrow(CorruptWorkError);
  expect(getDownload(app)).toEqual({ status: 'failed', reason: 'corrupt' });
  await app.dispatch(downloadWork(WORK_ID));
  expect(await readWholeText(app)).toContain('底本：');
});

test('a read from a work that was deleted while open does not mark it as corrupt', async () => {
  const app = await createAppWithMarks();
  const work = await app.dispatch(openStoredWork(WORK_ID));
  await app.dispatch(deleteDownload(WORK_ID));
  await expect(work.readChunk(0)).rejects.toThrow(CorruptWorkError);
  expect(getDownload(app)).toEqual({ status: 'none' });
});
