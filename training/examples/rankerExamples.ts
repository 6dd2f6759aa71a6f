import { groupBy } from '../../scripts/dictionary/collections';
import type { RankingFeatures } from '../../src/lib/ai/model/ranker';
import { describeReadingChoices } from '../../src/lib/ai/model/readingChoices';
import { describeSenses } from '../../src/lib/ai/model/senseChoices';
import type { ContextModel } from '../../src/lib/ai/model/types';
import { findEntries } from '../../src/lib/dictionary/findEntries';
import { lookupWord } from '../../src/lib/dictionary/lookupWord';
import type { Dictionary, Ruby, WordCandidate } from '../../src/lib/dictionary/types';
import { getPronunciationKey } from '../../src/lib/japanese/historicalKana';
import { type AnnotatedUse, listAnnotatedUses } from './readingExamples';
import { readSenseLabels, type SenseLabel } from './senseExamples';
import { type CorpusOptions, readWorks, sampleEvenly } from './trainingWorks';

export interface RankerExample {
  choices: RankingFeatures[];
  /** True for each correct choice. */
  labels: boolean[];
}

interface Resources {
  model: ContextModel;
  dictionary: Dictionary;
}

const USES_PER_WORK = 80;
const USES_PER_FULLY_ANNOTATED_WORK = 500;
/** Keeps the commonest words from outweighing the rest. */
const LABELS_PER_ENTRY = 10;

function isInformative({ labels }: RankerExample): boolean {
  return labels.includes(true) && labels.includes(false);
}

/** A choice may be a longer compound than the author annotated. */
function agreesWithAuthor(choice: Ruby, use: AnnotatedUse): boolean {
  const [choiceKey, authorKey] = [choice.reading, use.reading].map(getPronunciationKey);
  if (choice.start === use.start && choice.end === use.end) {
    return choiceKey === authorKey;
  }
  return choice.start <= use.start && choice.end >= use.end && choiceKey.includes(authorKey);
}

async function createReadingExample({ model, dictionary }: Resources, use: AnnotatedUse) {
  const { text, start: offset } = use;
  let candidates: WordCandidate[] = [];
  await lookupWord(dictionary, {
    passage: { text },
    offset,
    // The hook sees more candidates than the result holds.
    reorderCandidates: async (_, allCandidates) => (candidates = allCandidates),
  });
  const [choices] = await describeReadingChoices(model, [{ text, offset, candidates }]);
  return {
    choices: choices.map(choice => choice.features),
    labels: choices.map(choice => agreesWithAuthor(choice.ruby, use)),
  };
}

export async function listReadingRankerExamples(resources: Resources, options: CorpusOptions) {
  const lookupReading: RankerExample[] = [];
  const runningTextReading: RankerExample[] = [];
  for (const { paragraphs, isFullyAnnotated } of readWorks(options, 'heldOut')) {
    const uses = listAnnotatedUses(paragraphs);
    const sampleSize = isFullyAnnotated ? USES_PER_FULLY_ANNOTATED_WORK : USES_PER_WORK;
    for (const use of sampleEvenly(uses, sampleSize)) {
      const example = await createReadingExample(resources, use);
      if (isInformative(example)) {
        lookupReading.push(example);
        runningTextReading.push(...(isFullyAnnotated ? [example] : []));
      }
    }
  }
  return { lookupReading, runningTextReading };
}

async function createSenseExamples(
  { model, dictionary }: Resources,
  labels: SenseLabel[],
  featureSet: 'features' | 'labelledFeatures',
): Promise<RankerExample[]> {
  const examples: RankerExample[] = [];
  for (const group of groupBy(labels, label => `${label.headword} ${label.reading}`).values()) {
    const [entry] = await findEntries(dictionary, group[0]);
    const samples = entry ? sampleEvenly(group, LABELS_PER_ENTRY) : [];
    const descriptions = await describeSenses(
      model,
      samples.map(({ sentence, start, end }) => ({ use: { text: sentence, start, end }, entry })),
    );
    descriptions.forEach(({ [featureSet]: choices }, index) => {
      const isCorrect = entry.senses.map(sense => sense.number === samples[index].edictSense);
      examples.push(...(choices ? [{ choices, labels: isCorrect }] : []));
    });
  }
  return examples.filter(isInformative);
}

export async function listSenseRankerExamples(resources: Resources, sensesPath: string) {
  const heldOutLabels = readSenseLabels(sensesPath, 'heldOut');
  // No score of the unlabelled ranker is learned from labels, so it needs no held-out split.
  const allLabels = heldOutLabels.concat(readSenseLabels(sensesPath, 'training'));
  return {
    labelledSense: await createSenseExamples(resources, heldOutLabels, 'labelledFeatures'),
    unlabelledSense: await createSenseExamples(resources, allLabels, 'features'),
  };
}
