const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;
const AVALANCHE_MULTIPLIER = 0x85ebca6b;

/** Marks an empty position in a feature list. */
export const NO_FEATURE = 0;

/**
 * Hashes value within a numbered namespace. The result is positive and below 2^30, so that the
 * model can add two features in 32 bits.
 */
export function hashFeature(namespace: number, value: string): number {
  let hash = Math.imul(FNV_OFFSET_BASIS ^ namespace, FNV_PRIME);
  for (let index = 0; index < value.length; index++) {
    hash = Math.imul(hash ^ value.charCodeAt(index), FNV_PRIME);
  }
  return Math.imul(hash ^ (hash >>> 15), AVALANCHE_MULTIPLIER) >>> 2 || 1;
}

/** Truncates or pads features to length. */
export function resizeFeatures(features: number[], length: number): number[] {
  const paddingLength = Math.max(0, length - features.length);
  return features.slice(0, length).concat(new Array(paddingLength).fill(NO_FEATURE));
}
