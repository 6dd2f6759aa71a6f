import { createSearchKey, createSearchMatcher } from '../japanese/searchText';
import type { WordSummary } from './types';

export interface SearchEntry {
  rowId: number;
  searchText: string;
}

/** Ends the part of a search text that names the word; its meanings follow. */
const NAME_TERMINATOR = '\n';

export function createSearchText({ headword, reading, meaning, synonyms }: WordSummary): string {
  const meanings = [...meaning.split(';'), ...synonyms.split('、')];
  return createSearchKey([headword], [reading]) + NAME_TERMINATOR + createSearchKey(meanings, []);
}

/** Returns the matching row ids in the order of entries, with matches of the word itself before those of its meaning. */
export function searchWords(entries: SearchEntry[], query: string): number[] {
  const isMatch = createSearchMatcher(query);
  const nameMatches: number[] = [];
  const meaningMatches: number[] = [];
  for (const { rowId, searchText } of entries) {
    if (isMatch(searchText)) {
      const name = searchText.slice(0, searchText.indexOf(NAME_TERMINATOR));
      (isMatch(name) ? nameMatches : meaningMatches).push(rowId);
    }
  }
  return nameMatches.concat(meaningMatches);
}
