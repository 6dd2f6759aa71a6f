import { expect, test, type Locator, type Page } from '@playwright/test';
import { readFile } from 'node:fs/promises';
import { launchApp, pressButton, selectTab, updateScenario } from './support/app';
import {
  closeSheet,
  findTextPoints,
  getCurrentSlide,
  leaveReader,
  openSampleWork,
} from './support/reader';
import { getHeadword, getWordRows, lookUpText, seedWords } from './support/words';

async function openWords(page: Page, wordCount: number): Promise<void> {
  await seedWords(page, wordCount);
  await selectTab(page, 'Words');
}

async function lookUpInWork(page: Page, title: string, texts: string[]): Promise<void> {
  await openSampleWork(page, title);
  for (const text of texts) {
    await lookUpText(page, text);
    await expect(page.getByText(/^Saved/)).toBeVisible();
    await closeSheet(page);
  }
  await leaveReader(page);
  await pressButton(page, 'Back');
}

async function downloadFile(page: Page, buttonName: string | RegExp): Promise<Buffer> {
  const download = page.waitForEvent('download');
  await pressButton(page, buttonName);
  return readFile(await (await download).path());
}

/** The font files that the browser really drew element's text with, fallbacks included. */
async function listUsedFonts(element: Locator): Promise<string[]> {
  await element.evaluate(async node => {
    node.id = 'inspected';
    await document.fonts.ready;
  });
  const session = await element.page().context().newCDPSession(element.page());
  await session.send('DOM.enable');
  await session.send('CSS.enable');
  const { root } = await session.send('DOM.getDocument');
  const { nodeId } = await session.send('DOM.querySelector', {
    nodeId: root.nodeId,
    selector: '#inspected',
  });
  const { fonts } = await session.send('CSS.getPlatformFontsForNode', { nodeId });
  await element.evaluate(node => node.removeAttribute('id'));
  return fonts.map(font => (font.isCustomFont ? font.postScriptName : 'system'));
}

test('acceptance check 7: three lookups in two works are counted, and an occurrence opens its passage', async ({
  page,
}) => {
  await launchApp(page);
  await lookUpInWork(page, '雨やどりの門', ['下人が', '下人は主人']);
  await lookUpInWork(page, '渡守の記', ['下人']);
  await selectTab(page, 'Words');
  await expect(getWordRows(page)).toHaveText([/^下人.*3 times, across 2 books$/]);

  await getWordRows(page, '下人').click();
  const occurrences = page.getByRole('button', { name: /下人.* · 見本/ });
  await expect(occurrences).toHaveCount(3);
  await expect(occurrences.nth(1)).toContainText('下人は主人');
  await occurrences.nth(1).click();

  const [{ x, y }] = await findTextPoints(page, '下人は主人');
  const tint = (await getCurrentSlide(page).getByTestId('range-tint').first().boundingBox())!;
  expect(Math.abs(tint.x + tint.width / 2 - x)).toBeLessThan(tint.width / 2);
  expect(Math.abs(tint.y - y)).toBeLessThan(tint.width);
});

test('acceptance check 11: a Pro user exports five columns and one row per word', async ({
  page,
}) => {
  await launchApp(page, { plan: 'yearly' });
  await openWords(page, 3);
  await pressButton(page, 'Export');
  expect((await downloadFile(page, /^CSV file/)).toString().split('\r\n')).toEqual([
    '\uFEFFheadword,reading,count,books,firstMetAt',
    '"正直","しょうじき",1,1,2026-04-01 09:00:00',
    '"骨","ほね",2,2,2026-04-01 08:59:00',
    '"甍","いらか",3,3,2026-04-01 08:58:00',
    '',
  ]);
});

test('export leads a free user to Pro', async ({ page }) => {
  await launchApp(page);
  await openWords(page, 1);
  await pressButton(page, 'Export');
  await pressButton(page, /^CSV file/);
  await expect(page.getByRole('button', { name: 'Start free trial' })).toBeVisible();
});

test('a quote card is previewed with its title and author, then shared as a PNG', async ({
  page,
}) => {
  await launchApp(page, { plan: 'yearly' });
  await openWords(page, 1);
  await pressButton(page, 'Export');
  await pressButton(page, /^Quote card/);
  await pressButton(page, /正直という/);
  const card = page.getByTestId('quote-card');
  await expect(card.getByLabel(/^旅の人は、正直という/)).toBeVisible();
  await expect(card).toContainText(/雨やどりの門見本.?文子/);
  expect((await downloadFile(page, 'Share image')).subarray(1, 4).toString()).toBe('PNG');
});

test('an occurrence downloads its work again', async ({ page }) => {
  await launchApp(page);
  await openWords(page, 1);
  await getWordRows(page, '正直').click();
  // The dictionary's senses move the passages down when they arrive.
  await expect(page.getByText('honestly; frankly')).toBeVisible();
  await pressButton(page, /正直という/);
  expect(await findTextPoints(page, '秋の終わり')).toHaveLength(5);
});

test('search finds one of 10,000 words by kana, romaji and English', async ({ page }) => {
  await launchApp(page, { plan: 'yearly' });
  await openWords(page, 10_000);
  await expect(page.getByText('10,000 words saved')).toBeVisible();
  await pressButton(page, 'Search words');
  const field = page.getByRole('searchbox').last();
  for (const query of ['たそがれ 9998', 'TASOGARE 9998', 'twilight 9998']) {
    await field.fill('zebra');
    await expect(page.getByText('No saved word matches “zebra”.')).toBeVisible();
    await field.fill(query);
    await expect(getWordRows(page)).toHaveText([/^黄昏9998/]);
  }
});

test('a deleted word comes back with undo', async ({ page }) => {
  await launchApp(page);
  await openWords(page, 3);
  await getWordRows(page, '骨').click();
  await pressButton(page, 'Delete word');
  await expect(page.getByText('2 of 30 words saved')).toBeVisible();
  await expect(getWordRows(page, '骨')).toHaveCount(0);
  await pressButton(page, 'Undo');
  await expect(getWordRows(page, '骨')).toContainText('2 times, across 2 books');
});

test('after expiry every word is visible, and those beyond the limit are read-only', async ({
  page,
}) => {
  await launchApp(page, { plan: 'yearly' });
  await openWords(page, 31);
  await updateScenario(page, { plan: 'expired' });
  await expect(page.getByText('31 words saved')).toBeVisible();
  await expect(getWordRows(page).filter({ hasText: 'Read-only' })).toHaveText([/^正直/]);
  await getWordRows(page).filter({ hasText: 'Read-only' }).click();
  await expect(page.getByText('Where you met it')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Delete word' })).toHaveCount(0);
});

test('直 and 骨 keep their Japanese forms in lists, sheets and quote cards on an English phone', async ({
  page,
}) => {
  const expectJapaneseFont = (element: Locator) =>
    expect.poll(() => listUsedFonts(element)).toEqual([expect.stringMatching(/JP-/)]);
  await launchApp(page, { plan: 'yearly', locale: 'en' });
  await openWords(page, 2);
  await expectJapaneseFont(page.getByText('正直', { exact: true }));
  await expectJapaneseFont(page.getByText('骨', { exact: true }));

  await pressButton(page, 'Export');
  await pressButton(page, /^Quote card/);
  await pressButton(page, /正直という/);
  await expectJapaneseFont(page.getByTestId('quote-card').getByText('直'));
  await pressButton(page, 'Back');

  await selectTab(page, 'Discover');
  await openSampleWork(page, '雨やどりの門');
  await lookUpText(page, '骨牌');
  await expectJapaneseFont(getHeadword(page));
  await expectJapaneseFont(page.getByRole('dialog').getByText('骨', { exact: true }).last());
});
