import { normalizeCharacters } from '../aozora/normalizeCharacters';
import { findFloorIndex } from '../collections/findFloorIndex';
import { getReadings, joinParagraphs } from '../document/documentText';
import { hasOverlap } from '../document/ranges';
import type { AnnotationOf, Paragraph, StoredWork, TextRange } from '../document/types';
import { foldKana } from '../japanese/historicalKana';
import { modernizeKanji } from '../japanese/oldKanji';
import { createTermPattern } from '../japanese/searchText';
import { formatExcerpt } from './excerpts';
import { scanChunks } from './scanChunks';

export const MAX_MATCH_COUNT = 500;

const LEADING_CONTEXT_LENGTH = 12;
const TRAILING_CONTEXT_LENGTH = 36;
const FULL_WIDTH_PATTERN = /[！-～]+/g;
const ACCENTED_LATIN_PATTERN = /[\u00C0-\u024F]/g;

/** The range is in the base text, also when a reading matched. */
export interface SearchMatch extends TextRange {
  textBefore: string;
  text: string;
  textAfter: string;
}

/** A ruby's range in the text that has readings in place of their bases. */
interface ReadingSpan extends TextRange {
  base: TextRange;
}

/** Folds width, case, accents, old kanji and kana variants. The result has the length of text. */
function foldText(text: string): string {
  const narrowText = text
    .replace(FULL_WIDTH_PATTERN, run => run.normalize('NFKC'))
    .replace(ACCENTED_LATIN_PATTERN, letter => letter.normalize('NFD')[0]);
  return foldKana(modernizeKanji(narrowText.replace(/[A-Z]+/g, run => run.toLowerCase())));
}

function createQueryPattern(query: string): RegExp | null {
  const terms = normalizeCharacters(query)
    .split(/\s+/)
    .filter(term => term !== '')
    .map(term => foldKana(createTermPattern(foldText(term), { isPrefix: false })));
  return terms.length > 0 ? new RegExp(terms.join('[ 　]*'), 'g') : null;
}

function findRanges(text: string, pattern: RegExp): TextRange[] {
  return Array.from(foldText(text).matchAll(pattern), match => ({
    start: match.index,
    end: match.index + match[0].length,
  })).filter(({ start, end }) => end > start);
}

function substituteReadings(text: string, textStart: number, rubies: AnnotationOf<'ruby'>[]) {
  let readingText = '';
  let baseEnd = 0;
  const spans: ReadingSpan[] = [{ start: 0, end: 0, base: { start: 0, end: 0 } }];
  for (const ruby of rubies) {
    const base = { start: ruby.start - textStart, end: ruby.end - textStart };
    readingText += text.slice(baseEnd, base.start) + ruby.text;
    spans.push({ start: readingText.length - ruby.text.length, end: readingText.length, base });
    baseEnd = base.end;
  }
  return { readingText: readingText + text.slice(baseEnd), spans };
}

/** A character of a reading maps to the whole base. */
function findBaseRange(spans: ReadingSpan[], readingOffset: number): TextRange {
  const { end, base } = spans[findFloorIndex(spans, readingOffset, span => span.start)];
  const baseOffset = base.end + readingOffset - end;
  return readingOffset < end ? base : { start: baseOffset, end: baseOffset + 1 };
}

function createMatch(text: string, textStart: number, { start, end }: TextRange): SearchMatch {
  const beforeStart = Math.max(0, start - LEADING_CONTEXT_LENGTH);
  const before = text.slice(beforeStart, start).split('\n');
  const after = text.slice(end, end + TRAILING_CONTEXT_LENGTH).split('\n');
  const isCutBefore = before.length === 1 && beforeStart > 0;
  const isCutAfter = after.length === 1 && end + TRAILING_CONTEXT_LENGTH < text.length;
  return {
    start: textStart + start,
    end: textStart + end,
    textBefore: (isCutBefore ? '…' : '') + formatExcerpt(before[before.length - 1]).trimStart(),
    text: formatExcerpt(text.slice(start, end)),
    textAfter: formatExcerpt(after[0]) + (isCutAfter ? '…' : ''),
  };
}

function searchChunk(paragraphs: Paragraph[], pattern: RegExp): SearchMatch[] {
  const text = joinParagraphs(paragraphs);
  const textStart = paragraphs[0].start;
  const { readingText, spans } = substituteReadings(text, textStart, getReadings(paragraphs));
  const readingRanges = findRanges(readingText, pattern).map(({ start, end }) => ({
    start: findBaseRange(spans, start).start,
    end: findBaseRange(spans, end - 1).end,
  }));
  return [...findRanges(text, pattern), ...readingRanges]
    .sort((left, right) => left.start - right.start)
    .filter((range, index, ranges) => index === 0 || !hasOverlap(range, ranges[index - 1]))
    .slice(0, MAX_MATCH_COUNT)
    .map(range => createMatch(text, textStart, range));
}

interface SearchOptions {
  signal?: AbortSignal;
  /** Receives the matches so far, whenever there are more. */
  onMatches?(matches: SearchMatch[]): void;
}

/** Finds query in the base text and in the text as its ruby reads it, up to MAX_MATCH_COUNT times. */
export async function searchWork(
  work: StoredWork,
  query: string,
  { signal, onMatches }: SearchOptions = {},
): Promise<SearchMatch[]> {
  const pattern = createQueryPattern(query);
  let matches: SearchMatch[] = [];
  if (pattern) {
    const collectMatches = (paragraphs: Paragraph[]) => {
      const chunkMatches = searchChunk(paragraphs, pattern);
      if (chunkMatches.length > 0) {
        matches = [...matches, ...chunkMatches].slice(0, MAX_MATCH_COUNT);
        onMatches?.(matches);
      }
      return matches.length < MAX_MATCH_COUNT;
    };
    await scanChunks(work, collectMatches, signal);
  }
  return matches;
}
