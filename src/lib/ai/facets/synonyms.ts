import type { RelatedWord } from '../../dictionary/types';
import { sortByScore } from '../model/ranker';
import { scoreWordFits } from '../model/scoreWordFits';
import type { Answer } from '../types';
import {
  createAnswer,
  createSection,
  createTerm,
  createText,
  formatGlosses,
  listSynonyms,
  type FacetContext,
} from './answerParts';
import { explainUnlistedWord } from './breakdown';

/** A log probability ratio; see scoreWordFits. */
const MIN_FIT = -2;
/** The rank of a word that the model does not know: after those that it finds likelier here. */
const UNKNOWN_FIT = -1;
/** The dictionary lists the synonyms closest in meaning first, which the fit alone would ignore. */
const RANK_PENALTY = 0.5;
const MAX_WORD_COUNT = 6;

function createTerms(words: RelatedWord[]) {
  return words.slice(0, MAX_WORD_COUNT).map(({ text, reading }) => createTerm(text, { reading }));
}

/** Divides words by whether they fit the passage, each list best first. */
async function rankWords({ model, use }: FacetContext, words: RelatedWord[]) {
  const fits = (await scoreWordFits(model, use, words)).map(fit => fit ?? UNKNOWN_FIT);
  const rankedWords = sortByScore(
    words.map((word, index) => ({ ...word, isFitting: fits[index] >= MIN_FIT })),
    fits.map((fit, index) => fit - index * RANK_PENALTY),
  );
  return {
    fitting: rankedWords.filter(word => word.isFitting),
    others: rankedWords.filter(word => !word.isFitting),
  };
}

export async function explainSynonyms(context: FacetContext): Promise<Answer> {
  const { sense, strings } = context;
  if (!sense) {
    return explainUnlistedWord(context);
  }
  const synonyms = listSynonyms(context.word, sense);
  const { fitting, others } = await rankWords(context, synonyms);
  const absenceText = others.length > 0 ? strings.synonyms.noneFit : strings.synonyms.none;
  return createAnswer(
    [
      createSection(strings.synonyms.title, [
        ...createTerms(fitting),
        createText('text', fitting.length === 0 && absenceText),
        createText('note', strings.synonyms.sense(formatGlosses(sense))),
      ]),
      createSection(
        strings.synonyms.others,
        fitting.length < MAX_WORD_COUNT / 2 ? createTerms(others) : [],
      ),
      createSection(strings.synonyms.broaderTerms, createTerms(sense.broaderTerms)),
    ],
    synonyms.length + sense.broaderTerms.length > 0,
  );
}
