import type { TurnDirection } from './slides';

/** A Japanese book advances to the left, unless isFlipped. */
export function getTapZone(x: number, width: number, isFlipped: boolean): TurnDirection | 'centre' {
  const isLeft = x < width / 3;
  if (!isLeft && x <= (2 * width) / 3) {
    return 'centre';
  }
  return isLeft === isFlipped ? 'previous' : 'next';
}
