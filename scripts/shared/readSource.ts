import { readFileSync } from 'node:fs';
import { decodeWorkFile } from '../../src/lib/aozora/decodeWorkFile';
import { parseMarkup, parseWork } from '../../src/lib/aozora/parseWork';
import type { WorkDocument } from '../../src/lib/document/types';
import { readCorpusText } from './corpus';

/** An archive .txt or .zip file, or body text with no header. */
export type Source = { path: string } | { markup: string };

export function readSource(source: Source): WorkDocument {
  if ('markup' in source) {
    return parseMarkup(source.markup);
  }
  if (typeof source.path !== 'string') {
    throw new Error('The request needs "path" or "markup"');
  }
  const isZip = source.path.toLowerCase().endsWith('.zip');
  return parseWork(
    isZip ? decodeWorkFile(readFileSync(source.path)).text : readCorpusText(source.path),
  );
}
