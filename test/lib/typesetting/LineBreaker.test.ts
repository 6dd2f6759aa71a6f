import { getLineTexts } from './support/layout';

const NINE = 'あいうえおかきくけ';

test.each(['」', 'っ', 'ー', '々', '？', '・'])('%s never starts a line', character => {
  expect(getLineTexts(`${NINE}こ${character}さ`, 10)).toEqual([NINE, `こ${character}さ`]);
});

test('an opening bracket never ends a line', () => {
  expect(getLineTexts(`${NINE}「こ」`, 10)).toEqual([NINE, '「こ」']);
});

test.each(['、', '。', '　'])('"%s" hangs below a full line', character => {
  expect(getLineTexts(`${NINE}こ${character}さ`, 10)).toEqual([`${NINE}こ${character}`, 'さ']);
});

test('punctuation is compressed to pull in a character that cannot start a line', () => {
  expect(getLineTexts('あ、い、うえおかきくっけ', 10)).toEqual(['あ、い、うえおかきくっ', 'け']);
});

test('adjacent brackets share one blank', () => {
  expect(getLineTexts('あ」「い」「うえおかきく', 10)).toEqual(['あ」「い」「うえおかき', 'く']);
});

test('Latin text breaks between words', () => {
  expect(getLineTexts('quiet mountain village', 6)).toEqual(['quiet ', 'mountain ', 'village']);
});

test('a Latin word that is longer than a line is split', () => {
  const lines = getLineTexts('m'.repeat(30), 10);
  expect(lines.length).toBeGreaterThan(1);
  expect(lines.join('')).toBe('m'.repeat(30));
});

test('a run of characters that cannot start a line still wraps', () => {
  expect(getLineTexts('ー'.repeat(25), 10).map(line => line.length)).toEqual([10, 10, 5]);
});

test.each(['𠮟', 'か゚'])('%s takes one cell and is never split', character => {
  expect(getLineTexts(character.repeat(11), 10)).toEqual([character.repeat(10), character]);
});

test('the two halves of a repeat mark stay with their word', () => {
  expect(getLineTexts(`${NINE}／＼`, 10)).toEqual(['あいうえおかきく', 'け〳〵']);
});

test('two digits take one cell', () => {
  expect(getLineTexts(`${NINE}12月`, 10)).toEqual([`${NINE}12`, '月']);
});

test('an inline note takes half a cell for two characters and continues on the next line', () => {
  const note = '注'.repeat(12);
  expect(getLineTexts(`あいうえおかきく［＃割り注］${note}［＃割り注終わり］`, 10)).toEqual([
    `あいうえおかきく${'注'.repeat(8)}`,
    '注'.repeat(4),
  ]);
});

test('wrapped lines take their own indent', () => {
  const markup = `［＃ここから１字下げ、折り返して３字下げ］\n${'あ'.repeat(20)}\n［＃ここで字下げ終わり］`;
  expect(getLineTexts(markup, 10).map(line => line.length)).toEqual([9, 7, 4]);
});

test('an indent that is longer than the column is reduced to a third of it', () => {
  const lines = getLineTexts(`［＃３２字下げ］${'あ'.repeat(16)}`, 12);
  expect(lines.map(line => line.length)).toEqual([8, 8]);
});

test('leading spaces are shortened so that the text fits', () => {
  expect(getLineTexts(`${'　'.repeat(38)}署名`, 12)).toHaveLength(1);
});

test.each([
  [6, [6, 6]],
  [44, [10, 2]],
])('a line length of %i is used only if the column is longer', (length, expectedLengths) => {
  const markup = `［＃ここから${length}字詰め］\n${'あ'.repeat(12)}\n［＃ここで字詰め終わり］`;
  expect(getLineTexts(markup, 10).map(line => line.length)).toEqual(expectedLengths);
});

test('bottom-aligned text moves to its own line if the line is full', () => {
  expect(getLineTexts(`${NINE}［＃地付き］署名`, 10)).toEqual([NINE, '署名']);
});

test('a row of a box-drawing table shrinks instead of wrapping', () => {
  expect(getLineTexts(`┌${'─'.repeat(12)}┐`, 10)).toHaveLength(1);
});
