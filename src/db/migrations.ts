import type { Database, SqlStatement } from '../services/Database';

/** Entry N upgrades the schema from version N to N + 1. A released entry never changes. */
const MIGRATIONS: string[][] = [
  [
    `CREATE TABLE downloads (
      work_id TEXT PRIMARY KEY NOT NULL,
      status TEXT NOT NULL,
      failure TEXT,
      byte_count INTEGER NOT NULL DEFAULT 0,
      char_count INTEGER,
      local_path TEXT,
      parsed_at INTEGER
    )`,
    `CREATE TABLE reading_states (
      work_id TEXT PRIMARY KEY NOT NULL,
      position INTEGER NOT NULL,
      snippet TEXT NOT NULL,
      percent REAL NOT NULL,
      shelf TEXT NOT NULL,
      last_opened_at INTEGER NOT NULL,
      daily_goal_chars INTEGER NOT NULL
    )`,
    `CREATE TABLE bookmarks (
      id TEXT PRIMARY KEY NOT NULL,
      work_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      snippet TEXT NOT NULL,
      created_at INTEGER NOT NULL
    )`,
    'CREATE INDEX bookmarks_by_work ON bookmarks (work_id, position)',
    `CREATE TABLE highlights (
      id TEXT PRIMARY KEY NOT NULL,
      work_id TEXT NOT NULL,
      start_offset INTEGER NOT NULL,
      end_offset INTEGER NOT NULL,
      snippet TEXT NOT NULL,
      text TEXT NOT NULL,
      color TEXT NOT NULL,
      note TEXT,
      created_at INTEGER NOT NULL
    )`,
    'CREATE INDEX highlights_by_work ON highlights (work_id, start_offset)',
    `CREATE TABLE words (
      id TEXT PRIMARY KEY NOT NULL,
      headword TEXT NOT NULL,
      reading TEXT NOT NULL,
      meaning TEXT NOT NULL,
      synonyms TEXT NOT NULL,
      search_text TEXT NOT NULL,
      first_met_at INTEGER NOT NULL,
      last_met_at INTEGER NOT NULL,
      occurrence_count INTEGER NOT NULL,
      book_count INTEGER NOT NULL,
      UNIQUE (headword, reading)
    )`,
    'CREATE INDEX words_by_last_met ON words (last_met_at)',
    `CREATE TABLE occurrences (
      id TEXT PRIMARY KEY NOT NULL,
      word_id TEXT NOT NULL,
      work_id TEXT NOT NULL,
      position INTEGER NOT NULL,
      length INTEGER NOT NULL,
      snippet TEXT NOT NULL,
      passage TEXT NOT NULL,
      passage_offset INTEGER NOT NULL,
      met_at INTEGER NOT NULL
    )`,
    'CREATE INDEX occurrences_by_word ON occurrences (word_id, met_at)',
    'CREATE INDEX occurrences_by_work ON occurrences (work_id)',
    `CREATE TABLE sessions (
      id TEXT PRIMARY KEY NOT NULL,
      work_id TEXT NOT NULL,
      source TEXT NOT NULL,
      local_date TEXT NOT NULL,
      started_at INTEGER NOT NULL,
      ended_at INTEGER NOT NULL,
      duration_ms INTEGER NOT NULL,
      char_count INTEGER NOT NULL
    )`,
    'CREATE INDEX sessions_by_date ON sessions (local_date, started_at)',
  ],
];

async function readSchemaVersion(database: Database): Promise<number> {
  await database.executeTransaction([
    ['CREATE TABLE IF NOT EXISTS schema_versions (version INTEGER PRIMARY KEY)'],
  ]);
  const [{ version }] = await database.selectRows<{ version: number }>(
    'SELECT COALESCE(MAX(version), 0) AS version FROM schema_versions',
  );
  return version;
}

/** Each migration commits with its version row, so an interrupted one runs again whole. */
export async function migrateDatabase(database: Database): Promise<void> {
  const storedVersion = await readSchemaVersion(database);
  if (storedVersion > MIGRATIONS.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${MIGRATIONS.length}`,
    );
  }
  for (let version = storedVersion; version < MIGRATIONS.length; version++) {
    await database.executeTransaction([
      ...MIGRATIONS[version].map((sql): SqlStatement => [sql]),
      ['INSERT INTO schema_versions (version) VALUES (?)', [version + 1]],
    ]);
  }
}
