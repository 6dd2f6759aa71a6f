import { getBaselineOffset, measureTextWidth } from '../../../src/lib/typesetting/fonts';

/** Its ascent is 1.16 em and its descent 0.288 em. */
const face = { typeface: 'gothic', isBold: false } as const;

test.each([
  ['android', 100, 5.6],
  ['android', 200, 5.6],
  ['ios', 200, 5.6],
  ['ios', 100, -16.8],
  ['ios', 130, -1.8],
])(
  'on %s, a 100-point glyph in a row of %i lies %d below the middle',
  (platform, lineHeight, offset) => {
    expect(getBaselineOffset({ face, fontSize: 100, lineHeight, platform })).toBeCloseTo(offset);
  },
);

test('Latin letters are proportional and Japanese characters are one em', () => {
  expect(measureTextWidth('i', face)).toBeLessThan(measureTextWidth('m', face));
  expect(measureTextWidth('雨だ', face)).toBe(2);
});
