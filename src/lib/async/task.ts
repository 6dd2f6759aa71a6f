import { createSliceTimer } from './createSliceTimer';

/** Synchronous work that can be suspended at each yield, which reports the completed fraction. */
export type Task<Result> = Generator<number, Result, void>;

export interface TaskOptions {
  onProgress?(fraction: number): void;
  signal?: AbortSignal;
}

/** A zero-delay timer can wait for the next frame, so shorter slices would mostly idle. */
const SLICE_DURATION_MS = 32;

export function throwIfAborted(signal: AbortSignal | undefined): void {
  if (signal?.aborted) {
    throw new Error('The operation was aborted');
  }
}

/** Runs the task to its end without suspending it. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}

/** Runs the task in slices, between which the event loop handles input and rendering. */
export async function runTaskInSlices<Result>(
  task: Task<Result>,
  { onProgress, signal }: TaskOptions,
): Promise<Result> {
  throwIfAborted(signal);
  const waitIfSliceEnded = createSliceTimer(SLICE_DURATION_MS);
  let step = task.next();
  while (!step.done) {
    const nextSlice = waitIfSliceEnded();
    if (nextSlice) {
      onProgress?.(step.value);
      await nextSlice;
      throwIfAborted(signal);
    }
    step = task.next();
  }
  return step.value;
}

/** Maps the task's progress onto the part from start to end of a larger task. */
export function* scaleTask<Result>(task: Task<Result>, start: number, end: number): Task<Result> {
  let step = task.next();
  while (!step.done) {
    yield start + step.value * (end - start);
    step = task.next();
  }
  return step.value;
}
