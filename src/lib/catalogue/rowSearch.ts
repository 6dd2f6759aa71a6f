import { escapePattern } from '../japanese/romaji';
import { createApproximatePattern, splitQuery } from '../japanese/searchText';
import { createLineTable } from './lineTable';
import { createTerm, matchTerms, type RowMatches, type SearchIndex, type Term } from './matchTerms';
import type { Snapshot } from './snapshot';

/** Above the longest title with its subtitle; bounds the cost of pasted text. */
const MAX_QUERY_LENGTH = 120;
const MAX_NAME_LENGTH = 10;
/** Only Japanese text of this length is searched again after it matched nothing. */
const RETRYABLE_TERM = /^[^a-z]{4,24}$/;
const SCRIPT_RUN = /[ぁ-ゖー]+|[^ぁ-ゖー]+/g;

/** Splits 夏目漱石こころ or こころ夏目 at the longest run that starts a name. */
function splitAtAuthorName(index: SearchIndex, text: string): string[] {
  const isName = (part: string) => index.authors.findRows(`\t${escapePattern(part)}`).length > 0;
  for (let length = Math.min(text.length - 1, MAX_NAME_LENGTH); length >= 2; length--) {
    if (isName(text.slice(0, length))) {
      return [text.slice(0, length), text.slice(length)];
    }
    if (isName(text.slice(-length))) {
      return [text.slice(0, -length), text.slice(-length)];
    }
  }
  return [text];
}

/** Splits 銀河てつどう so that the kanji can match the title and the kana its reading. */
function splitAtScriptChanges(text: string): string[] {
  return text.match(SCRIPT_RUN) ?? [];
}

/** Returns null if parts are just the terms again, or match nothing. */
function matchParts(index: SearchIndex, terms: Term[], parts: string[]): RowMatches | null {
  const matches = parts.length > terms.length ? matchTerms(index, parts.map(createTerm)) : null;
  return matches && matches.workRows.length > 0 ? matches : null;
}

function createApproximateTerm({ text, pattern }: Term): Term {
  return { text, pattern: RETRYABLE_TERM.test(text) ? createApproximatePattern(text) : pattern };
}

/** Further attempts for Japanese text that matched nothing as typed. */
function retrySearch(index: SearchIndex, terms: Term[]): RowMatches {
  const nameParts = terms.length === 1 ? splitAtAuthorName(index, terms[0].text) : [];
  const nameMatches = matchParts(index, terms, nameParts);
  if (nameMatches) {
    return nameMatches;
  }
  const scriptParts = terms.flatMap(term => splitAtScriptChanges(term.text));
  const matches =
    matchParts(index, terms, scriptParts) ?? matchTerms(index, terms.map(createApproximateTerm));
  return { ...matches, isApproximate: true };
}

function searchRows(index: SearchIndex, query: string): RowMatches {
  const terms = splitQuery(query.trim().slice(0, MAX_QUERY_LENGTH)).map(createTerm);
  if (terms.length === 0) {
    const workRows = query.trim() === '' ? [...Array(index.workCount).keys()] : [];
    return { workRows, authorRows: [], isApproximate: false };
  }
  const matches = matchTerms(index, terms);
  const shouldRetry =
    matches.workRows.length === 0 && terms.some(term => RETRYABLE_TERM.test(term.text));
  return shouldRetry ? retrySearch(index, terms) : matches;
}

/** Returns a search function that remembers its last result, so that filtering does not search again. */
export function createRowSearch(snapshot: Snapshot): (query: string) => RowMatches {
  const index: SearchIndex = {
    titles: createLineTable(snapshot.titleKeys),
    authors: createLineTable(snapshot.authorKeys),
    authorWorkRows: snapshot.authorWorkRows,
    workCount: snapshot.workFacets.length,
  };
  let lastSearch: { query: string; matches: RowMatches } | undefined;
  return query => {
    if (lastSearch?.query !== query) {
      lastSearch = { query, matches: searchRows(index, query) };
    }
    return lastSearch.matches;
  };
}
