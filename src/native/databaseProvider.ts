// Uses the callback API: the library's promise API resolves openDatabase before the file is open
// and loses its error.
import { Platform } from 'react-native';
import SQLite from 'react-native-sqlite-storage';
import type { DatabaseParams, SQLError, SQLiteDatabase } from 'react-native-sqlite-storage';

import type { Database, DatabaseProvider } from '../services/Database';
import { StorageFullError } from '../services/StorageFullError';
import { installAndroidAsset } from './androidAssets';

const USER_DATABASE_NAME = 'fumikura.sqlite';
const DICTIONARY_NAME = 'dictionary.sqlite';
// SQLite's own text for SQLITE_FULL; Android reports no error code.
const STORAGE_FULL_MESSAGE = 'database or disk is full';

/** The library reports errors as plain objects. */
function convertSqlError({ message }: SQLError): Error {
  return message.includes(STORAGE_FULL_MESSAGE)
    ? new StorageFullError(message)
    : new Error(message);
}

function wrapConnection(connection: SQLiteDatabase): Database {
  return {
    selectRows: (sql, parameters) =>
      new Promise((resolve, reject) => {
        connection.readTransaction(
          transaction =>
            transaction.executeSql(sql, parameters, (_, result) => resolve(result.rows.raw())),
          error => reject(convertSqlError(error)),
        );
      }),
    executeTransaction: statements =>
      new Promise((resolve, reject) => {
        connection.transaction(
          transaction => {
            for (const [sql, parameters] of statements) {
              transaction.executeSql(sql, parameters);
            }
          },
          error => reject(convertSqlError(error)),
          () => resolve(),
        );
      }),
  };
}

function openDatabase(options: DatabaseParams): Promise<Database> {
  return new Promise((resolve, reject) => {
    SQLite.openDatabase(
      options,
      connection => resolve(wrapConnection(connection)),
      error => reject(new Error(`Cannot open ${options.name}: ${error.message}`)),
    );
  });
}

export function createDatabaseProvider(): DatabaseProvider {
  return {
    // The default location on iOS is excluded from backup.
    openUserDatabase: () => openDatabase({ name: USER_DATABASE_NAME, location: 'Library' }),
    async openDictionaryDatabase() {
      // With readOnly the library opens this location in place; "~" denotes the iOS bundle.
      const createFromLocation =
        Platform.OS === 'ios' ? `~${DICTIONARY_NAME}` : await installAndroidAsset(DICTIONARY_NAME);
      return openDatabase({ name: DICTIONARY_NAME, createFromLocation, readOnly: true });
    },
  };
}
