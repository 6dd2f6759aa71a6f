import fc from 'fast-check';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { createExcerpt, createPagePassage, createPassage } from '../../../src/lib/words/passages';

function findRange(text: string, word: string) {
  return { start: text.indexOf(word), end: text.indexOf(word) + word.length };
}

describe('createPassage', () => {
  it('makes ruby offsets relative to the first paragraph', () => {
    const { paragraphs } = parseMarkup('前の段。\n古い門《もん》。\n高い塔《とう》。');
    expect(createPassage(paragraphs.slice(1))).toEqual({
      text: '古い門。\n高い塔。',
      rubies: [
        { start: 2, end: 3, reading: 'もん' },
        { start: 7, end: 8, reading: 'とう' },
      ],
    });
  });
});

describe('createPagePassage', () => {
  it('keeps the page and a little context of a long paragraph', () => {
    const { paragraphs } = parseMarkup(`${'あ'.repeat(500)}門《もん》${'い'.repeat(500)}`);
    const { passage, start } = createPagePassage({ paragraphs, start: 490, end: 510 });
    expect(passage.text).toHaveLength(52);
    expect(start + passage.rubies![0].start).toBe(500);
  });
});

describe('createExcerpt', () => {
  it('returns only the sentence that holds the word', () => {
    const text = '　雨が降る。門の下で待つ。日が暮れる。';
    expect(createExcerpt(text, findRange(text, '下'), 200)).toEqual({
      text: '門の下で待つ。',
      start: 2,
      end: 3,
    });
  });

  it('cuts a long sentence on both sides of the word', () => {
    const text = `${'あ'.repeat(300)}門${'い'.repeat(300)}。`;
    expect(createExcerpt(text, findRange(text, '門'), 9).text).toBe('…あああ門いいい…');
  });

  it('does not cut the start of a sentence that begins with the word', () => {
    const text = `門${'い'.repeat(300)}。`;
    expect(createExcerpt(text, findRange(text, '門'), 7).text).toBe('門いいいい…');
  });

  it('marks the word within the limit and splits no surrogate pair', () => {
    const context = fc.string({
      unit: fc.constantFrom(...'あ𠮷、。　\uFFFC「」'),
      maxLength: 400,
      size: 'max',
    });
    fc.assert(
      fc.property(
        context,
        context,
        fc.integer({ min: 6, max: 200 }),
        (before, after, maxLength) => {
          const text = `${before}下人${after}`;
          const excerpt = createExcerpt(text, findRange(text, '下人'), maxLength);
          expect(excerpt.text.slice(excerpt.start, excerpt.end)).toBe('下人');
          expect(excerpt.text.length).toBeLessThanOrEqual(maxLength);
          expect(excerpt.text).not.toMatch(/[\p{Surrogate}\uFFFC]/u);
        },
      ),
      { seed: 1 },
    );
  });
});
