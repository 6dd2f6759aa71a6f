import type { WorkIndex } from '../document/types';
import { clamp } from '../math/clamp';

/** Returns the share of the body before offset, from 0 to 1. */
export function getReadFraction({ bodyEnd }: WorkIndex, offset: number): number {
  return clamp(offset / Math.max(1, bodyEnd), 0, 1);
}

export function getWholePercent(index: WorkIndex, offset: number): number {
  return Math.floor(getReadFraction(index, offset) * 100);
}
