import type { Database as SqlJsDatabase } from 'sql.js';
import type { Database, SqlValue } from '../../src/services/Database';

export function createSqlJsDatabase(
  database: SqlJsDatabase,
  onCommit?: () => Promise<void>,
): Database {
  return {
    async selectRows<Row>(sql: string, parameters: SqlValue[] = []) {
      const statement = database.prepare(sql, parameters);
      try {
        const columnNames = statement.getColumnNames();
        const rows: Row[] = [];
        while (statement.step()) {
          const values = statement.get();
          const row: Record<string, unknown> = {};
          columnNames.forEach((name, index) => (row[name] = values[index]));
          rows.push(row as Row);
        }
        return rows;
      } finally {
        statement.free();
      }
    },

    async executeTransaction(statements) {
      database.run('BEGIN');
      try {
        statements.forEach(([sql, parameters]) => database.run(sql, parameters));
        database.run('COMMIT');
      } catch (error) {
        database.run('ROLLBACK');
        throw error;
      }
      await onCommit?.();
    },
  };
}
