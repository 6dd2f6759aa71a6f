import fc from 'fast-check';
import { findSentence, splitSentences } from '../../../src/lib/japanese/sentences';

function getSentences(text: string, maxLength?: number): string[] {
  return splitSentences(text, maxLength).map(({ start, end }) => text.slice(start, end));
}

describe('splitSentences', () => {
  test.each([
    ['　雨が降る。風も吹く。', ['雨が降る。', '風も吹く。']],
    ['本当か！？　嘘だろう', ['本当か！？', '嘘だろう']],
    ['「帰ろう。」姉は立った。', ['「帰ろう。」', '姉は立った。']],
    ['「帰ろう。」と姉が言った。', ['「帰ろう。」と姉が言った。']],
    ['「帰ろう。」ところが雨だ。', ['「帰ろう。」', 'ところが雨だ。']],
    ['「はい」「いいえ」', ['「はい」', '「いいえ」']],
    ['値は３．５だ．次へ進む．', ['値は３．５だ．', '次へ進む．']],
    ['　', []],
  ])('splits %s', (text, expected) => {
    expect(getSentences(text)).toEqual(expected);
  });

  test('splits a long sentence after its last comma within maxLength', () => {
    expect(getSentences('朝が来て、鳥が鳴いて、町が目を覚ました。', 12)).toEqual([
      '朝が来て、鳥が鳴いて、',
      '町が目を覚ました。',
    ]);
  });

  test('splits before a word when there is no comma', () => {
    expect(getSentences('遠くの山から冷たい風が吹く', 8)).toEqual([
      '遠くの山から',
      '冷たい風が吹く',
    ]);
  });

  test('keeps a surrogate pair whole', () => {
    expect(getSentences('𠮟𠮟𠮟', 3)).toEqual(['𠮟', '𠮟', '𠮟']);
  });

  test('covers all text with ranges of at most maxLength', () => {
    const textArbitrary = fc.stringOf(fc.constantFrom(...'あ山と、。！「」　―'));
    fc.assert(
      fc.property(textArbitrary, fc.integer({ min: 1, max: 9 }), (text, maxLength) => {
        const sentences = getSentences(text, maxLength);
        expect(sentences.join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
        expect(sentences.every(sentence => sentence.length <= maxLength)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});

describe('findSentence', () => {
  test('returns the sentence that holds the offset', () => {
    expect(findSentence('雨が降る。風も吹く。', 5)).toEqual({ start: 5, end: 10 });
  });

  test('returns the last sentence for an offset past the text', () => {
    expect(findSentence('雨が降る。風も吹く。', 99)).toEqual({ start: 5, end: 10 });
  });
});
