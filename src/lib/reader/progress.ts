import type { WorkIndex } from '../document/types';

/** Returns the share of the body before offset, from 0 to 1. */
export function getReadFraction({ bodyEnd }: WorkIndex, offset: number): number {
  return Math.min(1, Math.max(0, offset / Math.max(1, bodyEnd)));
}

export function getWholePercent(index: WorkIndex, offset: number): number {
  return Math.floor(getReadFraction(index, offset) * 100);
}
