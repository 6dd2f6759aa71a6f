import { listAccessibleTexts } from '../../../src/lib/reader/accessibleText';
import { listPages } from '../typesetting/support/layout';
import { createWork } from '../../support/works';
import { createPaginator, createProse } from './support';

async function listLabelsByPage(markup: string, size?: number): Promise<string[][]> {
  const pages = await listPages(createPaginator(createWork(markup), 0, size));
  return pages.map(page => listAccessibleTexts(page).map(({ label }) => label));
}

test('gives one element for each paragraph, without ruby or blank lines', async () => {
  expect(await listLabelsByPage('　下人《げにん》が来た。雨だ。\n\n「いろ／＼ある」')).toEqual([
    ['下人が来た。雨だ。', '「いろいろある」'],
  ]);
});

test('splits a long paragraph at sentence ends', async () => {
  const [labels] = await listLabelsByPage('雨は朝まで静かに降り続いた。'.repeat(20));
  expect(labels.length).toBeGreaterThan(1);
  expect(labels.every(label => label.startsWith('雨は') && label.endsWith('。'))).toBe(true);
});

test.each([12, 18, 32])('skips and repeats nothing across pages at size %i', async size => {
  const markup = [
    createProse(30),
    '雨は朝まで、静かに降り続いた。'.repeat(90),
    'あ'.repeat(700),
  ].join('\n');
  const spokenText = (await listLabelsByPage(markup, size)).flat().join('');
  expect(spokenText).toBe(markup.replace(/\s/g, ''));
});

test('finishes the clause that a page break cuts', async () => {
  const labels = (await listLabelsByPage('雨は朝まで、静かに降り続いた。'.repeat(90))).flat();
  expect(labels.filter(label => !/[、。]$/.test(label))).toEqual([]);
});

test('identifies a heading and describes a figure', async () => {
  const work = createWork('序［＃「序」は中見出し］\n［＃月の図（fig1_01.png、横40×縦40）入る］');
  expect(listAccessibleTexts(await createPaginator(work).getPageAt(0))).toMatchObject([
    { label: '序', isHeading: true },
    { label: '月の図', isHeading: false },
  ]);
});
