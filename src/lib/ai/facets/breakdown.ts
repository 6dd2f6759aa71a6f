import { isNameSense } from '../../dictionary/tags';
import type { KanjiDetails, Word } from '../../dictionary/types';
import { getWordBreakdown } from '../../dictionary/wordBreakdown';
import { convertToHiragana } from '../../japanese/kana';
import { sortByScore } from '../model/ranker';
import type { Answer, AnswerItem, AnswerSection } from '../types';
import {
  createAnswer,
  createSection,
  createTerm,
  createText,
  formatGlosses,
  type FacetContext,
} from './answerParts';

const MAX_MEANING_COUNT = 3;
const MAX_READING_COUNT = 2;
/** KANJIDIC lists these roles among the meanings. */
const KANJI_ROLE_PATTERN = /radical|^counter for/;

/** The readings that can be heard in word come first. */
function selectReadings(readings: string[], word: Word): string[] {
  const wholeReadings = [...new Set(readings.map(reading => reading.replace(/[-.]/g, '')))];
  const scores = wholeReadings.map(reading =>
    Number(word.reading.includes(convertToHiragana(reading))),
  );
  return sortByScore(wholeReadings, scores).slice(0, MAX_READING_COUNT);
}

function createKanjiTerm(kanji: KanjiDetails, word: Word): AnswerItem {
  const meanings = kanji.meanings.filter(
    (meaning, index) => index === 0 || !KANJI_ROLE_PATTERN.test(meaning),
  );
  return createTerm(kanji.character, {
    reading: [kanji.onReadings, kanji.kunReadings]
      .flatMap(list => selectReadings(list, word))
      .join('・'),
    detail: meanings.slice(0, MAX_MEANING_COUNT).join(', '),
  });
}

/** Single kanji and names match some entry by chance, so those are left to the kanji's own meanings. */
function createPartTerms(parts: Word[]): AnswerItem[] {
  const isReliable =
    parts.some(part => part.surface.length > 1) &&
    !parts.some(({ entry }) => entry && isNameSense(entry.senses[0]));
  return (isReliable ? parts : []).flatMap(({ headword, reading, entry }) =>
    entry ? createTerm(headword, { reading, detail: formatGlosses(entry.senses[0]) }) : [],
  );
}

/** Returns the sections on the word's parts and kanji, without an empty one. */
export async function describeBreakdown(
  context: FacetContext,
  word = context.word,
): Promise<AnswerSection[]> {
  const { dictionary, strings } = context;
  const { parts, kanji } = await getWordBreakdown(dictionary, word);
  return [
    createSection(strings.etymology.parts, createPartTerms(parts)),
    createSection(
      strings.etymology.kanji,
      kanji.map(details => createKanjiTerm(details, word)),
    ),
  ].filter(section => section.items.length > 0);
}

export function createUnlistedSection({ word, strings }: FacetContext): AnswerSection {
  return createSection(strings.meaning.title, [
    createText('text', strings.meaning.unlisted(word.surface)),
  ]);
}

/** Of a word with no entry, only its parts are known, as on the Dictionary tab. */
export async function explainUnlistedWord(context: FacetContext): Promise<Answer> {
  return createAnswer(
    [createUnlistedSection(context), ...(await describeBreakdown(context))],
    false,
  );
}
