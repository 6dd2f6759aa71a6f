// The model is trained on this encoding: any change here requires retraining.
import { getPronunciationKey } from '../../japanese/historicalKana';
import { modernizeKanji } from '../../japanese/oldKanji';
import { hashFeature, NO_FEATURE, resizeFeatures } from './hashFeature';

/** The first feature identifies the candidate; the others are shared with similar candidates. */
export const CANDIDATE_FEATURE_COUNT = 8;

const NAMESPACES = { kanjiReading: 100, reading: 101, sense: 102, word: 103, gloss: 104 };

const GLOSS_STOP_WORDS = new Set(
  'a an and as at be by etc for from in into it of on one or s someone something the to with'.split(
    ' ',
  ),
);

function createCandidate(identity: number, sharedFeatures: number[] = []): number[] {
  return resizeFeatures([identity, ...sharedFeatures], CANDIDATE_FEATURE_COUNT);
}

function hashGlossWords(glosses: string[]): number[] {
  const words = glosses
    .join(' ')
    .toLowerCase()
    .replace(/\(.*?\)/g, '')
    .match(/[a-z]+/g);
  return [...new Set(words)]
    .filter(word => !GLOSS_STOP_WORDS.has(word))
    .map(word => hashFeature(NAMESPACES.gloss, word));
}

/** Encodes one reading of a run of kanji; historical and modern spellings encode alike. */
export function encodeReading(kanji: string, reading: string): number[] {
  const pronunciation = getPronunciationKey(reading);
  return createCandidate(
    hashFeature(NAMESPACES.kanjiReading, `${modernizeKanji(kanji)} ${pronunciation}`),
    [hashFeature(NAMESPACES.reading, pronunciation)],
  );
}

export function encodeSense(headword: string, reading: string, senseNumber: number): number[] {
  return createCandidate(hashFeature(NAMESPACES.sense, `${headword} ${reading} ${senseNumber}`));
}

/** Words that share English gloss words are synonyms, so the glosses stand in for a rare word. */
export function encodeWord(headword: string, glosses: string[] = []): number[] {
  return createCandidate(hashFeature(NAMESPACES.word, headword), hashGlossWords(glosses));
}

/** Encodes a meaning without a word: it fits where the words with these glosses occur. */
export function encodeGlosses(glosses: string[]): number[] {
  return createCandidate(NO_FEATURE, hashGlossWords(glosses));
}
