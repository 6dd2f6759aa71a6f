import type { TextRange } from '../document/types';
import { SCRIPT_CODES, isKanjiAt, isSeparatorAt, type AnalysisText } from './analysisText';
import type { Match } from './match';
import { getBoundaryCost } from './matchSpellings';
import { getSplitRubyCost } from './rubyAgreement';

const CHARACTER_COST = 20;
const KANJI_PAIR_COST = 27;
export const RUBY_BASE_COST = 22;
const NUMBER_COST = 12;

/** Scripts in which a whole run is one word, with the cost of a run that has no entry. */
const RUN_COSTS: Record<string, number | undefined> = {
  [SCRIPT_CODES.katakana]: 21,
  [SCRIPT_CODES.letter]: 21,
  [SCRIPT_CODES.digit]: 10,
  [SCRIPT_CODES.repeatMark]: 15,
};
const KANJI_NUMBER_PATTERN = /[〇一二三四五六七八九十百千万]{3,}/g;

export function createUnknownMatch({ start, end }: TextRange, cost: number): Match {
  return {
    start,
    end,
    stemEnd: end,
    form: null,
    surfaceReading: '',
    inflections: [],
    cost,
    rubyAgreement: 'absent',
  };
}

function getCharacterEnd(text: AnalysisText, start: number): number {
  return start + String.fromCodePoint(text.text.codePointAt(start) ?? 0).length;
}

function getRunEnd({ scriptCodes }: AnalysisText, start: number): number {
  let end = start + 1;
  while (scriptCodes[end] === scriptCodes[start]) {
    end++;
  }
  return end;
}

/** Returns the matches that let the lattice pass over text for which the dictionary has no form. */
export function matchUnknownWords(text: AnalysisText): Match[] {
  const matches: Match[] = [];
  function addMatch(start: number, end: number, cost: number): void {
    const match = createUnknownMatch({ start, end }, cost + getBoundaryCost(text, start));
    matches.push({ ...match, cost: match.cost + getSplitRubyCost(text, match) });
  }

  for (let start = 0; start < text.text.length; start = getCharacterEnd(text, start)) {
    const end = getCharacterEnd(text, start);
    const runCost = RUN_COSTS[text.scriptCodes[start]];
    if (isSeparatorAt(text, start)) {
      matches.push(createUnknownMatch({ start, end }, 0));
    } else if (runCost !== undefined) {
      addMatch(start, getRunEnd(text, start), runCost);
    } else {
      addMatch(start, end, CHARACTER_COST);
    }
    if (isKanjiAt(text, start) && isKanjiAt(text, end)) {
      addMatch(start, getCharacterEnd(text, end), KANJI_PAIR_COST);
    }
  }
  for (const { 0: digits, index } of text.keyText.matchAll(KANJI_NUMBER_PATTERN)) {
    addMatch(index, index + digits.length, NUMBER_COST);
  }
  for (const ruby of text.rubies) {
    addMatch(ruby.start, ruby.end, RUBY_BASE_COST);
  }
  return matches;
}
