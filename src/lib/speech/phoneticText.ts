import { segmentText } from '../dictionary/segmentText';
import type { Dictionary, Passage } from '../dictionary/types';
import type { TextRange } from '../document/types';
import { getPronunciationKey } from '../japanese/historicalKana';

/** Enough characters to fill the kana that alignTranscript compares. */
const TRANSCRIPT_TAIL_LENGTH = 40;
/** A word this close to a change is converted again, since it may be the start of a longer one. */
const UNSTABLE_LENGTH = 3;

/** A word as normalized kana, in which homophones and both orthographies are equal. */
export interface PhoneticWord extends TextRange {
  kana: string;
}

/** passageStart is added to each word's range. */
export async function convertToPhoneticWords(
  dictionary: Dictionary,
  passage: Passage,
  passageStart: number,
): Promise<PhoneticWord[]> {
  return (await segmentText(dictionary, passage)).map(word => ({
    start: passageStart + word.start,
    end: passageStart + word.end,
    kana: getPronunciationKey(word.surfaceReading || word.surface),
  }));
}

export function joinKana(words: PhoneticWord[]): string {
  return words.map(word => word.kana).join('');
}

/** Returns a function that gives the kana of a growing transcript's end, converting only what changed. */
export function createTranscriptConverter(dictionary: Dictionary) {
  let previous = { transcript: '', words: [] as PhoneticWord[] };
  return async (transcript: string): Promise<string> => {
    const tailStart = Math.max(0, transcript.length - TRANSCRIPT_TAIL_LENGTH);
    let changeIndex = tailStart;
    while (
      changeIndex < transcript.length &&
      transcript[changeIndex] === previous.transcript[changeIndex]
    ) {
      changeIndex++;
    }
    const stableWords = previous.words.filter(
      ({ end }) => end > tailStart && end <= changeIndex - UNSTABLE_LENGTH,
    );
    const start = stableWords.at(-1)?.end ?? tailStart;
    const newWords = await convertToPhoneticWords(
      dictionary,
      { text: transcript.slice(start) },
      start,
    );
    previous = { transcript, words: [...stableWords, ...newWords] };
    return joinKana(previous.words);
  };
}
