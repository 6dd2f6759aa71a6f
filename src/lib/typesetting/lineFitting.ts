// Where a line may end, and how far it can be compressed. Ranges are indexes into the paragraph.
import type { TextRange } from '../document/types';
import {
  FULL_STOPS,
  HANGING_PUNCTUATION,
  IDEOGRAPHIC_SPACE,
  LINE_END_PROHIBITED,
  LINE_START_PROHIBITED,
} from './characterClasses';
import { LENGTH_TOLERANCE, sumLengths } from './lengths';
import { Flag, type MeasuredParagraph } from './measure/MeasuredParagraph';

/** The most code units that compression can pull into a full line. */
const MAX_PULL_IN_COUNT = 4;

function isSpace(character: string): boolean {
  return character === ' ' || character === IDEOGRAPHIC_SPACE;
}

function canBreakBefore(measured: MeasuredParagraph, index: number): boolean {
  const { text } = measured;
  return (
    index === text.length ||
    !(
      measured.hasFlag(index, Flag.noBreakBefore) ||
      LINE_START_PROHIBITED.includes(text[index]) ||
      LINE_END_PROHIBITED.includes(text[index - 1]) ||
      (isSpace(text[index]) && !isSpace(text[index - 1]))
    )
  );
}

/** A bracket keeps its blank at the start of a paragraph, where the blank is the indent. */
export function getStartTrim(measured: MeasuredParagraph, start: number): number {
  return start === 0 ? 0 : measured.startTrims[start];
}

/** Returns how much of a line's last cell may lie below the line end. */
export function getEndAllowance(measured: MeasuredParagraph, { end }: TextRange): number {
  const index = measured.getCellStart(end - 1);
  const character = measured.text[index];
  const isBodySize = measured.sizes[index] <= measured.metrics.fontSize;
  const canHang = isSpace(character) || (isBodySize && HANGING_PUNCTUATION.includes(character));
  return canHang && !measured.hasFlag(index, Flag.inlineNote | Flag.annotated)
    ? Math.min(measured.advances[index], measured.metrics.characterPitch)
    : Math.max(0, measured.endTrims[index]);
}

/** Returns the blanks above and below a glyph that compression may remove. */
export function getCompressibleBlanks(
  measured: MeasuredParagraph,
  index: number,
  line: TextRange,
): { before: number; after: number } {
  const keepsEndBlank =
    measured.getCellEnd(index) >= line.end || FULL_STOPS.includes(measured.text[index]);
  return {
    before: index === line.start ? 0 : Math.max(0, measured.startTrims[index]),
    after: keepsEndBlank ? 0 : Math.max(0, measured.endTrims[index]),
  };
}

export function getCompressibleLength(measured: MeasuredParagraph, line: TextRange): number {
  const { startTrims, endTrims } = measured;
  let length = 0;
  for (let index = line.start; index < line.end; index++) {
    if (startTrims[index] > 0 || endTrims[index] > 0) {
      const { before, after } = getCompressibleBlanks(measured, index, line);
      length += before + after;
    }
  }
  return length;
}

/** Ruby may not overhang the ends of a line, so its overhang counts there. */
export function getNaturalLength(measured: MeasuredParagraph, { start, end }: TextRange): number {
  if (start === end) {
    return 0;
  }
  const endOverhang = Math.max(0, -measured.endTrims[measured.getCellStart(end - 1)]);
  return sumLengths(measured.advances, start, end) - getStartTrim(measured, start) + endOverhang;
}

function canEndLine(measured: MeasuredParagraph, line: TextRange, maxLength: number): boolean {
  if (!canBreakBefore(measured, line.end)) {
    return false;
  }
  const excess = getNaturalLength(measured, line) - maxLength - LENGTH_TOLERANCE;
  return (
    excess <= 0 || excess <= getEndAllowance(measured, line) + getCompressibleLength(measured, line)
  );
}

/**
 * Prefers the end where the line is full, then pulling characters in by hanging or compression,
 * then pushing characters out. If no legal break exists, the line ends where it is full.
 */
export function findLineEnd(measured: MeasuredParagraph, start: number, maxLength: number): number {
  const { advances } = measured;
  const textLength = advances.length;
  let fullEnd = measured.getCellEnd(start);
  let freeLength = maxLength + LENGTH_TOLERANCE + getStartTrim(measured, start) - advances[start];
  while (fullEnd < textLength && (advances[fullEnd] <= freeLength || advances[fullEnd] === 0)) {
    freeLength -= advances[fullEnd++];
  }
  for (let end = fullEnd; end <= Math.min(textLength, fullEnd + MAX_PULL_IN_COUNT); end++) {
    if (canEndLine(measured, { start, end }, maxLength)) {
      return end;
    }
  }
  for (let end = fullEnd - 1; end > start; end--) {
    if (canEndLine(measured, { start, end }, maxLength)) {
      return end;
    }
  }
  return fullEnd;
}
