import { slicePassage } from '../dictionary/analysisText';
import { segmentIntoCandidates, segmentText } from '../dictionary/segmentText';
import type { Dictionary, Passage, Word } from '../dictionary/types';
import { hasOverlap, mergeRanges, shiftRange } from '../document/ranges';
import type { TextRange } from '../document/types';
import { findSentence } from '../japanese/sentences';
import { selectWords } from './model/selectWords';
import type { ContextModel } from './model/types';

interface SentenceRequest {
  dictionary: Dictionary;
  passage: Passage;
  word: Word;
}

/** A longer sentence is cut at a clause boundary. */
const MAX_SENTENCE_LENGTH = 70;

export function findSentenceRange(passage: Passage, word: Word): TextRange {
  return mergeRanges(findSentence(passage.text, word.start, MAX_SENTENCE_LENGTH), word);
}

/** Returns the word that starts where word ends, if any. */
export async function findNextWord({
  dictionary,
  passage,
  word,
}: SentenceRequest): Promise<Word | undefined> {
  const range = { start: word.start, end: findSentenceRange(passage, word).end };
  const words = await segmentText(dictionary, slicePassage(passage, range));
  return words.find(({ start }) => start === word.end - word.start);
}

/** Returns the words of the sentence as the model reads them, word replacing any that it overlaps. */
export async function findSentenceWords(
  model: ContextModel,
  { dictionary, passage, word }: SentenceRequest,
): Promise<Word[]> {
  const range = findSentenceRange(passage, word);
  const sentence = slicePassage(passage, range);
  const words = await selectWords(
    model,
    sentence,
    await segmentIntoCandidates(dictionary, sentence),
  );
  const otherWords = words
    .map(other => shiftRange(other, range.start))
    .filter(other => !hasOverlap(other, word));
  return [...otherWords, word].sort((left, right) => left.start - right.start);
}
