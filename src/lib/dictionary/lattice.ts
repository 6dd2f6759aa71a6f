import type { TextRange } from '../document/types';
import { expandLongRepeatMarks } from '../japanese/repeatMarks';
import { isSeparatorAt, type AnalysisText } from './analysisText';
import { agreesWithRuby, hasEntry, type Match } from './match';
import { matchReadings } from './matchReadings';
import { matchSpellings } from './matchSpellings';
import { matchUnknownWords } from './matchUnknownWords';
import { applyRubies } from './rubyAgreement';
import { listStemQueries, type StemQuery } from './stemQueries';
import type { Dictionary, Ruby } from './types';

/** How far a word found by its reading ranks behind one that is spelled as printed. */
const READING_MATCH_MARGIN = 1;
const REPETITION_COST = 8;

function coversRange(outer: TextRange, inner: TextRange): boolean {
  return outer.start <= inner.start && inner.end <= outer.end;
}

/** True if match explains the ruby's base, by its reading or as a compound with the author's own. */
function explainsRuby(match: Match, ruby: Ruby): boolean {
  const isSameCompound =
    match.start === ruby.start && match.end === ruby.end && ruby.end - ruby.start > 1;
  return hasEntry(match) && coversRange(match, ruby) && (agreesWithRuby(match) || isSameCompound);
}

/** Raises the cost of each match above that of the leaders that cover as much text. */
export function rankBehind(matches: Match[], leaders: Match[]): Match[] {
  return matches.map(match => {
    const leaderCosts = leaders
      .filter(leader => leader.end >= match.end)
      .map(leader => leader.cost);
    return leaderCosts.length === 0
      ? match
      : { ...match, cost: Math.max(match.cost, Math.min(...leaderCosts) + READING_MATCH_MARGIN) };
  });
}

/** Extends each match over a くの字点 that follows it, for a repetition that is no word of its own. */
function listRepeatedMatches(text: AnalysisText, matches: Match[]): Match[] {
  return matches
    .filter(match => text.text[match.end + 1] === '〵')
    .map(match => ({
      ...match,
      end: match.end + 2,
      surfaceReading: expandLongRepeatMarks(
        match.surfaceReading + text.text.slice(match.end, match.end + 2),
        Infinity,
      ),
      cost: match.cost + REPETITION_COST,
    }));
}

/**
 * Returns every way to read each range of the text as a word. A ruby is searched by its reading if
 * no spelling explains it, or if it lies at focusOffset.
 */
export async function buildLattice(
  dictionary: Dictionary,
  text: AnalysisText,
  focusOffset = -1,
): Promise<Match[]> {
  const queries: StemQuery[] = [];
  for (let start = 0; start < text.text.length; start++) {
    queries.push(...listStemQueries(text, start));
  }
  const spelledMatches = (await matchSpellings(dictionary, text, queries)).map(match =>
    applyRubies(text, match),
  );
  const readingMatches: Match[] = [];
  let unknownMatches = matchUnknownWords(text);
  for (const ruby of text.rubies) {
    const explanations = spelledMatches.filter(match => explainsRuby(match, ruby));
    if (explanations.length > 0) {
      unknownMatches = unknownMatches.filter(
        match => match.start !== ruby.start || match.end !== ruby.end,
      );
    }
    if (explanations.length === 0 || (ruby.start <= focusOffset && focusOffset < ruby.end)) {
      readingMatches.push(...rankBehind(await matchReadings(dictionary, text, ruby), explanations));
    }
  }
  const matches = [...spelledMatches, ...readingMatches];
  return [...matches, ...listRepeatedMatches(text, matches), ...unknownMatches].sort(
    (left, right) => left.start - right.start,
  );
}

/** Returns the least cost of reading the text up to each offset, and the match that ends there. */
function computePrefixCosts(text: AnalysisText, lattice: Match[]) {
  const costs = new Array<number>(text.text.length + 1).fill(Infinity);
  const lastMatches: Match[] = [];
  costs[0] = 0;
  for (const match of lattice) {
    const cost = costs[match.start] + match.cost;
    if (cost < costs[match.end]) {
      costs[match.end] = cost;
      lastMatches[match.end] = match;
    }
  }
  return { costs, lastMatches };
}

/** Returns the most probable sequence of words, without the separators. */
export function findBestPath(text: AnalysisText, lattice: Match[]): Match[] {
  const { lastMatches } = computePrefixCosts(text, lattice);
  const path: Match[] = [];
  for (let match = lastMatches[text.text.length]; match; match = lastMatches[match.start]) {
    if (!isSeparatorAt(text, match.start)) {
      path.push(match);
    }
  }
  return path.reverse();
}

/** Returns the matches that cover offset, each with the cost of the best path through it. */
export function findMatchesAt(text: AnalysisText, lattice: Match[], offset: number): Match[] {
  const prefixCosts = computePrefixCosts(text, lattice).costs;
  const suffixCosts = new Array<number>(text.text.length + 1).fill(Infinity);
  suffixCosts[text.text.length] = 0;
  for (let index = lattice.length - 1; index >= 0; index--) {
    const { start, end, cost } = lattice[index];
    suffixCosts[start] = Math.min(suffixCosts[start], cost + suffixCosts[end]);
  }
  return lattice
    .filter(match => match.start <= offset && offset < match.end)
    .map(match => ({
      ...match,
      cost: prefixCosts[match.start] + match.cost + suffixCosts[match.end],
    }));
}
