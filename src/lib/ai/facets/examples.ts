import { findUses, type FoundUse } from '../findUses';
import { sortByScore } from '../model/ranker';
import { scoreUseSimilarities } from '../model/scoreUseSimilarities';
import { selectSenses } from '../model/selectSenses';
import type { Answer, AnswerItem } from '../types';
import { createAnswer, createSection, createText, type FacetContext } from './answerParts';
import { describeCollocations } from './usage';

const MAX_EXAMPLE_COUNT = 6;
/** The sense ranks the examples; a similar context decides between those close in sense. */
const SIMILARITY_WEIGHT = 0.5;
const MAX_OTHER_SENSE_PROBABILITY = 0.2;

/** Returns, for each use, the probability that it has the sense of the passage. */
async function compareSenses({ model, word: { entry }, sense }: FacetContext, uses: FoundUse[]) {
  if (!entry || entry.senses.length === 1) {
    return uses.map(() => 1);
  }
  const selections = await selectSenses(
    model,
    uses.map(({ use }) => ({ use, entry })),
  );
  return selections.map(
    ({ rankedSenses }) => rankedSenses.find(ranked => ranked.sense === sense)?.probability ?? 0,
  );
}

async function describeUses(context: FacetContext, uses: FoundUse[]): Promise<Answer> {
  const { model, use, selection, strings } = context;
  const similarities = await scoreUseSimilarities(
    model,
    use,
    uses.map(found => found.use),
  );
  const probabilities = await compareSenses(context, uses);
  const examples = uses.map(({ example }, index) => ({
    item: { kind: 'example' as const, ...example },
    hasOtherSense: selection?.isConfident && probabilities[index] < MAX_OTHER_SENSE_PROBABILITY,
  }));
  const scores = probabilities.map(
    (probability, index) => probability + SIMILARITY_WEIGHT * similarities[index],
  );
  const bestExamples = sortByScore(examples, scores).slice(0, MAX_EXAMPLE_COUNT);
  return createAnswer([
    createSection(
      strings.examples.title,
      bestExamples.map(({ item, hasOtherSense }) => !hasOtherSense && item),
    ),
    createSection(
      strings.examples.otherSenses,
      bestExamples.map(({ item, hasOtherSense }) => hasOtherSense && item),
    ),
  ]);
}

async function describeArchiveUsage(context: FacetContext): Promise<Answer> {
  const { dictionary, word, strings } = context;
  const usage = word.entry
    ? await dictionary.getUsage(word.entry.id)
    : { collocations: [], works: [] };
  const workItems = usage.works.map(({ workId, occurrenceCount }): AnswerItem => ({
    kind: 'work',
    workId,
    detail: strings.examples.occurrenceCount(occurrenceCount),
  }));
  return createAnswer(
    [
      createSection(strings.examples.title, [createText('text', strings.examples.none)]),
      describeCollocations(context, usage),
      createSection(strings.examples.works, workItems),
    ],
    usage.collocations.length + usage.works.length > 0,
  );
}

export async function explainExamples(context: FacetContext): Promise<Answer> {
  const uses = await findUses(context);
  return uses.length > 0 ? describeUses(context, uses) : describeArchiveUsage(context);
}
