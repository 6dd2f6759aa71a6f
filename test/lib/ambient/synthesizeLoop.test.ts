import { synthesizeLoop } from '../../../src/lib/ambient/synthesizeLoop';
import { AMBIENT_SOUNDS, type AudioLoop } from '../../../src/lib/ambient/types';
import { runTask } from '../../../src/lib/async/task';

function getRms(samples: Float32Array): number {
  return Math.sqrt(samples.reduce((sum, sample) => sum + sample * sample, 0) / samples.length);
}

function getSteps(samples: Float32Array): Float32Array {
  return samples.subarray(1).map((sample, index) => sample - samples[index]);
}

describe.each(AMBIENT_SOUNDS)('%s', sound => {
  let loop: AudioLoop;
  beforeAll(() => {
    loop = runTask(synthesizeLoop(sound));
  });

  test('is audible and does not clip', () => {
    expect(getRms(loop)).toBeGreaterThan(0.1);
    expect(loop.every(sample => Math.abs(sample) <= 1)).toBe(true);
  });

  test('has no larger step at the loop point than just before it', () => {
    const seamStep = Math.abs(loop[0] - loop[loop.length - 1]);
    expect(seamStep).toBeLessThan(3 * getRms(getSteps(loop.subarray(-500))));
  });

  test('keeps its level across the loop point', () => {
    const levelRatio = getRms(loop.subarray(0, 2400)) / getRms(loop.subarray(-2400));
    expect(Math.abs(Math.log2(levelRatio))).toBeLessThan(1);
  });
});
