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
  type FacetContext,
} from './answerParts';
import { createUnlistedSection } from './meaning';

/** A log probability ratio; see scoreWordFits. */
const MIN_FIT = -2;
/** The rank of a word that the model does not know: after those that it finds likelier here. */
const UNKNOWN_FIT = -1;
const MAX_WORD_COUNT = 6;

function createTerms(words: RelatedWord[]) {
  return words.slice(0, MAX_WORD_COUNT).map(({ text, reading }) => createTerm(text, { reading }));
}

/** Divides words by whether they fit the passage, each list best first. */
async function rankWords({ model, use }: FacetContext, words: RelatedWord[]) {
  const fits = (await scoreWordFits(model, use, words)).map(fit => fit ?? UNKNOWN_FIT);
  const rankedWords = sortByScore(words, fits);
  const fittingCount = fits.filter(fit => fit >= MIN_FIT).length;
  return { fitting: rankedWords.slice(0, fittingCount), others: rankedWords.slice(fittingCount) };
}

export async function explainSynonyms(context: FacetContext): Promise<Answer> {
  const { sense, strings } = context;
  if (!sense) {
    return createAnswer([createUnlistedSection(context)], false);
  }
  const { fitting, others } = await rankWords(context, sense.synonyms);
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
    sense.synonyms.length + sense.broaderTerms.length > 0,
  );
}
