import { createTermPattern } from '../japanese/searchText';
import type { LineTable } from './lineTable';

export interface SearchIndex {
  titles: LineTable;
  authors: LineTable;
  authorWorkRows: number[][];
  workCount: number;
}

export interface RowMatches {
  /** In display order. */
  workRows: number[];
  authorRows: number[];
  isApproximate: boolean;
}

export interface Term {
  text: string;
  pattern: string;
}

/** One or two syllables occur inside too many unrelated readings. */
const SHORT_PHONETIC_TERM = /^(?:[a-z]{1,3}|[ぁ-ゖ])$/;
const PHONETIC_TERM = /^[a-zぁ-ゖー]+$/;

/** A reading matches the start of a name part; kanji match anywhere in a name. */
function findAuthorRows(index: SearchIndex, { text, pattern }: Term): number[] {
  return index.authors.findRows(PHONETIC_TERM.test(text) ? `\t${pattern}` : pattern);
}

/** Returns, for each work row, how many leading terms match its title, subtitle or contributors. */
function countMatchedTerms(index: SearchIndex, terms: Term[], authorRowsByTerm: number[][]) {
  const matchCounts = new Uint8Array(index.workCount);
  for (const [termIndex, term] of terms.entries()) {
    const authorWorkRows = authorRowsByTerm[termIndex].map(row => index.authorWorkRows[row]);
    const rows = index.titles.findRows(term.pattern).concat(...authorWorkRows);
    for (let rowIndex = 0; rowIndex < rows.length; rowIndex++) {
      const row = rows[rowIndex];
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
  const exactPattern = `\t${createExactPattern(wholeQuery)}\t`;
  if (terms.length > 1) {
    return [exactPattern, `\t(?:${terms.map(term => createExactPattern(term.text)).join('|')})\t`];
  }
  return SHORT_PHONETIC_TERM.test(wholeQuery)
    ? [exactPattern, `\t${terms[0].pattern}`]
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

export function matchTerms(index: SearchIndex, terms: Term[]): RowMatches {
  const authorRowsByTerm = terms.map(term => findAuthorRows(index, term));
  return {
    workRows: rankRows(index, countMatchedTerms(index, terms, authorRowsByTerm), terms),
    authorRows: authorRowsByTerm.reduce((left, right) => left.filter(row => right.includes(row))),
    isApproximate: false,
  };
}

export function createTerm(text: string): Term {
  return { text, pattern: createTermPattern(text) };
}
