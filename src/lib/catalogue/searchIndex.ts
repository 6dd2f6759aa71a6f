import { escapePattern } from '../japanese/romaji';
import { createApproximatePattern, createTermPattern, splitQuery } from '../japanese/searchText';
import { createLineTable, type LineTable } from './lineTable';
import type { Snapshot } from './snapshot';

interface SearchIndex {
  titles: LineTable;
  authors: LineTable;
  authorWorkRows: number[][];
  workCount: number;
}

interface RowMatches {
  /** In display order. */
  workRows: number[];
  authorRows: number[];
  isApproximate: boolean;
}

interface Term {
  text: string;
  pattern: string;
}

/** Above the longest title with its subtitle; bounds the cost of pasted text. */
const MAX_QUERY_LENGTH = 120;
const MAX_NAME_LENGTH = 10;
const LOOSE_TERM = /^[^a-z]{4,24}$/;
/** One or two syllables occur inside too many unrelated readings. */
const SHORT_PHONETIC_TERM = /^(?:[a-z]{1,3}|[ぁ-ゖ])$/;
const PHONETIC_TERM = /^[a-zぁ-ゖー]+$/;

/** A reading matches the start of a name part; kanji match anywhere in a name. */
function findAuthorRows(index: SearchIndex, { text, pattern }: Term): number[] {
  return index.authors.findRows(PHONETIC_TERM.test(text) ? `\\t${pattern}` : pattern);
}

/** Returns, for each work row, how many leading terms match its title, subtitle or contributors. */
function countMatchedTerms(index: SearchIndex, terms: Term[], authorRowsByTerm: number[][]) {
  const matchCounts = new Uint8Array(index.workCount);
  for (const [termIndex, term] of terms.entries()) {
    const authorWorkRows = authorRowsByTerm[termIndex].map(row => index.authorWorkRows[row]);
    const rows = index.titles.findRows(term.pattern).concat(...authorWorkRows);
    for (let position = 0; position < rows.length; position++) {
      const row = rows[position];
      if (matchCounts[row] === termIndex) {
        matchCounts[row] = termIndex + 1;
      }
    }
    if (!matchCounts.includes(termIndex + 1)) {
      break;
    }
  }
  return matchCounts;
}

/** Returns title patterns, best first, whose matches are listed ahead of more popular works. */
function getPriorityPatterns(terms: Term[]): string[] {
  const createExactPattern = (text: string) => createTermPattern(text, { isPrefix: false });
  const wholeQuery = terms.map(term => term.text).join('');
  const exactPattern = `\\t${createExactPattern(wholeQuery)}\\t`;
  if (terms.length > 1) {
    return [
      exactPattern,
      `\\t(?:${terms.map(term => createExactPattern(term.text)).join('|')})\\t`,
    ];
  }
  return SHORT_PHONETIC_TERM.test(wholeQuery)
    ? [exactPattern, `\\t${terms[0].pattern}`]
    : [exactPattern];
}

/** Returns the rows that match every term, in display order. Modifies matchCounts. */
function rankRows(index: SearchIndex, matchCounts: Uint8Array, terms: Term[]): number[] {
  const termCount = terms.length;
  const rankedRows: number[] = [];
  const patterns = matchCounts.includes(termCount) ? getPriorityPatterns(terms) : [];
  for (const row of patterns.flatMap(pattern => index.titles.findRows(pattern))) {
    if (matchCounts[row] === termCount) {
      rankedRows.push(row);
      matchCounts[row] = 0;
    }
  }
  for (let row = 0, rowCount = matchCounts.length; row < rowCount; row++) {
    if (matchCounts[row] === termCount) {
      rankedRows.push(row);
    }
  }
  return rankedRows;
}

function matchTerms(index: SearchIndex, terms: Term[]): RowMatches {
  const authorRowsByTerm = terms.map(term => findAuthorRows(index, term));
  return {
    workRows: rankRows(index, countMatchedTerms(index, terms, authorRowsByTerm), terms),
    authorRows: authorRowsByTerm.reduce((left, right) => left.filter(row => right.includes(row))),
    isApproximate: false,
  };
}

function createTerm(text: string): Term {
  return { text, pattern: createTermPattern(text) };
}

/** Splits 夏目漱石こころ or こころ夏目 at the longest run that starts a name. */
function splitAtAuthorName(index: SearchIndex, text: string): string[] {
  const isName = (part: string) => index.authors.findRows(`\\t${escapePattern(part)}`).length > 0;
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

/** Second attempts for Japanese text that matched nothing as typed. */
function matchLoosely(index: SearchIndex, terms: Term[]): RowMatches {
  const parts = terms.length === 1 ? splitAtAuthorName(index, terms[0].text) : [];
  const splitMatches = parts.length > 1 ? matchTerms(index, parts.map(createTerm)) : undefined;
  if (splitMatches && splitMatches.workRows.length > 0) {
    return splitMatches;
  }
  const approximateTerms = terms.map(({ text, pattern }) => ({
    text,
    pattern: LOOSE_TERM.test(text) ? createApproximatePattern(text) : pattern,
  }));
  return { ...matchTerms(index, approximateTerms), isApproximate: true };
}

function searchRows(index: SearchIndex, query: string): RowMatches {
  const terms = splitQuery(query.trim().slice(0, MAX_QUERY_LENGTH)).map(createTerm);
  if (terms.length === 0) {
    const workRows = query.trim() === '' ? [...Array(index.workCount).keys()] : [];
    return { workRows, authorRows: [], isApproximate: false };
  }
  const matches = matchTerms(index, terms);
  const shouldRetry =
    matches.workRows.length === 0 && terms.some(term => LOOSE_TERM.test(term.text));
  return shouldRetry ? matchLoosely(index, terms) : matches;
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
