import { adjustRange, locatePart, trimSelection } from '../../../src/lib/words/matchRange';
import { createWord } from '../../support/words';

describe('adjustRange', () => {
  const text = '「古本屋の𠮷田」';

  it.each([
    ['start', 'extend', { start: 1, end: 4 }],
    ['start', 'shorten', { start: 3, end: 4 }],
    ['end', 'extend', { start: 2, end: 5 }],
    ['end', 'shorten', { start: 2, end: 3 }],
  ] as const)('moves the %s to %s the range', (edge, change, expected) => {
    expect(adjustRange(text, { start: 2, end: 4 }, { edge, change })).toEqual(expected);
  });

  it('steps over a whole surrogate pair in both directions', () => {
    const extended = adjustRange(text, { start: 4, end: 5 }, { edge: 'end', change: 'extend' })!;
    expect(text.slice(extended.start, extended.end)).toBe('の𠮷');
    expect(adjustRange(text, extended, { edge: 'end', change: 'shorten' })?.end).toBe(5);
  });

  it('keeps at least one character', () => {
    expect(adjustRange(text, { start: 5, end: 7 }, { edge: 'end', change: 'shorten' })).toBeNull();
  });

  it('stops at punctuation', () => {
    expect(adjustRange(text, { start: 1, end: 4 }, { edge: 'start', change: 'extend' })).toBeNull();
  });

  it.each(['start', 'end'] as const)('stops at the %s of the text', edge => {
    expect(adjustRange('門', { start: 0, end: 1 }, { edge, change: 'extend' })).toBeNull();
  });
});

describe('trimSelection', () => {
  it('drops surrounding punctuation', () => {
    expect(trimSelection('と「古本屋」。', { start: 1, end: 7 })).toEqual({ start: 2, end: 5 });
  });

  it.each(['。」', 'あ'.repeat(40)])('finds no word in %s', text => {
    expect(trimSelection(text, { start: 0, end: text.length })).toBeNull();
  });
});

describe('locatePart', () => {
  const word = createWord('学び直す', { start: 10, end: 15, surface: '學び直した' });

  it('finds a part in the printed text', () => {
    const part = locatePart(word, createWord('学び'));
    expect(part).toMatchObject({ start: 10, end: 12, surface: '學び', headword: '学び' });
  });

  it('gives the last part the ending of the word', () => {
    const part = locatePart(word, createWord('直す', { start: 2, end: 4 }));
    expect(part).toMatchObject({ start: 12, end: 15, surface: '直した' });
  });
});
