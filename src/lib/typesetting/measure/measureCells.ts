import type { Annotation, TextRange } from '../../document/types';
import { COMBINING_MARKS, LATIN_CHARACTERS } from '../characterClasses';
import { measureTextWidth } from '../fonts';
import { Flag, type MeasuredParagraph } from './MeasuredParagraph';
import { visitMatches } from './visitMatches';

const MAX_HORIZONTAL_IN_VERTICAL_LENGTH = 4;

/** In em, between Latin and Japanese letters. */
const SCRIPT_GAP = 0.25;

/** A longer run of dashes or leaders may break between pairs. */
const MAX_INSEPARABLE_LENGTH = 4;

const CONTINUATION_PATTERN = new RegExp(`[\\udc00-\\udfff${COMBINING_MARKS}]`, 'g');
const LATIN_RUN_PATTERN = new RegExp(
  `(?:“(?=[A-Za-z]))?[${LATIN_CHARACTERS}](?:[${LATIN_CHARACTERS}]|[“”—–](?=[ A-Za-z])|”)*`,
  'g',
);
const INSEPARABLE_PATTERN = /[―─—]{2,}|[…‥]{2,}|[〳〴]〵/g;
const UPRIGHT_LATIN_PATTERN = new RegExp(`^[^ ,.'"‘’][${COMBINING_MARKS}]*$`);
const AUTOMATIC_HORIZONTAL_PATTERN = /^(?:\d\d|[!?]{2})$/;
const JAPANESE_LETTER_PATTERN = /[々-〇ぁ-ヺー㐀-鿿]/;
const LATIN_BREAK_PATTERN = /^(?: [^ ]|[-—–/][A-Za-z])/;

const NOT_PROPORTIONAL =
  Flag.horizontalInVertical | Flag.inlineNote | Flag.figure | Flag.continuation;

function joinIntoCell(measured: MeasuredParagraph, { start, end }: TextRange): void {
  measured.addFlag({ start: start + 1, end }, Flag.continuation | Flag.noBreakBefore);
  measured.advances.fill(0, start + 1, end);
}

function setHorizontalInVertical(measured: MeasuredParagraph, range: TextRange): void {
  const hasFigure = measured.flags.slice(range.start, range.end).some(flag => flag & Flag.figure);
  if (range.end - range.start <= MAX_HORIZONTAL_IN_VERTICAL_LENGTH && !hasFigure) {
    measured.addFlag(range, Flag.horizontalInVertical);
    joinIntoCell(measured, range);
  }
}

function setProportional(measured: MeasuredParagraph, range: TextRange): void {
  const { text, flags, advances, sizes } = measured;
  for (let index = range.start; index < range.end; index++) {
    if (flags[index] & NOT_PROPORTIONAL) {
      flags[index] &= ~Flag.proportional;
      continue;
    }
    const character = text.slice(index, measured.getCellEnd(index));
    flags[index] |= Flag.proportional | (index > range.start ? Flag.noSpaceBefore : 0);
    advances[index] = measureTextWidth(character, measured.getFace(index)) * sizes[index];
  }
}

function addScriptGaps(measured: MeasuredParagraph, { start, end }: TextRange): void {
  const { text, sizes } = measured;
  const lastIndex = measured.getCellStart(end - 1);
  const needsGap = (index: number, neighborIndex: number) =>
    measured.hasFlag(index, Flag.proportional) &&
    !measured.hasFlag(neighborIndex, Flag.proportional) &&
    text[index] !== ' ' &&
    JAPANESE_LETTER_PATTERN.test(text.charAt(neighborIndex));
  if (needsGap(start, start - 1)) {
    measured.startTrims[start] = sizes[start] * SCRIPT_GAP;
    measured.padCell(start, measured.startTrims[start], 0);
  }
  if (needsGap(lastIndex, end)) {
    measured.endTrims[lastIndex] = sizes[lastIndex] * SCRIPT_GAP;
    measured.padCell(lastIndex, 0, measured.endTrims[lastIndex]);
  }
}

/** One character stands upright, two digits share a cell, and anything longer lies sideways. */
function measureLatinRun(measured: MeasuredParagraph, range: TextRange): void {
  const run = measured.text.slice(range.start, range.end);
  if (!measured.hasFlag(range.start, Flag.proportional | Flag.continuation)) {
    if (UPRIGHT_LATIN_PATTERN.test(run)) {
      return;
    }
    if (AUTOMATIC_HORIZONTAL_PATTERN.test(run)) {
      setHorizontalInVertical(measured, range);
      return;
    }
  }
  setProportional(measured, range);
  addScriptGaps(measured, range);
  for (let index = range.start + 1; index < range.end; index++) {
    const isWithinWord = !LATIN_BREAK_PATTERN.test(measured.text.slice(index - 1, index + 1));
    if (isWithinWord && measured.hasFlag(index, Flag.proportional)) {
      measured.flags[index] |= Flag.noBreakBefore;
    }
  }
}

function joinInseparableRun(measured: MeasuredParagraph, { start, end }: TextRange): void {
  measured.addFlag({ start: start + 1, end }, Flag.noSpaceBefore);
  for (let index = start + 1; index < end; index++) {
    const isBetweenPairs = (index - start) % 2 === 0 && index < end - 1;
    if (end - start <= MAX_INSEPARABLE_LENGTH || !isBetweenPairs) {
      measured.flags[index] |= Flag.noBreakBefore;
    }
  }
}

/** Groups code units into cells, and measures those that are not full-width. */
export function measureCells(measured: MeasuredParagraph, annotations: Annotation[]): void {
  const { text } = measured;
  visitMatches(text, CONTINUATION_PATTERN, ({ start, end }) =>
    joinIntoCell(measured, { start: Math.max(0, start - 1), end }),
  );
  for (const annotation of annotations.filter(({ kind }) => kind === 'horizontalInVertical')) {
    setHorizontalInVertical(measured, measured.getIndexRange(annotation));
  }
  for (const annotation of annotations.filter(({ kind }) => kind === 'horizontal')) {
    setProportional(measured, measured.getIndexRange(annotation));
  }
  visitMatches(text, LATIN_RUN_PATTERN, range => measureLatinRun(measured, range));
  visitMatches(text, INSEPARABLE_PATTERN, range => joinInseparableRun(measured, range));
}
