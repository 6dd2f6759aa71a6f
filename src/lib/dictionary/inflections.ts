import { foldKana } from '../japanese/historicalKana';
import { isSeparatorAt, type AnalysisText } from './analysisText';
import { AUXILIARIES, type InflectionId } from './auxiliaries';
import {
  CONJUGATIONS,
  type BaseForm,
  type Conjugation,
  type ConjugationClass,
} from './conjugations';
import type { Inflection } from './types';

/** The endings and auxiliaries that follow a stem. */
export interface InflectedTail {
  end: number;
  reading: string;
  inflections: Inflection[];
  cost: number;
  /** False if the tail ends in a form that needs an auxiliary, such as the irrealis. */
  isComplete: boolean;
}

interface Spelling {
  key: string;
  reading: string;
}

interface Transition extends Spelling {
  baseForm: BaseForm;
  inflection?: Inflection;
  modernCost: number;
  classicalCost: number;
}

/** A stem of a class awaits an ending; a base form awaits an auxiliary. */
type State = ConjugationClass | BaseForm;

type TailPrefix = Omit<InflectedTail, 'isComplete'>;

const MAX_AUXILIARY_COUNT = 6;
const INCOMPLETE_COST = 10;
const MODERN_PROSE_CLASSICAL_FORM_COST = 2.5;
const NOMINAL_CONTINUATIVE_COST = 2;
const MID_CLAUSE_TERMINAL_COST = 2.5;

/** The cost of ending in each form that can end a word, and the inflection that names the form. */
const FINAL_FORMS: Partial<Record<BaseForm, [cost: number, id?: InflectionId]>> = {
  final: [0],
  teForm: [0],
  contractedNegative: [0],
  terminal: [0.7],
  adverbial: [1, 'continuative'],
  continuative: [1.8, 'continuative'],
  auxiliaryContinuative: [7, 'continuative'],
  classicalTerminal: [0.5, 'classicalTerminal'],
  classicalAttributive: [1, 'classicalAttributive'],
  imperative: [4, 'imperative'],
  realis: [6, 'realis'],
};

function parseSpellings(notation: string): Spelling[] {
  return notation.split(' ').map(item => {
    const [printedText, reading = printedText] = item.replace('-', '').split('>');
    return { key: foldKana(printedText), reading };
  });
}

function listEndings(conjugation: Conjugation): Transition[] {
  return Object.entries(conjugation).flatMap(([baseForm, notation]) =>
    parseSpellings(notation).map(spelling => ({
      ...spelling,
      baseForm: baseForm as BaseForm,
      modernCost: 0,
      classicalCost: 0,
    })),
  );
}

function listAuxiliaryTransitions(baseForm: BaseForm): Transition[] {
  return AUXILIARIES.filter(([, , , , baseForms]) => baseForms.includes(baseForm)).flatMap(
    ([id, auxiliary, stems, conjugationClass, , [modernCost, classicalCost]]) =>
      parseSpellings(stems).flatMap(stem =>
        listEndings(CONJUGATIONS[conjugationClass]).map(ending => ({
          key: stem.key + ending.key,
          reading: stem.reading + ending.reading,
          baseForm: ending.baseForm,
          inflection: { id, auxiliary },
          modernCost,
          classicalCost,
        })),
      ),
  );
}

const transitionCache = new Map<State, Map<string, Transition[]>>();

/** Indexes transitions by their first character. Those that print nothing are in every list. */
function indexTransitions(transitions: Transition[]): Map<string, Transition[]> {
  const firstCharacters = ['', ...transitions.map(({ key }) => key.slice(0, 1))];
  return new Map(
    firstCharacters.map(character => [
      character,
      transitions.filter(({ key }) => key === '' || key[0] === character),
    ]),
  );
}

/** Returns the transitions out of state that can match the text at offset. */
function getTransitions(state: State, text: AnalysisText, offset: number): Transition[] {
  let index = transitionCache.get(state);
  if (!index) {
    index = indexTransitions(listTransitions(state));
    transitionCache.set(state, index);
  }
  return index.get(text.keyText[offset]) ?? index.get('') ?? [];
}

function listTransitions(state: State): Transition[] {
  return state in CONJUGATIONS
    ? listEndings(CONJUGATIONS[state as ConjugationClass])
    : listAuxiliaryTransitions(state as BaseForm);
}

function getContextCost(text: AnalysisText, baseForm: BaseForm, end: number): number {
  if (baseForm === 'continuative') {
    // Before a particle, the same spelling is usually a noun.
    return 'のはをがでと'.includes(text.keyText[end]) ? NOMINAL_CONTINUATIVE_COST : 0;
  }
  if (baseForm !== 'classicalTerminal' && baseForm !== 'classicalAttributive') {
    return 0;
  }
  const isClauseEnd = isSeparatorAt(text, end) || 'とや'.includes(text.keyText[end]);
  return (
    (text.isClassical ? 0 : MODERN_PROSE_CLASSICAL_FORM_COST) +
    (baseForm === 'classicalTerminal' && !isClauseEnd ? MID_CLAUSE_TERMINAL_COST : 0)
  );
}

function finishTail(text: AnalysisText, prefix: TailPrefix, baseForm: BaseForm): InflectedTail {
  const finalForm = FINAL_FORMS[baseForm];
  const [cost, id] = finalForm ?? [INCOMPLETE_COST, 'irrealis'];
  const isFormNamed = id && (prefix.inflections.length === 0 || id === 'imperative');
  return {
    end: prefix.end,
    reading: prefix.reading,
    inflections: isFormNamed ? [...prefix.inflections, { id, auxiliary: '' }] : prefix.inflections,
    cost: prefix.cost + cost + getContextCost(text, baseForm, prefix.end),
    isComplete: finalForm !== undefined,
  };
}

function collectTails(
  text: AnalysisText,
  prefix: TailPrefix,
  state: State,
  tails: InflectedTail[],
): void {
  for (const transition of getTransitions(state, text, prefix.end)) {
    if (!text.keyText.startsWith(transition.key, prefix.end)) {
      continue;
    }
    const { inflection } = transition;
    const extended = {
      end: prefix.end + transition.key.length,
      reading: prefix.reading + transition.reading,
      inflections: inflection ? [...prefix.inflections, inflection] : prefix.inflections,
      cost: prefix.cost + (text.isClassical ? transition.classicalCost : transition.modernCost),
    };
    const tail = finishTail(text, extended, transition.baseForm);
    const index = tails.findIndex(other => other.end === tail.end);
    if (index < 0) {
      tails.push(tail);
    } else if (tail.cost < tails[index].cost) {
      tails[index] = tail;
    }
    if (extended.inflections.length < MAX_AUXILIARY_COUNT) {
      collectTails(text, extended, transition.baseForm, tails);
    }
  }
}

/** Returns the most probable way in which a stem that ends at stemEnd inflects to each end offset. */
export function findInflectedTails(
  text: AnalysisText,
  stemEnd: number,
  conjugationClass: ConjugationClass,
): InflectedTail[] {
  const tails: InflectedTail[] = [];
  collectTails(
    text,
    { end: stemEnd, reading: '', inflections: [], cost: 0 },
    conjugationClass,
    tails,
  );
  return tails;
}
