import type { TextRange } from '../../document/types';
import { CLOSING_BRACKETS, HANGING_PUNCTUATION, OPENING_BRACKETS } from '../characterClasses';
import { measureLabel } from '../labels';
import { getRubySize, sumLengths } from '../lengths';
import {
  Flag,
  type MeasuredParagraph,
  type SideAnnotation,
  type SideItem,
} from './MeasuredParagraph';

/** From the text outwards. */
const STACKING_ORDER = ['sideLine', 'ruby', 'sideNote', 'emphasisMark'] as const;

/** In em. */
const SIDE_LINE_THICKNESS = 0.24;

/** Ruby may overhang these, but never a kanji, which it would seem to belong to. */
const OVERHANG_PATTERN = new RegExp(
  `[ぁ-ヿ…‥―\u3000${OPENING_BRACKETS}${CLOSING_BRACKETS}${HANGING_PUNCTUATION}]`,
);

function stackItem(measured: MeasuredParagraph, annotation: SideAnnotation, range: TextRange) {
  const { start, end } = range;
  const { fontSize, pixelRatio } = measured.metrics;
  const extents = measured.extents[annotation.side];
  const isSideLine = annotation.kind === 'sideLine';
  const thickness = isSideLine
    ? fontSize * SIDE_LINE_THICKNESS
    : getRubySize(measured.sizes[start], pixelRatio);
  let distance = 0;
  for (let index = start; index < end; index++) {
    distance = Math.max(distance, extents[index]);
  }
  extents.fill(distance + thickness, start, end);
  if (annotation.side === 'right' && !isSideLine) {
    measured.addFlag(range, Flag.annotated);
  }
  const item = { annotation, start, end, distance, thickness, startOverhang: 0, endOverhang: 0 };
  measured.sideItems.push(item);
}

function stackAnnotation(measured: MeasuredParagraph, annotation: SideAnnotation): void {
  const range = measured.getIndexRange(annotation);
  range.start = measured.getCellStart(range.start);
  if (annotation.kind === 'emphasisMark') {
    // Each mark moves outwards only if its own character has ruby.
    for (const start of measured.listCellStarts(range)) {
      if (!measured.hasFlag(start, Flag.inlineNote)) {
        stackItem(measured, annotation, { start, end: start + 1 });
      }
    }
  } else if (annotation.kind === 'sideLine' || !measured.hasFlag(range.start, Flag.inlineNote)) {
    stackItem(measured, annotation, range);
  }
}

function getOverhangLimit(measured: MeasuredParagraph, index: number, item: SideItem): number {
  const isFree =
    OVERHANG_PATTERN.test(measured.text.charAt(index)) &&
    measured.extents.right[index] <= item.distance &&
    !measured.hasFlag(index, Flag.annotated | Flag.inlineNote);
  return isFree ? Math.min(item.thickness, measured.advances[index] / 2) : 0;
}

function overhangNeighbors(measured: MeasuredParagraph, item: SideItem, excess: number): void {
  // Two rubies share one overhang on the kana between them, which keeps them apart.
  const previousOverhang = Math.max(0, -(measured.endTrims[item.start - 2] ?? 0));
  const startLimit = getOverhangLimit(measured, item.start - 1, item) - previousOverhang;
  const endLimit = getOverhangLimit(measured, item.end, item);
  item.startOverhang = Math.max(0, Math.min(startLimit, Math.max(excess / 2, excess - endLimit)));
  item.endOverhang = Math.min(endLimit, excess - item.startOverhang);
  measured.startTrims[item.start] = -item.startOverhang;
  measured.endTrims[measured.getCellStart(item.end - 1)] = -item.endOverhang;
}

/** Spaces the base 1:2:1, or only at its ends if it is a Latin word. */
function spreadBase(measured: MeasuredParagraph, item: SideItem, padding: number): void {
  const cellStarts = measured.listCellStarts(item);
  const maxPadding = measured.metrics.lineLength / 2;
  if (measured.hasFlag(item.start, Flag.proportional)) {
    const endPadding = Math.min(padding, maxPadding) / 2;
    measured.padCell(item.start, endPadding, 0);
    measured.padCell(cellStarts[cellStarts.length - 1], 0, endPadding);
    return;
  }
  const cellPadding = Math.min(padding / cellStarts.length, maxPadding) / 2;
  for (const index of cellStarts) {
    if (!measured.hasFlag(index, Flag.inlineNote | Flag.figure)) {
      measured.padCell(index, cellPadding, cellPadding);
    }
  }
}

function fitLabel(measured: MeasuredParagraph, item: SideItem, text: string): void {
  const { start, end, annotation } = item;
  const labelLength = measureLabel(text, measured.getFace(start)) * item.thickness;
  const baseLength = sumLengths(measured.advances, start, end);
  const fitsInLine = Math.max(labelLength, baseLength) <= measured.metrics.lineLength;
  if (fitsInLine) {
    measured.addFlag({ start: start + 1, end }, Flag.noBreakBefore);
  }
  const excess = labelLength - baseLength;
  if (excess <= 0) {
    return;
  }
  measured.startTrims.fill(0, start, end);
  measured.endTrims.fill(0, start, end);
  if (fitsInLine && isReading(annotation)) {
    overhangNeighbors(measured, item, excess);
  }
  const padding = excess - item.startOverhang - item.endOverhang;
  if (padding > 0) {
    spreadBase(measured, item, padding);
  }
}

function isReading(annotation: SideAnnotation): boolean {
  return annotation.kind === 'ruby' && annotation.side === 'right';
}

/** Stacks the annotations beside the text, and lengthens each base that its label exceeds. */
export function measureSideAnnotations(
  measured: MeasuredParagraph,
  annotations: SideAnnotation[],
): void {
  for (const kind of STACKING_ORDER) {
    for (const annotation of annotations) {
      const isHidden = kind === 'ruby' && !measured.metrics.hasRuby;
      if (annotation.kind === kind && annotation.start < annotation.end && !isHidden) {
        stackAnnotation(measured, annotation);
      }
    }
  }
  // Readings come last, because their overhang depends on the final length of the base.
  for (const isReadingPass of [false, true]) {
    for (const item of measured.sideItems) {
      if ('text' in item.annotation && isReading(item.annotation) === isReadingPass) {
        fitLabel(measured, item, item.annotation.text);
      }
    }
  }
}
