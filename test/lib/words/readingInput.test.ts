import { parseReadingInput } from '../../../src/lib/words/readingInput';

describe('parseReadingInput', () => {
  it.each([
    ['げにん', 'げにん'],
    [' げ　にん ', 'げにん'],
    ['ｶﾙﾀ', 'カルタ'],
    ['Genin', 'げにん'],
    ['onna', 'おんな'],
    ['kin’en', 'きんえん'],
    ['shimbunn', 'しんぶん'],
    ['Gakkō', 'がっこう'],
    ['kûki', 'くうき'],
    ['ko-hi-', 'こーひー'],
    ['ｇａｋｋｏｕ', 'がっこう'],
  ])('reads %s as %s', (input, expected) => expect(parseReadingInput(input)).toBe(expected));

  it.each(['', ' ', '下人', '123', 'qqq'])('rejects %j', input =>
    expect(parseReadingInput(input)).toBeNull(),
  );
});
