/** How many of the most recent kana are aligned. */
const TRANSCRIPT_TAIL_LENGTH = 48;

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

export interface Alignment {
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

/** Finds where the end of a transcript lies in a text, both in kana; null without clear evidence. */
export function alignTranscript(
  text: string,
  transcript: string,
  currentIndex: number,
): Alignment | null {
  const windowStart = Math.max(0, currentIndex - BACKWARD_RANGE);
  const windowText = text.slice(windowStart, currentIndex + FORWARD_RANGE);
  const textCodes = Array.from(windowText, kana => kana.charCodeAt(0));
  const tail = transcript.slice(-TRANSCRIPT_TAIL_LENGTH);
  let row: Int8Array = new Int8Array(textCodes.length + 1);
  let best: Alignment | null = null;
  let bestScore = MIN_SCORE - 1;
  for (let length = 1; length <= tail.length; length++) {
    row = computeRow(row, textCodes, tail.charCodeAt(length - 1));
    const unmatchedLength = tail.length - length;
    if (length < ANCHOR_LENGTH || unmatchedLength > MAX_UNMATCHED_TAIL_LENGTH) {
      continue;
    }
    const anchor = tail.slice(length - ANCHOR_LENGTH, length);
    for (let at = windowText.indexOf(anchor); at >= 0; at = windowText.indexOf(anchor, at + 1)) {
      const endIndex = windowStart + at + ANCHOR_LENGTH;
      const score = row[at + ANCHOR_LENGTH] - getPenalty(Math.abs(endIndex - currentIndex));
      if (score > bestScore) {
        bestScore = score;
        best = { endIndex, unmatchedLength };
      }
    }
  }
  return best;
}
