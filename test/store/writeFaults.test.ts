import { listWorkHighlights } from '../../src/db/highlightRepository';
import { listWords } from '../../src/db/wordRepository';
import { MINUTE_MS } from '../../src/lib/time/localDate';
import type { SqlStatement } from '../../src/services/Database';
import { toggleBookmark } from '../../src/store/bookmarkThunks';
import { deleteHighlight, highlightRange, saveHighlight } from '../../src/store/highlightThunks';
import { moveToShelf, removeFromLibrary } from '../../src/store/librarySlice';
import { recordPosition } from '../../src/store/readerThunks';
import { selectSaveFailure, setSaveFailure } from '../../src/store/saveFailureSlice';
import { recordReading } from '../../src/store/sessionThunks';
import { undoLookup } from '../../src/store/wordLookupThunks';
import { deleteWord } from '../../src/store/wordThunks';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { createAppWithWords, recordWord } from '../support/words';
import { createWork } from '../support/works';

const FAILING_STATEMENT: SqlStatement = ['INSERT INTO missing_table VALUES (1)'];
const TABLE_NAMES = [
  'reading_states',
  'bookmarks',
  'highlights',
  'words',
  'occurrences',
  'sessions',
];
const FIRST_LINE = { start: 0, end: 6 };
const SECOND_LINE = { start: 6, end: 11 };

const workId = '900001';
const storedWork = createWork('春が来た。\n夏が来た。');

async function readHighlight({ services }: TestApp) {
  return (await listWorkHighlights(services.userDatabase, workId))[0];
}

function recordPage({ dispatch }: TestApp, minuteCount: number) {
  const durationMs = minuteCount * MINUTE_MS;
  return dispatch(recordReading({ workId, source: 'page', charCount: 400, durationMs }));
}

const OPERATIONS: [name: string, run: (app: TestApp) => Promise<unknown>][] = [
  ['a lookup of a new word', app => recordWord(app, '塔')],
  ['a lookup of a saved word', app => recordWord(app, '門')],
  ['a corrected lookup', app => recordWord(app, '門前', { occurrenceId: 'sheet' })],
  ['an undone lookup', app => app.dispatch(undoLookup('sheet'))],
  [
    'a deleted word',
    async app => app.dispatch(deleteWord((await listWords(app.services.userDatabase))[0])),
  ],
  [
    'a new highlight',
    app => app.dispatch(highlightRange({ workId, storedWork, range: SECOND_LINE })),
  ],
  [
    'an edited note',
    async app => app.dispatch(saveHighlight({ ...(await readHighlight(app)), note: 'メモ' })),
  ],
  ['a deleted highlight', async app => app.dispatch(deleteHighlight(await readHighlight(app)))],
  ['a new bookmark', app => app.dispatch(toggleBookmark(workId, storedWork, SECOND_LINE))],
  ['a removed bookmark', app => app.dispatch(toggleBookmark(workId, storedWork, FIRST_LINE))],
  ['a page that is read', app => recordPage(app, 2)],
  ['a new position', app => app.dispatch(recordPosition({ workId, storedWork, offset: 6 }))],
  ['a change of shelf', app => app.dispatch(moveToShelf(workId, 'finished'))],
  ['a removal from the library', app => app.dispatch(removeFromLibrary(workId))],
];

function readTables({ services }: TestApp) {
  return Promise.all(
    TABLE_NAMES.map(name => services.userDatabase.selectRows(`SELECT * FROM ${name} ORDER BY 1`)),
  );
}

async function prepareApp() {
  const app = await createAppWithWords(3);
  await recordWord(app, '門', { occurrenceId: 'sheet' });
  await app.dispatch(highlightRange({ workId, storedWork, range: FIRST_LINE }));
  await app.dispatch(toggleBookmark(workId, storedWork, FIRST_LINE));
  await app.dispatch(moveToShelf(workId, 'reading'));
  await recordPage(app, 1);
  const database = await app.storage.databaseProvider.openUserDatabase();
  return {
    app,
    database,
    tables: await readTables(app),
    executeTransaction: jest.spyOn(app.services.userDatabase, 'executeTransaction'),
    readAfterRelaunch: async () => readTables(await createTestApp({ storage: app.storage })),
  };
}

describe.each(OPERATIONS)('%s', (_name, run) => {
  it('is one transaction, so a kill after it finds it whole', async () => {
    const { app, tables, executeTransaction, readAfterRelaunch } = await prepareApp();
    await run(app);
    expect(executeTransaction).toHaveBeenCalledTimes(1);
    expect(await readAfterRelaunch()).toEqual(await readTables(app));
    expect(await readAfterRelaunch()).not.toEqual(tables);
  });

  it('changes nothing and is reported if any of its statements fails', async () => {
    const { app, database, tables, executeTransaction, readAfterRelaunch } = await prepareApp();
    let statementCount = 0;
    for (let index = 0; index <= statementCount; index++) {
      executeTransaction.mockImplementationOnce(statements => {
        statementCount = statements.length;
        return database.executeTransaction([...statements.slice(0, index), FAILING_STATEMENT]);
      });
      app.dispatch(setSaveFailure(null));
      await run(app);
      expect(selectSaveFailure(app.getState())).toBe('unknown');
      expect(await readAfterRelaunch()).toEqual(tables);
    }
    expect(statementCount).toBeGreaterThan(0);
  });

  it('changes nothing if the app is killed at its write', async () => {
    const { app, tables, executeTransaction, readAfterRelaunch } = await prepareApp();
    await new Promise<void>(reportKill => {
      executeTransaction.mockImplementationOnce(() => new Promise(() => reportKill()));
      void run(app);
    });
    expect(await readAfterRelaunch()).toEqual(tables);
  });
});
