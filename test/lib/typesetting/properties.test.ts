import fc from 'fast-check';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { joinParagraphs } from '../../../src/lib/document/documentText';
import { findCharacterAt } from '../../../src/lib/typesetting/hitTesting';
import type { Paginator } from '../../../src/lib/typesetting/Paginator';
import type { Page } from '../../../src/lib/typesetting/types';
import { geometryArbitrary, markupArbitrary } from './support/arbitraries';
import {
  createPaginator,
  findCollisions,
  findOverflows,
  getCentre,
  listGlyphBoxes,
  listPages,
} from './support/layout';

const SEED = Number(process.env.PROPERTY_SEED ?? 1);
const RUN_COUNT = Number(process.env.PROPERTY_RUN_COUNT ?? 40);
const TIMEOUT_MS = 300_000;

interface Sample {
  text: string;
  anchorOffset: number;
  openWork(): Paginator;
}

function testProperty(name: string, check: (sample: Sample) => Promise<void>): void {
  const property = fc.asyncProperty(
    markupArbitrary,
    geometryArbitrary,
    fc.nat(),
    (markup, geometry, anchorSeed) => {
      const text = joinParagraphs(parseMarkup(markup).paragraphs);
      const anchorOffset = anchorSeed % (text.length + 1);
      const openWork = () => createPaginator(markup, geometry, anchorOffset);
      return check({ text, anchorOffset, openWork });
    },
  );
  test(name, () => fc.assert(property, { seed: SEED, numRuns: RUN_COUNT }), TIMEOUT_MS);
}

function removeSpaces(text: string): string {
  return text.replace(/\s/g, '');
}

testProperty('every character has exactly one cell, in order', async ({ text, openWork }) => {
  const cells = (await listPages(openWork())).flatMap(page =>
    page.lines.flatMap(line => line.cells),
  );
  const cellText = cells.map(({ start, end }) => text.slice(start, end)).join('');
  expect(removeSpaces(cellText)).toBe(removeSpaces(text));
});

testProperty(
  'every kanji, hiragana and letter is drawn exactly once',
  async ({ text, openWork }) => {
    const sortLetters = (letters: string) => letters.match(/[\p{Script=Han}ぁ-ゖ\w]/gu)?.sort();
    const runs = (await listPages(openWork())).flatMap(page => page.runs);
    const glyphs = listGlyphBoxes(runs.filter(run => run.role === 'body'));
    expect(sortLetters(glyphs.map(glyph => glyph.text).join(''))).toEqual(sortLetters(text));
  },
);

testProperty('nothing leaves the page', async ({ openWork }) => {
  expect((await listPages(openWork())).flatMap(page => findOverflows(page))).toEqual([]);
});

testProperty('ruby and marks collide with nothing', async ({ openWork }) => {
  expect((await listPages(openWork())).flatMap(page => findCollisions(page.runs))).toEqual([]);
});

testProperty('the pages cover every offset, and the count agrees', async ({ text, openWork }) => {
  const pages = await listPages(openWork());
  const starts = pages.map(page => page.start);
  expect([0, ...pages.map(page => page.end)]).toEqual([...starts, text.length + 1]);
  expect(await openWork().countPages()).toEqual(starts);
});

testProperty('paging forward, then back, gives the same pages', async ({ text, openWork }) => {
  const paginator = openWork();
  const starts: number[] = [];
  let page: Page | null = await paginator.getPageAt(text.length);
  for (; page; page = await paginator.getPreviousPage(page)) {
    starts.unshift(page.start);
  }
  expect(starts).toEqual((await listPages(openWork())).map(({ start }) => start));
});

testProperty('pressing the centre of a cell finds its character', async sample => {
  const page = await sample.openWork().getPageAt(sample.anchorOffset);
  const cells = page.lines.flatMap(line => line.cells).filter(cell => cell.height > 0);
  expect(cells.map(cell => findCharacterAt(page, getCentre(cell))?.start)).toEqual(
    cells.map(cell => cell.start),
  );
});
