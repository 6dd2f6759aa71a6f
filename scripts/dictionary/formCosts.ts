import { isKana } from '../../src/lib/japanese/scripts';
import { addCount, groupBy, sumBy } from './collections';
import type { RubyCounts, RubyEvidence } from './countRubies';
import { isUsuallyKana, type Lexicon, type LexiconEntry, type LexiconForm } from './lexicon';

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
const SELECTIVE_RUBY_WEIGHT = Number(process.env.A ?? 0.2);
/** A reading that no dictionary lists is usually annotated, so it is rarer in bare text. */
const ARCHIVE_FORM_WEIGHT = Number(process.env.B ?? 0.4);
/** The more often a spelling occurs, the less its few ruby say about the rest. */
const PRIOR_WEIGHT_PER_OCCURRENCE = Number(process.env.C ?? 0.003);
const MIN_PRIOR_WEIGHT = Number(process.env.D ?? 0.3);
const CONTEXT_SMOOTHING_WEIGHT = Number(process.env.E ?? 2);
/** The shares of an entry's count that its unseen spellings are assumed to have. */
const VARIANT_SHARE = 0.002;
const RARELY_KANA_SHARE = 0.03;
const SINO_JAPANESE_KANA_SHARE = 0.004;
const USUALLY_KANA_SHARE = 1;
const SHORT_KANA_WEIGHTS = [0, 0.03, 0.5];
const KANA_PRIOR_WEIGHT = 0.3;
const MAX_OBSERVED_RATIO_BASE = 4;
const ENTRY_COUNT_EXPONENT = Number(process.env.F ?? 0.5);
const NO_ENTRY_COST = 1.5;
/** Keeps a phrase such as と云う behind the word that the user pressed. */
const EXPRESSION_COST = 2;

function getEvidenceCounts(evidence: RubyEvidence | undefined, weight = 1): number[] {
  return CONTEXT_INDEXES.map(index =>
    evidence
      ? weight * (evidence.ordinary[index] + SELECTIVE_RUBY_WEIGHT * evidence.selective[index])
      : 0,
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
  { rubies, formCounts, entryCounts }: EstimationCounts,
): number[] {
  const formEvidence = forms.map(form =>
    getEvidenceCounts(
      rubies?.evidenceByFormId.get(form.id),
      form.source === 'archive' ? ARCHIVE_FORM_WEIGHT : 1,
    ),
  );
  const contradictions = getEvidenceCounts(rubies?.contradictionsByKey.get(forms[0].key));
  const totals = CONTEXT_INDEXES.map(
    index => contradictions[index] + sumBy(formEvidence, counts => counts[index]),
  );
  const priors = forms.map(
    form => form.priorCount * (1 + (entryCounts.get(form.entryId) ?? 0)) ** ENTRY_COUNT_EXPONENT,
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
  const maxRatio =
    forms[0].attachment === 'particle'
      ? Infinity
      : MAX_OBSERVED_RATIO_BASE ** (forms[0].key.length + 1);
  return forms.map((form, index) => {
    const count = weights[index] * (KANA_PRIOR_WEIGHT + Math.min(observedRatio, maxRatio));
    form.cost = toCost(count);
    return count;
  });
}

function adjustCost(form: LexiconForm, { entries }: Lexicon, entryCount: number): void {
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
    estimateKanjiForms(forms, { ...counts, entryCounts: new Map() }),
  );
  const entryCounts = countEntries(estimatedCounts);
  estimateGroups(kanjiGroups, forms => estimateKanjiForms(forms, { ...counts, entryCounts }));
  estimateGroups(kanaGroups, forms =>
    estimateKanaForms(forms, lexicon, { ...counts, entryCounts }),
  );
  lexicon.forms.forEach(form => adjustCost(form, lexicon, entryCounts.get(form.entryId) ?? 0));
  return estimatedCounts;
}
