import type { DictionaryEntry, Sense } from '../../dictionary/types';
import { containsKanji } from '../../japanese/scripts';
import { encodeGlosses, encodeSense, encodeWord } from './encodeCandidate';
import { findNeighbourWords } from './encodeContext';
import { normalizeAttestedLogits, type RankingFeatures } from './ranker';
import { type CandidateScores, type Query, scoreCandidates } from './scoreCandidates';
import type { ContextModel, WordUse } from './types';
import { computeCosine } from './vectors';

export interface SenseRequest {
  use: WordUse;
  entry: DictionaryEntry;
}

/** Each list has one item for each of the entry's senses. */
export interface SenseDescription {
  /** What any entry offers: the fit of synonyms and glosses, and grammar. */
  features: RankingFeatures[];
  /** The same with the scores learned from labels; null unless the labels cover the entry. */
  labelledFeatures: RankingFeatures[] | null;
}

interface SenseScores {
  glossFit: number;
  /** The vector of the words in the glosses' parentheses, such as "(e.g. lock)". */
  noteVector: Float32Array;
  synonymFits: number[];
  /** Undefined if no label has this sense. */
  label: CandidateScores | undefined;
}

const MAX_SYNONYM_COUNT = 6;
const CONTEXT_LENGTH = 6;
const NOTE_PATTERN = /(?<=\((?:e\.g\. )?)(?!e\.g\.)[^()]+/g;
/** The labels give the auxiliary senses of する the numbers 11 to 13; EDICT has them at 15 to 17. */
const MISNUMBERED_READING = 'する';
const RESTRICTED_TAGS = ['slang', 'colloquial', 'abbreviation', 'technical', 'vulgar'];

/** A label may name the entry by any of its spellings. Misnumbered labels are not looked up. */
function listSpellings(entry: DictionaryEntry): string[] {
  return entry.reading === MISNUMBERED_READING
    ? []
    : [...new Set([...entry.spellings, entry.reading])];
}

function encodeSenses(entry: DictionaryEntry): number[][][] {
  const spellings = listSpellings(entry);
  return entry.senses.map(sense => [
    encodeGlosses(sense.glosses),
    encodeGlosses(sense.glosses.join().match(NOTE_PATTERN) ?? []),
    ...spellings.map(spelling => encodeSense(spelling, entry.reading, sense.number)),
    ...sense.synonyms.slice(0, MAX_SYNONYM_COUNT).map(synonym => encodeWord(synonym.text)),
  ]);
}

function readSenseScores(entry: DictionaryEntry, scores: CandidateScores[]): SenseScores[] {
  const unread = [...scores];
  const spellingCount = listSpellings(entry).length;
  return entry.senses.map(sense => ({
    glossFit: unread.splice(0, 1)[0].fit,
    noteVector: unread.splice(0, 1)[0].vector,
    label: unread.splice(0, spellingCount).find(score => score.isAttested),
    synonymFits: unread
      .splice(0, Math.min(sense.synonyms.length, MAX_SYNONYM_COUNT))
      .map(score => score.fit)
      // A word outside the model's vocabulary has no vector.
      .filter(fit => fit !== 0),
  }));
}

function describeGrammar({ text, start, end }: WordUse, sense: Sense): RankingFeatures {
  const before = text.slice(Math.max(0, start - CONTEXT_LENGTH), start);
  const after = text.slice(end, end + CONTEXT_LENGTH);
  const hasPartOfSpeech = (...names: Sense['partsOfSpeech']) =>
    names.some(name => sense.partsOfSpeech.includes(name));
  const isBeforeCaseParticle = /^[がをはのへ]/.test(after);
  return {
    isNounWithParticle: hasPartOfSpeech('noun', 'pronoun') && isBeforeCaseParticle,
    isAdverbWithoutParticle: hasPartOfSpeech('adverb') && !isBeforeCaseParticle,
    isVerbalNounWithSuru: hasPartOfSpeech('suruVerb') && /^[さしすせ]/.test(after),
    isAdjectiveWithCopula: hasPartOfSpeech('naAdjective') && /^[なに]/.test(after),
    isSuffixAfterKanji: hasPartOfSpeech('suffix', 'counter') && containsKanji(before.slice(-1)),
    isPrefixBeforeKanji: hasPartOfSpeech('prefix') && containsKanji(after.slice(0, 1)),
    isAffix: hasPartOfSpeech('prefix', 'suffix', 'counter', 'auxiliary'),
    isAuxiliaryAfterTeForm: hasPartOfSpeech('auxiliary') && /[てで]$/.test(before),
    isTransitiveWithObject: hasPartOfSpeech('transitive') && before.includes('を'),
    isInterjectionAlone: hasPartOfSpeech('interjection') && /^[、。！？」]/.test(after),
    isKanaAsUsual: sense.tags.includes('usuallyKana') && !containsKanji(text.slice(start, end)),
    isUsuallyKana: sense.tags.includes('usuallyKana'),
    isRestricted: sense.tags.some(tag => RESTRICTED_TAGS.includes(tag)),
  };
}

function describeLabels(scores: SenseScores[]): RankingFeatures[] | null {
  const labels = scores.map(score => score.label);
  if (!labels.some(Boolean)) {
    return null;
  }
  const byVector = normalizeAttestedLogits(labels.map(label => label?.fit ?? null));
  const byEvidence = normalizeAttestedLogits(labels.map(label => label?.senseEvidence ?? null));
  return labels.map((label, index) => ({
    isAttested: label !== undefined,
    vectorLogProbability: byVector[index],
    evidenceLogProbability: byEvidence[index],
  }));
}

function describeEntry({ use, entry }: SenseRequest, results: CandidateScores[]): SenseDescription {
  const [previousWord, nextWord, ...senseResults] = results;
  const scores = readSenseScores(entry, senseResults);
  const bestGlossFit = Math.max(...scores.map(score => score.glossFit));
  const features = scores.map(({ glossFit, noteVector, synonymFits }, index) => ({
    isFirst: index === 0,
    logRank: Math.log1p(index),
    glossFit: glossFit - bestGlossFit,
    previousWordSimilarity: computeCosine(noteVector, previousWord.vector),
    nextWordSimilarity: computeCosine(noteVector, nextWord.vector),
    hasNote: noteVector.some(Boolean),
    hasSynonyms: synonymFits.length > 0,
    synonymFit: synonymFits.reduce((mean, fit) => mean + fit / synonymFits.length, 0),
    ...describeGrammar(use, entry.senses[index]),
  }));
  const labelledFeatures = describeLabels(scores)?.map((labelFeatures, index) => ({
    ...labelFeatures,
    ...features[index],
  }));
  return { features, labelledFeatures: labelledFeatures ?? null };
}

/** Runs the model once, and returns the features that rank the senses of each request. */
export async function describeSenses(
  model: ContextModel,
  requests: SenseRequest[],
): Promise<SenseDescription[]> {
  const queries = requests.map(({ use, entry }): Query => ({
    use,
    candidates: [
      ...findNeighbourWords(use).map(word => encodeWord(word)),
      ...encodeSenses(entry).flat(),
    ],
  }));
  const [results] = await scoreCandidates(model, [queries]);
  return requests.map((request, index) => describeEntry(request, results[index].scores));
}
