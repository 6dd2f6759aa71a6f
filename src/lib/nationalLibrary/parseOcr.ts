import type { Task } from '../async/task';
import { getAnnotations, getParagraphEnd } from '../document/documentText';
import type { Annotation, Heading, Paragraph, WorkDocument } from '../document/types';
import { listFrameData, parseBoxes } from './ocrBoxes';
import { readFrame, type OcrLine } from './readFrame';
import { removeRunningHeads } from './removeRunningHeads';

const COLOPHON_LINES = [
  '底本：国立国会図書館デジタルコレクション（パブリック・ドメイン・マーク）',
  '※この本文は、国立国会図書館が機械で読み取った（ＯＣＲ）テキストを、行の順序、段落、ルビについて加工したものです。読み取りの誤りを含みます。〓と□は読み取れなかった文字です。',
];

/** In characters. */
const MIN_PARAGRAPH_INDENT = 0.7;
const MIN_PARAGRAPH_END_SPACE = 1.8;
const MIN_BLOCK_INDENT = 1.6;
const BLOCK_INDENT = 2;
const MIN_HEADING_SCALE = 1.25;
const HEADING_PATTERN = /^[^、。〓□]{2,20}$/;
const SENTENCE_END_PATTERN = /[。！？」』]$/;
const OPENING_BRACKET_PATTERN = /^[「『（]/;

function startsParagraph(line: OcrLine, previousLine: OcrLine): boolean {
  // An opening bracket leaves half of its cell empty, so its indent is no evidence.
  const isNewSpeech =
    OPENING_BRACKET_PATTERN.test(line.text) && SENTENCE_END_PATTERN.test(previousLine.text);
  return (
    previousLine.bottomSpace >= MIN_PARAGRAPH_END_SPACE ||
    isNewSpeech ||
    line.indent - previousLine.indent >= MIN_PARAGRAPH_INDENT ||
    (line.indent >= MIN_PARAGRAPH_INDENT && line.indent < MIN_BLOCK_INDENT)
  );
}

function groupLines(lines: OcrLine[]): OcrLine[][] {
  const groups: OcrLine[][] = [];
  lines.forEach((line, index) => {
    if (index === 0 || startsParagraph(line, lines[index - 1])) {
      groups.push([]);
    }
    groups[groups.length - 1].push(line);
  });
  return groups;
}

function createParagraph(lines: OcrLine[], start: number): Paragraph {
  const [{ indent, scale, text: firstText }] = lines;
  const isBlock = indent >= MIN_BLOCK_INDENT;
  const hasLeadingSpace =
    !isBlock && indent >= MIN_PARAGRAPH_INDENT && !OPENING_BRACKET_PATTERN.test(firstText);
  const annotations: Annotation[] = [];
  let text = hasLeadingSpace ? '\u3000' : '';
  if (
    lines.length === 1 &&
    isBlock &&
    scale >= MIN_HEADING_SCALE &&
    HEADING_PATTERN.test(firstText)
  ) {
    const end = start + firstText.length;
    annotations.push({ kind: 'heading', level: 2, placement: 'block', start, end });
  }
  for (const line of lines) {
    const offset = start + text.length;
    for (const note of line.headnotes) {
      annotations.push({ kind: 'editorialNote', text: note, start: offset, end: offset });
    }
    for (const ruby of line.rubies) {
      const range = { start: offset + ruby.start, end: offset + ruby.end };
      annotations.push({ kind: 'ruby', side: 'right', text: ruby.text, ...range });
    }
    text += line.text;
  }
  const style = { firstLineIndent: BLOCK_INDENT, wrappedLineIndent: BLOCK_INDENT };
  return { start, text, annotations, ...(isBlock ? { style } : {}) };
}

function listHeadings(paragraphs: Paragraph[]): Heading[] {
  return paragraphs.flatMap(paragraph =>
    getAnnotations([paragraph], 'heading').map(({ start, level }) => ({
      offset: start,
      level,
      text: paragraph.text,
    })),
  );
}

/** Rebuilds a work from the national library's full-text response. Throws if it has no text. */
export function* createOcrParseTask(json: string): Task<WorkDocument> {
  const frameData = listFrameData(json);
  const frames: OcrLine[][] = [];
  for (const coordjson of frameData) {
    yield frames.length / frameData.length;
    frames.push(readFrame(parseBoxes(coordjson)));
  }

  const paragraphs: Paragraph[] = [];
  let start = 0;
  for (const lines of groupLines(removeRunningHeads(frames))) {
    yield 1;
    const paragraph = createParagraph(lines, start);
    paragraphs.push(paragraph);
    start = getParagraphEnd(paragraph) + 1;
  }
  if (paragraphs.length === 0) {
    throw new Error(`The OCR response has no text in its ${frameData.length} frames`);
  }

  const bodyEnd = start - 1;
  const headings = listHeadings(paragraphs);
  COLOPHON_LINES.forEach((text, index) => {
    const pageBreak = index === 0 ? { style: { hasPageBreakBefore: true as const } } : {};
    paragraphs.push({ start, text, annotations: [], ...pageBreak });
    start += text.length + 1;
  });
  return { headerLines: [], paragraphs, bodyEnd, headings, unknownAnnotations: [] };
}
