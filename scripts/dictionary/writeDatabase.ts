import type { Database } from 'sql.js';
import {
  COST_SCALE,
  type DictionaryTable,
  type EntryRecord,
  type FormRecord,
  type KanjiRecord,
  type SenseRecord,
  type UsageRecord,
} from '../../src/db/dictionaryRows';
import type { KanjiDetails, RelatedWord } from '../../src/lib/dictionary/types';
import { listUnique } from './collections';
import type { Lexicon, LexiconEntry, LexiconForm } from './lexicon';
import { indexForms } from './memoryDictionary';

export interface SenseRelations {
  synonyms: RelatedWord[];
  broaderTerms: RelatedWord[];
}

/** What the corpus and the thesauri add to an entry. */
export interface EntryFacts {
  /** The headwords of the entry's forms, the most frequent first. */
  headwords: string[];
  frequency: number;
  historicalReading: string | null;
  senseRelations: SenseRelations[];
}

export interface DictionaryContent {
  lexicon: Lexicon;
  factsByEntryId: Map<number, EntryFacts>;
  usageByEntryId: Map<number, UsageRecord>;
  kanji: KanjiDetails[];
}

const SCHEMA = `
  CREATE TABLE forms (id TEXT PRIMARY KEY, record TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE entries (id INTEGER PRIMARY KEY, record TEXT NOT NULL);
  CREATE TABLE kanji (id TEXT PRIMARY KEY, record TEXT NOT NULL) WITHOUT ROWID;
  CREATE TABLE word_usage (id INTEGER PRIMARY KEY, record TEXT NOT NULL);
`;
const REQUIRED_FIELD_COUNT = 3;

function trimRecord<StoredRecord extends unknown[]>(
  record: StoredRecord,
  requiredFieldCount = REQUIRED_FIELD_COUNT,
): StoredRecord {
  const lastIndex = record.findLastIndex(field =>
    Array.isArray(field) ? field.length > 0 : Boolean(field),
  );
  return record.slice(0, Math.max(requiredFieldCount, lastIndex + 1)) as StoredRecord;
}

function listSpellings(entry: LexiconEntry, facts: EntryFacts | undefined): string[] {
  return listUnique([...(facts?.headwords ?? []), ...entry.lines.map(line => line.spelling)]);
}

function encodeRelatedWord({ text, reading }: RelatedWord): string {
  return text === reading ? text : `${text}:${reading}`;
}

function encodeEntry(entry: LexiconEntry, facts: EntryFacts | undefined): EntryRecord {
  const senses = entry.senses.map(({ glosses, partsOfSpeech, tags }, index) => {
    const { synonyms = [], broaderTerms = [] } = facts?.senseRelations[index] ?? {};
    return trimRecord<SenseRecord>(
      [
        glosses,
        partsOfSpeech,
        tags,
        synonyms.map(encodeRelatedWord),
        broaderTerms.map(encodeRelatedWord),
      ],
      2,
    );
  });
  return trimRecord([
    listSpellings(entry, facts),
    entry.reading,
    senses,
    facts?.frequency ?? 0,
    entry.origin,
    entry.isCommon,
    facts?.historicalReading ?? null,
    entry.loanSource,
  ]);
}

function encodeForm(form: LexiconForm, { lexicon, factsByEntryId }: DictionaryContent): FormRecord {
  const entry = lexicon.entries.get(form.entryId ?? -1);
  return trimRecord([
    form.entryId,
    form.stemReading,
    Math.round(form.cost * COST_SCALE),
    entry ? listSpellings(entry, factsByEntryId.get(entry.id)).indexOf(form.headword) : 0,
    form.conjugationClass,
    Math.round(form.afterKanjiCost * COST_SCALE),
    Math.round(form.beforeKanjiCost * COST_SCALE),
    form.attachment,
  ]);
}

function insertRecords(
  database: Database,
  table: DictionaryTable,
  records: Iterable<[string | number, unknown[]]>,
): void {
  const statement = database.prepare(`INSERT INTO ${table} VALUES (?, ?)`);
  for (const [id, record] of records) {
    statement.run([id, JSON.stringify(record)]);
  }
  statement.free();
}

/** Fills an empty database. */
export function writeDatabase(database: Database, content: DictionaryContent): void {
  const { lexicon, factsByEntryId, usageByEntryId, kanji } = content;
  database.run(`${SCHEMA} BEGIN`);
  insertRecords(
    database,
    'forms',
    [...indexForms(lexicon.forms)].map(([key, forms]) => [
      key,
      forms.map(form => encodeForm(form, content)),
    ]),
  );
  insertRecords(
    database,
    'entries',
    [...lexicon.entries].map(([id, entry]) => [id, encodeEntry(entry, factsByEntryId.get(id))]),
  );
  insertRecords(
    database,
    'kanji',
    kanji.map(({ character, strokeCount, meanings, onReadings, kunReadings }) => [
      character,
      [strokeCount, meanings, onReadings, kunReadings] satisfies KanjiRecord,
    ]),
  );
  insertRecords(database, 'word_usage', usageByEntryId);
  database.run('COMMIT; VACUUM');
}
