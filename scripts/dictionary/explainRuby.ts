import type { AnalysisText } from '../../src/lib/dictionary/analysisText';
import { agreesWithRuby, hasEntry, type Match } from '../../src/lib/dictionary/match';
import { matchReadings, type ReadingMatch } from '../../src/lib/dictionary/matchReadings';
import { matchSpellings } from '../../src/lib/dictionary/matchSpellings';
import { applyRubies, compareReadings, splitsRuby } from '../../src/lib/dictionary/rubyAgreement';
import { listStemQueries } from '../../src/lib/dictionary/stemQueries';
import type { Dictionary, Ruby } from '../../src/lib/dictionary/types';
import { modernizeReading } from '../../src/lib/japanese/historicalKana';
import { voiceFirstKana } from '../../src/lib/japanese/kana';
import { expandRepeatMarks } from '../../src/lib/japanese/repeatMarks';
import { isKatakana } from '../../src/lib/japanese/scripts';
import { rankBy } from './collections';
import { createForm, getHeadword, type LexiconEntry, type LexiconForm } from './lexicon';

export interface RubyContext {
  dictionary: Dictionary;
  entries: Map<number, LexiconEntry>;
  nameFormsByKey: Map<string, LexiconForm[]>;
}

export interface RubyExplanation {
  /** The form that the ruby attests: a listed one, or a new one whose source is the archive. */
  form: LexiconForm;
  stemEnd: number;
  end: number;
  /** The keys that match as much text, but have no form with this reading. */
  contradictedKeys: string[];
}

/** What the rest of the sentence would pay for a character that a match leaves out. */
const COST_PER_CHARACTER = 4;
const MAX_RELATED_COST = 21;
const MAX_UNRELATED_COST = 19;
const ARCHIVE_PRIOR_COUNT = 0.01;

function selectBestMatch<Candidate extends Match>(matches: Candidate[]): Candidate | undefined {
  return rankBy(matches, match => match.end * COST_PER_CHARACTER - match.cost)[0];
}

function getForm(match: Match): LexiconForm {
  return match.form as LexiconForm;
}

function deriveForm(form: LexiconForm, changes: Partial<LexiconForm>): LexiconForm {
  return createForm({ ...form, source: 'archive', priorCount: ARCHIVE_PRIOR_COUNT, ...changes });
}

function explainBySpelling(match: Match): LexiconForm {
  const form = getForm(match);
  return match.rubyAgreement === 'voiced'
    ? deriveForm(form, { stemReading: voiceFirstKana(form.stemReading) })
    : form;
}

function isCredible(match: ReadingMatch, ruby: Ruby): boolean {
  const isDistinctive =
    ruby.reading.length > 1 && (match.end > ruby.end || isKatakana(ruby.reading));
  return match.cost < (match.isRelated ? MAX_RELATED_COST : isDistinctive ? MAX_UNRELATED_COST : 0);
}

/** Creates a form that spells the matched entry as the text does. */
function explainByReading(
  { entries }: RubyContext,
  text: AnalysisText,
  match: Match,
  ruby: Ruby,
): LexiconForm {
  const form = getForm(match);
  const entry = entries.get(form.entryId ?? -1);
  // In 於《おい》て the ruby hides the start of the ending, so only that whole spelling is known.
  const isStemPrinted = match.stemEnd >= ruby.end;
  const key = text.keyText.slice(match.start, isStemPrinted ? match.stemEnd : match.end);
  return deriveForm(form, {
    key,
    headword: entry && getHeadword(entry, key),
    ...(isStemPrinted ? {} : { conjugationClass: null, stemReading: match.surfaceReading }),
  });
}

async function explainUnlistedReading(
  context: RubyContext,
  text: AnalysisText,
  { ruby, matches }: { ruby: Ruby; matches: Match[] },
): Promise<Omit<RubyExplanation, 'contradictedKeys'>> {
  const key = text.keyText.slice(ruby.start, ruby.end);
  const range = { stemEnd: ruby.end, end: ruby.end };
  const readingMatch = selectBestMatch(
    (await matchReadings(context.dictionary, text, ruby)).filter(match => isCredible(match, ruby)),
  );
  const nameForm = context.nameFormsByKey
    .get(key)
    ?.find(form => compareReadings(ruby.reading, form.stemReading) === 'exact');

  const compound = selectBestMatch(
    matches.filter(
      match =>
        key.length > 1 &&
        match.end === ruby.end &&
        hasEntry(match) &&
        !match.form?.conjugationClass,
    ),
  );
  const isOtherName =
    context.entries.get(nameForm?.entryId ?? -1)?.senses[0].partsOfSpeech[0] === 'otherName';
  if (nameForm && !readingMatch?.isRelated && !(compound && isOtherName)) {
    return { ...range, form: nameForm };
  }
  if (readingMatch && (!compound || readingMatch.end > ruby.end)) {
    const { stemEnd, end } = readingMatch;
    return { stemEnd, end, form: explainByReading(context, text, readingMatch, ruby) };
  }
  const stemReading =
    readingMatch?.surfaceReading ??
    (text.isHistoricalKana ? modernizeReading(ruby.reading) : expandRepeatMarks(ruby.reading));
  const form = compound
    ? deriveForm(getForm(compound), { stemReading })
    : createForm({
        key,
        stemReading,
        entryId: null,
        headword: key,
        source: 'archive',
        priorCount: ARCHIVE_PRIOR_COUNT,
      });
  return { ...range, form };
}

/** Decides which form of which word a ruby attests. */
export async function explainRuby(
  context: RubyContext,
  text: AnalysisText,
  ruby: Ruby,
): Promise<RubyExplanation> {
  const matches = (
    await matchSpellings(context.dictionary, text, listStemQueries(text, ruby.start))
  )
    .filter(match => match.end >= ruby.end && !splitsRuby(text, match))
    .map(match => applyRubies(text, match));
  const agreeingMatches = matches.filter(agreesWithRuby);
  const bestMatch = selectBestMatch(agreeingMatches);
  const explanation = bestMatch
    ? { form: explainBySpelling(bestMatch), stemEnd: bestMatch.stemEnd, end: bestMatch.end }
    : await explainUnlistedReading(context, text, { ruby, matches });
  const contradictedKeys = new Set(
    matches.filter(match => match.end >= explanation.end).map(match => getForm(match).key),
  );
  [explanation.form, ...agreeingMatches.map(getForm)].forEach(form =>
    contradictedKeys.delete(form.key),
  );
  return { ...explanation, contradictedKeys: [...contradictedKeys] };
}
