import path from 'node:path';
import { parseWork } from '../../src/lib/aozora/parseWork';
import type { Work } from '../../src/lib/catalogue/types';
import { countCharacters, getBodyParagraphs } from '../../src/lib/document/documentText';
import { listCorpusFiles, readCorpusText } from '../shared/corpus';

/** Counts a work's text in textDirectory; fallbackCounts covers the works that it lacks. */
export function createCharCounter(textDirectory: string, fallbackCounts: Map<string, number>) {
  const files = listCorpusFiles(textDirectory);
  const pathsByStem = new Map(files.map(file => [file.stem, file.path]));
  const pathsByWorkId = new Map(files.map(file => [file.workId, file.path]));

  return function getCharCount(work: Work): number {
    // A correction changes the stem, so the directory may hold an earlier revision only.
    const filePath = pathsByStem.get(path.parse(work.fileUrl).name) ?? pathsByWorkId.get(work.id);
    const charCount = filePath
      ? countCharacters(getBodyParagraphs(parseWork(readCorpusText(filePath))))
      : fallbackCounts.get(work.id);
    if (charCount === undefined) {
      throw new Error(`Work ${work.id} is neither in ${textDirectory} nor in --char-counts`);
    }
    return charCount;
  };
}
