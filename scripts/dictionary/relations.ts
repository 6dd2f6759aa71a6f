// Chooses Japanese synonyms and broader terms for each sense.
import type { RelatedWord } from '../../src/lib/dictionary/types';
import { isKatakana } from '../../src/lib/japanese/scripts';
import { addCount, getOrCreate, rankBy, sumBy } from './collections';
import type { Lexicon } from './lexicon';
import { getGlossSimilarity, haveSameClass, indexSenses, type IndexedSense } from './senseIndex';
import type { SynonymGroup } from './thesauri';
import type { EntryFacts, SenseRelations } from './writeDatabase';

/** The senses that can explain another. */
interface SenseIndex {
  byGloss: Map<string, IndexedSense[]>;
  byGroup: Map<SynonymGroup, IndexedSense[]>;
}

const MAX_SYNONYM_COUNT = 6;
const MAX_BROADER_TERM_COUNT = 2;
const GLOSS_SIMILARITY_WEIGHT = 3;
const MAX_GROUP_EVIDENCE = 1.5;
const MIN_EVIDENCE = 1.7;
/** A word without strong synonyms is usually rare, and needs an explanation most. */
const MIN_FALLBACK_EVIDENCE = 1;
const MAX_FALLBACK_COUNT = 2;
const MIN_GROUP_FIT = 2;
/** A word in few groups names the broader concept itself, not one of its many meanings. */
const AMBIGUITY_PENALTY = 0.2;
const FUNCTION_CLASSES = ['particle', 'auxiliary', 'counter', 'prefix', 'suffix'];

function toRelatedWord({ entry, facts }: IndexedSense): RelatedWord {
  return { text: facts.headwords[0] ?? entry.lines[0].spelling, reading: entry.reading };
}

/** Converts ranked senses to distinct words, leaving out other spellings and readings of sense's own. */
function selectWords(
  sense: IndexedSense,
  rankedSenses: IndexedSense[],
  maxCount: number,
): RelatedWord[] {
  const spellings = sense.entry.lines.map(line => line.spelling);
  const usedTexts = new Set([sense.entry.reading, ...spellings]);
  const words: RelatedWord[] = [];
  for (const word of rankedSenses.map(toRelatedWord)) {
    const isUsed = [word.text, word.text.replace(/^[お御]/, ''), word.reading].some(text =>
      usedTexts.has(text),
    );
    if (words.length < maxCount && !isUsed) {
      words.push(word);
      usedTexts.add(word.text).add(word.reading);
    }
  }
  return words;
}

/** A shared English word may be a homonym, as "spring" is; a shared group confirms it. */
function measureSynonymEvidence(
  sense: IndexedSense,
  { byGloss, byGroup }: SenseIndex,
): Map<IndexedSense, number> {
  const groupCounts = new Map<IndexedSense, number>();
  sense.groups.forEach(group => byGroup.get(group)?.forEach(other => addCount(groupCounts, other)));
  const evidence = new Map<IndexedSense, number>();
  for (const other of [...sense.glossWeights.keys()].flatMap(gloss => byGloss.get(gloss) ?? [])) {
    if (other.pronunciationKey !== sense.pronunciationKey && haveSameClass(sense, other)) {
      const groupEvidence = Math.min(groupCounts.get(other) ?? 0, MAX_GROUP_EVIDENCE);
      evidence.set(
        other,
        GLOSS_SIMILARITY_WEIGHT * getGlossSimilarity(sense, other) + groupEvidence,
      );
    }
  }
  return evidence;
}

function findSynonyms(sense: IndexedSense, index: SenseIndex): IndexedSense[] {
  const ranked = rankBy(
    measureSynonymEvidence(sense, index),
    ([other, evidence]) => evidence + (other.familiarity ?? 0),
  );
  const selectAbove = (minEvidence: number) =>
    ranked.filter(([, evidence]) => evidence >= minEvidence).map(([other]) => other);
  const synonyms = selectAbove(MIN_EVIDENCE);
  // On weak evidence a loanword is usually a homonym of the gloss: クリケット for the insect.
  const fallbacks = selectAbove(MIN_FALLBACK_EVIDENCE).filter(
    ({ entry }) => !isKatakana(entry.reading),
  );
  return synonyms.length > 0 ? synonyms : fallbacks.slice(0, MAX_FALLBACK_COUNT);
}

/** Uses the one group that clearly holds the sense. WordNet's hierarchy suits only nouns. */
function findBroaderTerms(
  sense: IndexedSense,
  synonyms: IndexedSense[],
  { byGroup }: SenseIndex,
): IndexedSense[] {
  const getFit = (group: SynonymGroup) =>
    sumBy(group.englishWords, word => sense.glossWeights.get(word) ?? 0) +
    synonyms.slice(0, MAX_SYNONYM_COUNT).filter(synonym => synonym.groups.includes(group)).length;
  const groups = rankBy(
    sense.groups.filter(({ broaderGroups }) => broaderGroups.length > 0),
    getFit,
  );
  const isClear = groups.length === 1 || (groups.length > 1 && getFit(groups[0]) >= MIN_GROUP_FIT);
  if (!isClear || sense.wordClasses[0] !== 'noun') {
    return [];
  }
  const terms = groups[0].broaderGroups
    .flatMap(broaderGroup => byGroup.get(broaderGroup) ?? [])
    .filter(term => term.index === 0 && term.wordClasses[0] === 'noun' && !synonyms.includes(term));
  return rankBy(terms, term => (term.familiarity ?? 0) - AMBIGUITY_PENALTY * term.groups.length);
}

function findRelations(sense: IndexedSense, index: SenseIndex): SenseRelations {
  if (FUNCTION_CLASSES.includes(sense.wordClasses[0])) {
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
    sense.glossWeights.forEach((_, gloss) =>
      getOrCreate(index.byGloss, gloss, () => []).push(sense),
    );
    sense.groups.forEach(group => getOrCreate(index.byGroup, group, () => []).push(sense));
  }
  senses.forEach(sense => (sense.facts.senseRelations[sense.index] = findRelations(sense, index)));
}
