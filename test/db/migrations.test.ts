import { migrateDatabase } from '../../src/db/migrations';
import type { Database } from '../../src/services/Database';
import { createMemoryDatabase } from '../support/createTestApp';

const listTables = (database: Database) =>
  database.selectRows("SELECT name FROM sqlite_master WHERE type = 'table' ORDER BY name");

async function createMigratedDatabase(): Promise<Database> {
  const database = await createMemoryDatabase();
  await migrateDatabase(database);
  return database;
}

test('migrating again changes nothing', async () => {
  const database = await createMigratedDatabase();
  await migrateDatabase(database);
  expect(await database.selectRows('SELECT version FROM schema_versions')).toEqual([
    { version: 1 },
  ]);
});

test('a migration that is interrupted at any statement runs whole at the next launch', async () => {
  const expectedTables = await listTables(await createMigratedDatabase());
  for (let statementCount = 0, isInterrupted = true; isInterrupted; statementCount++) {
    const database = await createMemoryDatabase();
    const executeTransaction: Database['executeTransaction'] = statements =>
      database.executeTransaction(
        statements.length > statementCount
          ? [...statements.slice(0, statementCount), ['INSERT INTO missing_table VALUES (1)']]
          : statements,
      );
    isInterrupted = await migrateDatabase({ ...database, executeTransaction }).then(
      () => false,
      () => true,
    );
    await migrateDatabase(database);
    expect(await listTables(database)).toEqual(expectedTables);
  }
});

test('a database from a newer release is refused', async () => {
  const database = await createMigratedDatabase();
  await database.executeTransaction([['INSERT INTO schema_versions VALUES (99)']]);
  await expect(migrateDatabase(database)).rejects.toThrow('Schema version 99 is newer');
});
