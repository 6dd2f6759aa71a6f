import { groupBy } from '../../scripts/dictionary/collections';
import { describeSenses } from '../../src/lib/ai/model/senseChoices';
import { findEntries } from '../../src/lib/dictionary/findEntries';
import { isInformative, type RankerExample, type Resources } from './rankerExample';
import { getEntryKey, readSenseLabels, type SenseLabel } from './senseExamples';
import { sampleEvenly } from './trainingWorks';

/** Keeps the commonest words from outweighing the rest. */
const LABELS_PER_ENTRY = 15;

async function createSenseExamples(
  { model, dictionary }: Resources,
  labels: SenseLabel[],
  featureSet: 'features' | 'labelledFeatures',
): Promise<RankerExample[]> {
  const examples: RankerExample[] = [];
  for (const group of groupBy(labels, getEntryKey).values()) {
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
