import { isNameSense } from '../../dictionary/tags';
import type { Word } from '../../dictionary/types';
import { modernizeKanji } from '../../japanese/oldKanji';
import { containsKanji } from '../../japanese/scripts';
import type { Answer, AnswerSection } from '../types';
import {
  createAnswer,
  createSection,
  createTerm,
  createText,
  type FacetContext,
} from './answerParts';
import { describeBreakdown } from './breakdown';

function getUnknownOriginText({ sense, strings: { etymology } }: FacetContext): string {
  if (sense && isNameSense(sense)) {
    return etymology.name;
  }
  return sense?.partsOfSpeech.includes('expression') ? etymology.phrase : etymology.unknownOrigin;
}

function describeOrigin(context: FacetContext): AnswerSection {
  const { word, strings, labels } = context;
  const { origin, loanSource } = word.entry ?? {};
  const { etymology } = strings;
  if (!origin) {
    return createSection(etymology.title, [createText('text', getUnknownOriginText(context))]);
  }
  const language = labels.loanLanguages[loanSource?.language ?? ''];
  const isLoanword = origin === 'loanword';
  return createSection(etymology.title, [
    createText(
      'lead',
      isLoanword && language ? etymology.loanwordFrom(language) : etymology.origins[origin],
    ),
    createText('text', !(isLoanword && language) && etymology.descriptions[origin]),
    createText('text', loanSource?.word && etymology.sourceWord(loanSource.word)),
    createText('text', isLoanword && containsKanji(word.surface) && etymology.appliedKanji),
  ]);
}

function findKanjiSpelling({ surface, entry }: Word): string | undefined {
  return containsKanji(surface) ? undefined : entry?.spellings.find(containsKanji);
}

function describeSpellings({ word, strings }: FacetContext): AnswerSection {
  const { etymology } = strings;
  const historicalReading = word.entry?.historicalReading;
  const kanjiSpelling = findKanjiSpelling(word);
  const modernSurface = modernizeKanji(word.surface);
  return createSection(etymology.spellings, [
    !!historicalReading &&
      createTerm(historicalReading, { detail: etymology.historicalKana(word.reading) }),
    modernSurface !== word.surface &&
      createTerm(word.surface, { detail: etymology.oldKanji(modernSurface) }),
    !!kanjiSpelling && createTerm(kanjiSpelling, { detail: etymology.kanjiSpelling }),
    !!word.authorReading && createTerm(word.authorReading, { detail: etymology.authorReading }),
  ]);
}

export async function explainEtymology(context: FacetContext): Promise<Answer> {
  const { word } = context;
  const origin = word.entry?.origin;
  const headword = findKanjiSpelling(word) ?? word.headword;
  // The kanji of a loanword were chosen afterwards, so they say nothing of its parts.
  const breakdown =
    origin === 'loanword' ? [] : await describeBreakdown(context, { ...word, headword });
  const spellings = describeSpellings(context);
  return createAnswer(
    [describeOrigin(context), ...breakdown, spellings],
    Boolean(origin) || breakdown.length > 0 || spellings.items.length > 0,
  );
}
