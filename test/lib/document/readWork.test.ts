import fc from 'fast-check';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { countCharacters } from '../../../src/lib/document/documentText';
import { createMemoryWork } from '../../../src/lib/document/memoryWork';
import {
  readParagraphAt,
  readParagraphs,
  readText,
  visitParagraphs,
} from '../../../src/lib/document/readWork';
import { FUZZ_PARAMETERS } from '../import/fuzzParameters';

const shortWork = createMemoryWork(parseMarkup('春の海\n\n夏の山'));

test('readText equals a slice of the whole text, across chunks', async () => {
  const text = Array.from({ length: 600 }, (_, index) => `${index}番`.repeat(index % 23)).join(
    '\n',
  );
  const work = createMemoryWork(parseMarkup(text));
  const offset = fc.nat(text.length + 10);
  expect(work.index.chunkOffsets.length).toBeGreaterThan(2);
  await fc.assert(
    fc.asyncProperty(offset, offset, async (start, end) => {
      expect(await readText(work, { start, end })).toBe(text.slice(start, end));
    }),
    FUZZ_PARAMETERS,
  );
});

test.each([
  [-5, 0],
  [3, 0],
  [4, 4],
  [5, 5],
  [99, 5],
])('offset %i belongs to the paragraph at %i', async (offset, start) => {
  expect(await readParagraphAt(shortWork, offset)).toMatchObject({ start });
});

test('readParagraphs omits the paragraph that starts at the end of the range', async () => {
  expect(await readParagraphs(shortWork, { start: 1, end: 5 })).toMatchObject([
    { start: 0 },
    { start: 4 },
  ]);
});

test('visitParagraphs stops when the visitor returns false', async () => {
  const visit = jest.fn(() => false);
  await visitParagraphs(shortWork, 0, visit);
  expect(visit).toHaveBeenCalledTimes(1);
});

test('countCharacters counts code points, without white space, figures or ruby', () => {
  const { paragraphs } = parseMarkup('　𠂉の岬《みさき》\n［＃図（fig1_01.png）入る］ a');
  expect(countCharacters(paragraphs)).toBe(4);
});
