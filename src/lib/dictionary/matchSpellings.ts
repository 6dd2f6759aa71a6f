import { voiceFirstKana } from '../japanese/kana';
import { isKana } from '../japanese/scripts';
import {
  SCRIPT_CODES,
  isKanjiAt,
  isKatakanaAt,
  isSeparatorAt,
  type AnalysisText,
} from './analysisText';
import type { ConjugationClass } from './conjugations';
import { findInflectedTails, type InflectedTail } from './inflections';
import type { Match } from './match';
import type { StemQuery } from './stemQueries';
import type { Attachment, Dictionary, WordForm } from './types';

interface MatchOptions {
  /** A form of a key in kana is ignored if it costs this much more than the key's first. */
  maxKanaCostRange?: number;
  allowsIncompleteTail?: boolean;
}

type FindTails = (stemEnd: number, form: WordForm) => InflectedTail[];

const DEFAULT_MAX_KANA_COST_RANGE = 11;
const DETACHED_COST = 5;
const COUNTED_BONUS = 2;
const SCRIPT_MISMATCH_COST = 4.5;
const KANA_SIZE_MISMATCH_COST = 7;
const SPLIT_KATAKANA_COST = 4;
export const NUMERAL_PATTERN = /[0-9０-９〇一二三四五六七八九十百千万廿何幾数]/;
const SMALL_KANA_PATTERN = /[ゃゅょっャュョッ]/;
const NON_INITIAL_CHARACTERS = '々ゃゅょャュョッーぁぃぅぇぉァィゥェォ';
const CLOSING_BRACKETS = '」』）〕】';
const ADVERBIAL_ENDINGS = 'にとくうもはばやかで';
const FIRST_KATAKANA = 'ァ';

function isHiraganaAt(text: AnalysisText, index: number): boolean {
  return text.scriptCodes[index] === SCRIPT_CODES.hiragana;
}

/** True if the neighbouring characters could be the word on which a form depends. */
function isAttached(
  text: AnalysisText,
  { start, end }: StemQuery,
  attachment: Attachment,
): boolean {
  switch (attachment) {
    case 'particle':
      return !isSeparatorAt(text, start - 1) || CLOSING_BRACKETS.includes(text.text[start - 1]);
    case 'copula':
      return !isSeparatorAt(text, start - 1) && !'にと'.includes(text.keyText[start - 1]);
    case 'afterAdverbial':
      return isSeparatorAt(text, start - 1) || ADVERBIAL_ENDINGS.includes(text.keyText[start - 1]);
    case 'prefix':
      return isKanjiAt(text, end) || (isHiraganaAt(text, start) && !isSeparatorAt(text, end));
    case 'suffix':
    case 'counter':
      return (
        !isSeparatorAt(text, start - 1) &&
        !(isKanjiAt(text, start) && isHiraganaAt(text, start - 1))
      );
  }
}

function getAttachmentCost(text: AnalysisText, query: StemQuery, { attachment }: WordForm): number {
  if (attachment === 'counter' && NUMERAL_PATTERN.test(text.keyText[query.start - 1] ?? '')) {
    return -COUNTED_BONUS;
  }
  if (!attachment || isAttached(text, query, attachment)) {
    return attachment === 'counter' ? COUNTED_BONUS : 0;
  }
  return DETACHED_COST;
}

/** Keys fold script and kana size; this restores the evidence that they give. */
function getKanaMismatchCost(
  text: AnalysisText,
  { start, end }: StemQuery,
  form: WordForm,
): number {
  const isKatakanaForm = form.stemReading >= FIRST_KATAKANA;
  const isPrintedSmall = SMALL_KANA_PATTERN.test(text.text.slice(start, end));
  const isFormSmall = SMALL_KANA_PATTERN.test(form.stemReading);
  const isSizeFree = !isPrintedSmall && (text.isHistoricalKana || isKatakanaForm);
  return (
    (isKatakanaForm === isKatakanaAt(text, start) ? 0 : SCRIPT_MISMATCH_COST) +
    (isPrintedSmall === isFormSmall || isSizeFree
      ? 0
      : KANA_SIZE_MISMATCH_COST / (isFormSmall ? 2 : 1))
  );
}

export function getBoundaryCost(text: AnalysisText, start: number): number {
  const isInsideKatakana = isKatakanaAt(text, start - 1) && isKatakanaAt(text, start);
  return (
    (isInsideKatakana ? SPLIT_KATAKANA_COST : 0) +
    (NON_INITIAL_CHARACTERS.includes(text.text[start]) ? DETACHED_COST : 0)
  );
}

function getStemCost(text: AnalysisText, query: StemQuery, form: WordForm): number {
  return (
    form.cost +
    query.cost +
    (form.afterKanjiCost !== 0 && isKanjiAt(text, query.start - 1) ? form.afterKanjiCost : 0) +
    (form.beforeKanjiCost !== 0 && isKanjiAt(text, query.end) ? form.beforeKanjiCost : 0) +
    getAttachmentCost(text, query, form)
  );
}

/** Returns a function that finds the tails of a form; homophones share the work. */
function createTailFinder(text: AnalysisText, allowsIncompleteTail: boolean): FindTails {
  const tailsByStemEnd: Map<ConjugationClass | null, InflectedTail[]>[] = [];
  return (stemEnd, { conjugationClass }) => {
    const tailsByClass = (tailsByStemEnd[stemEnd] ??= new Map());
    let tails = tailsByClass.get(conjugationClass);
    if (!tails) {
      tails = conjugationClass
        ? findInflectedTails(text, stemEnd, conjugationClass).filter(
            tail => tail.isComplete || allowsIncompleteTail,
          )
        : [{ end: stemEnd, reading: '', inflections: [], cost: 0, isComplete: true }];
      tailsByClass.set(conjugationClass, tails);
    }
    return tails;
  };
}

/** Matches the forms of each query, with every inflection that the text allows. */
export async function matchSpellings(
  dictionary: Dictionary,
  text: AnalysisText,
  queries: StemQuery[],
  {
    maxKanaCostRange = DEFAULT_MAX_KANA_COST_RANGE,
    allowsIncompleteTail = false,
  }: MatchOptions = {},
): Promise<Match[]> {
  const formsByKey = await dictionary.findForms(queries.map(query => query.key));
  const findTails = createTailFinder(text, allowsIncompleteTail);
  const matches: Match[] = [];
  for (const query of queries) {
    const forms = formsByKey.get(query.key);
    if (!forms) {
      continue;
    }
    const isKanaKey = isKana(query.key);
    const maxCost = isKanaKey ? forms[0].cost + maxKanaCostRange : Infinity;
    const boundaryCost = getBoundaryCost(text, query.start);
    for (const form of forms) {
      if (form.cost > maxCost) {
        break;
      }
      for (const tail of findTails(query.end, form)) {
        const kanaCost = isKanaKey ? getKanaMismatchCost(text, query, form) : 0;
        const stemReading =
          query.respelling === 'voicing' ? voiceFirstKana(form.stemReading) : form.stemReading;
        matches.push({
          start: query.start,
          stemEnd: query.end,
          end: tail.end,
          form,
          surfaceReading: stemReading + tail.reading,
          inflections: tail.inflections,
          cost: boundaryCost + getStemCost(text, query, form) + kanaCost + tail.cost,
          rubyAgreement: 'absent',
        });
      }
    }
  }
  return matches;
}
