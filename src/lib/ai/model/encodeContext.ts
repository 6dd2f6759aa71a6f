// The model is trained on this encoding: any change here requires retraining.
import { modernizeKanji } from '../../japanese/oldKanji';
import { KANJI_CHARACTERS, KATAKANA_CHARACTERS } from '../../japanese/scripts';
import { hashFeature, resizeFeatures } from './hashFeature';
import type { WordUse } from './types';

const WINDOW_LENGTH = 32;
const NEIGHBOUR_LENGTH = 8;
const CHARACTER_COUNT_PER_SIDE = 5;
const TOPIC_COUNT_PER_SIDE = 12;
const SENTENCE_BOUNDARY = '。';

/** The number of features in each section of an encoded context, in order. */
export const CONTEXT_LAYOUT = {
  characterCount: 2 * CHARACTER_COUNT_PER_SIDE,
  patternCount: 18,
  bigramCount: 2 * (NEIGHBOUR_LENGTH - 2),
  topicCount: 2 * TOPIC_COUNT_PER_SIDE,
  surfaceCount: 3,
};

const NAMESPACES = { character: 0, topic: 1, bigrams: 2, surfaces: 10, patterns: 20 };

const CONTENT_WORD = `[${KANJI_CHARACTERS}]+|[${KATAKANA_CHARACTERS}]{2,}`;
const CONTENT_WORD_PATTERN = new RegExp(CONTENT_WORD, 'gu');
const KANJI_PATTERN = new RegExp(`[${KANJI_CHARACTERS}]`, 'gu');

interface Neighbour {
  /** The nearest kanji or katakana word within the sentence. */
  word: string;
  /** The kana and punctuation between that word and the target. */
  gap: string;
}

function normalizeText(text: string): string {
  return modernizeKanji(text).replace(/\n/g, SENTENCE_BOUNDARY).replace(/\s/g, '');
}

function findContentWords(text: string): string[] {
  return text.match(CONTENT_WORD_PATTERN) ?? [];
}

function findPreviousNeighbour(text: string): Neighbour {
  const word = findContentWords(text).pop() ?? '';
  return { word, gap: word ? text.slice(text.lastIndexOf(word) + word.length) : text };
}

function findNextNeighbour(text: string): Neighbour {
  const word = findContentWords(text)[0] ?? '';
  return { word, gap: word ? text.slice(0, text.indexOf(word)) : text };
}

/** Returns n-grams and neighbouring words; each index in the result has a fixed meaning. */
function listPatterns(left: string, right: string): string[] {
  const previous = findPreviousNeighbour(left);
  const next = findNextNeighbour(right);
  return [
    left.slice(-1),
    left.slice(-2),
    left.slice(-3),
    left.slice(-4),
    right.slice(0, 1),
    right.slice(0, 2),
    right.slice(0, 3),
    right.slice(0, 4),
    `${left.slice(-1)} ${right.slice(0, 1)}`,
    `${left.slice(-1)} ${right.slice(0, 2)}`,
    previous.word,
    `${previous.word} ${previous.gap.slice(0, 1)}`,
    `${previous.word.slice(-1)} ${previous.gap.slice(0, 1)}`,
    next.word,
    `${next.gap.slice(0, 1)} ${next.word}`,
    `${next.gap.slice(0, 1)} ${next.word.slice(0, 1)}`,
    `${previous.gap.slice(0, 1)} ${Math.min(previous.gap.length, 3)}`,
    `${Math.min(previous.gap.length, 2)} ${Math.min(next.gap.length, 2)}`,
  ];
}

function encodeBigrams(text: string, namespace: number): number[] {
  const features: number[] = [];
  for (let index = 0; index + 1 < text.length; index++) {
    features.push(hashFeature(namespace, text.slice(index, index + 2)));
  }
  return features;
}

/** Encodes words, nearest first, each followed by its kanji so that a rare word still counts. */
function encodeTopics(words: string[]): number[] {
  const topics = new Set(words.flatMap(word => [word, ...(word.match(KANJI_PATTERN) ?? [])]));
  return resizeFeatures(
    [...topics].slice(0, TOPIC_COUNT_PER_SIDE).map(topic => hashFeature(NAMESPACES.topic, topic)),
    TOPIC_COUNT_PER_SIDE,
  );
}

/** Returns the nearest kanji or katakana word on each side of a word; a missing one is empty. */
export function findNeighbourWords({ text, start, end }: WordUse): [string, string] {
  return [
    findPreviousNeighbour(normalizeText(text.slice(Math.max(0, start - NEIGHBOUR_LENGTH), start)))
      .word,
    findNextNeighbour(normalizeText(text.slice(end, end + NEIGHBOUR_LENGTH))).word,
  ];
}

/** Encodes the text around a word as hashed features, in the order of CONTEXT_LAYOUT. */
export function encodeContext({ text, start, end }: WordUse): number[] {
  const before = normalizeText(text.slice(Math.max(0, start - WINDOW_LENGTH), start));
  const after = normalizeText(text.slice(end, end + WINDOW_LENGTH));
  const surface = normalizeText(text.slice(start, end));
  // Only topics cross a sentence boundary, so that a lone sentence and a paragraph encode alike.
  const left = before
    .slice(before.lastIndexOf(SENTENCE_BOUNDARY) + 1)
    .padStart(NEIGHBOUR_LENGTH, SENTENCE_BOUNDARY);
  const right = after.split(SENTENCE_BOUNDARY, 1)[0].padEnd(NEIGHBOUR_LENGTH, SENTENCE_BOUNDARY);
  const characters =
    left.slice(-CHARACTER_COUNT_PER_SIDE) + right.slice(0, CHARACTER_COUNT_PER_SIDE);
  const surfaces = [surface, surface.slice(-1), surface + right[0]];

  return characters
    .split('')
    .map(character => hashFeature(NAMESPACES.character, character))
    .concat(
      listPatterns(left, right).map((value, index) =>
        hashFeature(NAMESPACES.patterns + index, value),
      ),
      encodeBigrams(left.slice(-NEIGHBOUR_LENGTH, -1), NAMESPACES.bigrams),
      encodeBigrams(right.slice(1, NEIGHBOUR_LENGTH), NAMESPACES.bigrams + 1),
      encodeTopics(findContentWords(before).reverse()),
      encodeTopics(findContentWords(after)),
      surfaces.map((value, index) => hashFeature(NAMESPACES.surfaces + index, value)),
    );
}
