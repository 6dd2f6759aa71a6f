import type { TextRange } from './types';

export function containsOffset(range: TextRange, offset: number): boolean {
  return range.start <= offset && offset < range.end;
}

export function isSameRange(first: TextRange, second: TextRange | null | undefined): boolean {
  return first.start === second?.start && first.end === second.end;
}

export function hasOverlap(first: TextRange, second: TextRange): boolean {
  return first.start < second.end && second.start < first.end;
}

/** Returns the smallest range that covers both. */
export function mergeRanges(first: TextRange, second: TextRange): TextRange {
  return { start: Math.min(first.start, second.start), end: Math.max(first.end, second.end) };
}

export function shiftRange<Range extends TextRange>(range: Range, distance: number): Range {
  return { ...range, start: range.start + distance, end: range.end + distance };
}
