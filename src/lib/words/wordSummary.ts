import type { DictionaryEntry, Word } from '../dictionary/types';
import type { Language } from '../preferences/preferences';
import type { WordSummary } from './types';

const MAX_SENSE_COUNT = 3;
const MAX_GLOSSES_PER_SENSE = 3;
const MAX_SYNONYM_COUNT = 4;

export function summarizeEntry(entry: DictionaryEntry | null) {
  const senses = entry?.senses.slice(0, MAX_SENSE_COUNT) ?? [];
  const glosses = senses.flatMap(sense => sense.glosses.slice(0, MAX_GLOSSES_PER_SENSE));
  const synonyms = senses.flatMap(sense => sense.synonyms.map(synonym => synonym.text));
  return {
    meaning: [...new Set(glosses)].join('; '),
    synonyms: [...new Set(synonyms)].slice(0, MAX_SYNONYM_COUNT).join('、'),
  };
}

export function summarizeWord({ headword, reading, entry }: Word): WordSummary {
  return { headword, reading, ...summarizeEntry(entry) };
}

/** In Japanese, synonyms come before the English glosses. */
export function formatMeaning({ meaning, synonyms }: WordSummary, language: Language): string {
  return language === 'ja' ? [synonyms, meaning].filter(Boolean).join(' · ') : meaning;
}
