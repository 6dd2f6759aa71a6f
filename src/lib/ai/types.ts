import type { Passage, Word } from '../dictionary/types';
import type { Anchor, StoredWork } from '../document/types';
import type { Language } from '../preferences/preferences';
import type { Excerpt } from '../words/passages';

export const FACETS = ['meaning', 'etymology', 'usage', 'examples', 'synonyms', 'english'] as const;

export type Facet = (typeof FACETS)[number];

/** A downloaded work, of which the text before endOffset may be quoted. */
export interface ExampleSource {
  workId: string;
  endOffset: number;
}

export interface ExampleLibrary {
  /** In order of preference. */
  sources: ExampleSource[];
  openWork(workId: string): Promise<StoredWork>;
}

export interface ExplanationRequest {
  passage: Passage;
  /** Its offsets index passage. */
  word: Word;
  facet: Facet;
  language: Language;
  library: ExampleLibrary;
}

export interface Example {
  workId: string;
  anchor: Anchor;
  excerpt: Excerpt;
}

export interface GlossedPhrase {
  text: string;
  gloss: string;
  /** The phrase holds the word that was looked up. */
  isMarked: boolean;
}

export type AnswerItem =
  | { kind: 'lead' | 'text' | 'note'; text: string }
  /** A Japanese word, phrase or kanji. reading and detail may be empty. */
  | { kind: 'term'; text: string; reading: string; detail: string }
  | ({ kind: 'example' } & Example)
  | { kind: 'work'; workId: string; detail: string }
  | { kind: 'gloss'; phrases: GlossedPhrase[] };

export interface AnswerSection {
  title: string;
  items: AnswerItem[];
}

export interface Answer {
  /** The direct answer is first. Neither this list nor any section is empty. */
  sections: AnswerSection[];
  /** False if the answer only reports that the data has nothing for this facet. */
  isInformative: boolean;
}
