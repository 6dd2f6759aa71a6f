import type { AnswerStrings } from '../../../i18n/aiAnswers';
import type { grammarStrings } from '../../../i18n/grammar';
import type { Dictionary, RelatedWord, Sense, Word } from '../../dictionary/types';
import type { SenseSelection } from '../model/selectSenses';
import type { ContextModel, WordUse } from '../model/types';
import type { Answer, AnswerItem, AnswerSection, ExplanationRequest } from '../types';

/** Everything from which a facet composes its answer. */
export interface FacetContext extends ExplanationRequest {
  dictionary: Dictionary;
  model: ContextModel;
  use: WordUse;
  /** Null, like sense, for a word with no entry. */
  selection: SenseSelection | null;
  /** The sense that the passage most probably uses. */
  sense: Sense | null;
  strings: AnswerStrings;
  labels: (typeof grammarStrings)['en'];
}

type OptionalItem = AnswerItem | false | null | undefined;

const MAX_GLOSS_COUNT = 4;
const SUFFICIENT_GLOSSES_LENGTH = 32;
const MAX_RELATED_WORD_COUNT = 2;

export function createText(
  kind: 'lead' | 'text' | 'note',
  text: string | false | null | undefined,
): AnswerItem | null {
  return text ? { kind, text } : null;
}

/** A reading that repeats text is left out. */
export function createTerm(text: string, { reading = '', detail = '' }): AnswerItem {
  return { kind: 'term', text, reading: reading === text ? '' : reading, detail };
}

export function createSection(title: string, items: OptionalItem[]): AnswerSection {
  return { title, items: items.flatMap(item => item || []) };
}

export function createAnswer(sections: AnswerSection[], isInformative = true): Answer {
  return { sections: sections.filter(section => section.items.length > 0), isInformative };
}

/** Joins glosses until they reach SUFFICIENT_GLOSSES_LENGTH. */
export function formatGlosses({ glosses }: Sense): string {
  return glosses
    .slice(0, MAX_GLOSS_COUNT)
    .reduce((text, gloss) =>
      text.length < SUFFICIENT_GLOSSES_LENGTH ? `${text}; ${gloss}` : text,
    );
}

/** Leaves out the word itself, which the dictionary may list under another spelling or reading. */
export function listSynonyms({ entry }: Word, sense: Sense): RelatedWord[] {
  return sense.synonyms.filter(
    ({ text, reading }) => !entry?.spellings.includes(text) && reading !== entry?.reading,
  );
}

/** The dictionary defines in English, so Japanese has only synonyms and broader terms, or ''. */
export function formatParaphrase({ word, language, strings }: FacetContext, sense: Sense): string {
  if (language !== 'ja') {
    return '';
  }
  const synonyms = listSynonyms(word, sense)
    .slice(0, MAX_RELATED_WORD_COUNT)
    .map(({ text }) => text);
  const [broaderTerm] = sense.broaderTerms;
  if (synonyms.length > 0) {
    return strings.meaning.closeTo(synonyms);
  }
  return broaderTerm ? strings.meaning.kindOf(broaderTerm.text) : '';
}

export function formatSense(context: FacetContext, sense: Sense): string {
  const paraphrase = formatParaphrase(context, sense);
  return paraphrase ? `${paraphrase}（${formatGlosses(sense)}）` : formatGlosses(sense);
}
