import { CLOSING_BRACKETS, HANGING_PUNCTUATION, OPENING_BRACKETS } from '../characterClasses';
import { measureLabel } from '../labels';
import { sumLengths } from '../lengths';
import {
  Flag,
  type MeasuredParagraph,
  type SideAnnotation,
  type SideItem,
} from './MeasuredParagraph';

/** Ruby may overhang these, but never a kanji, which it would seem to belong to. */
const OVERHANG_PATTERN = new RegExp(
  `[ぁ-ヿ…‥―\u3000${OPENING_BRACKETS}${CLOSING_BRACKETS}${HANGING_PUNCTUATION}]`,
);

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

/** Makes room for a label that is longer than its base, by overhang and then by spreading. */
export function fitLabel(measured: MeasuredParagraph, item: SideItem, text: string): void {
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

export function isReading(annotation: SideAnnotation): boolean {
  return annotation.kind === 'ruby' && annotation.side === 'right';
}
