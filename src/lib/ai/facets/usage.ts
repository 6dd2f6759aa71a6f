import type { AnswerStrings } from '../../../i18n/aiAnswers';
import type { PartOfSpeech, UsageTag } from '../../dictionary/tags';
import type { DictionaryEntry, Sense, WordUsage } from '../../dictionary/types';
import { findFollowingWords } from '../sentenceWords';
import type { Answer, AnswerItem, AnswerSection } from '../types';
import {
  createAnswer,
  createSection,
  createTerm,
  createText,
  type FacetContext,
} from './answerParts';
import { formatPartOfSpeech, mergeInflections, selectPartOfSpeech } from './grammar';
import { createUnlistedSection } from './meaning';

type UsageStrings = AnswerStrings['usage'];

const PERIOD_TAGS: UsageTag[] = ['archaic', 'obsolete', 'dated', 'historical'];
const NOMINALS: PartOfSpeech[] = [
  'noun',
  'pronoun',
  'numeral',
  'counter',
  'suffix',
  'surname',
  'givenName',
  'personName',
  'placeName',
  'otherName',
];
/** In occurrences per million words of the archive. */
const MIN_FREQUENT_FREQUENCY = 100;
const MIN_OCCASIONAL_FREQUENCY = 8;
const MAX_COLLOCATION_COUNT = 6;

function formatFrequency({ frequency }: DictionaryEntry, strings: UsageStrings): string {
  if (frequency < MIN_OCCASIONAL_FREQUENCY) {
    return strings.rare;
  }
  const count = Math.round(frequency);
  return frequency < MIN_FREQUENT_FREQUENCY ? strings.occasional(count) : strings.frequent(count);
}

function describeRegister(context: FacetContext, entry: DictionaryEntry, sense: Sense) {
  const { strings, labels } = context;
  const tags = sense.tags.filter(tag => tag !== 'usuallyKana');
  const isOld = tags.some(tag => PERIOD_TAGS.includes(tag));
  const unmarkedLabel = entry.isCommon ? strings.usage.common : strings.usage.unmarked;
  const tagLabels = strings.joinLabels(tags.map(tag => labels.usageTags[tag]));
  return createSection(strings.usage.register, [
    createText('lead', tagLabels.replace(/^./, letter => letter.toUpperCase()) || unmarkedLabel),
    createText('text', tags.length > 0 && !isOld && entry.isCommon && strings.usage.stillCommon),
    createText('text', formatFrequency(entry, strings.usage)),
    createText('text', sense.tags.includes('usuallyKana') && strings.usage.usuallyKana),
  ]);
}

/** Names the word's role only where the particle after it settles that. */
async function describeRole(context: FacetContext): Promise<AnswerItem | null> {
  const { word, strings } = context;
  const partOfSpeech = selectPartOfSpeech(context);
  if (partOfSpeech === 'suruVerb') {
    return createText('text', strings.usage.withSuru);
  }
  const [particle] = await findFollowingWords(context);
  const roles: Partial<Record<string, string>> =
    partOfSpeech === 'naAdjective' ? strings.usage.adjectiveRoles : strings.usage.nounRoles;
  const takesParticle =
    partOfSpeech === 'naAdjective' || (partOfSpeech && NOMINALS.includes(partOfSpeech));
  const role = takesParticle && particle && roles[particle.surface];
  return role ? createTerm(word.surface + particle.surface, { detail: role }) : null;
}

function describeInflectionChain({ word, labels, strings }: FacetContext): AnswerItem | null {
  const steps = mergeInflections(word.inflections).map(({ id, auxiliary }) =>
    strings.usage.inflectionStep(labels.inflections[id], auxiliary),
  );
  return steps.length > 0
    ? createTerm(word.surface, { detail: [word.headword, ...steps].join(' + ') })
    : null;
}

export function describeCollocations({ strings }: FacetContext, usage: WordUsage): AnswerSection {
  return createSection(
    strings.usage.collocations,
    usage.collocations
      .slice(0, MAX_COLLOCATION_COUNT)
      .map(({ text, occurrenceCount }) =>
        createTerm(text, { reading: strings.usage.occurrenceCount(occurrenceCount) }),
      ),
  );
}

export async function explainUsage(context: FacetContext): Promise<Answer> {
  const { dictionary, word, sense, strings } = context;
  if (!word.entry || !sense) {
    return createAnswer([createUnlistedSection(context)], false);
  }
  const partOfSpeech = formatPartOfSpeech(context);
  return createAnswer([
    describeRegister(context, word.entry, sense),
    createSection(strings.usage.grammar, [
      createText('text', partOfSpeech && strings.usage.partOfSpeech(partOfSpeech)),
      describeInflectionChain(context),
      await describeRole(context),
    ]),
    describeCollocations(context, await dictionary.getUsage(word.entry.id)),
  ]);
}
