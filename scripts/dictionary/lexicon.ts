import { convertToHiragana } from '../../src/lib/japanese/kana';
import { modernizeKanji } from '../../src/lib/japanese/oldKanji';
import { containsKanji, isKana } from '../../src/lib/japanese/scripts';
import type { LoanSource, WordForm, WordOrigin } from '../../src/lib/dictionary/types';
import { groupBy, rankBy } from './collections';
import type { EdictLine, EdictSense } from './edict';

/** The EDICT lines that share a reading and their senses. */
export interface LexiconEntry {
  id: number;
  reading: string;
  /** The preferred spelling comes first. */
  lines: EdictLine[];
  senses: EdictSense[];
  isCommon: boolean;
  isName: boolean;
  origin: WordOrigin | null;
  loanSource: LoanSource | null;
}

export interface LexiconForm extends WordForm {
  /** Identifies the form across runs. */
  id: string;
  key: string;
  headword: string;
  /** A variant is derived or from UniDic; an archive form is known only from ruby. */
  source: 'dictionary' | 'variant' | 'archive';
  /** The count that is assumed before any text is counted. */
  priorCount: number;
}

export interface Lexicon {
  entries: Map<number, LexiconEntry>;
  forms: LexiconForm[];
}

function getLinePreference(line: EdictLine): number {
  return (
    (line.isCommon ? 4 : 0) + (line.isIrregular ? 0 : 2) + (containsKanji(line.spelling) ? 1 : 0)
  );
}

export function createEntry(lines: EdictLine[], id: number, isName: boolean): LexiconEntry {
  const rankedLines = rankBy(lines, getLinePreference).map(line => ({
    ...line,
    spelling: modernizeKanji(line.spelling),
  }));
  const [{ reading, senses, loanSource }] = rankedLines;
  const isCommon = lines.some(line => line.isCommon);
  return {
    id,
    reading,
    lines: rankedLines,
    senses,
    isCommon,
    isName,
    origin: loanSource && 'loanword',
    loanSource,
  };
}

export function createEntries(lines: EdictLine[]): LexiconEntry[] {
  const groups = groupBy(
    lines,
    line => convertToHiragana(line.reading) + JSON.stringify(line.senses),
  );
  return [...groups.values()].map((group, index) => createEntry(group, index + 1, false));
}

export function isUsuallyKana(entry: LexiconEntry): boolean {
  return (
    entry.senses[0].tags.includes('usuallyKana') || entry.lines.every(line => isKana(line.spelling))
  );
}

/** Returns the spelling under which a word that is printed in kana is shown. */
export function getKanaHeadword(entry: LexiconEntry): string {
  return isUsuallyKana(entry) ? entry.reading : entry.lines[0].spelling;
}

/** Returns the preferred spelling that has the same kanji as spelling, or else shares one with it. */
export function getHeadword(entry: LexiconEntry, spelling: string): string {
  const getKanji = (text: string) => [...text].filter(containsKanji).join('');
  const kanji = getKanji(spelling);
  const spellings = entry.lines.map(line => line.spelling);
  return (
    spellings.find(candidate => getKanji(candidate) === kanji) ??
    spellings.find(candidate => [...kanji].some(character => candidate.includes(character))) ??
    getKanaHeadword(entry)
  );
}

type FormFields = Pick<
  LexiconForm,
  'key' | 'entryId' | 'stemReading' | 'headword' | 'source' | 'priorCount'
> &
  Partial<Pick<LexiconForm, 'conjugationClass' | 'attachment'>>;

export function createForm(fields: FormFields): LexiconForm {
  const { key, entryId, stemReading, conjugationClass = null, attachment = null } = fields;
  return {
    id: `${key} ${entryId} ${conjugationClass} ${stemReading}`,
    key,
    entryId,
    stemReading,
    conjugationClass,
    attachment,
    headword: fields.headword,
    source: fields.source,
    priorCount: fields.priorCount,
    spellingIndex: 0,
    cost: 0,
    afterKanjiCost: 0,
    beforeKanjiCost: 0,
  };
}
