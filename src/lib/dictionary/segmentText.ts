import { shiftRange } from '../document/ranges';
import type { TextRange } from '../document/types';
import { createAnalysisText, detectProseStyle, slicePassage } from './analysisText';
import { addScores, selectMatches } from './candidates';
import { createWords } from './createWords';
import { buildLattice, findBestPath } from './lattice';
import type { Match } from './match';
import type { Dictionary, Passage, Word, WordCandidate } from './types';

/** Up to about 100 characters that end at punctuation, so that one query answers a chunk. */
const CHUNK_PATTERN = /[^]{1,100}(?:[、。\n]|$)|[^、。\n]+/g;
const MAX_ALTERNATIVE_COUNT = 8;

export function listChunkRanges(text: string): TextRange[] {
  return [...text.matchAll(CHUNK_PATTERN)].map(({ 0: chunk, index }) => ({
    start: index,
    end: index + chunk.length,
  }));
}

async function segmentPassage(
  dictionary: Dictionary,
  passage: Passage,
  listAlternatives: (match: Match, lattice: Match[]) => Match[],
): Promise<WordCandidate[][]> {
  const style = detectProseStyle(passage.text);
  const candidateLists: WordCandidate[][] = [];
  for (const range of listChunkRanges(passage.text)) {
    const text = createAnalysisText(slicePassage(passage, range), style);
    const lattice = await buildLattice(dictionary, text);
    const matchLists = findBestPath(text, lattice).map(match => listAlternatives(match, lattice));
    const words = await createWords(dictionary, text, matchLists.flat());
    const shiftedWords = words.map(word => shiftRange(word, range.start));
    for (const matches of matchLists) {
      candidateLists.push(addScores(shiftedWords.splice(0, matches.length), matches));
    }
  }
  return candidateLists;
}

/** Splits a passage into words, in order. Auxiliaries belong to their verb; punctuation is skipped. */
export async function segmentText(dictionary: Dictionary, passage: Passage): Promise<Word[]> {
  return (await segmentPassage(dictionary, passage, match => [match])).flat();
}

/** Returns each word of segmentText, followed by the other words that span the same text. */
export function segmentIntoCandidates(
  dictionary: Dictionary,
  passage: Passage,
): Promise<WordCandidate[][]> {
  return segmentPassage(dictionary, passage, ({ start, end }, lattice) =>
    selectMatches(lattice.filter(match => match.start === start && match.end === end)).slice(
      0,
      MAX_ALTERNATIVE_COUNT,
    ),
  );
}
