/** A short run with a fixed seed. FUZZ_SEED and FUZZ_RUN_COUNT select a longer one. */
export const FUZZ_PARAMETERS = {
  seed: Number(process.env.FUZZ_SEED ?? 1),
  numRuns: Number(process.env.FUZZ_RUN_COUNT ?? 300),
};
