// Chooses Japanese synonyms and broader terms for each sense. The thesauri relate spellings, not
// senses, so the English glosses decide which sense a relation belongs to.
import { stripGloss } from '../../src/lib/dictionary/rubyGlosses';
import type { UsageTag } from '../../src/lib/dictionary/tags';
import type { RelatedWord } from '../../src/lib/dictionary/types';
import { isKatakana } from '../../src/lib/japanese/scripts';
import { addCount, getOrCreate, listUnique, rankBy, sumBy } from './collections';
import type { EdictSense } from './edict';
import { isUsuallyKana, type Lexicon, type LexiconEntry } from './lexicon';
import type { SynonymGroup } from './thesauri';
import type { EntryFacts, SenseRelations } from './writeDatabase';

interface IndexedSense {
  entry: LexiconEntry;
  facts: EntryFacts;
  index: number;
  wordClass: string;
  glosses: string[];
  /** The WordNet groups whose English words match the glosses, and every Sudachi group. */
  groups: SynonymGroup[];
  /** How well the sense serves as an explanation of another; null if it does not. */
  familiarity: number | null;
}

interface SenseIndex {
  byGloss: Map<string, IndexedSense[]>;
  byGroup: Map<SynonymGroup, IndexedSense[]>;
}

const MAX_SYNONYM_COUNT = 6;
const MAX_BROADER_TERM_COUNT = 2;
const MIN_SYNONYM_SCORE = 1.6;
const MIN_EXPLAINING_FREQUENCY = 0.5;
const SHARED_GROUP_SCORE = 1;
const GLOSS_SIMILARITY_WEIGHT = 3;
const FREQUENCY_WEIGHT = 0.22;
const LATER_SENSE_PENALTY = 0.7;
const LOANWORD_PENALTY = 0.9;
const UNSUITABLE_TAGS: UsageTag[] = [
  'vulgar',
  'derogatory',
  'sensitive',
  'slang',
  'dialect',
  'obsolete',
  'rare',
  'abbreviation',
];
const FUNCTION_CLASSES = ['particle', 'auxiliary', 'counter', 'prefix', 'suffix'];

function getWordClass({ partsOfSpeech: [first], codes }: EdictSense): string {
  if (codes.some(code => /^v(?:[1245kz]|s-)/.test(code))) {
    return codes.includes('vt')
      ? 'transitiveVerb'
      : codes.includes('vi')
        ? 'intransitiveVerb'
        : 'verb';
  }
  return codes.some(code => /^adj-(?:i|na|t|ku|shiku|nari)$/.test(code)) ? 'adjective' : first;
}

function haveSameClass(left: IndexedSense, right: IndexedSense): boolean {
  const classes = [left.wordClass, right.wordClass];
  return (
    left.wordClass === right.wordClass ||
    classes.includes('expression') ||
    (classes.includes('verb') &&
      classes.every(wordClass => /verb$/i.test(wordClass) && wordClass !== 'adverb'))
  );
}

function getFamiliarity(entry: LexiconEntry, facts: EntryFacts, index: number): number | null {
  const { tags } = entry.senses[index];
  const isUnfamiliar = facts.frequency < MIN_EXPLAINING_FREQUENCY && !entry.isCommon;
  if (isUnfamiliar || tags.some(tag => UNSUITABLE_TAGS.includes(tag))) {
    return null;
  }
  return (
    FREQUENCY_WEIGHT * Math.log1p(Math.min(facts.frequency, 100) * (entry.isCommon ? 3 : 1)) -
    LATER_SENSE_PENALTY * Math.min(index, 2) -
    (isKatakana(entry.reading) || tags.includes('archaic') ? LOANWORD_PENALTY : 0)
  );
}

function indexSenses(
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
    if (!facts || entry.isName) {
      return [];
    }
    const spellings = [
      ...entry.lines.map(line => line.spelling),
      ...(isUsuallyKana(entry) ? [entry.reading] : []),
    ];
    const entryGroups = listUnique(spellings.flatMap(spelling => groupsByWord.get(spelling) ?? []));
    return entry.senses.map((sense, index) => {
      const glosses = listUnique(
        sense.glosses.map(gloss => stripGloss(gloss).toLowerCase()).filter(Boolean),
      );
      return {
        entry,
        facts,
        index,
        glosses,
        wordClass: getWordClass(sense),
        groups: entryGroups.filter(({ englishWords }) =>
          englishWords.length === 0
            ? entry.senses.length === 1 || index === 0
            : englishWords.some(word => glosses.includes(word)),
        ),
        familiarity: getFamiliarity(entry, facts, index),
      };
    });
  });
}

/** A first gloss defines a sense; the later ones only approach it. */
function getGlossWeight(index: number): number {
  return 1 / Math.sqrt(index + 1);
}

/** The cosine of the two senses' weighted glosses. */
function getGlossSimilarity(left: IndexedSense, right: IndexedSense): number {
  let product = 0;
  left.glosses.forEach((gloss, index) => {
    const otherIndex = right.glosses.indexOf(gloss);
    product += otherIndex < 0 ? 0 : getGlossWeight(index) * getGlossWeight(otherIndex);
  });
  const getSquaredNorm = ({ glosses }: IndexedSense) =>
    sumBy([...glosses.keys()], index => getGlossWeight(index) ** 2);
  return product === 0 ? 0 : product / Math.sqrt(getSquaredNorm(left) * getSquaredNorm(right));
}

function toRelatedWord({ entry, facts }: IndexedSense): RelatedWord {
  return { text: facts.headwords[0] ?? entry.lines[0].spelling, reading: entry.reading };
}

/** Converts ranked senses to distinct words, leaving out other spellings and readings of sense's own. */
function selectWords(
  sense: IndexedSense,
  rankedSenses: IndexedSense[],
  maxCount: number,
): RelatedWord[] {
  const usedTexts = new Set([sense.entry.reading, ...sense.entry.lines.map(line => line.spelling)]);
  const words: RelatedWord[] = [];
  for (const word of rankedSenses.map(toRelatedWord)) {
    if (words.length < maxCount && !usedTexts.has(word.text) && !usedTexts.has(word.reading)) {
      words.push(word);
      usedTexts.add(word.text).add(word.reading);
    }
  }
  return words;
}

function findSynonyms(sense: IndexedSense, { byGloss, byGroup }: SenseIndex): IndexedSense[] {
  const groupCounts = new Map<IndexedSense, number>();
  sense.glosses.forEach(gloss => byGloss.get(gloss)?.forEach(other => groupCounts.set(other, 0)));
  sense.groups.forEach(group => byGroup.get(group)?.forEach(other => addCount(groupCounts, other)));
  const scores = new Map<IndexedSense, number>();
  for (const [other, groupCount] of groupCounts) {
    const similarity = haveSameClass(sense, other) ? getGlossSimilarity(sense, other) : 0;
    // One shared English word may be a homonym, as in "spring"; a thesaurus confirms it.
    const evidence =
      GLOSS_SIMILARITY_WEIGHT * similarity + SHARED_GROUP_SCORE * Math.min(groupCount, 1.5);
    if (similarity > 0 && evidence >= MIN_SYNONYM_SCORE) {
      scores.set(other, evidence + (other.familiarity ?? 0));
    }
  }
  return rankBy(scores.keys(), other => scores.get(other) ?? 0);
}

/** Uses the group that holds most of the sense's synonyms, since an English word has many. */
function findBroaderTerms(
  sense: IndexedSense,
  synonyms: IndexedSense[],
  { byGroup }: SenseIndex,
): IndexedSense[] {
  const getFit = (group: SynonymGroup) =>
    sumBy(group.englishWords, word =>
      sense.glosses.includes(word) ? getGlossWeight(sense.glosses.indexOf(word)) : 0,
    ) +
    synonyms.slice(0, MAX_SYNONYM_COUNT).filter(synonym => synonym.groups.includes(group)).length;
  const [group] = rankBy(
    sense.groups.filter(({ broaderGroups }) => broaderGroups.length > 0),
    getFit,
  );
  const terms = (group?.broaderGroups ?? [])
    .flatMap(broaderGroup => byGroup.get(broaderGroup) ?? [])
    .filter(term => term.index === 0 && haveSameClass(sense, term) && !synonyms.includes(term));
  // A word in few groups names the broader concept itself, not one of its many meanings.
  return rankBy(terms, term => (term.familiarity ?? 0) - FREQUENCY_WEIGHT * term.groups.length);
}

function findRelations(sense: IndexedSense, index: SenseIndex): SenseRelations {
  if (FUNCTION_CLASSES.includes(sense.wordClass)) {
    return { synonyms: [], broaderTerms: [] };
  }
  const synonyms = findSynonyms(sense, index);
  return {
    synonyms: selectWords(sense, synonyms, MAX_SYNONYM_COUNT),
    broaderTerms: selectWords(
      sense,
      findBroaderTerms(sense, synonyms, index),
      MAX_BROADER_TERM_COUNT,
    ),
  };
}

/** Fills in senseRelations of each entry's facts. */
export function addRelations(
  lexicon: Lexicon,
  factsByEntryId: Map<number, EntryFacts>,
  groups: SynonymGroup[],
): void {
  const senses = indexSenses(lexicon, factsByEntryId, groups);
  const index: SenseIndex = { byGloss: new Map(), byGroup: new Map() };
  for (const sense of senses.filter(({ familiarity }) => familiarity !== null)) {
    sense.glosses.forEach(gloss => getOrCreate(index.byGloss, gloss, () => []).push(sense));
    sense.groups.forEach(group => getOrCreate(index.byGroup, group, () => []).push(sense));
  }
  senses.forEach(sense => (sense.facts.senseRelations[sense.index] = findRelations(sense, index)));
}
