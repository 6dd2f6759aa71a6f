import { readFileSync } from 'node:fs';
import { parseWork } from '../../src/lib/aozora/parseWork';
import type { Passage } from '../../src/lib/dictionary/types';
import { getBodyParagraphs, getReadings } from '../../src/lib/document/documentText';
import { isKana } from '../../src/lib/japanese/scripts';
import { listCorpusFiles, readCorpusText, type CorpusFile } from '../shared/corpus';
import { rankBy, sumBy } from './collections';

export interface TrainingWork {
  workId: string;
  paragraphs: Required<Passage>[];
  length: number;
  isHistoricalKana: boolean;
  /** Nearly every kanji has ruby, so its readings are a fair sample of ordinary ones. */
  isFullyAnnotated: boolean;
}

const MIN_FULL_ANNOTATION_RATIO = 0.7;
const HELD_OUT_MODULUS = 25;

/** The ruby of these works are not counted, so that ranking can be tuned on unseen readings. */
export function isHeldOut(workId: string): boolean {
  return Number(workId) % HELD_OUT_MODULUS === 1;
}

/** Lists one file for each work that is not in the JSON array of ids at excludedIdsPath. */
export function listTrainingFiles(textDirectory: string, excludedIdsPath: string): CorpusFile[] {
  const excludedIds = new Set<number>(JSON.parse(readFileSync(excludedIdsPath, 'utf8')));
  const files = listCorpusFiles(textDirectory).filter(
    ({ workId }) => /^\d+$/.test(workId) && !excludedIds.has(Number(workId)),
  );
  return [...new Map(files.map(file => [file.workId, file])).values()];
}

function countMatches(text: string, pattern: RegExp): number {
  return text.length - text.replace(pattern, '').length;
}

export function readTrainingWork({
  workId,
  path,
}: Pick<CorpusFile, 'workId' | 'path'>): TrainingWork {
  const paragraphs = getBodyParagraphs(parseWork(readCorpusText(path))).map(paragraph => ({
    text: paragraph.text,
    rubies: getReadings([paragraph])
      .map(({ start, end, text }) => ({
        start: start - paragraph.start,
        end: end - paragraph.start,
        reading: text,
      }))
      .filter(ruby => isKana(ruby.reading.replace(/[〳〴〵]/g, ''))),
  }));
  const text = paragraphs.map(paragraph => paragraph.text).join('\n');
  const annotatedLength = sumBy(paragraphs, ({ rubies }) =>
    sumBy(rubies, ruby => ruby.end - ruby.start),
  );
  return {
    workId,
    paragraphs,
    length: text.length,
    isHistoricalKana: countMatches(text, /ゐ|つた|やう/g) > countMatches(text, /った|よう/g),
    isFullyAnnotated: annotatedLength > MIN_FULL_ANNOTATION_RATIO * countMatches(text, /[一-鿿]+/g),
  };
}

/** Orders files as the TSV's first column does, with the unranked works last. */
export function orderByPopularity(files: CorpusFile[], popularityPath: string): CorpusFile[] {
  const rows = readFileSync(popularityPath, 'utf8').split('\n');
  const ranks = new Map(rows.map((row, index) => [Number(row.split('\t')[0]), index]));
  return rankBy(files, file => -(ranks.get(Number(file.workId)) ?? rows.length));
}
