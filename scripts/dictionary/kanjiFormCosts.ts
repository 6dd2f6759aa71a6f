import { sum, sumBy } from './collections';
import { toCost, type EstimationCounts } from './corpusCounts';
import type { RubyEvidence } from './countRubies';
import type { Lexicon, LexiconEntry, LexiconForm } from './lexicon';

const CONTEXT_INDEXES = [0, 1, 2];
/** The weight of a selective ruby, where one from a fully annotated work has 1. */
const SELECTIVE_RUBY_WEIGHT = 0.25;
/** Such authors seldom annotate a compound's Sino-Japanese reading, so each ruby stands for more. */
const SELECTIVE_COMPOUND_RUBY_WEIGHT = 0.8;
/** A name, or a reading that no dictionary lists, is usually annotated, so it is rarer in bare text. */
const ARCHIVE_FORM_WEIGHT = 0.4;
/** The more often a spelling occurs, the less its few ruby say about the rest. */
const PRIOR_WEIGHT_PER_OCCURRENCE = 0.006;
const MIN_PRIOR_WEIGHT = 0.3;
/** Even fully annotated works give a number a ruby only when it is read irregularly. */
const NUMBER_RUBY_WEIGHT = 0.02;
const REGULAR_NUMERAL_WEIGHT = 1000;
const NUMBER_PATTERN = /^[一二三四五六七八九十百千万]+[年回歳]?$/;
const REGULAR_NUMBER_READING_PATTERN =
  /^(?:いち|に|さん|よん|ご|ろく|しち|はち|きゅう|じゅう|ひゃく|せん|まん)+(?:ねん|かい|さい)?$/;
const CONTEXT_SMOOTHING_WEIGHT = 2;
/** How strongly an entry's count in all its spellings raises the prior of one of them. */
const ENTRY_COUNT_EXPONENT = 0.5;

function getEvidenceCounts(
  evidence: RubyEvidence | undefined,
  weight: number,
  selectiveWeight = SELECTIVE_RUBY_WEIGHT,
): number[] {
  return CONTEXT_INDEXES.map(index =>
    evidence
      ? weight * (evidence.ordinary[index] + selectiveWeight * evidence.selective[index])
      : 0,
  );
}

function getFormEvidence(
  form: LexiconForm,
  entry: LexiconEntry | undefined,
  { evidence, hasCommonRival }: { evidence?: RubyEvidence; hasCommonRival: boolean },
): number[] {
  if (NUMBER_PATTERN.test(form.key)) {
    return getEvidenceCounts(evidence, NUMBER_RUBY_WEIGHT);
  }
  if (form.source === 'archive' || entry?.isName) {
    return getEvidenceCounts(evidence, ARCHIVE_FORM_WEIGHT);
  }
  const isPlainCompound =
    entry?.origin === 'sinoJapanese' && form.key.length > 1 && !hasCommonRival;
  return getEvidenceCounts(
    evidence,
    1,
    isPlainCompound ? SELECTIVE_COMPOUND_RUBY_WEIGHT : SELECTIVE_RUBY_WEIGHT,
  );
}

function isRegularNumeral(form: LexiconForm): boolean {
  return (
    NUMBER_PATTERN.test(form.key) &&
    REGULAR_NUMBER_READING_PATTERN.test(form.stemReading) &&
    form.source === 'dictionary'
  );
}

/** The segmenter counts a spelling; its ruby divide that count among the readings. */
export function estimateKanjiForms(
  forms: LexiconForm[],
  { entries }: Lexicon,
  { rubies, formCounts, entryCounts }: EstimationCounts,
): number[] {
  const formEvidence = forms.map(form =>
    getFormEvidence(form, entries.get(form.entryId ?? -1), {
      evidence: rubies?.evidenceByFormId.get(form.id),
      hasCommonRival: forms.some(rival => rival.priorCount > form.priorCount),
    }),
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
