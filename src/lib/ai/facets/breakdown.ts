import type { KanjiDetails } from '../../dictionary/types';
import { getWordBreakdown } from '../../dictionary/wordBreakdown';
import type { AnswerItem, AnswerSection } from '../types';
import { createSection, createTerm, createWordTerm, type FacetContext } from './answerParts';

const MAX_MEANING_COUNT = 3;
const MAX_READING_COUNT = 2;

function createKanjiTerm({
  character,
  meanings,
  onReadings,
  kunReadings,
}: KanjiDetails): AnswerItem {
  const wholeKunReadings = new Set(kunReadings.map(reading => reading.replace(/[-.]/g, '')));
  const readings = [onReadings, [...wholeKunReadings]].flatMap(list =>
    list.slice(0, MAX_READING_COUNT),
  );
  return createTerm(character, {
    reading: readings.join('・'),
    detail: meanings.slice(0, MAX_MEANING_COUNT).join(', '),
  });
}

/** Returns the sections on the word's parts and kanji, without an empty one. */
export async function describeBreakdown(
  context: FacetContext,
  word = context.word,
): Promise<AnswerSection[]> {
  const { dictionary, strings } = context;
  const { parts, kanji } = await getWordBreakdown(dictionary, word);
  return [
    createSection(
      strings.etymology.parts,
      parts.map(part => createWordTerm(context, part)),
    ),
    createSection(strings.etymology.kanji, kanji.map(createKanjiTerm)),
  ].filter(section => section.items.length > 0);
}
