/** Runs load once and shares its result. A rejection is not cached, so the next call retries. */
export function memoizeAsync<Result>(load: () => Promise<Result>): () => Promise<Result> {
  let pendingResult: Promise<Result> | undefined;
  return () => {
    pendingResult ??= load().catch(error => {
      pendingResult = undefined;
      throw error;
    });
    return pendingResult;
  };
}
