import { listChapterMarks, listContents } from '../../../src/lib/reader/contents';
import { createWork } from '../../support/works';
import { createProse } from './support';

function createHeading(text: string, size: '中' | '小'): string {
  return `${text}［＃「${text}」は${size}見出し］`;
}

test('nests headings from the highest level that the work uses', async () => {
  const markup = [createHeading('上', '中'), createHeading('一', '小'), '本文。'].join('\n');
  expect(await listContents(createWork(markup))).toMatchObject([
    { text: '上', depth: 0, offset: 0 },
    { text: '一', depth: 1, offset: 2 },
  ]);
});

test('takes numbered lines as headings when none is annotated', async () => {
  const lines = ['　　一', '（二）', 'その三', '第四章　春', '五月になった。'];
  const work = createWork(lines.map(line => `${line}\n${createProse(10)}`).join('\n'));
  const texts = (await listContents(work)).map(({ text }) => text);
  expect(texts).toEqual(['一', '（二）', 'その三', '第四章 春']);
});

test('nests plain numbers under numbered chapters', async () => {
  const work = createWork(
    ['第一章', '一', '二'].map(line => `${line}\n${createProse(10)}`).join('\n'),
  );
  expect((await listContents(work)).map(({ depth }) => depth)).toEqual([0, 1, 1]);
});

test('does not take the numbers of a list as headings', async () => {
  expect(await listContents(createWork('一\n米\n二\n塩\n三\n水'))).toEqual([]);
});

test('lists page breaks by their opening words', async () => {
  const sections = ['春の巻。', '夏の巻。', '秋の巻。'].map(line => `${line}\n${createProse(50)}`);
  expect(await listContents(createWork(sections.join('\n［＃改ページ］\n')))).toMatchObject([
    { text: expect.stringMatching(/^夏の巻。/), isExcerpt: true },
    { text: expect.stringMatching(/^秋の巻。/), isExcerpt: true },
  ]);
});

test('divides a long work that is one paragraph at sentence starts', async () => {
  const entries = await listContents(createWork('雨は朝まで降り続いた。'.repeat(1_000)));
  expect(entries).toHaveLength(3);
  expect(entries.every(({ text }) => text.startsWith('雨は'))).toBe(true);
});

test('lists nothing for a short work without headings', async () => {
  expect(await listContents(createWork(createProse(20)))).toEqual([]);
});

test('marks only the higher level when the lower one would crowd the slider', async () => {
  const createPart = (title: string) => [
    createHeading(title, '中'),
    ...Array.from({ length: 40 }, () => createHeading('節', '小')),
  ];
  const work = createWork(['上', '下'].flatMap(createPart).join('\n'));
  expect(listChapterMarks(await listContents(work))).toEqual([0, 82]);
});
