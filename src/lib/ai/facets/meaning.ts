import type { Answer } from '../types';
import {
  createAnswer,
  createSection,
  createText,
  formatGlosses,
  formatParaphrase,
  formatSense,
  type FacetContext,
} from './answerParts';
import { explainUnlistedWord } from './breakdown';
import { describeInflections, describeParticle, formatPartOfSpeech } from './grammar';

const MAX_ALTERNATIVE_COUNT = 3;
/** A confident answer still mentions a sense that is at least this probable. */
const MIN_ALTERNATIVE_PROBABILITY = 0.1;

/** Returns the senses after the best that are worth showing; at least one if the model is unsure. */
export function listAlternativeSenses({ selection }: FacetContext) {
  const alternatives = selection?.rankedSenses.slice(1, 1 + MAX_ALTERNATIVE_COUNT) ?? [];
  return alternatives
    .filter(
      ({ probability }, index) =>
        probability >= MIN_ALTERNATIVE_PROBABILITY || (index === 0 && !selection?.isConfident),
    )
    .map(({ sense }) => sense);
}

export function getSenseTitle({ selection, strings }: FacetContext): string {
  return selection?.isConfident === false ? strings.meaning.unsureTitle : strings.meaning.title;
}

function formatFacts(context: FacetContext): string {
  const { word, sense, strings, labels } = context;
  const senses = word.entry?.senses ?? [];
  const tags = sense?.tags.filter(tag => tag !== 'usuallyKana') ?? [];
  return [
    senses.length > 1 &&
      strings.meaning.senseNumber(senses.findIndex(other => other === sense) + 1, senses.length),
    word.authorReading
      ? strings.meaning.authorReading(word.authorReading)
      : word.surfaceReading !== word.surface &&
        word.surfaceReading &&
        strings.meaning.reading(word.surfaceReading),
    formatPartOfSpeech(context),
    ...tags.map(tag => labels.usageTags[tag]),
  ]
    .filter(Boolean)
    .join(' · ');
}

export async function explainMeaning(context: FacetContext): Promise<Answer> {
  const { selection, sense, strings } = context;
  if (!sense) {
    return explainUnlistedWord(context);
  }
  const paraphrase = formatParaphrase(context, sense);
  return createAnswer([
    createSection(getSenseTitle(context), [
      createText('lead', paraphrase || formatGlosses(sense)),
      createText('text', paraphrase && formatGlosses(sense)),
      describeParticle(context),
      createText('text', formatFacts(context)),
      createText('note', !selection?.isConfident && strings.meaning.unsure),
    ]),
    createSection(
      strings.meaning.alternatives,
      listAlternativeSenses(context).map(other => createText('text', formatSense(context, other))),
    ),
    createSection(strings.meaning.inflections, describeInflections(context)),
  ]);
}
