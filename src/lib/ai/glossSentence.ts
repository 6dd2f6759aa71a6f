import { FUNCTION_WORD_GLOSSES, INFLECTION_GLOSSES } from '../../i18n/aiGlosses';
import { stripGloss } from '../dictionary/rubyGlosses';
import type { Sense, Word } from '../dictionary/types';
import { getWordBreakdown } from '../dictionary/wordBreakdown';
import { formatExcerpt } from '../reader/excerpts';
import type { FacetContext } from './facets/answerParts';
import { mergeInflections } from './facets/grammar';
import { selectSenses } from './model/selectSenses';
import { findSentenceRange, findSentenceWords } from './sentenceWords';
import type { GlossedPhrase } from './types';

/** Per million words. The commonest words have many senses, among which the first is the safest. */
const MAX_DISAMBIGUATED_FREQUENCY = 1000;
/** Stricter than for the explained word, because a gloss shows no alternatives. */
const MIN_SENSE_PROBABILITY = 0.95;
const MAX_GLOSS_LENGTH = 28;
const UNKNOWN_GLOSS = '?';
const OPENING_BRACKETS_PATTERN = /[「『（〈《【〔\s]*$/;
const CLOSING_BRACKETS_PATTERN = /^[」』）〉》】〕\s]*$/;

/** A word that is absent from the result takes its first sense. */
async function selectWordSenses(context: FacetContext, words: Word[]): Promise<Map<number, Sense>> {
  const { model, passage, word, sense } = context;
  const requests = words.flatMap(({ start, end, entry }) =>
    entry && entry.senses.length > 1 && entry.frequency <= MAX_DISAMBIGUATED_FREQUENCY
      ? [{ use: { text: passage.text, start, end }, entry }]
      : [],
  );
  const selections = requests.length > 0 ? await selectSenses(model, requests) : [];
  const sensesByStart = new Map(
    selections.flatMap(({ rankedSenses: [best] }, index) =>
      best.probability >= MIN_SENSE_PROBABILITY ? [[requests[index].use.start, best.sense]] : [],
    ),
  );
  return sense ? sensesByStart.set(word.start, sense) : sensesByStart;
}

function isFunctionWord({ headword, entry }: Word, previousWord: Word): boolean {
  const [partOfSpeech] = entry?.senses[0].partsOfSpeech ?? [];
  const followsVerbalNoun = previousWord.entry?.senses.some(sense =>
    sense.partsOfSpeech.includes('suruVerb'),
  );
  return (
    partOfSpeech === 'particle' ||
    partOfSpeech === 'auxiliary' ||
    headword in FUNCTION_WORD_GLOSSES ||
    (headword === 'する' && followsVerbalNoun === true)
  );
}

/** A phrase is a content word and the function words that follow it. */
function groupPhrases(text: string, words: Word[]): Word[][] {
  const phrases: Word[][] = [];
  words.forEach((word, index) => {
    const previousWord = words[index - 1];
    const isAttached =
      previousWord &&
      CLOSING_BRACKETS_PATTERN.test(text.slice(previousWord.end, word.start)) &&
      isFunctionWord(word, previousWord);
    if (isAttached) {
      phrases[phrases.length - 1].push(word);
    } else {
      phrases.push([word]);
    }
  });
  return phrases;
}

function getSenseGloss(sense: Sense): string {
  const glosses = sense.glosses.map(stripGloss).filter(Boolean);
  const gloss = glosses.find(text => text.length <= MAX_GLOSS_LENGTH);
  return gloss ?? glosses[0]?.slice(0, MAX_GLOSS_LENGTH).replace(/,? \S*$/, '…') ?? UNKNOWN_GLOSS;
}

/** An unlisted word is glossed by its parts, and a foreign word stands for itself. */
async function glossUnlistedWord({ dictionary }: FacetContext, word: Word): Promise<string> {
  if (/^[A-Za-zÀ-ɏ0-9]+$/.test(word.surface)) {
    return word.surface;
  }
  const { parts } = await getWordBreakdown(dictionary, word);
  const isCovered = parts.map(part => part.surface).join('') === word.headword;
  const glosses = parts.flatMap(({ entry }) => (entry ? getSenseGloss(entry.senses[0]) : []));
  return isCovered ? glosses.join(' + ') : UNKNOWN_GLOSS;
}

function glossInflections({ inflections }: Word): string {
  const glosses = mergeInflections(inflections).flatMap(({ id }) => INFLECTION_GLOSSES[id] ?? []);
  return glosses.length > 0 ? `(${[...new Set(glosses)].join(', ')})` : '';
}

async function glossPhrase(
  context: FacetContext,
  [head, ...functionWords]: Word[],
  sense = head.entry?.senses[0],
): Promise<string> {
  // The dictionary describes a particle instead of translating it.
  const particleGloss =
    sense?.partsOfSpeech[0] === 'particle' ? FUNCTION_WORD_GLOSSES[head.headword] : undefined;
  const glosses = [
    particleGloss ?? (sense ? getSenseGloss(sense) : await glossUnlistedWord(context, head)),
    glossInflections(head),
    ...functionWords.flatMap(word => [
      FUNCTION_WORD_GLOSSES[word.headword],
      glossInflections(word),
    ]),
  ];
  return glosses.filter(Boolean).join(' ');
}

/** The texts of the phrases add up to the sentence, punctuation included. */
export async function glossSentence(context: FacetContext): Promise<GlossedPhrase[]> {
  const {
    model,
    passage: { text },
    word,
  } = context;
  const sentence = findSentenceRange(context.passage, word);
  const phrases = groupPhrases(text, await findSentenceWords(model, context));
  const heads = phrases.map(([head]) => head);
  const sensesByStart = await selectWordSenses(context, heads);
  const starts = heads.map(({ start }, index) =>
    index === 0
      ? sentence.start
      : sentence.start + text.slice(sentence.start, start).search(OPENING_BRACKETS_PATTERN),
  );
  return Promise.all(
    phrases.map(async (words, index) => ({
      text: formatExcerpt(text.slice(starts[index], starts[index + 1] ?? sentence.end)).trim(),
      gloss: await glossPhrase(context, words, sensesByStart.get(words[0].start)),
      isMarked: words.includes(word),
    })),
  );
}
