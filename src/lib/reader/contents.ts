import { readParagraphAt, readText } from '../document/readWork';
import type { Heading, StoredWork } from '../document/types';
import { findSentence } from '../japanese/sentences';
import { formatExcerpt } from './excerpts';
import { scanChunks } from './scanChunks';

/** A shorter work, about ten pages, needs no generated entries. */
const MIN_FALLBACK_LENGTH = 4_000;
const MIN_SECTION_COUNT = 2;
/** More numbered lines than one in this many characters are a list or verse numbers. */
const MIN_MEAN_SECTION_LENGTH = 200;
const INTERVAL_LENGTH = 2_500;
const MAX_INTERVAL_COUNT = 20;
const EXCERPT_LENGTH = 30;
const MAX_MARK_COUNT = 60;

const NUMERAL = '[〇一二三四五六七八九十廿百壱弐参0-9０-９]{1,5}';
const SECTION_LINE_PATTERN = new RegExp(
  `^\\s*(?:[（(]?(?:その|其の?)?(?:${NUMERAL}|[上中下])[）)]?|第${NUMERAL}[章回節幕話編篇部]?(?:\\s[^。]{1,20})?)\\s*$`,
);
/** Ranks a section line above those that are only a number. */
const PART_LINE_PATTERN = /[第上中下]/;

export interface ContentsEntry {
  offset: number;
  /** 0 for the highest heading level that the work uses. */
  depth: number;
  text: string;
  /** True if text is the opening words of a passage instead of a heading. */
  isExcerpt: boolean;
}

function convertHeadings(headings: Heading[]): ContentsEntry[] {
  const levels = [...new Set(headings.map(({ level }) => level))].sort();
  return headings.map(({ offset, level, text }) => ({
    offset,
    depth: levels.indexOf(level),
    text: formatExcerpt(text).trim(),
    isExcerpt: false,
  }));
}

/** Older files print section numbers as plain lines, with no heading annotation. */
async function findSectionLines(work: StoredWork): Promise<Heading[]> {
  const headings: Heading[] = [];
  await scanChunks(work, paragraphs => {
    for (const { start, text } of paragraphs) {
      if (start <= work.index.bodyEnd && SECTION_LINE_PATTERN.test(text)) {
        headings.push({ offset: start, level: PART_LINE_PATTERN.test(text) ? 1 : 2, text });
      }
    }
    return true;
  });
  return headings.length * MIN_MEAN_SECTION_LENGTH > work.index.bodyEnd ? [] : headings;
}

/** Returns sentence starts at even intervals. */
async function findIntervalOffsets(work: StoredWork): Promise<number[]> {
  const { bodyEnd } = work.index;
  const intervalCount = Math.min(MAX_INTERVAL_COUNT, Math.round(bodyEnd / INTERVAL_LENGTH));
  const offsets = new Set<number>();
  for (let index = 1; index < intervalCount; index += 1) {
    const offset = Math.round((bodyEnd * index) / intervalCount);
    const { start, text } = await readParagraphAt(work, offset);
    offsets.add(start + findSentence(text, offset - start, INTERVAL_LENGTH).start);
  }
  return [...offsets];
}

async function createExcerptEntries(work: StoredWork, offsets: number[]): Promise<ContentsEntry[]> {
  const entries: ContentsEntry[] = [];
  for (const offset of offsets) {
    const text = await readText(work, { start: offset, end: offset + EXCERPT_LENGTH });
    entries.push({ offset, depth: 0, text: formatExcerpt(text).trim(), isExcerpt: true });
  }
  return entries;
}

/** Lists the headings; else numbered section lines, page breaks or passages at even intervals. */
export async function listContents(work: StoredWork): Promise<ContentsEntry[]> {
  const { headings, pageBreakOffsets, bodyEnd } = work.index;
  const bodyHeadings = headings.filter(({ offset }) => offset <= bodyEnd);
  if (bodyHeadings.length >= MIN_SECTION_COUNT) {
    return convertHeadings(bodyHeadings);
  }
  const sectionLines = await findSectionLines(work);
  if (sectionLines.length >= MIN_SECTION_COUNT) {
    return convertHeadings(sectionLines);
  }
  if (bodyEnd < MIN_FALLBACK_LENGTH) {
    return convertHeadings(bodyHeadings);
  }
  const breakOffsets = pageBreakOffsets.filter(offset => offset > 0 && offset <= bodyEnd);
  const hasSections = breakOffsets.length >= MIN_SECTION_COUNT;
  return createExcerptEntries(work, hasSections ? breakOffsets : await findIntervalOffsets(work));
}

/** Returns the last entry that starts at or before offset. */
export function findContentsEntry(
  entries: ContentsEntry[],
  offset: number,
): ContentsEntry | undefined {
  return entries.filter(entry => entry.offset <= offset).at(-1);
}

/** Returns the offsets of the deepest heading level whose marks can be told apart on the slider. */
export function listChapterMarks(entries: ContentsEntry[]): number[] {
  const headings = entries.filter(({ isExcerpt }) => !isExcerpt);
  const offsetsByDepth = [2, 1, 0].map(maxDepth => [
    ...new Set(headings.filter(({ depth }) => depth <= maxDepth).map(({ offset }) => offset)),
  ]);
  return offsetsByDepth.find(offsets => offsets.length <= MAX_MARK_COUNT) ?? [];
}
