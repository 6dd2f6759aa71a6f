import { shiftRange } from '../document/ranges';
import type { TextRange } from '../document/types';
import { getPronunciationKey } from '../japanese/historicalKana';
import {
  createAnalysisText,
  detectProseStyle,
  isSeparatorAt,
  slicePassage,
  type AnalysisText,
} from './analysisText';
import { createCandidates, selectMatches, trimCandidates } from './candidates';
import { buildLattice, findMatchesAt, rankBehind } from './lattice';
import { agreesWithRuby, type Match } from './match';
import { matchReadings } from './matchReadings';
import { matchSpellings } from './matchSpellings';
import { RUBY_BASE_COST, createUnknownMatch } from './matchUnknownWords';
import { applyRubies } from './rubyAgreement';
import { listStemQueries } from './stemQueries';
import type { Dictionary, Passage, ReorderCandidates, WordCandidate } from './types';

interface WordRequest {
  passage: Passage;
  offset: number;
  /** Not called if a ruby covers offset, since the author has then decided the reading. */
  reorderCandidates?: ReorderCandidates;
}

interface RangeRequest {
  passage: Passage;
  range: TextRange;
  /** The user's reading, in kana, of either the matched text or its dictionary form. */
  reading?: string;
}

const WINDOW_LENGTH_BEFORE = 10;
const WINDOW_LENGTH_AFTER = 16;
const STYLE_CONTEXT_LENGTH = 120;

const MAX_REORDERED_COUNT = 24;

function prepareText(passage: Passage, range: TextRange): AnalysisText {
  const contextStart = Math.max(0, range.start - STYLE_CONTEXT_LENGTH);
  const context = passage.text.slice(contextStart, range.end + STYLE_CONTEXT_LENGTH);
  return createAnalysisText(slicePassage(passage, range), detectProseStyle(context));
}

/** Returns the part of the clause at offset that can affect its word, with one separator each side. */
function getWindowRange({ text, rubies = [] }: Passage, offset: number): TextRange {
  const before = text.slice(Math.max(0, offset - WINDOW_LENGTH_BEFORE), offset);
  const after = text.slice(offset, offset + WINDOW_LENGTH_AFTER);
  const start = offset - before.replace(/^[^]*(?=[、。\n])/, '').length;
  const end = offset + after.replace(/(?<=[、。\n])[^]*/, '').length;
  const overlappingRubies = rubies.filter(ruby => ruby.start < end && start < ruby.end);
  return {
    start: Math.min(start, ...overlappingRubies.map(ruby => ruby.start)),
    end: Math.max(end, ...overlappingRubies.map(ruby => ruby.end)),
  };
}

/** Finds the word that contains offset. The best candidate is first; punctuation has none. */
export async function lookupWord(
  dictionary: Dictionary,
  { passage, offset, reorderCandidates }: WordRequest,
): Promise<WordCandidate[]> {
  const range = getWindowRange(passage, offset);
  const text = prepareText(passage, range);
  const windowOffset = offset - range.start;
  if (offset < 0 || isSeparatorAt(text, windowOffset)) {
    return [];
  }
  const lattice = await buildLattice(dictionary, text, windowOffset);
  const matches = selectMatches(findMatchesAt(text, lattice, windowOffset));
  const candidates = (
    await createCandidates(dictionary, text, matches.slice(0, MAX_REORDERED_COUNT))
  ).map(candidate => shiftRange(candidate, range.start));
  const hasRuby = passage.rubies?.some(ruby => ruby.start <= offset && offset < ruby.end);
  return trimCandidates(
    reorderCandidates && !hasRuby
      ? await reorderCandidates(passage, candidates, offset)
      : candidates,
  );
}

async function matchWholeText(dictionary: Dictionary, text: AnalysisText): Promise<Match[]> {
  const end = text.text.length;
  const queries = listStemQueries(text, 0, end);
  const spelledMatches = (
    await matchSpellings(dictionary, text, queries, { allowsIncompleteTail: true })
  )
    .filter(match => match.end === end)
    .map(match => applyRubies(text, match));
  const [ruby] = text.rubies;
  const homophones = ruby?.start === 0 ? await matchReadings(dictionary, text, ruby) : [];
  const leaders =
    spelledMatches.length > 0
      ? spelledMatches
      : [createUnknownMatch({ start: 0, end }, RUBY_BASE_COST)];
  return [
    ...leaders,
    ...rankBehind(
      homophones.filter(match => match.end === end),
      spelledMatches.filter(agreesWithRuby),
    ),
  ];
}

async function findRangeCandidates(
  dictionary: Dictionary,
  text: AnalysisText,
): Promise<WordCandidate[]> {
  return createCandidates(
    dictionary,
    text,
    selectMatches(await matchWholeText(dictionary, text), Infinity),
  );
}

/** Puts the candidates that have the user's reading first; if none has, the best one takes it. */
async function findCandidatesByReading(
  dictionary: Dictionary,
  text: AnalysisText,
  reading: string,
): Promise<WordCandidate[]> {
  const readingKey = getPronunciationKey(reading);
  const spelledCandidates = await findRangeCandidates(dictionary, { ...text, rubies: [] });
  const ruby = { start: 0, end: text.text.length, reading };
  const homophones = await findRangeCandidates(dictionary, { ...text, rubies: [ruby] });
  const readCandidates = [...spelledCandidates, ...homophones].filter(
    candidate =>
      candidate.entry &&
      !candidate.authorReading &&
      [candidate.reading, candidate.surfaceReading].map(getPronunciationKey).includes(readingKey),
  );
  const [bestCandidate] = spelledCandidates;
  const leaders = readCandidates.length > 0 ? readCandidates : [{ ...bestCandidate, reading }];
  return [...leaders, ...spelledCandidates];
}

/** Looks up exactly range, as when the user shortens or extends a match. Never returns an empty list. */
export async function lookupRange(
  dictionary: Dictionary,
  { passage, range, reading }: RangeRequest,
): Promise<WordCandidate[]> {
  const text = prepareText(passage, range);
  const candidates = reading
    ? await findCandidatesByReading(dictionary, text, reading)
    : await findRangeCandidates(dictionary, text);
  return trimCandidates(candidates).map(candidate => shiftRange(candidate, range.start));
}
