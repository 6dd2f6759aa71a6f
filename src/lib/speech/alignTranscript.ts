import type { TextRange } from '../document/types';

/** How many of the most recent kana are aligned. */
const TRANSCRIPT_TAIL_LENGTH = 48;

/** The most kana of the text that the tail is aligned with, allowing for some that were skipped. */
const MAX_MATCH_LENGTH = 64;

const BACKWARD_RANGE = 150;
const FORWARD_RANGE = 700;
/** For reading on from the current index, where a chance match is unlikely. */
const MIN_SCORE = 12;
const MAX_CONTINUATION_DISTANCE = 40;
/** Raises the score that a jump needs above the stock phrases that any speech shares with a text. */
const JUMP_PENALTY = 4;
/** Makes the nearer of two similar passages win, and a long jump need more evidence. */
const PENALTY_PER_KANA = 0.01;
/** A match must end this close to the end of the transcript, or it is speech that has passed. */
const MAX_UNMATCHED_TAIL_LENGTH = 8;
/** A match must end in this many equal kana, so that chance cannot extend it. */
const ANCHOR_LENGTH = 3;

interface Alignment {
  /** The index into the text after the last matched kana. */
  endIndex: number;
  /** The number of transcript kana after the match. */
  unmatchedLength: number;
}

function getPenalty(distance: number): number {
  return PENALTY_PER_KANA * distance + (distance > MAX_CONTINUATION_DISTANCE ? JUMP_PENALTY : 0);
}

/** Computes a row of the Smith-Waterman matrix: a match scores 1, and any edit -1. */
function computeRow(previousRow: Int8Array, textCodes: number[], code: number): Int8Array {
  const row = new Int8Array(previousRow.length);
  let score = 0;
  for (let column = 0; column < textCodes.length; column++) {
    const diagonalScore = previousRow[column] + (textCodes[column] === code ? 1 : -1);
    const upperScore = previousRow[column + 1];
    score = (score > upperScore ? score : upperScore) - 1;
    score = diagonalScore > score ? diagonalScore : score;
    if (score > 0) {
      row[column + 1] = score;
    }
  }
  return row;
}

/** Returns each occurrence, within range, of ANCHOR_LENGTH kana from near the end of tail. */
function listCandidates(text: string, range: TextRange, tail: string): Alignment[] {
  const windowText = text.slice(range.start, range.end);
  const maxUnmatchedLength = Math.min(MAX_UNMATCHED_TAIL_LENGTH, tail.length - ANCHOR_LENGTH);
  const candidates: Alignment[] = [];
  for (let unmatchedLength = 0; unmatchedLength <= maxUnmatchedLength; unmatchedLength++) {
    const anchor = tail.slice(0, tail.length - unmatchedLength).slice(-ANCHOR_LENGTH);
    let index = windowText.indexOf(anchor);
    for (; index >= 0; index = windowText.indexOf(anchor, index + 1)) {
      candidates.push({ endIndex: range.start + index + ANCHOR_LENGTH, unmatchedLength });
    }
  }
  return candidates.sort((left, right) => left.endIndex - right.endIndex);
}

/** Groups sorted candidates whose matches can overlap, so that they share one matrix. */
function groupCandidates(candidates: Alignment[]): Alignment[][] {
  const groups: Alignment[][] = [];
  let previousEndIndex = -Infinity;
  for (const candidate of candidates) {
    if (candidate.endIndex - previousEndIndex > MAX_MATCH_LENGTH) {
      groups.push([]);
    }
    groups[groups.length - 1].push(candidate);
    previousEndIndex = candidate.endIndex;
  }
  return groups;
}

/** Returns the score of the best local alignment that ends at each candidate of a group. */
function scoreCandidates(text: string, tail: string, group: Alignment[]): number[] {
  const start = Math.max(0, group[0].endIndex - MAX_MATCH_LENGTH);
  const textCodes = text
    .slice(start, group[group.length - 1].endIndex)
    .split('')
    .map(kana => kana.charCodeAt(0));
  const rows: Int8Array[] = [new Int8Array(textCodes.length + 1)];
  for (let index = 0; index < tail.length; index++) {
    rows.push(computeRow(rows[index], textCodes, tail.charCodeAt(index)));
  }
  return group.map(
    ({ endIndex, unmatchedLength }) => rows[tail.length - unmatchedLength][endIndex - start],
  );
}

/** Finds where the end of a transcript lies in a text, both in kana; null without clear evidence. */
export function alignTranscript(
  text: string,
  transcript: string,
  currentIndex: number,
): Alignment | null {
  const tail = transcript.slice(-TRANSCRIPT_TAIL_LENGTH);
  const range = {
    start: Math.max(0, currentIndex - BACKWARD_RANGE),
    end: currentIndex + FORWARD_RANGE,
  };
  let bestAlignment: Alignment | null = null;
  let bestScore = MIN_SCORE - 1;
  for (const group of groupCandidates(listCandidates(text, range, tail))) {
    const matchScores = scoreCandidates(text, tail, group);
    for (const [index, candidate] of group.entries()) {
      const score = matchScores[index] - getPenalty(Math.abs(candidate.endIndex - currentIndex));
      if (score > bestScore) {
        bestScore = score;
        bestAlignment = candidate;
      }
    }
  }
  return bestAlignment;
}
