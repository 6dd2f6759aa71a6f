import { runTask, type Task } from '../async/task';
import type { WorkDocument } from '../document/types';
import { decodeAccents } from './decodeAccents';
import { DocumentBuilder } from './DocumentBuilder';
import { normalizeCharacters } from './normalizeCharacters';
import { getPlainText } from './plainText';
import { splitSections, type WorkSections } from './splitSections';

function splitLines(text: string): string[] {
  return decodeAccents(normalizeCharacters(text.replace(/\r\n?/g, '\n'))).split('\n');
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
export function createParseTask(fileText: string): Task<WorkDocument> {
  return parseSections(splitSections(splitLines(fileText)));
}

/** Parses a whole archive file. Throws only WorkLimitError. */
export function parseWork(fileText: string): WorkDocument {
  return runTask(createParseTask(fileText));
}

/** Parses body text that has no header or colophon. */
export function parseMarkup(markup: string): WorkDocument {
  return runTask(
    parseSections({ headerLines: [], bodyLines: splitLines(markup), colophonLines: [] }),
  );
}
