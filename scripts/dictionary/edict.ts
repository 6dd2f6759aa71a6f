import { readFileSync } from 'node:fs';
import type { PartOfSpeech, UsageTag } from '../../src/lib/dictionary/tags';
import type { LoanSource } from '../../src/lib/dictionary/types';
import { listUnique } from './collections';
import {
  IGNORED_CODES,
  IRREGULARITY_CODES,
  NAME_TYPES_BY_CODE,
  USAGE_TAGS_BY_CODE,
  getPartOfSpeech,
} from './edictCodes';

export interface EdictSense {
  /** EDICT's own codes, which name the conjugation. */
  codes: string[];
  partsOfSpeech: PartOfSpeech[];
  tags: UsageTag[];
  glosses: string[];
}

export interface EdictLine {
  spelling: string;
  reading: string;
  senses: EdictSense[];
  isCommon: boolean;
  isIrregular: boolean;
  loanSource: LoanSource | null;
}

const LINE_PATTERN = /^(\S+) (?:\[(\S+)\] )?\/(.+)\/$/;
const LEADING_GROUP_PATTERN = /^\(([^ ()]+)\) /;
const LOAN_NOTE_PATTERN = / ?\((wasei|[a-z]{3}): ?((?:[^()]|\([^()]*\))*)\)/;
const NON_LANGUAGE_LABELS = new Set(['lit', 'fig', 'esp', 'abb']);

export function readEdictLines(filePath: string): string[] {
  // The first line is the file's own header.
  return new TextDecoder('euc-jp').decode(readFileSync(filePath)).split('\n').slice(1, -1);
}

function isKnownCode(code: string): boolean {
  return (
    /^\d+$/.test(code) ||
    getPartOfSpeech(code) !== undefined ||
    [USAGE_TAGS_BY_CODE, IRREGULARITY_CODES, IGNORED_CODES].some(codes => codes.has(code))
  );
}

/** Separates the leading `(v1,vi) (2) (uk)` of a field from its gloss. */
function splitField(field: string): { codes: string[]; gloss: string } {
  const match = LEADING_GROUP_PATTERN.exec(field);
  const codes = match?.[1].split(',') ?? [];
  if (!match || !codes.every(isKnownCode)) {
    return { codes: [], gloss: field };
  }
  const rest = splitField(field.slice(match[0].length));
  return { codes: [...codes, ...rest.codes], gloss: rest.gloss };
}

function createSense(codes: string[]): EdictSense {
  return {
    codes: codes.filter(code => getPartOfSpeech(code)),
    partsOfSpeech: listUnique(codes.flatMap(code => getPartOfSpeech(code) ?? [])),
    tags: listUnique(codes.flatMap(code => USAGE_TAGS_BY_CODE.get(code) ?? [])),
    glosses: [],
  };
}

function parseLoanNote(gloss: string): LoanSource | null {
  const [, language, word] = LOAN_NOTE_PATTERN.exec(gloss) ?? [];
  if (!language || NON_LANGUAGE_LABELS.has(language)) {
    return null;
  }
  return {
    language: language === 'wasei' ? 'eng' : language,
    word: word.split(/, [a-z]{3}:/)[0] || null,
  };
}

/** Parses `spelling [reading] /(codes) gloss/gloss/`. A sense's index is its EDICT number minus 1. */
export function parseEdictLine(line: string): EdictLine | null {
  const [, spelling, reading = spelling, body] = LINE_PATTERN.exec(line) ?? [];
  if (!body) {
    return null;
  }
  const result: EdictLine = {
    spelling,
    reading,
    senses: [],
    isCommon: false,
    isIrregular: false,
    loanSource: null,
  };
  for (const field of body.split('/')) {
    if (field === '(P)') {
      result.isCommon = true;
      continue;
    }
    const { codes, gloss } = splitField(field);
    const startsSense =
      result.senses.length === 0 || codes.includes(String(result.senses.length + 1));
    if (startsSense) {
      result.senses.push(createSense(codes));
    }
    const loanSource = parseLoanNote(gloss);
    result.isIrregular ||= codes.some(code => IRREGULARITY_CODES.has(code));
    result.loanSource ??= result.senses.length === 1 ? loanSource : null;
    result.senses.at(-1)?.glosses.push(loanSource ? gloss.replace(LOAN_NOTE_PATTERN, '') : gloss);
  }
  return result;
}

/** Parses a line of ENAMDICT into one sense. Returns null for the types of name that are left out. */
export function parseNameLine(line: string): EdictLine | null {
  const [, spelling, reading = spelling, body = ''] = LINE_PATTERN.exec(line) ?? [];
  const fields = body.split('/');
  const codes = fields.flatMap(field => LEADING_GROUP_PATTERN.exec(field)?.[1].split(',') ?? []);
  const partsOfSpeech = listUnique(codes.flatMap(code => NAME_TYPES_BY_CODE.get(code) ?? []));
  if (partsOfSpeech.length === 0) {
    return null;
  }
  const glosses = fields.map(field => field.replace(/^(?:\([^ ()]+\) )+/, ''));
  const senses = [{ codes: [], partsOfSpeech, tags: [], glosses }];
  return { spelling, reading, senses, isCommon: false, isIrregular: false, loanSource: null };
}
