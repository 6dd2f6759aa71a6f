import type { TextRange } from '../document/types';
import type { Inflection, WordForm } from './types';

export type RubyAgreement = 'absent' | 'exact' | 'voiced' | 'different';

/** One reading of a range of an AnalysisText as a word: a node of the lattice. */
export interface Match extends TextRange {
  stemEnd: number;
  /** Null for text that matches no form. */
  form: WordForm | null;
  surfaceReading: string;
  inflections: Inflection[];
  cost: number;
  rubyAgreement: RubyAgreement;
  /** Set if the entry was found by a ruby's reading, not by the printed spelling. */
  isHomophone?: true;
}

export function hasEntry(match: Match): boolean {
  return match.form !== null && match.form.entryId !== null;
}

export function agreesWithRuby(match: Match): boolean {
  return match.rubyAgreement === 'exact' || match.rubyAgreement === 'voiced';
}

export function listEntryIds(matches: Match[]): number[] {
  return [...new Set(matches.flatMap(match => match.form?.entryId ?? []))];
}
