// The format of the bundled dictionary. Each table maps a key to one JSON array, so that a batch of
// keys is one query and few values cross the native bridge.
import type { ConjugationClass } from '../lib/dictionary/conjugations';
import type { PartOfSpeech, UsageTag } from '../lib/dictionary/tags';
import type {
  Attachment,
  DictionaryEntry,
  KanjiDetails,
  LoanSource,
  RelatedWord,
  Sense,
  WordForm,
  WordOrigin,
  WordUsage,
} from '../lib/dictionary/types';

export type DictionaryTable = 'forms' | 'entries' | 'kanji' | 'word_usage';

/** Costs are stored as integers, in this many units per nat. */
export const COST_SCALE = 10;

// A trailing field that is empty or zero is left out.
export type FormRecord = [
  entryId: number | null,
  stemReading: string,
  cost: number,
  spellingIndex?: number,
  conjugationClass?: ConjugationClass | null,
  afterKanjiCost?: number,
  beforeKanjiCost?: number,
  attachment?: Attachment | null,
];

/** A related word is its text, then a colon and its reading if that differs. */
export type SenseRecord = [
  glosses: string[],
  partsOfSpeech: PartOfSpeech[],
  tags?: UsageTag[],
  synonyms?: string[],
  broaderTerms?: string[],
];

export type EntryRecord = [
  spellings: string[],
  reading: string,
  senses: SenseRecord[],
  frequency?: number,
  origin?: WordOrigin | null,
  isCommon?: boolean,
  historicalReading?: string | null,
  loanSource?: LoanSource | null,
];

export type KanjiRecord = [
  strokeCount: number,
  meanings: string[],
  onReadings: string[],
  kunReadings: string[],
];

export type UsageRecord = [
  works: [workId: number, occurrenceCount: number][],
  collocations: [text: string, occurrenceCount: number][],
];

export function decodeForms(records: FormRecord[]): WordForm[] {
  return records.map(record => ({
    entryId: record[0],
    stemReading: record[1],
    cost: record[2] / COST_SCALE,
    spellingIndex: record[3] ?? 0,
    conjugationClass: record[4] ?? null,
    afterKanjiCost: (record[5] ?? 0) / COST_SCALE,
    beforeKanjiCost: (record[6] ?? 0) / COST_SCALE,
    attachment: record[7] ?? null,
  }));
}

function decodeRelatedWord(record: string): RelatedWord {
  const [text, reading = text] = record.split(':');
  return { text, reading };
}

function decodeSense(record: SenseRecord, index: number): Sense {
  const [glosses, partsOfSpeech, tags = [], synonyms = [], broaderTerms = []] = record;
  return {
    number: index + 1,
    glosses,
    partsOfSpeech,
    tags,
    synonyms: synonyms.map(decodeRelatedWord),
    broaderTerms: broaderTerms.map(decodeRelatedWord),
  };
}

export function decodeEntry(record: EntryRecord, id: number): DictionaryEntry {
  const [spellings, reading, senses, frequency, origin, isCommon, historicalReading, loanSource] =
    record;
  return {
    id,
    spellings,
    reading,
    senses: senses.map(decodeSense),
    frequency: frequency ?? 0,
    origin: origin ?? null,
    isCommon: isCommon ?? false,
    historicalReading: historicalReading ?? null,
    loanSource: loanSource ?? null,
  };
}

export function decodeKanji(record: KanjiRecord, character: string): KanjiDetails {
  const [strokeCount, meanings, onReadings, kunReadings] = record;
  return { character, strokeCount, meanings, onReadings, kunReadings };
}

export function decodeUsage([works, collocations]: UsageRecord): WordUsage {
  return {
    works: works.map(([workId, occurrenceCount]) => ({ workId: String(workId), occurrenceCount })),
    collocations: collocations.map(([text, occurrenceCount]) => ({ text, occurrenceCount })),
  };
}
