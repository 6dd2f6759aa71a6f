import { formatByteCount, formatCount, formats } from '../../src/i18n/formats';

test.each([
  [999, '999'],
  [1_234_567, '1,234,567'],
])('the count %d is written %s', (count, expected) => {
  expect(formatCount(count)).toBe(expected);
});

test.each([
  [1, '1 KB'],
  [999_000, '999 KB'],
  [999_001, '1.0 MB'],
  [2_140_000, '2.1 MB'],
])('%d bytes are written %s', (byteCount, expected) => {
  expect(formatByteCount(byteCount)).toBe(expected);
});

test.each([
  [59, '59 min', '59分'],
  [120, '2 h', '2時間'],
  [61, '1 h 1 min', '1時間1分'],
])('%d minutes are written %s and %s', (minuteCount, ...expected) => {
  expect([formats.en, formats.ja].map(format => format.formatDuration(minuteCount))).toEqual(
    expected,
  );
});
