import { measureReadingSpeed } from '../../../src/lib/reading/readingSpeed';
import { MINUTE_MS } from '../../../src/lib/time/localDate';

test('speed is unknown after a minute of reading', () => {
  expect(measureReadingSpeed({ charCount: 300, durationMs: MINUTE_MS })).toBeNull();
});

test('speed is characters per minute once there is enough reading', () => {
  expect(measureReadingSpeed({ charCount: 3000, durationMs: 10 * MINUTE_MS })).toBe(300);
});
