export type SqlValue = string | number | null;

export type SqlStatement = [sql: string, parameters?: SqlValue[]];

/** SQL must run on Android's system SQLite, which may lack UPSERT, JSON and window functions. */
export interface Database {
  selectRows<Row>(sql: string, parameters?: SqlValue[]): Promise<Row[]>;
  /** Commits every statement or none. Rejects with StorageFullError on a full disk. */
  executeTransaction(statements: SqlStatement[]): Promise<void>;
}

export interface DatabaseProvider {
  openUserDatabase(): Promise<Database>;
  /** Opens the bundled, read-only dictionary. */
  openDictionaryDatabase(): Promise<Database>;
}
