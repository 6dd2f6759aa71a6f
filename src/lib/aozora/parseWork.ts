import { runTask, type Task } from '../async/task';
import { assertWithinLimit, WORK_LIMITS } from '../document/limits';
import type { WorkDocument } from '../document/types';
import { decodeAccents } from './decodeAccents';
import { DocumentBuilder } from './DocumentBuilder';
import { normalizeCharacters } from './normalizeCharacters';
import { getPlainText } from './plainText';
import { splitSections, type WorkSections } from './splitSections';

function normalizeLineEnds(text: string): string {
  return text.replace(/\r\n?/g, '\n');
}

function* splitLines(sourceText: string): Task<string[]> {
  let text = sourceText;
  for (const convertText of [normalizeLineEnds, normalizeCharacters, decodeAccents]) {
    text = convertText(text);
    yield 0;
  }
  const lines = text.split('\n', WORK_LIMITS.lineCount + 1);
  assertWithinLimit('lineCount', lines.length);
  return lines;
}

function* parseSections({
  headerLines,
  bodyLines,
  colophonLines,
}: WorkSections): Task<WorkDocument> {
  const builder = new DocumentBuilder();
  for (let index = 0; index < bodyLines.length; index += 1) {
    builder.addLine(bodyLines[index]);
    yield index / bodyLines.length;
  }
  builder.endBody();
  colophonLines.forEach(line => builder.addLine(line));
  return builder.build(headerLines.map(line => getPlainText(line).trim()));
}

/** The interruptible form of parseWork. */
export function* createParseTask(fileText: string): Task<WorkDocument> {
  return yield* parseSections(splitSections(yield* splitLines(fileText)));
}

/** Parses a whole archive file. Throws only WorkLimitError. */
export function parseWork(fileText: string): WorkDocument {
  return runTask(createParseTask(fileText));
}

/** Parses body text that has no header or colophon. */
export function parseMarkup(markup: string): WorkDocument {
  const bodyLines = runTask(splitLines(markup));
  return runTask(parseSections({ headerLines: [], bodyLines, colophonLines: [] }));
}
