import { layoutVerticalText } from '../../../src/lib/typesetting/layoutVerticalText';

function layoutTitle(text: string) {
  return layoutVerticalText({
    text,
    face: { typeface: 'mincho', isBold: false },
    fontSize: 10,
    maxRowCount: 4,
    maxColumnCount: 2,
    columnSpacing: 1.5,
    pixelRatio: 2,
  });
}

function getColumnTexts(text: string): string[] {
  return layoutTitle(text).runs.map(run => run.rows.join(''));
}

test('a short text is as large as its characters', () => {
  expect(layoutTitle('山道')).toMatchObject({ width: 10, height: 20 });
});

test('a longer text takes a second column', () => {
  expect(getColumnTexts('山道を行く旅人')).toEqual(['山道を行', 'く旅人']);
});

test('a text that needs more columns ends in an ellipsis', () => {
  expect(getColumnTexts('山道を行く旅人の長い話')).toEqual(['山道を行', 'く旅人︙']);
});

test('a line feed starts a column', () => {
  expect(getColumnTexts('山\n道')).toEqual(['山', '道']);
});

test('an empty text draws nothing', () => {
  expect(layoutTitle('')).toMatchObject({ height: 0, runs: [] });
});
