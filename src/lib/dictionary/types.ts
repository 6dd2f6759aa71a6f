import type { TextRange } from '../document/types';
import type { ConjugationClass } from './conjugations';
import type { InflectionId } from './auxiliaries';
import type { PartOfSpeech, UsageTag } from './tags';

export interface RelatedWord {
  text: string;
  /** Equal to text for a word written in kana. */
  reading: string;
}

export interface Sense {
  /** Starts at 1, in EDICT's numbering. */
  number: number;
  partsOfSpeech: PartOfSpeech[];
  tags: UsageTag[];
  glosses: string[];
  synonyms: RelatedWord[];
  broaderTerms: RelatedWord[];
}

export type WordOrigin = 'native' | 'sinoJapanese' | 'loanword' | 'hybrid';

export interface LoanSource {
  /** An ISO 639-2/B code, as in EDICT. */
  language: string | null;
  word: string | null;
}

export interface DictionaryEntry {
  id: number;
  /** The most frequent spelling comes first. */
  spellings: string[];
  reading: string;
  /** Never empty. A name has one sense, whose part of speech is the type of name. */
  senses: Sense[];
  isCommon: boolean;
  /** Occurrences per million words of the archive, over all spellings. */
  frequency: number;
  origin: WordOrigin | null;
  loanSource: LoanSource | null;
  /** The reading in historical kana, if the archive's ruby attest one that differs. */
  historicalReading: string | null;
}

export interface KanjiDetails {
  character: string;
  meanings: string[];
  /** In katakana. */
  onReadings: string[];
  /** In hiragana; a full stop precedes the okurigana. */
  kunReadings: string[];
  strokeCount: number;
}

export interface WordUsage {
  /** Phrases that contain the word, the most frequent first. */
  collocations: { text: string; occurrenceCount: number }[];
  /** The works that use the word most, in descending order. */
  works: { workId: string; occurrenceCount: number }[];
}

/** One way to write an entry or, if it conjugates, its stem. */
export interface WordForm {
  /** Null for a word whose reading the archive's ruby attest, but which no dictionary lists. */
  entryId: number | null;
  /** The index of the headword in the entry's spellings. */
  spellingIndex: number;
  stemReading: string;
  conjugationClass: ConjugationClass | null;
  /** The negative natural logarithm of the form's probability. */
  cost: number;
  /** Added to cost if a kanji precedes the form. */
  afterKanjiCost: number;
  /** Added to cost if a kanji follows the form. */
  beforeKanjiCost: number;
  /** Set for a form that depends on a neighbouring word. */
  attachment: Attachment | null;
}

/** なり is the copula after a noun, and the verb なる after an adverbial such as に or 白く. */
export type Attachment = 'particle' | 'prefix' | 'suffix' | 'counter' | 'copula' | 'afterAdverbial';

/** Data access. Each method answers a batch; a missing key is absent from the result. */
export interface Dictionary {
  findForms(keys: string[]): Promise<Map<string, WordForm[]>>;
  getEntries(entryIds: number[]): Promise<Map<number, DictionaryEntry>>;
  getKanji(characters: string[]): Promise<Map<string, KanjiDetails>>;
  getUsage(entryId: number): Promise<WordUsage>;
}

export interface Ruby extends TextRange {
  reading: string;
}

/** A sentence, paragraph or page. Every offset in a request or result is an index into text. */
export interface Passage {
  text: string;
  rubies?: Ruby[];
}

export interface Inflection {
  id: InflectionId;
  /** The dictionary form of the auxiliary, such as ず; empty for a form of the word itself. */
  auxiliary: string;
}

export interface Word extends TextRange {
  /** The matched text as printed. */
  surface: string;
  /** The matched text in modern kana; empty if its reading is unknown. */
  surfaceReading: string;
  /** The dictionary form, in modern kanji. */
  headword: string;
  /** The reading of headword; empty if it is unknown. */
  reading: string;
  /** In order from the stem outwards. */
  inflections: Inflection[];
  entry: DictionaryEntry | null;
  /** The matched text as its ruby read it, if that differs from the dictionary's reading. */
  authorReading: string | null;
}

export interface WordCandidate extends Word {
  /** The log probability relative to the best candidate, which scores 0. */
  score: number;
}

/** Returns the candidates in a new order. */
export type ReorderCandidates = (
  passage: Passage,
  candidates: WordCandidate[],
  offset: number,
) => Promise<WordCandidate[]>;
