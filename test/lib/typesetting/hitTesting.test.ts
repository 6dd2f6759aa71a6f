import {
  findCharacterAt,
  findNearestCharacter,
  findTapTarget,
  getRangeRects,
} from '../../../src/lib/typesetting/hitTesting';
import { createGeometry, findGlyph, FONT_SIZE, getCentre, layoutFirstPage } from './support/layout';

test('pressing ruby finds its base', async () => {
  const page = await layoutFirstPage(
    'あいう\nの峠《とうげ》',
    createGeometry(10, { lineSpacing: 1.5 }),
  );
  expect(findCharacterAt(page, getCentre(findGlyph(page, 'げ')))).toEqual({ start: 5, end: 6 });
});

test('pressing a surrogate pair finds both code units', async () => {
  const page = await layoutFirstPage('あ𠮟る');
  expect(findCharacterAt(page, getCentre(findGlyph(page, '𠮟')))).toEqual({ start: 1, end: 3 });
});

test('blank paper has no character, but a drag there reaches the end of the nearest column', async () => {
  const page = await layoutFirstPage('あいう\nかきくけこさしすせそ');
  const point = { x: getCentre(findGlyph(page, 'あ')).x, y: findGlyph(page, 'そ').y };
  expect(findCharacterAt(page, point)).toBeNull();
  expect(findNearestCharacter(page, point)).toEqual({ start: 2, end: 3 });
});

test('an empty page has no nearest character', async () => {
  expect(findNearestCharacter(await layoutFirstPage(''), { x: 0, y: 0 })).toBeNull();
});

test('a range has one rectangle in each column, from right to left', async () => {
  const page = await layoutFirstPage('あ'.repeat(30), createGeometry(10));
  const rects = getRangeRects(page, { start: 8, end: 23 });
  expect(rects.map(rect => Math.round(rect.height / FONT_SIZE))).toEqual([2, 10, 3]);
  expect(rects[0].x).toBeGreaterThan(rects[1].x);
});

test('a range on another page has no rectangles', async () => {
  expect(getRangeRects(await layoutFirstPage('あ'), { start: 500, end: 510 })).toEqual([]);
});

test('an editorial note has a 44-point target around its character', async () => {
  const page = await layoutFirstPage('その峠［＃「峠」は底本では「岬」］を');
  const { x, y } = getCentre(findGlyph(page, '峠'));
  expect(findTapTarget(page, { x: x - 21, y })?.annotation.kind).toBe('editorialNote');
  expect(findTapTarget(page, { x: x - 23, y })).toBeNull();
});

test('the description of an uncoded gaiji opens from its placeholder', async () => {
  const page = await layoutFirstPage('その※［＃「山＋雨」、12-3］を');
  const target = findTapTarget(page, getCentre(findGlyph(page, '※')));
  expect(target?.annotation.kind).toBe('gaijiDescription');
});
