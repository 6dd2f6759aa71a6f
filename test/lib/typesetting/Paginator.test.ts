import { getPhoneGeometry } from '../../../scripts/shared/phoneGeometry';
import { parseMarkup, parseWork } from '../../../src/lib/aozora/parseWork';
import { createMemoryWork } from '../../../src/lib/document/memoryWork';
import { getPageNumber, Paginator } from '../../../src/lib/typesetting/Paginator';
import { createGeometry, createPaginator, listPages } from './support/layout';

/** Nine columns of ten characters. */
const geometry = createGeometry(10);
const COLUMN_COUNT = 9;

/** Each paragraph is one line and two offsets long. */
function createLines(count: number): string {
  return 'あ\n'.repeat(count);
}

async function countLinesByPage(markup: string, anchorOffset = 0): Promise<number[]> {
  const pages = await listPages(createPaginator(markup, geometry, anchorOffset));
  return pages.map(page => page.lines.length);
}

test('a page break starts a new page', async () => {
  expect(await countLinesByPage(`${createLines(2)}［＃改ページ］\nい`)).toEqual([2, 1]);
});

test('a heading is not left alone at the end of a page', async () => {
  const markup = `${createLines(COLUMN_COUNT - 2)}章［＃「章」は中見出し］\n\nい`;
  expect(await countLinesByPage(markup)).toEqual([COLUMN_COUNT - 2, 3]);
});

test.each([12, 18, 32])('at size %i a caption is on the page of its figure', async size => {
  const markup = 'あ\n［＃地図（fig1_01.png、横900×縦900）入る］\n峠［＃「峠」はキャプション］';
  const pages = await listPages(createPaginator(markup, getPhoneGeometry({ size })));
  expect(pages.at(-1)?.tapTargets).toHaveLength(1);
});

test('blank lines before a page break make no blank page', async () => {
  const markup = `${createLines(COLUMN_COUNT)}\n\n［＃改ページ］\nい`;
  expect(await countLinesByPage(markup)).toHaveLength(2);
});

test('the page of the anchor starts with its line', async () => {
  const page = await createPaginator('あ'.repeat(1000), geometry, 437).getPageAt(437);
  expect(page.start).toBe(430);
});

test('an anchor on the first page of a section keeps that page whole', async () => {
  const page = await createPaginator('あ'.repeat(1000), geometry, 37).getPageAt(37);
  expect(page.start).toBe(0);
});

test('an anchor directly after a heading opens with the heading', async () => {
  const markup = `${createLines(20)}章［＃「章」は中見出し］\n${createLines(20)}`;
  expect((await createPaginator(markup, geometry, 42).getPageAt(42)).start).toBe(40);
});

test('cutting backward leaves the remainder on the first page, joined to the next', async () => {
  const [first, second] = await listPages(createPaginator('あ'.repeat(300), geometry, 110));
  expect([first.end, second.end]).toEqual([20, 110]);
  expect(first.lines[1].cells[0].x).toBeCloseTo(second.lines[COLUMN_COUNT - 1].cells[0].x);
});

test('an offset stays on its page through ten size changes', async () => {
  const work = createMemoryWork(parseMarkup('「雨だ」と旅人《たびびと》は言った。'.repeat(300)));
  for (const size of Array.from({ length: 20 }, (_, index) => (index % 2 === 0 ? 32 : 16))) {
    const input = { work, geometry: getPhoneGeometry({ size }), anchorOffset: 2000 };
    const [firstLine] = (await new Paginator(input).getPageAt(2000)).lines;
    expect(firstLine.start <= 2000 && firstLine.end > 2000).toBe(true);
  }
});

test('the colophon starts a new page and ends the work', async () => {
  const work = createMemoryWork(parseWork('題\n著者\n\n本文。\n\n底本：「見本」\n'));
  const pages = await listPages(new Paginator({ work, geometry, anchorOffset: 0 }));
  expect(pages.map(page => page.start > work.index.bodyEnd)).toEqual([false, true]);
});

test('an empty work has one page', async () => {
  expect(await createPaginator('').countPages()).toEqual([0]);
});

test('a long run of blank lines does not separate a title from its text', async () => {
  const page = await createPaginator(`題${'\n'.repeat(20)}本文`, geometry).getPageAt(0);
  expect(page.runs.map(run => run.rows.join(''))).toEqual(['題', '本文']);
});

test('breaking one long paragraph yields to the event loop', async () => {
  let time = 0;
  const getTime = jest.spyOn(Date, 'now').mockImplementation(() => (time += 100));
  const scheduleTimeout = jest.spyOn(globalThis, 'setTimeout');
  await createPaginator('あ'.repeat(3000), geometry, 3000).getPageAt(3000);
  const timeoutCount = scheduleTimeout.mock.calls.length;
  [getTime, scheduleTimeout].forEach(spy => spy.mockRestore());
  expect(timeoutCount).toBeGreaterThan(5);
});

test('an offset outside the work gives the nearest page', async () => {
  const paginator = createPaginator('あ'.repeat(100), geometry, 5000);
  expect((await paginator.getPageAt(-5)).start).toBe(0);
  expect((await paginator.getPageAt(5000)).end).toBe(101);
});

test('opening the middle of a long work reads only the chunks beside it', async () => {
  const work = createMemoryWork(parseMarkup(`${'あ'.repeat(99)}\n`.repeat(1000)));
  const readChunk = jest.spyOn(work, 'readChunk');
  await new Paginator({ work, geometry, anchorOffset: 50_000 }).getPageAt(50_000);
  expect(new Set(readChunk.mock.calls.flat()).size).toBe(1);
});

test('a page can be requested again after its chunk failed to load', async () => {
  const work = createMemoryWork(parseMarkup('本文'));
  jest.spyOn(work, 'readChunk').mockRejectedValueOnce(new Error('Read failed'));
  const paginator = new Paginator({ work, geometry, anchorOffset: 0 });
  await expect(paginator.getPageAt(0)).rejects.toThrow('Read failed');
  await expect(paginator.getPageAt(0)).resolves.toMatchObject({ start: 0 });
});

test('concurrent requests get the same Page object', async () => {
  const paginator = createPaginator('あ'.repeat(1000), geometry, 500);
  const [first, second] = await Promise.all([paginator.getPageAt(3), paginator.getPageAt(4)]);
  expect(first).toBe(second);
});

test('pages requested during the count agree with it', async () => {
  const createSample = () => createPaginator('あ'.repeat(3000), geometry, 1234);
  const paginator = createSample();
  const [pageStarts] = await Promise.all([
    paginator.countPages(),
    paginator.getPageAt(0),
    paginator.getPageAt(3000),
  ]);
  expect(pageStarts).toEqual(await createSample().countPages());
});

test('an aborted count gives null', async () => {
  const controller = new AbortController();
  const count = createPaginator('あ'.repeat(1000)).countPages(controller.signal);
  controller.abort();
  expect(await count).toBeNull();
});

test('page numbers start at 1', () => {
  expect([0, 89, 90, 500].map(offset => getPageNumber([0, 90, 180], offset))).toEqual([1, 1, 2, 3]);
});
