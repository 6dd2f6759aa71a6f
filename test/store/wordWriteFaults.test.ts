import { listWords } from '../../src/db/wordRepository';
import type { SqlStatement } from '../../src/services/Database';
import { selectSaveFailure } from '../../src/store/saveFailureSlice';
import { undoLookup } from '../../src/store/wordLookupThunks';
import { deleteWord } from '../../src/store/wordThunks';
import { createTestApp, type TestApp } from '../support/createTestApp';
import { createAppWithWords, readWordTables, recordWord } from '../support/words';

const FAILING_STATEMENT: SqlStatement = ['INSERT INTO missing_table VALUES (1)'];

const OPERATIONS: [name: string, run: (app: TestApp) => Promise<unknown>][] = [
  ['a lookup of a new word', app => recordWord(app, '塔')],
  ['a lookup of a saved word', app => recordWord(app, '門')],
  ['a correction', app => recordWord(app, '門前', { occurrenceId: 'sheet' })],
  ['an undo', app => app.dispatch(undoLookup('sheet'))],
  [
    'a deletion',
    async app => app.dispatch(deleteWord((await listWords(app.services.userDatabase))[0])),
  ],
];

async function prepareApp() {
  const app = await createAppWithWords(3);
  await recordWord(app, '門', { occurrenceId: 'sheet' });
  const database = await app.storage.databaseProvider.openUserDatabase();
  return {
    app,
    database,
    tables: await readWordTables(app),
    executeTransaction: jest.spyOn(app.services.userDatabase, 'executeTransaction'),
    readAfterRelaunch: async () => readWordTables(await createTestApp({ storage: app.storage })),
  };
}

describe.each(OPERATIONS)('%s', (_name, run) => {
  it('is one transaction, so a kill after it finds it whole', async () => {
    const { app, tables, executeTransaction, readAfterRelaunch } = await prepareApp();
    await run(app);
    expect(executeTransaction).toHaveBeenCalledTimes(1);
    expect(await readAfterRelaunch()).toEqual(await readWordTables(app));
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
      await run(app);
      expect(selectSaveFailure(app.getState())).toBe('unknown');
      expect(await readAfterRelaunch()).toEqual(tables);
    }
    expect(statementCount).toBeGreaterThan(1);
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
