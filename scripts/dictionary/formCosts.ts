import { isKana } from '../../src/lib/japanese/scripts';
import { addCount, groupBy, sumBy } from './collections';
import type { RubyCounts, RubyEvidence } from './countRubies';
import { isUsuallyKana, type Lexicon, type LexiconEntry, type LexiconForm } from './lexicon';
import { USUALLY_LITERAL_KEYS } from './supplement';

export interface CorpusCounts {
  rubies?: Pick<RubyCounts, 'evidenceByFormId' | 'contradictionsByKey'>;
  /** How often the segmenter chose each form id, scaled to REFERENCE_WORD_COUNT words. */
  formCounts?: Map<string, number>;
}

interface EstimationCounts extends CorpusCounts {
  entryCounts: Map<number | null, number>;
}

export const REFERENCE_WORD_COUNT = 10_000_000;

const CONTEXT_INDEXES = [0, 1, 2];
/** The weight of a selective ruby, where one from a fully annotated work has 1. */
const SELECTIVE_RUBY_WEIGHT = 0.25;
/** A name, or a reading that no dictionary lists, is usually annotated, so it is rarer in bare text. */
const ARCHIVE_FORM_WEIGHT = 0.4;
/** The more often a spelling occurs, the less its few ruby say about the rest. */
const PRIOR_WEIGHT_PER_OCCURRENCE = 0.003;
const MIN_PRIOR_WEIGHT = 0.3;
/** Even fully annotated works give a number a ruby only when it is read irregularly. */
const NUMBER_RUBY_WEIGHT = 0.02;
const REGULAR_NUMERAL_WEIGHT = 1000;
const NUMBER_PATTERN = /^[一二三四五六七八九十百千万]+$/;
const REGULAR_NUMBER_READING_PATTERN =
  /^(?:いち|に|さん|よん|ご|ろく|しち|はち|きゅう|じゅう|ひゃく|せん|まん)+$/;
const CONTEXT_SMOOTHING_WEIGHT = 2;
/** The shares of an entry's count that its unseen spellings are assumed to have. */
const VARIANT_SHARE = 0.002;
const RARELY_KANA_SHARE = 0.03;
const SINO_JAPANESE_KANA_SHARE = 0.004;
const USUALLY_KANA_SHARE = 1;
/** By length: a word of one or two kana is usually a scrap of a longer one. */
const SHORT_KANA_WEIGHTS = [0, 0.03, 0.5];
const KANA_PRIOR_WEIGHT = 0.3;
const MAX_OBSERVED_RATIO_BASE = 4;
const ENTRY_COUNT_EXPONENT = 0.5;
const NO_ENTRY_COST = 1.5;
const USUALLY_LITERAL_COST = 5;
/** Keeps a phrase such as と云う behind the word that the user pressed. */
const EXPRESSION_COST = 2;

function getEvidenceCounts(evidence: RubyEvidence | undefined, weight = 1): number[] {
  return CONTEXT_INDEXES.map(index =>
    evidence
      ? weight * (evidence.ordinary[index] + SELECTIVE_RUBY_WEIGHT * evidence.selective[index])
      : 0,
  );
}

function getEvidenceWeight(form: LexiconForm, entries: Lexicon['entries']): number {
  if (NUMBER_PATTERN.test(form.key)) {
    return NUMBER_RUBY_WEIGHT;
  }
  return form.source === 'archive' || entries.get(form.entryId ?? -1)?.isName
    ? ARCHIVE_FORM_WEIGHT
    : 1;
}

function isRegularNumeral(form: LexiconForm): boolean {
  return (
    NUMBER_PATTERN.test(form.key) &&
    REGULAR_NUMBER_READING_PATTERN.test(form.stemReading) &&
    form.source === 'dictionary'
  );
}

function sum(values: number[]): number {
  return sumBy(values, value => value);
}

function toCost(count: number): number {
  return Math.log(REFERENCE_WORD_COUNT / count);
}

/** The segmenter counts a spelling; its ruby divide that count among the readings. */
function estimateKanjiForms(
  forms: LexiconForm[],
  { entries }: Lexicon,
  { rubies, formCounts, entryCounts }: EstimationCounts,
): number[] {
  const formEvidence = forms.map(form =>
    getEvidenceCounts(rubies?.evidenceByFormId.get(form.id), getEvidenceWeight(form, entries)),
  );
  const { key } = forms[0];
  const contradictions = getEvidenceCounts(
    rubies?.contradictionsByKey.get(key),
    NUMBER_PATTERN.test(key) ? NUMBER_RUBY_WEIGHT : 1,
  );
  const totals = CONTEXT_INDEXES.map(
    index => contradictions[index] + sumBy(formEvidence, counts => counts[index]),
  );
  const priors = forms.map(form =>
    isRegularNumeral(form)
      ? form.priorCount * REGULAR_NUMERAL_WEIGHT
      : form.priorCount * (1 + (entryCounts.get(form.entryId) ?? 0)) ** ENTRY_COUNT_EXPONENT,
  );
  const priorTotal = sum(priors);
  const occurrenceCount = sumBy(forms, form => formCounts?.get(form.id) ?? 0);
  const keyCount =
    occurrenceCount + sumBy(forms, form => form.priorCount) + sum(formEvidence.map(sum));
  const priorWeight = MIN_PRIOR_WEIGHT + PRIOR_WEIGHT_PER_OCCURRENCE * occurrenceCount;
  return forms.map((form, formIndex) => {
    const evidence = formEvidence[formIndex];
    const share =
      (sum(evidence) + (priorWeight * priors[formIndex]) / priorTotal) /
      (sum(totals) + priorWeight);
    const [freeShare, afterKanjiShare, beforeKanjiShare] = CONTEXT_INDEXES.map(
      index =>
        (evidence[index] + CONTEXT_SMOOTHING_WEIGHT * share) /
        (totals[index] + CONTEXT_SMOOTHING_WEIGHT),
    );
    form.cost = toCost(keyCount * freeShare);
    form.afterKanjiCost = Math.log(freeShare / afterKanjiShare);
    form.beforeKanjiCost = Math.log(freeShare / beforeKanjiShare);
    return keyCount * share;
  });
}

/** Returns the share of an entry's count in kanji that this form in kana is assumed to have. */
function getKanaShare(form: LexiconForm, entry: LexiconEntry | undefined): number {
  if (!entry || form.source === 'variant') {
    return VARIANT_SHARE;
  }
  if (isUsuallyKana(entry)) {
    return USUALLY_KANA_SHARE;
  }
  return entry.origin === 'sinoJapanese' ? SINO_JAPANESE_KANA_SHARE : RARELY_KANA_SHARE;
}

/** Kana has no ruby, so homophones divide their count by how frequent each is in kanji. */
function estimateKanaForms(
  forms: LexiconForm[],
  { entries }: Lexicon,
  { formCounts, entryCounts }: EstimationCounts,
): number[] {
  const weights = forms.map(form => {
    const share = getKanaShare(form, entries.get(form.entryId ?? -1));
    const isShortWord = !form.conjugationClass && form.attachment !== 'particle';
    const lengthWeight = (isShortWord && SHORT_KANA_WEIGHTS[form.key.length]) || 1;
    return lengthWeight * (form.priorCount + share * (entryCounts.get(form.entryId) ?? 0));
  });
  const groupCount = sumBy(forms, form => formCounts?.get(form.id) ?? 0);
  const observedRatio = formCounts ? groupCount / sum(weights) : 1;
  // A short form that far exceeds its prior is absorbing scraps of other words.
  const maxRatio = ['particle', 'copula'].includes(forms[0].attachment ?? '')
    ? Infinity
    : MAX_OBSERVED_RATIO_BASE ** (forms[0].key.length + 1);
  return forms.map((form, index) => {
    const count = weights[index] * (KANA_PRIOR_WEIGHT + Math.min(observedRatio, maxRatio));
    form.cost = toCost(count);
    return count;
  });
}

function adjustCost(form: LexiconForm, { entries }: Lexicon, entryCount: number): void {
  form.cost += USUALLY_LITERAL_KEYS.has(form.key) ? USUALLY_LITERAL_COST : 0;
  if (isKana(form.key)) {
    return;
  }
  if (form.source === 'variant' && form.key.length > 1) {
    form.cost = Math.min(form.cost, toCost(VARIANT_SHARE * entryCount));
  }
  const sense = entries.get(form.entryId ?? -1)?.senses[0];
  if (!sense) {
    form.cost += NO_ENTRY_COST;
  } else if (sense.partsOfSpeech[0] === 'expression') {
    form.cost += EXPRESSION_COST;
  }
}

function countEntries(estimatedCounts: Map<LexiconForm, number>): Map<number | null, number> {
  const entryCounts = new Map<number | null, number>();
  estimatedCounts.forEach((count, form) => addCount(entryCounts, form.entryId, count));
  entryCounts.delete(null);
  return entryCounts;
}

/** Sets the costs of every form of the lexicon. Returns the estimated count of each form. */
export function estimateFormCosts(
  lexicon: Lexicon,
  counts: CorpusCounts,
): Map<LexiconForm, number> {
  const estimatedCounts = new Map<LexiconForm, number>();
  function estimateGroups(
    groups: Map<string, LexiconForm[]>,
    estimate: (forms: LexiconForm[]) => number[],
  ): void {
    groups.forEach(forms =>
      estimate(forms).forEach((count, index) => estimatedCounts.set(forms[index], count)),
    );
  }

  const formsByScript = groupBy(lexicon.forms, form => isKana(form.key));
  const kanjiGroups = groupBy(formsByScript.get(false) ?? [], form => form.key);
  const kanaGroups = groupBy(
    formsByScript.get(true) ?? [],
    form => `${form.key} ${form.conjugationClass} ${form.attachment} ${form.stemReading}`,
  );
  // The second round knows from the first how frequent each entry is in its other spellings.
  estimateGroups(kanjiGroups, forms =>
    estimateKanjiForms(forms, lexicon, { ...counts, entryCounts: new Map() }),
  );
  const entryCounts = countEntries(estimatedCounts);
  estimateGroups(kanjiGroups, forms =>
    estimateKanjiForms(forms, lexicon, { ...counts, entryCounts }),
  );
  estimateGroups(kanaGroups, forms =>
    estimateKanaForms(forms, lexicon, { ...counts, entryCounts }),
  );
  lexicon.forms.forEach(form => adjustCost(form, lexicon, entryCounts.get(form.entryId) ?? 0));
  return estimatedCounts;
}
