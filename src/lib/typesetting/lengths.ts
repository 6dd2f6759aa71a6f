/** Absorbs floating-point error when lengths in points are compared. */
export const LENGTH_TOLERANCE = 0.001;

/** The size of ruby, marks and inline notes relative to their base text. */
export const RUBY_SCALE = 0.5;

export function roundToPixel(length: number, pixelRatio: number): number {
  return Math.max(1, Math.round(length * pixelRatio)) / pixelRatio;
}

export function floorToPixel(length: number, pixelRatio: number): number {
  return Math.max(1, Math.floor(length * pixelRatio + LENGTH_TOLERANCE)) / pixelRatio;
}

/** Rounded down, so that two ruby characters never need more than one base character. */
export function getRubySize(baseSize: number, pixelRatio: number): number {
  return floorToPixel(baseSize * RUBY_SCALE, pixelRatio);
}

export function sumLengths(lengths: number[], start = 0, end = lengths.length): number {
  let total = 0;
  for (let index = start; index < end; index++) {
    total += lengths[index];
  }
  return total;
}
