import { expandRepeatMarks } from '../../src/lib/japanese/repeatMarks';
import { isKatakana } from '../../src/lib/japanese/scripts';
import { devoiceFirstKana } from '../../src/lib/japanese/kana';
import { addCount, groupBy, rankBy, sumBy } from './collections';
import type { RubyCounts } from './countRubies';
import { REFERENCE_WORD_COUNT } from './corpusCounts';
import type { Lexicon, LexiconEntry, LexiconForm } from './lexicon';
import type { EntryFacts } from './writeDatabase';

const WORDS_PER_FREQUENCY_UNIT = 1_000_000;
const MIN_HISTORICAL_SPELLING_COUNT = 2;

function enlargeKana(text: string): string {
  return text.replace(/[っゃゅょゎ]/g, kana => String.fromCharCode(kana.charCodeAt(0) + 1));
}

/** Returns the spelling of the reading that most ruby in historical kana use, if it is not the modern one. */
function findHistoricalReading(
  entry: LexiconEntry,
  forms: LexiconForm[],
  historicalSpellings: RubyCounts['historicalSpellings'],
): string | null {
  const counts = new Map<string, number>();
  for (const form of forms.filter(({ stemReading }) => entry.reading.startsWith(stemReading))) {
    const ending =
      form.conjugationClass === 'godanW' ? 'ふ' : entry.reading.slice(form.stemReading.length);
    historicalSpellings
      .get(form.id)
      ?.forEach((count, stem) =>
        addCount(counts, enlargeKana(expandRepeatMarks(stem)) + ending, count),
      );
  }
  const [reading, count] = rankBy(counts, ([, spellingCount]) => spellingCount)[0] ?? ['', 0];
  const isDifferent = devoiceFirstKana(reading) !== devoiceFirstKana(enlargeKana(entry.reading));
  return count >= MIN_HISTORICAL_SPELLING_COUNT &&
    isDifferent &&
    !isKatakana(reading) &&
    !isKatakana(entry.reading)
    ? reading
    : null;
}

interface FactSources {
  estimatedCounts: Map<LexiconForm, number>;
  /** The entries that the segmenter or a ruby has met; the others have a frequency of 0. */
  attestedEntryIds: Set<number | null>;
  historicalSpellings: RubyCounts['historicalSpellings'];
}

/** Returns the facts of each entry, with no relations yet. */
export function collectEntryFacts(lexicon: Lexicon, sources: FactSources): Map<number, EntryFacts> {
  const getCount = (form: LexiconForm) => sources.estimatedCounts.get(form) ?? 0;
  const formsByEntryId = groupBy(lexicon.forms, form => form.entryId);
  const factsByEntryId = new Map<number, EntryFacts>();
  for (const entry of lexicon.entries.values()) {
    const forms = formsByEntryId.get(entry.id) ?? [];
    const headwordGroups = rankBy(
      groupBy(forms, form => form.headword),
      ([, group]) => sumBy(group, getCount),
    );
    const count = sources.attestedEntryIds.has(entry.id) ? sumBy(forms, getCount) : 0;
    factsByEntryId.set(entry.id, {
      headwords: headwordGroups.map(([headword]) => headword),
      frequency: Number(((count * WORDS_PER_FREQUENCY_UNIT) / REFERENCE_WORD_COUNT).toPrecision(2)),
      historicalReading: findHistoricalReading(entry, forms, sources.historicalSpellings),
      senseRelations: [],
    });
  }
  return factsByEntryId;
}
