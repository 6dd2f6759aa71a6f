/** Synchronous work that can be suspended at each yield, which reports the completed fraction. */
export type Task<Result> = Generator<number, Result, void>;

/** Runs the task to its end without suspending it. */
export function runTask<Result>(task: Task<Result>): Result {
  let step = task.next();
  while (!step.done) {
    step = task.next();
  }
  return step.value;
}
