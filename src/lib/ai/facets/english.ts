import { glossSentence } from '../glossSentence';
import type { Answer } from '../types';
import {
  createAnswer,
  createSection,
  createText,
  formatGlosses,
  type FacetContext,
} from './answerParts';
import { createUnlistedSection } from './breakdown';
import { getSenseTitle, listAlternativeSenses } from './meaning';

export async function explainEnglish(context: FacetContext): Promise<Answer> {
  const { sense, strings } = context;
  const alternatives = context.selection?.isConfident ? [] : listAlternativeSenses(context);
  return createAnswer([
    sense
      ? createSection(getSenseTitle(context), [createText('lead', formatGlosses(sense))])
      : createUnlistedSection(context),
    createSection(
      strings.meaning.alternatives,
      alternatives.map(other => createText('text', formatGlosses(other))),
    ),
    createSection(strings.english.gloss, [
      { kind: 'gloss', phrases: await glossSentence(context) },
      createText('note', strings.english.disclaimer),
    ]),
  ]);
}
