import { createFakeFileStore, type FileContent } from '../../../dev/fakes/fakeFileStore';
import { parseMarkup } from '../../../src/lib/aozora/parseWork';
import { CorruptWorkError } from '../../../src/lib/document/CorruptWorkError';
import { openFileWork } from '../../../src/lib/document/fileWork';
import { visitParagraphs } from '../../../src/lib/document/readWork';
import { storeWork } from '../../../src/lib/document/storeWork';
import type { Paragraph } from '../../../src/lib/document/types';

const CHAPTER = `［＃改ページ］\n章［＃「章」は中見出し］\n${'岬《みさき》の灯台が光った。'.repeat(900)}\n`;
const DOCUMENT = parseMarkup(CHAPTER.repeat(12));
const MANIFEST_PATH = 'works/1/manifest.json';
const CHUNK_PATH = 'works/1/chunk-1.json';

async function createStoredWork(figures?: Map<string, Uint8Array>) {
  const contents = new Map<string, FileContent>();
  const files = createFakeFileStore(contents);
  const byteCount = await storeWork({ files, workId: '1', document: DOCUMENT, figures });
  return { contents, files, byteCount, readText: jest.spyOn(files, 'readText') };
}

test('a stored work reads back as its document', async () => {
  const work = await openFileWork((await createStoredWork()).files, '1');
  const paragraphs: Paragraph[] = [];
  await visitParagraphs(work, 0, paragraph => paragraphs.push(paragraph) > 0);
  expect(paragraphs).toEqual(DOCUMENT.paragraphs);
  expect(work.index.headings).toEqual(DOCUMENT.headings);
  expect(work.index.pageBreakOffsets).toEqual(
    DOCUMENT.headings.slice(1).map(({ offset }) => offset),
  );
});

test('the reported size is within 1% of the UTF-8 size of the files', async () => {
  const { contents, byteCount } = await createStoredWork();
  const exactByteCount = Buffer.byteLength([...contents.values()].join(''));
  expect(Math.abs(byteCount / exactByteCount - 1)).toBeLessThan(0.01);
});

test('opening reads the manifest only, and a chunk is read once', async () => {
  const { files, readText } = await createStoredWork();
  const work = await openFileWork(files, '1');
  await Promise.all([work.readChunk(1), work.readChunk(1)]);
  expect(readText.mock.calls).toEqual([[MANIFEST_PATH], [CHUNK_PATH]]);
});

test('the cache drops the least recently used chunk', async () => {
  const { files, readText } = await createStoredWork();
  const work = await openFileWork(files, '1');
  for (const chunkIndex of work.index.chunkOffsets.keys()) {
    await work.readChunk(chunkIndex);
    await work.readChunk(0);
  }
  readText.mockClear();
  await work.readChunk(0);
  await work.readChunk(1);
  expect(readText.mock.calls).toEqual([[CHUNK_PATH]]);
});

test('a failed read is not cached', async () => {
  const { files, readText } = await createStoredWork();
  const work = await openFileWork(files, '1');
  readText.mockRejectedValueOnce(new Error('I/O error'));
  await expect(work.readChunk(0)).rejects.toThrow(CorruptWorkError);
  expect((await work.readChunk(0))[0]).toEqual(DOCUMENT.paragraphs[0]);
});

test.each([
  ['a truncated manifest', MANIFEST_PATH, (json: string) => json.slice(0, 50)],
  ['a manifest of another shape', MANIFEST_PATH, () => 'null'],
  ['another format version', MANIFEST_PATH, (json: string) => json.replace(':1,', ':0,')],
  ['a truncated chunk', CHUNK_PATH, (json: string) => json.slice(0, 50)],
  ['an empty chunk', CHUNK_PATH, () => '[]'],
  ['a chunk that lacks text', CHUNK_PATH, (json: string) => json.replace('灯台', '')],
])('%s is reported as corrupt', async (_name, path, damage) => {
  const { files } = await createStoredWork();
  await files.writeText(path, damage(await files.readText(path)));
  await expect(openFileWork(files, '1').then(work => work.readChunk(1))).rejects.toThrow(
    CorruptWorkError,
  );
});

test('a figure is found by its name, which never becomes a path', async () => {
  const { files, contents } = await createStoredWork(new Map([['..fig.png', Uint8Array.of(1)]]));
  const work = await openFileWork(files, '1');
  expect([...contents.keys()].filter(path => path.endsWith('.png'))).toEqual([
    'works/1/figure-0.png',
  ]);
  expect(await work.getFigureUri('..FIG.png')).toContain('figure-0.png');
  expect(await work.getFigureUri('missing.png')).toBeNull();
});

test('a work id that is not a plain name is refused', async () => {
  const options = { files: createFakeFileStore(), workId: '../1', document: DOCUMENT };
  await expect(storeWork(options)).rejects.toThrow('workId "../1"');
});
