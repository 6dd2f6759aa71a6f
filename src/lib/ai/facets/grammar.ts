import type { PartOfSpeech } from '../../dictionary/tags';
import type { Inflection } from '../../dictionary/types';
import type { AnswerItem } from '../types';
import { createTerm, createText, type FacetContext } from './answerParts';

const TRANSITIVITIES: PartOfSpeech[] = ['transitive', 'intransitive'];
/** Each of these follows て, with which it makes one construction. */
const TE_AUXILIARIES = ['いる', 'おる', 'ある', 'しまう'];
const SURU_PATTERN = /^(?:す[るれべ]|し[たてなまよつ、]|せ[ずぬらざしんむ]|さ[れせ])/;

/** Joins て and いる into ている, which is what a reader learns. */
export function mergeInflections(inflections: Inflection[]): Inflection[] {
  return inflections.reduce<Inflection[]>((merged, inflection) => {
    const previous = merged.at(-1);
    return previous?.id === 'te' && TE_AUXILIARIES.includes(inflection.auxiliary)
      ? [
          ...merged.slice(0, -1),
          { ...inflection, auxiliary: previous.auxiliary + inflection.auxiliary },
        ]
      : [...merged, inflection];
  }, []);
}

/** Says what each auxiliary or form adds to the word. */
export function describeInflections({ word, strings, labels }: FacetContext): AnswerItem[] {
  return mergeInflections(word.inflections).map(({ id, auxiliary }) =>
    createTerm(auxiliary || word.surface, {
      reading: labels.inflections[id],
      detail: strings.inflections[id],
    }),
  );
}

/** The dictionary describes particles only in English, so the main ones have a note of their own. */
export function describeParticle({ word, sense, strings }: FacetContext): AnswerItem | null {
  const roles: Partial<Record<string, string>> = strings.usage.particleRoles;
  return createText('text', sense?.partsOfSpeech.includes('particle') && roles[word.headword]);
}

/** Of the sense's parts of speech, returns the one that the following text calls for. */
export function selectPartOfSpeech({
  passage,
  word,
  sense,
}: FacetContext): PartOfSpeech | undefined {
  const partsOfSpeech = sense?.partsOfSpeech.filter(name => !TRANSITIVITIES.includes(name)) ?? [];
  const followingText = passage.text.slice(word.end);
  const patterns: [PartOfSpeech, RegExp][] = [
    ['suruVerb', SURU_PATTERN],
    ['taruAdjective', /^(?:と|た[るり])/],
    ['naAdjective', /^[なにでだ]/],
    ['noun', /^[がをのへはもにで]/],
    ['adverb', /^/],
  ];
  const match = patterns.find(
    ([name, pattern]) => partsOfSpeech.includes(name) && pattern.test(followingText),
  );
  return match?.[0] ?? partsOfSpeech[0];
}

/** Such as "ichidan verb, transitive"; empty if the dictionary gives no part of speech. */
export function formatPartOfSpeech(context: FacetContext): string {
  const { sense, labels, strings } = context;
  const transitivities = sense?.partsOfSpeech.filter(name => TRANSITIVITIES.includes(name)) ?? [];
  const partOfSpeech = selectPartOfSpeech(context);
  const hasTransitivity = partOfSpeech?.endsWith('Verb') && transitivities.length === 1;
  const names = partOfSpeech ? [partOfSpeech, ...(hasTransitivity ? transitivities : [])] : [];
  return strings.joinLabels(names.map(name => labels.partsOfSpeech[name]));
}
