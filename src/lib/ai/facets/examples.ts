import { findUses, type FoundUse } from '../findUses';
import { sortByScore } from '../model/ranker';
import { scoreUseSimilarities } from '../model/scoreUseSimilarities';
import { selectSenses } from '../model/selectSenses';
import type { Answer, AnswerItem } from '../types';
import { createAnswer, createSection, createText, type FacetContext } from './answerParts';
import { describeCollocations } from './usage';

const MAX_EXAMPLE_COUNT = 6;

/** Returns, for each use, whether the model gives it the sense of the passage. */
async function compareSenses({ model, word: { entry }, sense }: FacetContext, uses: FoundUse[]) {
  if (!entry || entry.senses.length === 1) {
    return uses.map(() => true);
  }
  const selections = await selectSenses(
    model,
    uses.map(({ use }) => ({ use, entry })),
  );
  return selections.map(({ rankedSenses }) => rankedSenses[0].sense === sense);
}

async function describeUses(context: FacetContext, uses: FoundUse[]): Promise<Answer> {
  const { model, use, strings } = context;
  const similarities = await scoreUseSimilarities(
    model,
    use,
    uses.map(found => found.use),
  );
  const rankedUses = sortByScore(uses, similarities);
  const hasSameSense = await compareSenses(context, rankedUses);
  const items = rankedUses.map(({ example }): AnswerItem => ({ kind: 'example', ...example }));
  const sameSenseItems = items
    .filter((_, index) => hasSameSense[index])
    .slice(0, MAX_EXAMPLE_COUNT);
  const otherItems = items.filter((_, index) => !hasSameSense[index]);
  return createAnswer([
    createSection(strings.examples.title, sameSenseItems),
    createSection(
      strings.examples.otherSenses,
      otherItems.slice(0, MAX_EXAMPLE_COUNT - sameSenseItems.length),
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
    detail: strings.usage.occurrenceCount(occurrenceCount),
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
