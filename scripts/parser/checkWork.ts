import { parseWork } from '../../src/lib/aozora/parseWork';
import {
  getAnnotations,
  getParagraphEnd,
  joinParagraphs,
} from '../../src/lib/document/documentText';
import type { Paragraph, WorkDocument } from '../../src/lib/document/types';

// These patterns repeat none of the parser's code, so that they can find its faults.
const LEGEND_PATTERN =
  /^(?:[［【].*(?:表記|記号).*[］】]|《》：|［＃］：)(?:.*\n){1,80}?[-=]{8,}\s*$/m;
const LEGEND_SEARCH_LENGTH = 2_000;
const INNERMOST_ANNOTATION_PATTERN = /※?［[^［］\n]*］/g;
/** A character that the following annotation replaces with a coded one. */
const SUBSTITUTION_PATTERN = /(.)［＃「\1」は[^［］\n]*、[12]-\d+-\d+］/g;
const RUBY_PATTERN = /《[^《》\n]*》/g;
const NON_JAPANESE_PATTERN = /[^ぁ-んァ-ン一-龠]+/g;
const GAIJI_CODE_PATTERN = /、(?:第[34]水準[12]-\d+-\d+|U\+[0-9A-F]{4,5})(?=[、］]|$)/g;

function removeLegend(source: string): string {
  const match = LEGEND_PATTERN.exec(source);
  return match && match.index < LEGEND_SEARCH_LENGTH ? source.replace(match[0], '') : source;
}

function removeMarkup(source: string): string {
  const text = source.replace(INNERMOST_ANNOTATION_PATTERN, '');
  return text === source ? text.replace(RUBY_PATTERN, '') : removeMarkup(text);
}

/** Returns the source text from the first kana or kanji that the document lacks, if any. */
function findLostText(source: string, { headerLines, paragraphs }: WorkDocument): string | null {
  const expectedText = removeMarkup(source.replace(SUBSTITUTION_PATTERN, '')).replace(
    NON_JAPANESE_PATTERN,
    '',
  );
  const text = [...headerLines, ...paragraphs.map(paragraph => paragraph.text)].join('');
  let offset = 0;
  for (let index = 0; index < expectedText.length; index += 1) {
    offset = text.indexOf(expectedText[index], offset) + 1;
    if (offset === 0) {
      return expectedText.slice(index, index + 20);
    }
  }
  return null;
}

/** Returns a description of each breach of the text model's invariants. */
export function listInvariantFailures(paragraphs: Paragraph[]): string[] {
  const failures: string[] = [];
  let expectedStart = 0;
  for (const paragraph of paragraphs) {
    const end = getParagraphEnd(paragraph);
    if (paragraph.start !== expectedStart || paragraph.text.includes('\n')) {
      failures.push(`paragraph at ${paragraph.start} is not one line at ${expectedStart}`);
    }
    let minStart = paragraph.start;
    let minReadingStart = paragraph.start;
    for (const annotation of paragraph.annotations) {
      const isReading = annotation.kind === 'ruby' && annotation.side === 'right';
      const isInOrder = annotation.start >= Math.max(minStart, isReading ? minReadingStart : 0);
      if (!(isInOrder && annotation.start <= annotation.end && annotation.end <= end)) {
        failures.push(`${annotation.kind} has the range ${annotation.start}-${annotation.end}`);
      }
      minStart = annotation.start;
      minReadingStart = isReading ? annotation.end : minReadingStart;
    }
    expectedStart = end + 1;
  }
  return failures;
}

export function checkWork(fileText: string) {
  const document = parseWork(fileText);
  const source = removeLegend(fileText.replace(/\r\n?/g, '\n'));
  const lostText = findLostText(source, document);
  const text = joinParagraphs(document.paragraphs);
  const unresolvedGaiji = getAnnotations(document.paragraphs, 'gaijiDescription').filter(
    gaiji => text[gaiji.start] === '※' && gaiji.text.match(GAIJI_CODE_PATTERN),
  );
  return {
    annotationCount: source.split('［＃').length - 1,
    codedGaijiCount: source.match(GAIJI_CODE_PATTERN)?.length ?? 0,
    unknownAnnotations: document.unknownAnnotations,
    failures: [
      ...(lostText === null ? [] : [`lost text\t${lostText}`]),
      ...unresolvedGaiji.map(gaiji => `unresolved gaiji\t${gaiji.text}`),
      ...listInvariantFailures(document.paragraphs).map(failure => `invariant\t${failure}`),
    ],
  };
}
