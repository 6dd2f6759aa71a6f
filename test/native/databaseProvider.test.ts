import { bundleAndroidAsset } from './support/nativeFileSystem';
import { errorsBySql, executedStatements, nativeSqlite, rowsBySql } from './support/nativeSqlite';
import { setPlatform } from './support/platform';

import SQLite from 'react-native-sqlite-storage';

import { createDatabaseProvider } from '../../src/native/databaseProvider';
import { StorageFullError } from '../../src/services/StorageFullError';

const SELECT_SQL = 'SELECT note FROM notes WHERE id = ?';
const INSERT_SQL = 'INSERT INTO notes VALUES (?, ?, ?)';

const { openUserDatabase, openDictionaryDatabase } = createDatabaseProvider();
const getExecutedSql = () => executedStatements.map(statement => statement.sql);
const getOpenOptions = () => nativeSqlite.open.mock.calls[0][0];

// Clears the library's registry of open databases.
afterEach(() =>
  ['fumikura.sqlite', 'dictionary.sqlite'].forEach(name => SQLite.deleteDatabase({ name })),
);

describe.each([
  { platform: 'ios' as const, fullDiskMessage: 'database or disk is full' },
  {
    platform: 'android' as const,
    fullDiskMessage: 'database or disk is full (code 13 SQLITE_FULL)',
  },
])('on $platform', ({ platform, fullDiskMessage }) => {
  beforeEach(() => setPlatform(platform));

  test('a query returns its rows', async () => {
    rowsBySql.set(SELECT_SQL, [{ note: '栞' }, { note: null }]);
    const database = await openUserDatabase();

    expect(await database.selectRows(SELECT_SQL, [1])).toEqual([{ note: '栞' }, { note: null }]);
    expect(executedStatements.at(-1)?.params).toEqual([1]);
  });

  test('a query without rows returns an empty array', async () => {
    expect(await (await openUserDatabase()).selectRows(SELECT_SQL, [1])).toEqual([]);
  });

  test('a failed query rejects with an Error', async () => {
    errorsBySql.set(SELECT_SQL, 'no such table: notes');
    const database = await openUserDatabase();

    await expect(database.selectRows(SELECT_SQL)).rejects.toEqual(
      new Error('no such table: notes'),
    );
  });

  test('a transaction resolves after its commit', async () => {
    await (await openUserDatabase()).executeTransaction([[INSERT_SQL, [1, '', null]]]);

    expect(getExecutedSql()).toEqual(['BEGIN', INSERT_SQL, 'COMMIT']);
    expect(executedStatements[1].params).toEqual([1, '', null]);
  });

  test('a failed statement rolls the transaction back', async () => {
    errorsBySql.set(INSERT_SQL, 'UNIQUE constraint failed: notes.id');
    const database = await openUserDatabase();

    await expect(database.executeTransaction([[INSERT_SQL]])).rejects.toThrow('UNIQUE');
    expect(getExecutedSql()).toEqual(['BEGIN', INSERT_SQL, 'ROLLBACK']);
  });

  test.each([INSERT_SQL, 'COMMIT'])('a full disk at %s is a StorageFullError', async sql => {
    errorsBySql.set(sql, fullDiskMessage);
    errorsBySql.set('ROLLBACK', 'cannot rollback - no transaction is active');
    const database = await openUserDatabase();

    await expect(database.executeTransaction([[INSERT_SQL]])).rejects.toBeInstanceOf(
      StorageFullError,
    );
    expect(await database.selectRows(SELECT_SQL)).toEqual([]);
  });

  test('a database that cannot be opened rejects', async () => {
    nativeSqlite.open.mockImplementationOnce((_options, _onSuccess, onError) => {
      setImmediate(onError, 'Unable to open database');
    });

    await expect(openUserDatabase()).rejects.toThrow('Cannot open fumikura.sqlite');
  });
});

test('the user database is in a directory that iOS backs up', async () => {
  await openUserDatabase();

  expect(getOpenOptions()).toMatchObject({ dblocation: 'libs' });
});

test('iOS opens the dictionary inside its bundle', async () => {
  setPlatform('ios');
  await openDictionaryDatabase();

  expect(getOpenOptions()).toMatchObject({ assetFilename: '~dictionary.sqlite', readOnly: true });
});

test('Android opens the verified copy of the dictionary', async () => {
  setPlatform('android');
  const checksum = bundleAndroidAsset('dictionary.sqlite', 'entries');
  await openDictionaryDatabase();

  expect(getOpenOptions()).toMatchObject({
    assetFilename: `assets/dictionary.sqlite/${checksum}`,
    readOnly: true,
  });
});
