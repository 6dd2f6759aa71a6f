import type { KanjiDetails } from '../../src/lib/dictionary/types';
import { containsKanji, isKatakana } from '../../src/lib/japanese/scripts';
import { groupBy } from './collections';
import { createEntryForms, removeDuplicateForms } from './createForms';
import { parseEdictLine, parseNameLine } from './edict';
import {
  createEntries,
  createEntry,
  type Lexicon,
  type LexiconEntry,
  type LexiconForm,
} from './lexicon';
import { indexKanjiReadings } from './spellingVariants';
import { addMissingCodes } from './supplement';
import { mergeUnidic, type UnidicWord } from './unidic';

const FIRST_NAME_ID = 300_000;

export function createLexicon(
  edictLines: string[],
  unidicWords: UnidicWord[],
  kanji: KanjiDetails[],
): Lexicon {
  const kanjiReadings = indexKanjiReadings(kanji);
  const lines = edictLines.flatMap(line => parseEdictLine(line) ?? []);
  const entries = createEntries(lines.map(addMissingCodes));
  const forms = [
    ...entries.flatMap(entry => createEntryForms(entry, kanjiReadings)),
    ...mergeUnidic(entries, unidicWords),
  ];
  return {
    entries: new Map(entries.map(entry => [entry.id, entry])),
    forms: removeDuplicateForms(forms),
  };
}

/** Adds every name to the lexicon's entries. Returns their forms, which are yet to be selected. */
export function addNameEntries(lexicon: Lexicon, nameLines: string[]): Map<string, LexiconForm[]> {
  const entries: LexiconEntry[] = nameLines
    .flatMap(line => parseNameLine(line) ?? [])
    .filter(({ spelling }) => containsKanji(spelling) || isKatakana(spelling))
    .map((line, index) => createEntry([line], FIRST_NAME_ID + index, true));
  entries.forEach(entry => lexicon.entries.set(entry.id, entry));
  return groupBy(
    entries.flatMap(entry => createEntryForms(entry)),
    form => form.key,
  );
}

/** Returns the lexicon of the given forms, without the entries that have none. */
export function restrictLexicon({ entries }: Lexicon, forms: LexiconForm[]): Lexicon {
  const entryIds = new Set(forms.map(form => form.entryId));
  return { forms, entries: new Map([...entries].filter(([id]) => entryIds.has(id))) };
}
