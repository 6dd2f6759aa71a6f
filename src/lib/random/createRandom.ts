/** Returns a number in [0, 1). */
export type Random = () => number;

const MODULUS = 2 ** 32;

/** A seeded linear congruential generator: fast and repeatable, not cryptographic. */
export function createRandom(seed: number): Random {
  let state = Math.imul(seed, 0x9e3779b1) >>> 0;
  return () => {
    state = (state * 1664525 + 1013904223) % MODULUS;
    return state / MODULUS;
  };
}
