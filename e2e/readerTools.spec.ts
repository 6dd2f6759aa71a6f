import { expect, test, type Page } from '@playwright/test';
import { createArchiveZip } from '../dev/fixtures/sampleFiles';
import { launchApp, pressButton, selectTab, updateScenario } from './support/app';
import {
  closeSheet,
  expectPageNumber,
  findTextPoints,
  getCurrentSlide,
  getPageText,
  holdAt,
  openSampleWork,
  openToolbar,
  openToolbarSheet,
  readStoredPosition,
  selectText,
  tapElement,
  tapText,
  turnPages,
  turnUntilVisible,
  waitForPage,
} from './support/reader';

const NOVEL = '岬の郵便局';
const SHORT_STORY = '雨やどりの門';

const getTints = (page: Page) => getCurrentSlide(page).getByTestId('range-tint');
const getRows = (page: Page) => page.getByTestId('passage-row');

async function searchText(page: Page, query: string): Promise<void> {
  await openToolbarSheet(page, 'search');
  await page.getByRole('searchbox', { name: 'Search in this book' }).fill(query);
}

async function openHighlightList(page: Page): Promise<void> {
  await openToolbarSheet(page, 'contents');
  await selectTab(page, 'Highlights');
}

test.beforeEach(({ page }) => launchApp(page));

test('the contents lead to a chapter and offer the way back', async ({ page }) => {
  await openSampleWork(page, NOVEL);
  await openToolbarSheet(page, 'contents');
  await getRows(page).filter({ hasText: '迷子の棚' }).click();
  await expect.poll(() => getPageText(page)).toMatch(/^四迷子の棚/);
  await pressButton(page, 'Back to where you were');
  await expectPageNumber(page, 1);
});

test('a bookmark leads back to its page, and its deletion can be undone', async ({ page }) => {
  await openSampleWork(page, SHORT_STORY);
  await turnPages(page, 1);
  await openToolbar(page);
  await pressButton(page, 'Add bookmark');
  await turnPages(page, 2);
  await openToolbarSheet(page, 'contents');
  await selectTab(page, 'Bookmarks');
  await pressButton(page, 'Delete');
  await expect(getRows(page)).toHaveCount(0);
  await pressButton(page, 'Undo');
  await getRows(page).click();
  await expectPageNumber(page, 2);
  await expect(getCurrentSlide(page).getByTestId('bookmark-mark')).toBeVisible();
});

for (const [query, baseText] of [
  ['下人が', '下人が'],
  ['げにん', '下人'],
]) {
  test(`reader fault: a search for ${query} marks the base text under the ruby`, async ({
    page,
  }) => {
    await openSampleWork(page, SHORT_STORY);
    await searchText(page, query);
    await getRows(page).first().click();
    const points = await findTextPoints(page, baseText);
    const tint = (await getTints(page).boundingBox())!;
    const rowHeight = points[1].y - points[0].y;
    expect(tint.y).toBeCloseTo(points[0].y - rowHeight / 2, -1);
    expect(tint.height).toBeCloseTo(rowHeight * baseText.length, -1);
  });
}

test('stepping through search results leaves the reading position alone', async ({ page }) => {
  await openSampleWork(page, NOVEL);
  await searchText(page, '手紙');
  await expect(page.getByText(/^\d+ results$/)).toBeVisible();
  await getRows(page).nth(1).click();
  await pressButton(page, 'Next result');
  await expect(page.getByText(/^3 of \d+$/)).toBeVisible();
  expect(await getPageText(page)).toContain('手紙');
  expect(await readStoredPosition(page)).toBe(0);
});

test('a handle extends the selection into the next column', async ({ page }) => {
  await openSampleWork(page, SHORT_STORY);
  const [target] = await findTextPoints(page, 'もう誰も');
  const [selectionEnd] = await findTextPoints(page, '門の下で');
  await selectText(page, '町はずれ', '古い門');
  const handle = (await page.getByTestId('selection-end').boundingBox())!;
  const grip = { x: handle.x + handle.width / 2, y: handle.y + handle.height / 2 };
  await page.mouse.move(grip.x, grip.y);
  await page.mouse.down();
  await page.mouse.move(target.x, target.y + grip.y - selectionEnd.y, { steps: 5 });
  await page.mouse.up();
  await pressButton(page, 'Blue');
  await openHighlightList(page);
  await expect(getRows(page)).toHaveText(/^町はずれの古い門.*\s+門といっても、も1$/);
});

test('a selection continues onto the next page from the left margin', async ({ page }) => {
  await openSampleWork(page, SHORT_STORY);
  await holdAt(page, (await findTextPoints(page, '柱の陰'))[0]);
  await page.mouse.move(4, 400, { steps: 5 });
  await expectPageNumber(page, 2);
  const [{ x, y }] = await findTextPoints(page, '下人は返事');
  await page.mouse.move(x, y, { steps: 5 });
  await page.mouse.up();
  await pressButton(page, 'Green');
  await openHighlightList(page);
  await expect(getRows(page)).toHaveText(/^柱の陰から.*思える」\s+下1$/s);
});

test('a note survives a dismissed sheet, a colour change and an undone deletion', async ({
  page,
}) => {
  await openSampleWork(page, SHORT_STORY);
  await selectText(page, '町はずれ');
  await pressButton(page, 'Note');
  await page.getByRole('textbox', { name: 'Note' }).fill('舞台の説明');
  await closeSheet(page);
  await tapText(page, 'はずれ');
  await page.getByRole('radio', { name: 'Pink' }).click();
  await pressButton(page, 'Delete');
  await expect(getTints(page)).toHaveCount(0);
  await pressButton(page, 'Undo');
  await expect(getTints(page)).toHaveCount(1);
  await tapText(page, 'はずれ');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('舞台の説明');
  await expect(page.getByRole('radio', { name: 'Pink' })).toBeChecked();
});

test('a note that cannot be saved stays open until there is space', async ({ page }) => {
  await openSampleWork(page, SHORT_STORY);
  await selectText(page, '町はずれ');
  await pressButton(page, 'Note');
  await expect(page.getByRole('dialog')).toBeVisible();
  await updateScenario(page, { storage: 'full' });
  await page.getByRole('textbox', { name: 'Note' }).fill('消えては困る');
  await expect(page.getByText('This change is not saved yet.')).toBeVisible();
  await page.getByRole('dialog').getByLabel('Close').click();
  await updateScenario(page, { storage: 'available' });
  await pressButton(page, 'Try again');
  await waitForPage(page);
  await openHighlightList(page);
  await expect(getRows(page)).toContainText('消えては困る');
});

test('a quote card leads a free user to the Pro screen', async ({ page }) => {
  await openSampleWork(page, SHORT_STORY);
  await selectText(page, '町はずれ');
  await pressButton(page, 'Quote card');
  await expect(page.getByRole('button', { name: /Restore/ })).toBeVisible();
});

test('a tap enlarges a figure', async ({ page }) => {
  await openSampleWork(page, '月をはかる子ども');
  await tapElement(page, await turnUntilVisible(page, 'page-figure'));
  await expect(page.getByTestId('enlarged-figure')).toBeVisible();
});

test('an editorial note stays out of the text and opens on a tap', async ({ page }) => {
  const fileText = '雨やどりの門\n見本文子\n\n　雨が止んだ［＃「止んだ」は底本では「止だ」］。\n';
  await page.route(/900001.*zip/, route =>
    route.fulfill({ body: Buffer.from(createArchiveZip(fileText)) }),
  );
  await openSampleWork(page, SHORT_STORY);
  expect(await getPageText(page)).toBe('雨が止んだ。');
  await tapElement(page, getCurrentSlide(page).getByTestId('note-marker'));
  await expect(page.getByRole('dialog')).toContainText('底本では「止だ」');
});
