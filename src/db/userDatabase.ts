import { createTaskQueue, type EnqueueTask } from '../lib/async/createTaskQueue';
import { memoizeAsync } from '../lib/async/memoizeAsync';
import type { Database, DatabaseProvider } from '../services/Database';
import { migrateDatabase } from './migrations';

export type TableName =
  | 'downloads'
  | 'reading_states'
  | 'bookmarks'
  | 'highlights'
  | 'words'
  | 'occurrences'
  | 'sessions';

export interface UserDatabase extends Database {
  /** Serializes tasks that read and then write, so that none acts on a stale read. Not reentrant. */
  runExclusive: EnqueueTask;
  /** Calls listener after each commit whose SQL names tableName. Returns the unsubscribe function. */
  subscribe(tableName: TableName, listener: () => void): () => void;
}

/** Opens and migrates the user's database on first use. */
export function createUserDatabase(provider: DatabaseProvider): UserDatabase {
  const subscriptions = new Set<{ tableName: TableName; listener: () => void }>();
  const openDatabase = memoizeAsync(async () => {
    const database = await provider.openUserDatabase();
    await migrateDatabase(database);
    return database;
  });

  return {
    runExclusive: createTaskQueue(),
    async selectRows(sql, parameters) {
      return (await openDatabase()).selectRows(sql, parameters);
    },
    async executeTransaction(statements) {
      await (await openDatabase()).executeTransaction(statements);
      for (const { tableName, listener } of subscriptions) {
        if (statements.some(([sql]) => sql.includes(tableName))) {
          listener();
        }
      }
    },
    subscribe(tableName, listener) {
      const subscription = { tableName, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}
