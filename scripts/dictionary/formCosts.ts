import { isKana } from '../../src/lib/japanese/scripts';
import { addCount, groupBy } from './collections';
import { VARIANT_SHARE, toCost, type CorpusCounts } from './corpusCounts';
import { estimateKanaForms } from './kanaFormCosts';
import { estimateKanjiForms } from './kanjiFormCosts';
import type { Lexicon, LexiconForm } from './lexicon';
import { USUALLY_LITERAL_KEYS } from './supplement';

const MAX_VARIANT_RATIO = 3;
/** A word with no entry has no meaning to show, so its parts may serve better. */
const NO_ENTRY_COST = 2.5;
const USUALLY_LITERAL_COST = 5;
/** Keeps a phrase such as と云う behind the word that the user pressed. */
const EXPRESSION_COST = 2;

/** otherCount is the count of the entry's other spellings in kanji. */
function adjustCost(form: LexiconForm, { entries }: Lexicon, otherCount: number): void {
  form.cost += USUALLY_LITERAL_KEYS.has(form.key) ? USUALLY_LITERAL_COST : 0;
  if (isKana(form.key)) {
    return;
  }
  if (form.source === 'variant' && form.key.length > 1 && form.entryId !== null) {
    // A variant that outnumbers every real spelling is a false match.
    const minCost = toCost(MAX_VARIANT_RATIO * (otherCount + 1));
    form.cost = Math.max(minCost, Math.min(form.cost, toCost(VARIANT_SHARE * otherCount)));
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
  lexicon.forms.forEach(form =>
    adjustCost(
      form,
      lexicon,
      Math.max(0, (entryCounts.get(form.entryId) ?? 0) - (estimatedCounts.get(form) ?? 0)),
    ),
  );
  return estimatedCounts;
}
