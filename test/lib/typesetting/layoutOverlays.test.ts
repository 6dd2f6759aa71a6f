import fc from 'fast-check';
import { layoutOverlays } from '../../../src/lib/typesetting/layoutOverlays';
import type { OverlayText } from '../../../src/lib/typesetting/types';
import { geometryArbitrary, markupArbitrary } from './support/arbitraries';
import {
  createGeometry,
  findCollisions,
  findGlyph,
  findOverflows,
  FONT_SIZE,
  getCentre,
  layoutFirstPage,
} from './support/layout';

const TIMEOUT_MS = 60_000;

const glossGeometry = createGeometry(20, { rubyGloss: true, lineSpacing: 1.2 });

async function layoutGlosses(markup: string, glosses: OverlayText[]) {
  const page = await layoutFirstPage(markup, glossGeometry);
  return { page, runs: layoutOverlays(page, { glosses, readings: [] }) };
}

test('a gloss takes the ruby position of a word without ruby', async () => {
  const { page, runs } = await layoutGlosses('あの峠を行く', [{ start: 2, end: 3, text: 'pass' }]);
  const [base, gloss] = [findGlyph(page, '峠'), findGlyph({ runs }, 'pass')];
  expect(gloss.x).toBeCloseTo(base.x + FONT_SIZE);
  expect(getCentre(gloss).y).toBeCloseTo(getCentre(base).y);
});

test('a gloss goes outside the ruby, for which line spacing has grown', async () => {
  const { page, runs } = await layoutGlosses('あ\nの峠《とうげ》を', [
    { start: 3, end: 4, text: 'pass' },
  ]);
  expect(findGlyph({ runs }, 'pass').x).toBeCloseTo(findGlyph(page, 'と').x + FONT_SIZE / 2);
  expect(findCollisions([...page.runs, ...runs])).toEqual([]);
});

test('a gloss that is too long loses whole words', async () => {
  const text = 'highest point on a road between two mountains';
  const { runs } = await layoutGlosses('峠を行く', [{ start: 0, end: 1, text }]);
  expect(runs.map(run => run.rows[0])).toEqual(['highest point on a…']);
});

test('an added reading has its own role and typeface', async () => {
  const page = await layoutFirstPage('山を行く');
  const runs = layoutOverlays(page, {
    glosses: [],
    readings: [{ start: 0, end: 1, text: 'やま' }],
  });
  expect(runs).toMatchObject([
    { role: 'addedReading', face: { typeface: 'gothic' }, rows: ['や', 'ま'] },
  ]);
});

test('an added reading follows its word into the next column', async () => {
  const page = await layoutFirstPage(`${'あ'.repeat(9)}山道`, createGeometry(10));
  const readings = [{ start: 9, end: 11, text: 'やまみち' }];
  const runs = layoutOverlays(page, { glosses: [], readings });
  expect(runs.map(run => run.rows.join(''))).toEqual(['やま', 'みち']);
});

test(
  'overlays never collide or leave the page',
  async () => {
    const labels = fc.array(fc.constantFrom('', 'や', 'みずうみ', 'rain', 'person of low rank'), {
      minLength: 3,
    });
    const property = fc.asyncProperty(
      markupArbitrary,
      geometryArbitrary,
      labels,
      async (markup, geometry, texts) => {
        const page = await layoutFirstPage(markup, geometry);
        const overlays = page.lines
          .flatMap(line => line.cells)
          .map(({ start, end }, index) => ({ start, end, text: texts[index % texts.length] }));
        const readings = overlays.filter(({ text }) => /[ぁ-ん]/.test(text));
        const runs = layoutOverlays(page, { readings, glosses: overlays });
        expect(findCollisions([...page.runs, ...runs])).toEqual([]);
        expect(findOverflows(page, runs)).toEqual([]);
      },
    );
    await fc.assert(property, { seed: 1, numRuns: 30 });
  },
  TIMEOUT_MS,
);
