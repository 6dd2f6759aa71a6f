import { modernizeReading } from '../japanese/historicalKana';
import { modernizeKanji } from '../japanese/oldKanji';
import { expandRepeatMarks } from '../japanese/repeatMarks';
import { isKana, isKanji } from '../japanese/scripts';
import type { AnalysisText } from './analysisText';
import { listEntryIds, type Match } from './match';
import { compareReadings, findRubiesInside, substituteRubies } from './rubyAgreement';
import type { Dictionary, DictionaryEntry, Word } from './types';

/** Returns the matched text in modern kana as the page reads it, or '' if a kanji has no ruby. */
function getPrintedReading(text: AnalysisText, match: Match): string {
  const reading = expandRepeatMarks(substituteRubies(text, match));
  if (!isKana(reading)) {
    return '';
  }
  const hasRuby = findRubiesInside(text, match).length > 0;
  return text.isHistoricalKana && hasRuby ? modernizeReading(reading) : reading;
}

function hasAuthorReading(match: Match, entry: DictionaryEntry): boolean {
  if (match.rubyAgreement === 'absent' || match.rubyAgreement === 'different') {
    return match.rubyAgreement === 'different';
  }
  // A form may carry a reading that the archive's ruby gave to the entry's spelling.
  return (
    !match.form?.conjugationClass &&
    compareReadings(match.surfaceReading, entry.reading) === 'different'
  );
}

function findRelatedSpelling(entry: DictionaryEntry, surface: string): string | undefined {
  const printedKanji = [...modernizeKanji(surface)].filter(isKanji);
  return entry.spellings.find(spelling => printedKanji.some(kanji => spelling.includes(kanji)));
}

function createWord(text: AnalysisText, match: Match, entry: DictionaryEntry | undefined): Word {
  const { start, end, form, inflections, rubyAgreement } = match;
  const surface = text.text.slice(start, end);
  const isFormReadingValid = form && rubyAgreement !== 'different' && rubyAgreement !== 'voiced';
  const surfaceReading = isFormReadingValid
    ? match.surfaceReading
    : getPrintedReading(text, match) || match.surfaceReading;
  const word = { start, end, surface, surfaceReading, inflections };
  if (!form || !entry) {
    return {
      ...word,
      headword: modernizeKanji(surface),
      reading: surfaceReading,
      entry: null,
      authorReading: null,
    };
  }
  return {
    ...word,
    headword:
      (match.isHomophone && findRelatedSpelling(entry, surface)) ||
      entry.spellings[form.spellingIndex],
    reading: entry.reading,
    entry,
    authorReading: hasAuthorReading(match, entry) ? substituteRubies(text, match) : null,
  };
}

/** Joins each match with its entry. */
export async function createWords(
  dictionary: Dictionary,
  text: AnalysisText,
  matches: Match[],
): Promise<Word[]> {
  const entries = await dictionary.getEntries(listEntryIds(matches));
  return matches.map(match => createWord(text, match, entries.get(match.form?.entryId ?? -1)));
}
