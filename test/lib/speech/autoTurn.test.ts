import { getAutoTurnIntervalMs } from '../../../src/lib/speech/autoTurn';

test.each([
  [400, 200, 120_000],
  [400, 800, 30_000],
  [0, 500, 3000],
])('%d characters at %d a minute take %d ms', (charCount, charsPerMinute, expectedMs) => {
  expect(getAutoTurnIntervalMs(charCount, charsPerMinute)).toBe(expectedMs);
});
