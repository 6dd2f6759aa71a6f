import { sum, sumBy } from './collections';
import { VARIANT_SHARE, toCost, type EstimationCounts } from './corpusCounts';
import { isUsuallyKana, type Lexicon, type LexiconEntry, type LexiconForm } from './lexicon';
import { findKanaPriorCount } from './supplement';

const RARELY_KANA_SHARE = 0.03;
const SINO_JAPANESE_KANA_SHARE = 0.004;
const USUALLY_KANA_SHARE = 1;
/** By length: a word of one or two kana is usually a scrap of a longer one. */
const SHORT_KANA_WEIGHTS = [0, 0.03, 0.5];
const KANA_PRIOR_WEIGHT = 0.3;
const MAX_OBSERVED_RATIO_BASE = 4;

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

/** A short form that far exceeds its prior is absorbing scraps of other words. */
function getMaxObservedRatio(forms: LexiconForm[], entries: Lexicon['entries']): number {
  const [{ attachment, key }] = forms;
  if (attachment === 'particle' || attachment === 'copula') {
    return Infinity;
  }
  const isEstablished = forms.some(form => entries.get(form.entryId ?? -1)?.isCommon);
  return MAX_OBSERVED_RATIO_BASE ** (key.length + (isEstablished ? 1 : -1));
}

/** Kana has no ruby, so homophones divide their count by how frequent each is in kanji. */
export function estimateKanaForms(
  forms: LexiconForm[],
  { entries }: Lexicon,
  { formCounts, entryCounts }: EstimationCounts,
): number[] {
  const weights = forms.map(form => {
    const entry = entries.get(form.entryId ?? -1);
    const share = getKanaShare(form, entry);
    const isShortWord =
      form.attachment !== 'particle' && !(form.conjugationClass && entry?.isCommon);
    const lengthWeight = (isShortWord && SHORT_KANA_WEIGHTS[form.key.length]) || 1;
    return lengthWeight * (form.priorCount + share * (entryCounts.get(form.entryId) ?? 0));
  });
  const groupCount = sumBy(forms, form => formCounts?.get(form.id) ?? 0);
  const observedRatio = formCounts ? groupCount / sum(weights) : 1;
  const maxRatio = getMaxObservedRatio(forms, entries);
  return forms.map((form, index) => {
    const entry = entries.get(form.entryId ?? -1);
    // The segmenter cannot recover a word such as いい once a homophone has taken its count.
    const minCount = entry && !form.conjugationClass ? (findKanaPriorCount(entry.lines) ?? 0) : 0;
    const count = Math.max(
      minCount,
      weights[index] * (KANA_PRIOR_WEIGHT + Math.min(observedRatio, maxRatio)),
    );
    form.cost = toCost(count);
    return count;
  });
}
