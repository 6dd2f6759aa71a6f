import {
  createAnalysisText,
  detectProseStyle,
  slicePassage,
  type AnalysisText,
} from '../../src/lib/dictionary/analysisText';
import { buildLattice, findBestPath } from '../../src/lib/dictionary/lattice';
import type { Match } from '../../src/lib/dictionary/match';
import { listChunkRanges } from '../../src/lib/dictionary/segmentText';
import type { Dictionary } from '../../src/lib/dictionary/types';
import type { CorpusFile } from '../shared/corpus';
import { addCount } from './collections';
import { REFERENCE_WORD_COUNT } from './corpusCounts';
import type { LexiconForm } from './lexicon';
import { readTrainingWork } from './trainingWorks';

export interface CountingOptions {
  /** Counting stops after the work in which this many characters are reached. */
  totalLength: number;
  /** A longer work is counted only up to about this length. */
  maxWorkLength: number;
  onPath?: (workId: string, text: AnalysisText, path: Match[]) => void;
}

/** Segments the files with the app's own lattice. Returns counts by form id, in REFERENCE_WORD_COUNT words. */
export async function countWords(
  dictionary: Dictionary,
  files: CorpusFile[],
  { totalLength, maxWorkLength, onPath }: CountingOptions,
): Promise<Map<string, number>> {
  const counts = new Map<LexiconForm, number>();
  let countedLength = 0;
  let wordCount = 0;
  for (const file of files) {
    const work = readTrainingWork(file);
    const endLength = countedLength + maxWorkLength;
    for (const paragraph of work.paragraphs) {
      if (countedLength >= endLength) {
        break;
      }
      const style = {
        ...detectProseStyle(paragraph.text),
        isHistoricalKana: work.isHistoricalKana,
      };
      for (const range of listChunkRanges(paragraph.text)) {
        // Ruby are counted apart, and searching by them would double the time.
        const text = createAnalysisText(slicePassage({ text: paragraph.text }, range), style);
        const path = findBestPath(text, await buildLattice(dictionary, text));
        path.forEach(({ form }) => form && addCount(counts, form as LexiconForm));
        wordCount += path.length;
        onPath?.(work.workId, text, path);
      }
      countedLength += paragraph.text.length;
    }
    if (countedLength >= totalLength) {
      break;
    }
  }
  return new Map(
    [...counts].map(([form, count]) => [form.id, (count * REFERENCE_WORD_COUNT) / wordCount]),
  );
}
