import { getPhoneGeometry } from '../../../scripts/shared/phoneGeometry';
import { getBottom } from '../../../src/lib/typesetting/rects';
import {
  getLineTexts,
  layoutFirstPage,
  listGlyphBoxes,
  createGeometry,
  FONT_SIZE,
} from './support/layout';

function listIntegers(first: number, last: number): number[] {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

describe.each(listIntegers(12, 32))('at size %i', size => {
  const geometry = getPhoneGeometry({ size, margins: 'small' });
  const markup = '峠《とうげ》の道を行く'.repeat(400);

  test('the page has whole columns only, and they are centred', async () => {
    const page = await layoutFirstPage(markup, geometry);
    const cells = page.lines.flatMap(line => line.cells);
    const leftMargin = Math.min(...cells.map(cell => cell.x));
    const rightMargin = geometry.width - Math.max(...cells.map(cell => cell.x + cell.width));
    expect(leftMargin).toBeGreaterThan(0);
    expect(leftMargin).toBeCloseTo(rightMargin);
  });

  test("the first column's ruby is not clipped", async () => {
    const { runs } = await layoutFirstPage(markup, geometry);
    const [firstRuby] = listGlyphBoxes(runs.filter(run => run.role === 'ruby'));
    expect(firstRuby.x + firstRuby.width).toBeLessThan(geometry.width);
    expect(firstRuby.y).toBeGreaterThanOrEqual(geometry.blockTop - 0.01);
  });
});

test('with several 「」 pairs, the lines joined equal the source at line lengths 10 to 45', () => {
  const text = '「はい」「いいえ。」と、「それは『たぶん』です」「では、また」と答えた。'.repeat(4);
  for (const rowCount of listIntegers(10, 45)) {
    expect(getLineTexts(text, rowCount).join('')).toBe(text);
  }
});

test('a ruby word near a line end leaves no line shorter than the rules require', () => {
  const firstLineLengths = listIntegers(6, 10).map(
    count =>
      getLineTexts(`${'あ'.repeat(count)}｜停車場《ていしゃば》${'い'.repeat(9)}`, 10)[0].length,
  );
  expect(firstLineLengths).toEqual([10, 10, 8, 9, 10]);
});

test.each(['――', '……'])('%s stays together at a line end', pair => {
  expect(getLineTexts(`${'あ'.repeat(9)}${pair}い`, 10)).toEqual(['あ'.repeat(9), `${pair}い`]);
});

test('―― is drawn as one unbroken rule', async () => {
  const { rules, runs } = await layoutFirstPage('あ――い', createGeometry(10, { charSpacing: 0.3 }));
  expect(rules).toHaveLength(1);
  expect(getBottom(rules[0]) - rules[0].y).toBeGreaterThan(2 * FONT_SIZE);
  expect(runs.flatMap(run => run.rows)).not.toContain('―');
});

test.each(['―', '…'])('a run of %s that is longer than a line wraps between pairs', character => {
  const lineLengths = getLineTexts(`あ${character.repeat(24)}`, 10).map(line => line.length);
  expect(lineLengths).toEqual([9, 10, 6]);
});
