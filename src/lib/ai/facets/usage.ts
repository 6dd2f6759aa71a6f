import type { AnswerStrings } from '../../../i18n/aiAnswers';
import { detectProseStyle } from '../../dictionary/analysisText';
import { isNameSense, type PartOfSpeech, type UsageTag } from '../../dictionary/tags';
import type { DictionaryEntry, Sense, WordUsage } from '../../dictionary/types';
import { containsKanji } from '../../japanese/scripts';
import { findNextWord } from '../sentenceWords';
import type { Answer, AnswerItem, AnswerSection } from '../types';
import {
  createAnswer,
  createSection,
  createTerm,
  createText,
  type FacetContext,
} from './answerParts';
import { explainUnlistedWord } from './breakdown';
import {
  describeParticle,
  formatPartOfSpeech,
  mergeInflections,
  selectPartOfSpeech,
} from './grammar';

type UsageStrings = AnswerStrings['usage'];

const PERIOD_TAGS: UsageTag[] = ['archaic', 'obsolete', 'dated', 'historical'];
const NOMINALS: PartOfSpeech[] = ['noun', 'pronoun', 'numeral', 'counter', 'suffix'];
/** In occurrences per million words of the archive. */
const MIN_FREQUENT_FREQUENCY = 100;
const MIN_OCCASIONAL_FREQUENCY = 8;
const MAX_COLLOCATION_COUNT = 6;
/** Rarer pairs are mostly chance neighbours. */
const MIN_COLLOCATION_OCCURRENCE_COUNT = 3;

function formatFrequency({ frequency }: DictionaryEntry, strings: UsageStrings): string {
  if (frequency < MIN_OCCASIONAL_FREQUENCY) {
    return strings.rare;
  }
  const count = Math.round(frequency);
  return frequency < MIN_FREQUENT_FREQUENCY ? strings.occasional(count) : strings.frequent(count);
}

function getUnmarkedLabel(entry: DictionaryEntry, strings: UsageStrings): string {
  if (isNameSense(entry.senses[0])) {
    return strings.name;
  }
  return entry.isCommon ? strings.common : strings.unmarked;
}

function describeRegister(context: FacetContext, entry: DictionaryEntry, sense: Sense) {
  const { passage, strings, labels } = context;
  const tags = sense.tags.filter(tag => tag !== 'usuallyKana');
  const isOld = tags.some(tag => PERIOD_TAGS.includes(tag));
  const tagLabels = strings.joinLabels(tags.map(tag => labels.usageTags[tag]));
  const lead = tagLabels.replace(/^./, letter => letter.toUpperCase());
  return createSection(strings.usage.register, [
    createText('lead', lead || getUnmarkedLabel(entry, strings.usage)),
    createText('text', tags.length > 0 && !isOld && entry.isCommon && strings.usage.stillCommon),
    createText('text', formatFrequency(entry, strings.usage)),
    createText(
      'text',
      sense.tags.includes('usuallyKana') &&
        containsKanji(context.word.surface) &&
        strings.usage.usuallyKana,
    ),
    createText(
      'text',
      detectProseStyle(passage.text).isClassical && strings.usage.classicalPassage,
    ),
  ]);
}

function selectRoles(context: FacetContext): Partial<Record<string, string>> {
  const { sense, strings } = context;
  const partOfSpeech = selectPartOfSpeech(context);
  if (partOfSpeech === 'naAdjective') {
    return strings.usage.adjectiveRoles;
  }
  const isNominal = (sense && isNameSense(sense)) || NOMINALS.some(name => name === partOfSpeech);
  return isNominal ? strings.usage.particleRoles : {};
}

/** Names the word's role only where the word after it settles that. */
async function describeRole(context: FacetContext): Promise<AnswerItem | null> {
  const { word, strings } = context;
  if (selectPartOfSpeech(context) === 'suruVerb') {
    return createText('text', strings.usage.withSuru);
  }
  const particle = (await findNextWord(context))?.surface ?? '';
  const role = selectRoles(context)[particle];
  return role ? createTerm(word.surface + particle, { detail: role }) : describeParticle(context);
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
      .filter(({ occurrenceCount }) => occurrenceCount >= MIN_COLLOCATION_OCCURRENCE_COUNT)
      .slice(0, MAX_COLLOCATION_COUNT)
      .map(({ text }) => createTerm(text, {})),
  );
}

export async function explainUsage(context: FacetContext): Promise<Answer> {
  const { dictionary, word, sense, strings } = context;
  if (!word.entry || !sense) {
    return explainUnlistedWord(context);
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
