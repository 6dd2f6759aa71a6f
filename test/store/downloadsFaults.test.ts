import { guardWrites } from '../../dev/fakes/guardWrites';
import { StorageFullError } from '../../src/services/StorageFullError';
import type { AppThunk } from '../../src/store/createStore';
import { selectDownload } from '../../src/store/downloadsSlice';
import { deleteDownload, downloadWork } from '../../src/store/downloadsThunks';
import { createTestApp, type TestApp } from '../support/createTestApp';
import {
  createAppWithMarks,
  createMarkShifts,
  INSERTED_TEXT,
  listMarkShifts,
  readWholeText,
  revisedWorkSource,
  WORK_ID,
} from './downloadsTestSupport';

/** Throws to refuse a write; writesSinceFault is 0 for the first write that the fault affects. */
type Fault = (writesSinceFault: number, isRemoval: boolean) => void;

const FAULTS: Record<string, Fault> = {
  'one failure': writesSinceFault => {
    if (writesSinceFault === 0) {
      throw new Error('I/O error');
    }
  },
  'a full disk': (_writesSinceFault, isRemoval) => {
    if (!isRemoval) {
      throw new StorageFullError('No space left');
    }
  },
  // No write of a killed process happens, including its cleanup.
  'a kill': () => {
    throw new Error('Killed');
  },
};

interface FaultRun {
  fault: Fault;
  createInitialApp(): Promise<TestApp>;
  operation: AppThunk<Promise<boolean>>;
  check(apps: { app: TestApp; relaunchedApp: TestApp }): Promise<void>;
}

/** Runs the operation once for each of its writes, with the fault starting there. Returns their count. */
async function injectAtEveryWrite({ fault, createInitialApp, operation, check }: FaultRun) {
  const services = { workSource: revisedWorkSource };
  for (let faultIndex = 0; ; faultIndex += 1) {
    const { storage } = await createInitialApp();
    let writesSinceFault = -Infinity;
    const guardedStorage = guardWrites(storage, ({ isRemoval }) => {
      writesSinceFault += 1;
      if (writesSinceFault >= 0) {
        fault(writesSinceFault, isRemoval);
      }
    });
    const app = await createTestApp({ storage: guardedStorage, services });
    writesSinceFault = -faultIndex - 1;
    await app.dispatch(operation);
    if (writesSinceFault < 0) {
      return faultIndex;
    }
    await check({ app, relaunchedApp: await createTestApp({ storage, services }) });
  }
}

async function createAppWithoutFiles(): Promise<TestApp> {
  const app = await createAppWithMarks();
  await app.dispatch(deleteDownload(WORK_ID));
  return app;
}

async function getStatusAndFiles({ getState, storage: { fileStore } }: TestApp) {
  return {
    status: selectDownload(getState(), WORK_ID).status,
    hasFiles: (await fileStore.hasPath('works')) || (await fileStore.hasPath('works-staging')),
  };
}

describe.each(Object.entries(FAULTS))('%s at each write', (name, fault) => {
  test('of a download is reported, leaves no part of the work and loses no mark', async () => {
    const writeCount = await injectAtEveryWrite({
      fault,
      createInitialApp: createAppWithoutFiles,
      operation: downloadWork(WORK_ID),
      async check({ app, relaunchedApp }) {
        expect(selectDownload(app.getState(), WORK_ID)).toEqual({
          status: 'failed',
          reason: name === 'a full disk' ? 'storageFull' : 'transfer',
        });
        expect(await getStatusAndFiles(relaunchedApp)).toEqual({
          status: expect.stringMatching(/none|failed/),
          hasFiles: false,
        });
        expect(await listMarkShifts(relaunchedApp)).toEqual(createMarkShifts(0));

        expect(await relaunchedApp.dispatch(downloadWork(WORK_ID))).toBe(true);
        expect(await listMarkShifts(relaunchedApp)).toEqual(createMarkShifts(INSERTED_TEXT.length));
      },
    });
    expect(writeCount).toBeGreaterThanOrEqual(8);
  });

  test('of a deletion leaves the whole work or none of it', async () => {
    const expectedText = await readWholeText(await createAppWithMarks());
    const writeCount = await injectAtEveryWrite({
      fault,
      createInitialApp: createAppWithMarks,
      operation: deleteDownload(WORK_ID),
      async check({ app, relaunchedApp }) {
        const { status, hasFiles } = await getStatusAndFiles(relaunchedApp);
        const text = hasFiles ? await readWholeText(relaunchedApp) : null;
        expect([
          ['ready', expectedText],
          ['none', null],
        ]).toContainEqual([status, text]);
        expect(selectDownload(app.getState(), WORK_ID).status).toBe(status);
        expect(await listMarkShifts(relaunchedApp)).toEqual(createMarkShifts(0));
      },
    });
    expect(writeCount).toBe(2);
  });
});
