import { stripGloss } from '../../src/lib/dictionary/rubyGlosses';
import type { UsageTag } from '../../src/lib/dictionary/tags';
import { getPronunciationKey } from '../../src/lib/japanese/historicalKana';
import { isKatakana } from '../../src/lib/japanese/scripts';
import { getOrCreate, listUnique, sumBy } from './collections';
import type { EdictSense } from './edict';
import { isUsuallyKana, type Lexicon, type LexiconEntry } from './lexicon';
import type { SynonymGroup } from './thesauri';
import type { EntryFacts } from './writeDatabase';

export interface IndexedSense {
  entry: LexiconEntry;
  facts: EntryFacts;
  index: number;
  pronunciationKey: string;
  wordClasses: string[];
  /** Each bare gloss with its weight. */
  glossWeights: Map<string, number>;
  /** The note in parentheses that narrows the first gloss, as in "to run (of ink)". */
  qualifier: string;
  /** The WordNet groups whose English words match the glosses; for a first sense, Sudachi's too. */
  groups: SynonymGroup[];
  /** How well the sense serves to explain another; null if it does not. */
  familiarity: number | null;
}

const MIN_EXPLAINING_FREQUENCY = 0.8;
const MAX_USEFUL_FREQUENCY = 100;
const COMMON_FREQUENCY_FACTOR = 3;
const FREQUENCY_WEIGHT = 0.22;
const MAX_EXPLAINING_SENSE_INDEX = 1;
const SECOND_SENSE_PENALTY = 0.8;
const ARCHAIC_PENALTY = 0.9;
const QUALIFIER_MISMATCH_WEIGHT = 0.5;
const UNSUITABLE_TAGS: UsageTag[] = [
  'vulgar',
  'derogatory',
  'sensitive',
  'slang',
  'dialect',
  'obsolete',
  'rare',
  'abbreviation',
  'technical',
  'childrens',
];

function listWordClasses({ partsOfSpeech, codes }: EdictSense): string[] {
  if (codes.some(code => /^v(?:[1245kz]|s-)/.test(code))) {
    const transitivities = codes.filter(code => code === 'vt' || code === 'vi');
    return transitivities.length > 0 ? transitivities : ['vt', 'vi'];
  }
  return partsOfSpeech.map(partOfSpeech =>
    partOfSpeech.endsWith('Adjective') ? 'adjective' : partOfSpeech,
  );
}

export function haveSameClass(left: IndexedSense, right: IndexedSense): boolean {
  const isPhrase = left.wordClasses[0] === 'expression';
  return isPhrase || left.wordClasses.some(wordClass => right.wordClasses.includes(wordClass));
}

function getFamiliarity(
  entry: LexiconEntry,
  { frequency }: EntryFacts,
  index: number,
): number | null {
  const { tags } = entry.senses[index];
  // A recent loanword merely repeats the English gloss.
  const isUnfamiliar =
    frequency < MIN_EXPLAINING_FREQUENCY && (!entry.isCommon || isKatakana(entry.reading));
  if (
    isUnfamiliar ||
    index > MAX_EXPLAINING_SENSE_INDEX ||
    tags.some(tag => UNSUITABLE_TAGS.includes(tag))
  ) {
    return null;
  }
  const usefulFrequency =
    Math.min(frequency, MAX_USEFUL_FREQUENCY) * (entry.isCommon ? COMMON_FREQUENCY_FACTOR : 1);
  return (
    FREQUENCY_WEIGHT * Math.log1p(usefulFrequency) -
    SECOND_SENSE_PENALTY * index -
    (isKatakana(entry.reading) || tags.includes('archaic') ? ARCHAIC_PENALTY : 0)
  );
}

/** A first gloss defines a sense; the later ones only approach it. The weights have unit length. */
function weighGlosses(glosses: string[]): Map<string, number> {
  const bareGlosses = listUnique(
    glosses.map(gloss => stripGloss(gloss).toLowerCase()).filter(Boolean),
  );
  const norm = Math.sqrt(sumBy([...bareGlosses.keys()], index => 1 / (index + 1)));
  return new Map(bareGlosses.map((gloss, index) => [gloss, 1 / Math.sqrt(index + 1) / norm]));
}

/** The cosine of the two senses' glosses, discounted if they narrow their glosses differently. */
export function getGlossSimilarity(left: IndexedSense, right: IndexedSense): number {
  const cosine = sumBy(
    [...left.glossWeights],
    ([gloss, weight]) => weight * (right.glossWeights.get(gloss) ?? 0),
  );
  return left.qualifier === right.qualifier ? cosine : cosine * QUALIFIER_MISMATCH_WEIGHT;
}

function indexEntrySenses(
  entry: LexiconEntry,
  facts: EntryFacts,
  entryGroups: SynonymGroup[],
): IndexedSense[] {
  return entry.senses.map((sense, index) => {
    const glossWeights = weighGlosses(sense.glosses);
    return {
      entry,
      facts,
      index,
      glossWeights,
      qualifier: /\((?!esp)(.+)\)/.exec(sense.glosses[0])?.[1] ?? '',
      pronunciationKey: getPronunciationKey(entry.reading),
      wordClasses: listWordClasses(sense),
      groups: entryGroups.filter(({ englishWords }) =>
        englishWords.length === 0 ? index === 0 : englishWords.some(word => glossWeights.has(word)),
      ),
      familiarity: getFamiliarity(entry, facts, index),
    };
  });
}

/** Lists the senses of every word. Thesauri relate spellings, so the glosses assign groups to senses. */
export function indexSenses(
  { entries }: Lexicon,
  factsByEntryId: Map<number, EntryFacts>,
  groups: SynonymGroup[],
): IndexedSense[] {
  const groupsByWord = new Map<string, SynonymGroup[]>();
  groups.forEach(group =>
    group.words.forEach(word => getOrCreate(groupsByWord, word, () => []).push(group)),
  );
  return [...entries.values()].flatMap(entry => {
    const facts = factsByEntryId.get(entry.id);
    const spellings = [
      ...entry.lines.map(line => line.spelling),
      ...(isUsuallyKana(entry) ? [entry.reading] : []),
    ];
    const entryGroups = listUnique(spellings.flatMap(spelling => groupsByWord.get(spelling) ?? []));
    return facts && !entry.isName ? indexEntrySenses(entry, facts, entryGroups) : [];
  });
}
