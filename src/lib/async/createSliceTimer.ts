/** Returns a function that waits for the event loop whenever sliceDurationMs has been used up. */
export function createSliceTimer(sliceDurationMs: number): () => Promise<void> | undefined {
  let sliceStartTime = Date.now();
  const startNextSlice = async () => {
    await new Promise<void>(resolve => setTimeout(resolve, 0));
    sliceStartTime = Date.now();
  };
  return () =>
    Math.abs(Date.now() - sliceStartTime) >= sliceDurationMs ? startNextSlice() : undefined;
}
