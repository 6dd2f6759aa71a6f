import { getAnnotations, getParagraphEnd } from '../document/documentText';
import { hasOverlap, mergeRanges } from '../document/ranges';
import type { Paragraph, TextRange } from '../document/types';
import { expandRepeatMarks } from '../japanese/repeatMarks';
import { splitSentences } from '../japanese/sentences';
import { clamp } from '../math/clamp';
import type { Page } from '../typesetting/types';
import { removeFigures } from './excerpts';

const MAX_ELEMENT_LENGTH = 120;
/** Shorter than the smallest page, so that a clause is not carried past the page that prints it. */
const MAX_CARRIED_LENGTH = 24;
const CLAUSE_END_PATTERN = /[、。，．！？」』\s]+/;

/** One stop of the screen reader: a paragraph, or whole sentences of a long one. */
export interface AccessibleText extends TextRange {
  paragraph: Paragraph;
  label: string;
  isHeading: boolean;
}

/**
 * Moves a page boundary to the end of its clause, so that no word is spoken in two halves.
 * Both pages compute the same index, so nothing is skipped or repeated.
 */
function findSpokenBoundary({ start, text }: Paragraph, pageBoundary: number): number {
  const index = clamp(pageBoundary - start, 0, text.length);
  if (index === 0) {
    return 0;
  }
  const followingText = text.slice(index - 1, index + MAX_CARRIED_LENGTH);
  const clauseEnd = CLAUSE_END_PATTERN.exec(followingText);
  return clauseEnd ? index - 1 + clauseEnd.index + clauseEnd[0].length : index;
}

function groupSentences(sentences: TextRange[]): TextRange[] {
  const groups: TextRange[] = [];
  for (const sentence of sentences) {
    const lastGroup = groups.at(-1);
    if (lastGroup && sentence.end - lastGroup.start <= MAX_ELEMENT_LENGTH) {
      groups[groups.length - 1] = mergeRanges(lastGroup, sentence);
    } else {
      groups.push(sentence);
    }
  }
  return groups;
}

function createAccessibleText(paragraph: Paragraph, range: TextRange): AccessibleText {
  const text = paragraph.text.slice(range.start - paragraph.start, range.end - paragraph.start);
  const figureDescriptions = getAnnotations([paragraph], 'figure')
    .filter(figure => hasOverlap(figure, range))
    .map(figure => figure.description);
  return {
    ...range,
    paragraph,
    label: [expandRepeatMarks(removeFigures(text)), ...figureDescriptions].join(' ').trim(),
    isHeading: getAnnotations([paragraph], 'heading').some(
      heading => heading.start <= range.start && range.end <= heading.end,
    ),
  };
}

/** Lists the page's text in reading order, as base text without ruby. */
export function listAccessibleTexts(page: Page): AccessibleText[] {
  return page.paragraphs.flatMap(paragraph => {
    const startIndex = findSpokenBoundary(paragraph, page.start);
    const endIndex =
      page.end > getParagraphEnd(paragraph)
        ? paragraph.text.length
        : findSpokenBoundary(paragraph, page.end);
    const textStart = paragraph.start + startIndex;
    const sentences = splitSentences(
      paragraph.text.slice(startIndex, endIndex),
      MAX_ELEMENT_LENGTH,
    );
    return groupSentences(sentences).map(({ start, end }) =>
      createAccessibleText(paragraph, { start: textStart + start, end: textStart + end }),
    );
  });
}
