import { slicePassage } from '../dictionary/analysisText';
import type { Passage } from '../dictionary/types';
import { getReadings, joinParagraphs } from '../document/documentText';
import { mergeRanges, shiftRange } from '../document/ranges';
import type { Paragraph, TextRange } from '../document/types';
import { findSentence } from '../japanese/sentences';
import { clamp } from '../math/clamp';
import { formatExcerpt } from '../reader/excerpts';
import type { Page } from '../typesetting/types';

/** start and end mark the word in text. */
export interface Excerpt extends TextRange {
  text: string;
}

export const MAX_PASSAGE_LENGTH = 200;

/** Enough to complete a word that a page boundary cuts. */
const PAGE_CONTEXT_LENGTH = 16;
const ELLIPSIS = '…';

/** paragraphs must be consecutive. Offsets are relative to the first one's start. */
export function createPassage(paragraphs: Paragraph[]): Passage {
  const origin = paragraphs[0]?.start ?? 0;
  return {
    text: joinParagraphs(paragraphs),
    rubies: getReadings(paragraphs).map(({ start, end, text }) =>
      shiftRange({ start, end, reading: text }, -origin),
    ),
  };
}

/** Returns the page's text with some context. start is the absolute offset of passage.text. */
export function createPagePassage(page: Pick<Page, 'start' | 'end' | 'paragraphs'>) {
  const origin = page.paragraphs[0]?.start ?? page.start;
  const start = Math.max(origin, page.start - PAGE_CONTEXT_LENGTH);
  const range = shiftRange({ start, end: page.end + PAGE_CONTEXT_LENGTH }, -origin);
  return { passage: slicePassage(createPassage(page.paragraphs), range), start };
}

/** Returns the part of sentence, maxLength long, that has word nearest to its centre. */
function centerWindow(sentence: TextRange, word: TextRange, maxLength: number): TextRange {
  const centeredStart = Math.floor((word.start + word.end - maxLength) / 2);
  const start = clamp(centeredStart, sentence.start, sentence.end - maxLength);
  return mergeRanges({ start, end: start + maxLength }, word);
}

/** Returns the sentence that holds word, cut to maxLength with ellipses. The word is never cut. */
export function createExcerpt(text: string, word: TextRange, maxLength: number): Excerpt {
  const sentence = mergeRanges(findSentence(text, word.start), word);
  const { start, end } =
    sentence.end - sentence.start > maxLength
      ? centerWindow(sentence, word, maxLength - 2 * ELLIPSIS.length)
      : sentence;
  const before =
    (start > sentence.start ? ELLIPSIS : '') + formatExcerpt(text.slice(start, word.start));
  const after = formatExcerpt(text.slice(word.end, end)) + (end < sentence.end ? ELLIPSIS : '');
  const surface = text.slice(word.start, word.end);
  return {
    text: before + surface + after,
    start: before.length,
    end: before.length + surface.length,
  };
}
