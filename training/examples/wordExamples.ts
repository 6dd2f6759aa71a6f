// Finds content words by longest match. segmentText is more exact, but too slow for millions.
import { groupBy } from '../../scripts/dictionary/collections';
import { type EdictLine, parseEdictLine, readEdictLines } from '../../scripts/dictionary/edict';
import { listStems } from '../../scripts/dictionary/stems';
import { encodeWord } from '../../src/lib/ai/model/encodeCandidate';
import {
  type AnalysisText,
  createAnalysisText,
  detectProseStyle,
  getSpellingKey,
} from '../../src/lib/dictionary/analysisText';
import type { ConjugationClass } from '../../src/lib/dictionary/conjugations';
import { findInflectedTails } from '../../src/lib/dictionary/inflections';
import { KANJI_CHARACTERS, KATAKANA_CHARACTERS } from '../../src/lib/japanese/scripts';
import type { Example } from './exampleFile';
import { type CorpusOptions, readWorks, sampleEvenly } from './trainingWorks';

interface Stem {
  key: string;
  conjugationClass: ConjugationClass | null;
  candidate: number[];
  isCommon: boolean;
}

interface WordMatch {
  end: number;
  candidate: number[];
  score: number;
}

const CHARACTERS_PER_WORK = 9000;
const SKIPPED_PARTS_OF_SPEECH = ['prefix', 'suffix', 'counter', 'expression'];
const MAX_STEM_EXTENSION = 4;
const SCORE_PER_CHARACTER = 3;
const UNCOMMON_WORD_PENALTY = 2;
/** Words with a larger share of the text are subsampled, as in word2vec. */
const FREQUENT_WORD_SHARE = 1e-4;
/** What a word must cover: a whole run of kanji or katakana, or four hiragana after a boundary. */
const WORD_CORE_PATTERN = new RegExp(
  `[${KANJI_CHARACTERS}]+|[${KATAKANA_CHARACTERS}]{2,}|(?<=[、。「はがを])[ぁ-ん]{4}`,
  'gu',
);

function listLineStems({ spelling, reading, senses: [sense], isCommon }: EdictLine): Stem[] {
  if (SKIPPED_PARTS_OF_SPEECH.includes(sense.partsOfSpeech[0])) {
    return [];
  }
  const spellings = sense.tags.includes('usuallyKana') ? [spelling, reading] : [spelling];
  return spellings.flatMap(text =>
    listStems({ text, reading }, sense.codes)
      .filter(stem => !stem.isDerived)
      .map(stem => ({
        key: getSpellingKey(stem.text),
        conjugationClass: stem.conjugationClass,
        candidate: encodeWord(text, sense.glosses),
        isCommon,
      })),
  );
}

function listMatches(text: AnalysisText, stemEnd: number, stem: Stem): WordMatch[] {
  const { conjugationClass, candidate, isCommon } = stem;
  const tails = conjugationClass
    ? findInflectedTails(text, stemEnd, conjugationClass)
    : [{ end: stemEnd, cost: 0 }];
  return tails.map(({ end, cost }) => ({
    end,
    candidate,
    score: SCORE_PER_CHARACTER * end - cost - (isCommon ? 0 : UNCOMMON_WORD_PENALTY),
  }));
}

function* findWords(paragraph: string, stemsByKey: Map<string, Stem[]>): Generator<Example> {
  const text = createAnalysisText({ text: paragraph }, detectProseStyle(paragraph));
  let previousEnd = 0;
  for (const { 0: core, index: start } of paragraph.matchAll(WORD_CORE_PATTERN)) {
    const matches: WordMatch[] = [];
    const coreEnd = start + core.length;
    const maxStemEnd = Math.min(paragraph.length, coreEnd + MAX_STEM_EXTENSION);
    for (let stemEnd = coreEnd; start >= previousEnd && stemEnd <= maxStemEnd; stemEnd++) {
      const stems = stemsByKey.get(text.keyText.slice(start, stemEnd)) ?? [];
      matches.push(...stems.flatMap(stem => listMatches(text, stemEnd, stem)));
    }
    const [best] = matches.sort((left, right) => right.score - left.score);
    if (best) {
      previousEnd = best.end;
      yield {
        use: { text: paragraph, start, end: best.end },
        candidate: best.candidate,
        group: '',
      };
    }
  }
}

export function* generateWordExamples(
  options: CorpusOptions & { edictPath: string },
): Generator<Example> {
  const lines = readEdictLines(options.edictPath).flatMap(line => parseEdictLine(line) ?? []);
  const stemsByKey = groupBy(lines.flatMap(listLineStems), stem => stem.key);
  const counts = new Map<number, number>();
  let totalCount = 0;
  for (const { paragraphs, length } of readWorks(options, 'training')) {
    const sampleSize = Math.ceil((paragraphs.length * CHARACTERS_PER_WORK) / (length + 1));
    for (const { text } of sampleEvenly(paragraphs, sampleSize)) {
      for (const example of findWords(text, stemsByKey)) {
        const count = (counts.get(example.candidate[0]) ?? 0) + 1;
        counts.set(example.candidate[0], count);
        const interval = Math.round(Math.sqrt(count / ++totalCount / FREQUENT_WORD_SHARE));
        if (interval <= 1 || count % interval === 0) {
          yield example;
        }
      }
    }
  }
}
