import {
  createAnalysisText,
  detectProseStyle,
  getSpellingKey,
  isKanjiAt,
  slicePassage,
  type AnalysisText,
} from '../../src/lib/dictionary/analysisText';
import { substituteRubies } from '../../src/lib/dictionary/rubyAgreement';
import type { Ruby } from '../../src/lib/dictionary/types';
import { isKana, isKanji } from '../../src/lib/japanese/scripts';
import type { CorpusFile } from '../shared/corpus';
import { addCount, getOrCreate } from './collections';
import { explainRuby, type RubyContext, type RubyExplanation } from './explainRuby';
import type { LexiconForm } from './lexicon';
import { isHeldOut, readTrainingWork, type TrainingWork } from './trainingWorks';

/** Counts of ruby with no kanji beside the stem, with one before it, and with one after it. */
export type ContextCounts = [free: number, afterKanji: number, beforeKanji: number];

export interface RubyEvidence {
  /** From fully annotated works. */
  ordinary: ContextCounts;
  /** From the other works, whose authors annotate only what is hard or unusual. */
  selective: ContextCounts;
  workCount: number;
  lastWorkId: string;
}

export interface RubyCounts {
  evidenceByFormId: Map<string, RubyEvidence>;
  /** How often a key matched text that a ruby read otherwise. */
  contradictionsByKey: Map<string, RubyEvidence>;
  archiveForms: Map<string, LexiconForm>;
  /** For each form id, the spellings of its stem's reading in works in historical kana. */
  historicalSpellings: Map<string, Map<string, number>>;
  /** How often each name's key is a whole run of kanji or katakana. */
  nameRunCounts: Map<string, number>;
}

const CONTEXT_LENGTH = 10;
/** Limits the weight of one author's habit, and the time. */
const MAX_REPEAT_COUNT_PER_WORK = 5;
const NAME_RUN_PATTERN = /[一-鿿々]{2,6}|[ァ-ヺー]{3,}/g;

function addEvidence(
  evidenceByKey: Map<string, RubyEvidence>,
  key: string,
  { work, contextIndex }: { work: TrainingWork; contextIndex: number },
): void {
  const evidence = getOrCreate<string, RubyEvidence>(evidenceByKey, key, () => ({
    ordinary: [0, 0, 0],
    selective: [0, 0, 0],
    workCount: 0,
    lastWorkId: '',
  }));
  (work.isFullyAnnotated ? evidence.ordinary : evidence.selective)[contextIndex]++;
  evidence.workCount += evidence.lastWorkId === work.workId ? 0 : 1;
  evidence.lastWorkId = work.workId;
}

interface Observation extends RubyExplanation {
  text: AnalysisText;
  start: number;
}

function recordObservation(counts: RubyCounts, work: TrainingWork, observation: Observation): void {
  const { text, start, stemEnd, form } = observation;
  const contextIndex = isKanjiAt(text, start - 1) ? 1 : isKanjiAt(text, stemEnd) ? 2 : 0;
  addEvidence(counts.evidenceByFormId, form.id, { work, contextIndex });
  observation.contradictedKeys.forEach(key =>
    addEvidence(counts.contradictionsByKey, key, { work, contextIndex }),
  );
  if (form.source === 'archive') {
    counts.archiveForms.set(form.id, form);
  } else if (work.isHistoricalKana) {
    const spelling = substituteRubies(text, { start, end: stemEnd });
    if (isKana(spelling)) {
      addCount(
        getOrCreate(counts.historicalSpellings, form.id, () => new Map()),
        spelling,
      );
    }
  }
}

async function countWorkRubies(
  context: RubyContext,
  counts: RubyCounts,
  work: TrainingWork,
): Promise<void> {
  const repeatCounts = new Map<string, number>();
  const wordLengths = new Map<string, number>();
  for (const paragraph of work.paragraphs.filter(({ rubies }) => rubies.length > 0)) {
    const style = { ...detectProseStyle(paragraph.text), isHistoricalKana: work.isHistoricalKana };
    let countedEnd = 0;
    for (const [index, { start, end, reading }] of paragraph.rubies.entries()) {
      const repeatKey = paragraph.text.slice(start, end + 1) + reading;
      if (start < countedEnd || !isKanji(paragraph.text[start])) {
        continue;
      }
      addCount(repeatCounts, repeatKey);
      if ((repeatCounts.get(repeatKey) ?? 0) <= MAX_REPEAT_COUNT_PER_WORK) {
        const range = { start: Math.max(0, start - 1), end: end + CONTEXT_LENGTH };
        const rubies: Ruby[] = paragraph.rubies.slice(index, index + CONTEXT_LENGTH);
        const text = createAnalysisText(
          slicePassage({ text: paragraph.text, rubies }, range),
          style,
        );
        const [ruby] = text.rubies;
        const explanation = await explainRuby(context, text, ruby);
        recordObservation(counts, work, { ...explanation, text, start: ruby.start });
        wordLengths.set(repeatKey, explanation.end - ruby.start);
      }
      countedEnd = start + (wordLengths.get(repeatKey) ?? 0);
    }
  }
}

function countNameRuns(
  { nameFormsByKey }: RubyContext,
  counts: RubyCounts,
  work: TrainingWork,
): void {
  const runs = new Set(work.paragraphs.flatMap(({ text }) => text.match(NAME_RUN_PATTERN) ?? []));
  for (const key of getSpellingKey([...runs].join(' ')).split(' ')) {
    const [form] = nameFormsByKey.get(key) ?? [];
    if (form) {
      addCount(counts.nameRunCounts, form.key);
    }
  }
}

/** Attributes every ruby of the files to a form, and notes which names occur in them. */
export async function countRubies(context: RubyContext, files: CorpusFile[]): Promise<RubyCounts> {
  const counts: RubyCounts = {
    evidenceByFormId: new Map(),
    contradictionsByKey: new Map(),
    archiveForms: new Map(),
    historicalSpellings: new Map(),
    nameRunCounts: new Map(),
  };
  for (const file of files) {
    const work = readTrainingWork(file);
    countNameRuns(context, counts, work);
    if (!isHeldOut(work.workId)) {
      await countWorkRubies(context, counts, work);
    }
  }
  return counts;
}
