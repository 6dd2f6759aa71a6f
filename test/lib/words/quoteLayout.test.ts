import { layoutQuote } from '../../../src/lib/words/quoteLayout';

const AREA = { width: 298, height: 307, pixelRatio: 3 };

describe('layoutQuote', () => {
  it('sets a longer passage in smaller type', () => {
    const shortLayout = layoutQuote('雨が降る。', AREA);
    expect(layoutQuote('雨が降る。'.repeat(30), AREA).fontSize).toBeLessThan(shortLayout.fontSize);
  });

  it('fits the longest saved passage whole, on a small phone too', () => {
    const smallArea = { width: 228, height: 220, pixelRatio: 2 };
    expect(layoutQuote('雨が降る。'.repeat(40), smallArea).isTruncated).toBe(false);
  });

  it('reports a passage that does not fit', () => {
    expect(layoutQuote('雨が降る。'.repeat(2_000), AREA).isTruncated).toBe(true);
  });

  it('leaves out figures and empty lines', () => {
    expect(layoutQuote('　雨。\n\uFFFC\n\n風。\n', AREA).text).toBe('雨。\n風。');
  });
});
