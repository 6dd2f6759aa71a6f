import type { TextRange } from '../document/types';

// A run of terminators with its closing brackets, or the boundary between two quotations.
const SENTENCE_END =
  /(?:[。！？!?‼⁇⁈⁉]|．(?![0-9０-９Ａ-Ｚａ-ｚ]))+[」』）〉》】〕〟”)]*|[」』](?=\s*[「『])/g;
// 「行く。」と言った and 本当か？　と思った are single sentences.
const QUOTATIVE_PARTICLE = /^\s?(?:と(?!ころ|にかく|もかく|うとう|ても)|[っつ]て|など|、)/;
const QUOTATIVE_LOOKAHEAD_LENGTH = 5;

// Split points of a long sentence, best first. Each matches up to the last one in its input.
const CLAUSE_BOUNDARIES = [
  /^.*(?:[、，；：,;\s]|[―…](?![―…]))/s,
  /^.*[ぁ-ん](?=[ァ-ヺ一-鿿「『（])/s,
];

function trimRange(text: string, start: number, end: number): TextRange {
  const content = text.slice(start, end).trimStart();
  const contentStart = end - content.length;
  return { start: contentStart, end: contentStart + content.trimEnd().length };
}

function findClauseEnd(text: string, start: number, maxLength: number): number {
  const candidate = text.slice(start, start + maxLength);
  for (const boundary of CLAUSE_BOUNDARIES) {
    const clauseLength = boundary.exec(candidate)?.[0].length ?? 0;
    if (clauseLength > maxLength / 4) {
      return start + clauseLength;
    }
  }
  const splitsSurrogatePair = maxLength > 1 && /[\uD800-\uDBFF]$/.test(candidate);
  return start + maxLength - (splitsSurrogatePair ? 1 : 0);
}

function findSentenceEnds(text: string): number[] {
  const ends: number[] = [];
  for (const match of text.matchAll(SENTENCE_END)) {
    const end = match.index + match[0].length;
    const followingText = text.slice(end, end + QUOTATIVE_LOOKAHEAD_LENGTH);
    if (match[0] === '。' || !QUOTATIVE_PARTICLE.test(followingText)) {
      ends.push(end);
    }
  }
  return [...ends, text.length];
}

/**
 * Returns the sentences of one paragraph as ranges into text, without surrounding white space.
 * A sentence longer than maxLength is split at clause boundaries.
 */
export function splitSentences(text: string, maxLength = Infinity): TextRange[] {
  const ranges: TextRange[] = [];
  let start = 0;
  for (const sentenceEnd of findSentenceEnds(text)) {
    while (start < sentenceEnd) {
      const isTooLong = sentenceEnd - start > maxLength;
      const end = isTooLong ? findClauseEnd(text, start, maxLength) : sentenceEnd;
      ranges.push(trimRange(text, start, end));
      start = end;
    }
  }
  return ranges.filter(range => range.end > range.start);
}

/** Returns the range from splitSentences that holds offset, else the next one, else the last. */
export function findSentence(text: string, offset: number, maxLength = Infinity): TextRange {
  const ranges = splitSentences(text, maxLength);
  return ranges.find(range => range.end > offset) ?? ranges.at(-1) ?? { start: 0, end: 0 };
}
