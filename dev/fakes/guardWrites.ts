import type { Database } from '../../src/services/Database';
import type { Services } from '../../src/services/Services';

export type StorageServices = Pick<Services, 'databaseProvider' | 'fileStore' | 'keyValueStore'>;

/** Calls beforeWrite ahead of every write, which it can refuse by throwing. A removal frees space and says so. */
export function guardWrites(
  { databaseProvider, fileStore, keyValueStore }: StorageServices,
  beforeWrite: (write: { isRemoval: boolean }) => void,
): StorageServices {
  function guard<Parameters extends unknown[]>(
    write: (...parameters: Parameters) => Promise<void>,
    isRemoval = false,
  ) {
    return async (...parameters: Parameters) => {
      beforeWrite({ isRemoval });
      await write(...parameters);
    };
  }

  const guardDatabase = (database: Database): Database => ({
    ...database,
    executeTransaction(statements) {
      const isRemoval = statements.every(([sql]) => /^DELETE|IF NOT EXISTS/.test(sql));
      return guard(database.executeTransaction, isRemoval)(statements);
    },
  });

  return {
    databaseProvider: {
      ...databaseProvider,
      openUserDatabase: async () => guardDatabase(await databaseProvider.openUserDatabase()),
    },
    fileStore: {
      ...fileStore,
      writeText: guard(fileStore.writeText),
      writeBytes: guard(fileStore.writeBytes),
      movePath: guard(fileStore.movePath),
      removePath: guard(fileStore.removePath, true),
    },
    keyValueStore: {
      ...keyValueStore,
      setString(key, value) {
        beforeWrite({ isRemoval: false });
        keyValueStore.setString(key, value);
      },
    },
  };
}
