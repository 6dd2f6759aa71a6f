import { runTask, runTaskInSlices, scaleTask, type Task } from '../../../src/lib/async/task';

const STEP_DURATION_MS = 20;

function* countSteps(stepCount: number): Task<number> {
  for (let index = 0; index < stepCount; index += 1) {
    jest.setSystemTime(Date.now() + STEP_DURATION_MS);
    yield index / stepCount;
  }
  return stepCount;
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('runTask returns the result', () => {
  expect(runTask(countSteps(3))).toBe(3);
});

test('scaleTask maps progress onto a part of the whole', () => {
  expect([...scaleTask(countSteps(2), 0.5, 1)]).toEqual([0.5, 0.75]);
});

test('runTaskInSlices returns to the event loop and reports progress after each slice', async () => {
  const onProgress = jest.fn();
  const result = runTaskInSlices(countSteps(4), { onProgress });
  expect(onProgress.mock.calls).toEqual([[0.25]]);
  await jest.runAllTimersAsync();
  expect([await result, onProgress.mock.calls]).toEqual([4, [[0.25], [0.75]]]);
});

test('runTaskInSlices stops at the first slice after an abort', async () => {
  const controller = new AbortController();
  const onProgress = jest.fn(() => controller.abort());
  const result = runTaskInSlices(countSteps(10), { onProgress, signal: controller.signal });
  await Promise.all([expect(result).rejects.toThrow('aborted'), jest.runAllTimersAsync()]);
  expect(onProgress).toHaveBeenCalledTimes(1);
});
