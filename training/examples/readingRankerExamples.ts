import type { TrainingWork } from '../../scripts/dictionary/trainingWorks';
import type { RankingFeatures } from '../../src/lib/ai/model/ranker';
import { describeReadingChoices } from '../../src/lib/ai/model/readingChoices';
import { lookupWord } from '../../src/lib/dictionary/lookupWord';
import type { Ruby, WordCandidate } from '../../src/lib/dictionary/types';
import { getPronunciationKey } from '../../src/lib/japanese/historicalKana';
import { KANJI_CHARACTERS } from '../../src/lib/japanese/scripts';
import { isInformative, type RankerExample, type Resources } from './rankerExample';
import { type AnnotatedUse, listAnnotatedUses } from './readingExamples';
import { type CorpusOptions, readWorks, sampleEvenly } from './trainingWorks';

const ANNOTATED_USES_PER_WORK = 80;
const USES_PER_FULLY_ANNOTATED_WORK = 500;
const UNANNOTATED_USES_PER_WORK = 30;
const KANJI_RUN_PATTERN = new RegExp(`[${KANJI_CHARACTERS}]+`, 'gu');

/** A choice may be a longer compound than the author annotated. */
function agreesWithAuthor(choice: Ruby, use: AnnotatedUse): boolean {
  const [choiceKey, authorKey] = [choice.reading, use.reading].map(getPronunciationKey);
  if (choice.start === use.start && choice.end === use.end) {
    return choiceKey === authorKey;
  }
  return choice.start <= use.start && choice.end >= use.end && choiceKey.includes(authorKey);
}

async function describeChoicesAt({ model, dictionary }: Resources, text: string, offset: number) {
  let candidates: WordCandidate[] = [];
  await lookupWord(dictionary, {
    passage: { text },
    offset,
    // The hook sees more candidates than the result holds.
    reorderCandidates: async (_, allCandidates) => (candidates = allCandidates),
  });
  const [choices] = await describeReadingChoices(model, [{ text, offset, candidates }]);
  return choices;
}

async function listAnnotatedExamples(resources: Resources, work: TrainingWork) {
  const examples: RankerExample[] = [];
  const maxCount = work.isFullyAnnotated ? USES_PER_FULLY_ANNOTATED_WORK : ANNOTATED_USES_PER_WORK;
  for (const use of sampleEvenly(listAnnotatedUses(work.paragraphs), maxCount)) {
    const choices = await describeChoicesAt(resources, use.text, use.start);
    examples.push({
      choices: choices.map(choice => choice.features),
      labels: choices.map(choice => agreesWithAuthor(choice.ruby, use)),
    });
  }
  return examples.filter(isInformative);
}

function labelChoices(choices: RankingFeatures[], featureName: string): RankerExample {
  return { choices, labels: choices.map(features => features[featureName] === true) };
}

/**
 * Assumes that a word which the author never annotates has one of its common readings. Ruby alone
 * would teach that 思想 is read かんがえ, since nobody annotates しそう.
 */
async function listUnannotatedExamples(resources: Resources, { paragraphs }: TrainingWork) {
  const annotatedTexts = new Set(
    listAnnotatedUses(paragraphs).map(({ text, start, end }) => text.slice(start, end)),
  );
  const runs = paragraphs.flatMap(({ text }) =>
    [...text.matchAll(KANJI_RUN_PATTERN)]
      .filter(([run]) => !annotatedTexts.has(run))
      .map(({ 0: run, index }) => ({ text, start: index, end: index + run.length })),
  );
  const examples: RankerExample[] = [];
  for (const { text, start, end } of sampleEvenly(runs, UNANNOTATED_USES_PER_WORK)) {
    // The assumption says nothing about names, or about words with other boundaries.
    const choices = (await describeChoicesAt(resources, text, start))
      .filter(
        ({ ruby, features }) => (ruby.start === start && ruby.end === end) || !features.hasEntry,
      )
      .map(choice => choice.features)
      .filter(features => !features.isName);
    examples.push(labelChoices(choices, 'isCommonReading'));
  }
  return examples.filter(isInformative);
}

export async function listReadingRankerExamples(resources: Resources, options: CorpusOptions) {
  const lookupReading: RankerExample[] = [];
  const runningTextReading: RankerExample[] = [];
  for (const work of readWorks(options, 'heldOut')) {
    const annotated = await listAnnotatedExamples(resources, work);
    lookupReading.push(...annotated);
    if (work.isFullyAnnotated) {
      runningTextReading.push(...annotated);
      continue;
    }
    // A word that the user looks up may well have a rare reading, so any listed one is accepted.
    const unannotated = await listUnannotatedExamples(resources, work);
    runningTextReading.push(...unannotated);
    lookupReading.push(
      ...unannotated
        .map(({ choices }) => labelChoices(choices, 'isListedReading'))
        .filter(isInformative),
    );
  }
  return { lookupReading, runningTextReading };
}
