import type { Occurrence, SavedWord, WordKey, WordSummary } from '../lib/words/types';
import type { WordQuota } from '../lib/words/wordQuota';
import { createSearchText, type SearchEntry } from '../lib/words/wordSearch';
import type { Database, SqlStatement } from '../services/Database';

const WORD_COLUMNS = `id, headword, reading, meaning, synonyms, first_met_at AS firstMetAt,
  last_met_at AS lastMetAt, occurrence_count AS occurrenceCount, book_count AS bookCount`;
const OCCURRENCE_COLUMNS = `id, word_id AS wordId, work_id AS workId, position, length, snippet,
  passage, passage_offset AS passageOffset, met_at AS metAt`;
const LAST_MET_FIRST = 'ORDER BY last_met_at DESC, rowid DESC';
/** SQLite's value of LIMIT for all rows. */
const NO_LIMIT = -1;

export async function readWordQuota(
  database: Database,
  wordLimit: number | null,
): Promise<WordQuota> {
  const [{ wordCount }] = await database.selectRows<{ wordCount: number }>(
    'SELECT COUNT(*) AS wordCount FROM words',
  );
  if (wordLimit === null || wordCount <= wordLimit) {
    return { wordCount, wordLimit, editableWordIds: null };
  }
  const oldestWords = await database.selectRows<{ id: string }>(
    'SELECT id FROM words ORDER BY first_met_at, rowid LIMIT ?',
    [wordLimit],
  );
  return { wordCount, wordLimit, editableWordIds: oldestWords.map(word => word.id) };
}

export function listWords(database: Database, limit = NO_LIMIT): Promise<SavedWord[]> {
  return database.selectRows(`SELECT ${WORD_COLUMNS} FROM words ${LAST_MET_FIRST} LIMIT ?`, [
    limit,
  ]);
}

export function listSearchEntries(database: Database): Promise<SearchEntry[]> {
  return database.selectRows(
    `SELECT rowid AS rowId, search_text AS searchText FROM words ${LAST_MET_FIRST}`,
  );
}

/** Keeps the order of rowIds. They are integers, written inline because old SQLite binds at most 999. */
export async function listWordsByRowId(database: Database, rowIds: number[]): Promise<SavedWord[]> {
  const rows = await database.selectRows<SavedWord & { rowId: number }>(
    `SELECT rowid AS rowId, ${WORD_COLUMNS} FROM words WHERE rowid IN (${rowIds.join()})`,
  );
  const wordsByRowId = new Map(rows.map(({ rowId, ...word }) => [rowId, word]));
  return rowIds.flatMap(rowId => wordsByRowId.get(rowId) ?? []);
}

async function selectWord(database: Database, condition: string, parameters: string[]) {
  const rows = await database.selectRows<SavedWord>(
    `SELECT ${WORD_COLUMNS} FROM words WHERE ${condition}`,
    parameters,
  );
  return rows.at(0) ?? null;
}

export function findWordById(database: Database, id: string): Promise<SavedWord | null> {
  return selectWord(database, 'id = ?', [id]);
}

export function findWordByKey(database: Database, key: WordKey): Promise<SavedWord | null> {
  return selectWord(database, 'headword = ? AND reading = ?', [key.headword, key.reading]);
}

export function findWordByOccurrence(database: Database, occurrenceId: string) {
  return selectWord(database, 'id = (SELECT word_id FROM occurrences WHERE id = ?)', [
    occurrenceId,
  ]);
}

export function listOccurrences(database: Database, wordId: string): Promise<Occurrence[]> {
  return database.selectRows(
    `SELECT ${OCCURRENCE_COLUMNS} FROM occurrences WHERE word_id = ? ORDER BY met_at DESC, rowid DESC`,
    [wordId],
  );
}

/** Returns the latest occurrence of each distinct passage. */
export function listRecentPassages(database: Database, limit: number): Promise<Occurrence[]> {
  return database.selectRows(
    `SELECT ${OCCURRENCE_COLUMNS} FROM occurrences
     WHERE rowid IN (SELECT MAX(rowid) FROM occurrences GROUP BY work_id, passage)
     ORDER BY met_at DESC, rowid DESC LIMIT ?`,
    [limit],
  );
}

/** Derives a word's counts and dates from its occurrences, and deletes it if it has none. */
function createRecountStatements(wordId: string): SqlStatement[] {
  const ownOccurrences = 'FROM occurrences WHERE word_id = words.id';
  return [
    [`DELETE FROM words WHERE id = ? AND NOT EXISTS (SELECT 1 ${ownOccurrences})`, [wordId]],
    [
      `UPDATE words SET
         first_met_at = (SELECT MIN(met_at) ${ownOccurrences}),
         last_met_at = (SELECT MAX(met_at) ${ownOccurrences}),
         occurrence_count = (SELECT COUNT(*) ${ownOccurrences}),
         book_count = (SELECT COUNT(DISTINCT work_id) ${ownOccurrences})
       WHERE id = ?`,
      [wordId],
    ],
  ];
}

function createOccurrenceStatement(occurrence: Occurrence): SqlStatement {
  const { id, wordId, workId, position, length, snippet, passage, passageOffset, metAt } =
    occurrence;
  return [
    `INSERT OR REPLACE INTO occurrences
       (id, word_id, work_id, position, length, snippet, passage, passage_offset, met_at)
     VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)`,
    [id, wordId, workId, position, length, snippet, passage, passageOffset, metAt],
  ];
}

interface WordWrite {
  word: WordSummary & { id: string };
  /** Each replaces a stored occurrence with the same id. */
  occurrences: Omit<Occurrence, 'wordId'>[];
  /** The word that loses a replaced occurrence. */
  previousWordId?: string;
}

/** Adds occurrences to word, which is created if needed, in one transaction. */
export function writeWord(database: Database, write: WordWrite): Promise<void> {
  const { word, occurrences, previousWordId } = write;
  const { id, headword, reading, meaning, synonyms } = word;
  return database.executeTransaction([
    [
      `INSERT OR IGNORE INTO words (id, headword, reading, meaning, synonyms, search_text,
         first_met_at, last_met_at, occurrence_count, book_count)
       VALUES (?, ?, ?, ?, ?, ?, 0, 0, 0, 0)`,
      [id, headword, reading, meaning, synonyms, createSearchText(word)],
    ],
    ...occurrences.map(occurrence => createOccurrenceStatement({ ...occurrence, wordId: id })),
    ...createRecountStatements(id),
    ...(previousWordId ? createRecountStatements(previousWordId) : []),
  ]);
}

export function removeOccurrence(
  database: Database,
  { id, wordId }: Pick<Occurrence, 'id' | 'wordId'>,
): Promise<void> {
  return database.executeTransaction([
    ['DELETE FROM occurrences WHERE id = ?', [id]],
    ...createRecountStatements(wordId),
  ]);
}

export function removeWord(database: Database, wordId: string): Promise<void> {
  return database.executeTransaction([
    ['DELETE FROM occurrences WHERE word_id = ?', [wordId]],
    ['DELETE FROM words WHERE id = ?', [wordId]],
  ]);
}
