import { FUNCTION_WORD_GLOSSES, INFLECTION_GLOSSES } from '../../../i18n/aiGlosses';
import { stripGloss } from '../../dictionary/rubyGlosses';
import { isNameSense } from '../../dictionary/tags';
import type { Sense, Word } from '../../dictionary/types';
import { formatExcerpt } from '../../reader/excerpts';
import { selectSenses } from '../model/selectSenses';
import { findSentenceRange, findSentenceWords } from '../sentenceWords';
import type { Answer, GlossedPhrase } from '../types';
import {
  createAnswer,
  createSection,
  createText,
  formatGlosses,
  type FacetContext,
} from './answerParts';
import { mergeInflections } from './grammar';
import { createUnlistedSection, getSenseTitle, listAlternativeSenses } from './meaning';

interface WordSense {
  word: Word;
  sense: Sense | null;
}

const UNKNOWN_GLOSS = '?';
const MAX_GLOSS_LENGTH = 24;
const TRAILING_OPENING_BRACKETS = /[「『（〈《【〔\s]*$/;

async function selectWordSenses(context: FacetContext): Promise<WordSense[]> {
  const { model, passage } = context;
  const words = await findSentenceWords(model, context);
  const requests = words.flatMap(({ start, end, entry }) =>
    entry && entry.senses.length > 1 ? [{ use: { text: passage.text, start, end }, entry }] : [],
  );
  const selections = requests.length > 0 ? await selectSenses(model, requests) : [];
  return words.map(word => {
    const index = requests.findIndex(({ use }) => use.start === word.start);
    return {
      word,
      sense: selections[index]?.rankedSenses[0].sense ?? word.entry?.senses[0] ?? null,
    };
  });
}

function isFunctionWord({ word }: WordSense): boolean {
  const [partOfSpeech] = word.entry?.senses[0].partsOfSpeech ?? [];
  return (
    partOfSpeech === 'particle' ||
    partOfSpeech === 'auxiliary' ||
    word.headword in FUNCTION_WORD_GLOSSES
  );
}

function getContentGloss(sense: Sense): string {
  const glosses = sense.glosses.map(
    isNameSense(sense) ? gloss => gloss.replace(/ \(.*/, '') : stripGloss,
  );
  return glosses.find(gloss => gloss && gloss.length <= MAX_GLOSS_LENGTH) ?? glosses[0];
}

function getStemGloss(wordSense: WordSense): string {
  const { word, sense } = wordSense;
  if (!isFunctionWord(wordSense)) {
    return sense ? getContentGloss(sense) : UNKNOWN_GLOSS;
  }
  // The dictionary describes most particles instead of translating them.
  return FUNCTION_WORD_GLOSSES[word.headword] ?? '';
}

function glossWord(wordSense: WordSense): string {
  const marks = mergeInflections(wordSense.word.inflections).flatMap(
    ({ id }) => INFLECTION_GLOSSES[id] ?? [],
  );
  return `${getStemGloss(wordSense)} ${marks.length > 0 ? `(${marks.join(', ')})` : ''}`.trim();
}

/** A phrase is a content word and the function words that directly follow it. */
function groupPhrases(wordSenses: WordSense[]): WordSense[][] {
  const groups: WordSense[][] = [];
  wordSenses.forEach((wordSense, index) => {
    if (isFunctionWord(wordSense) && wordSenses[index - 1]?.word.end === wordSense.word.start) {
      groups[groups.length - 1].push(wordSense);
    } else {
      groups.push([wordSense]);
    }
  });
  return groups;
}

/** The phrases' texts add up to the sentence, punctuation included. */
async function glossSentence(context: FacetContext): Promise<GlossedPhrase[]> {
  const { passage, word } = context;
  const sentence = findSentenceRange(passage, word);
  const groups = groupPhrases(await selectWordSenses(context));
  const starts = groups.map(([first], index) =>
    index === 0
      ? sentence.start
      : sentence.start +
        passage.text.slice(sentence.start, first.word.start).search(TRAILING_OPENING_BRACKETS),
  );
  return groups.map((group, index) => ({
    text: formatExcerpt(
      passage.text.slice(starts[index], starts[index + 1] ?? sentence.end),
    ).trim(),
    gloss: group.map(glossWord).filter(Boolean).join(' '),
    isMarked: group.some(wordSense => wordSense.word === word),
  }));
}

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
