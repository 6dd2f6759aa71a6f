import { expect, test, type Page } from '@playwright/test';
import { advanceTime, launchApp, pressButton, selectTab } from './support/app';
import { downloadWork, startReading } from './support/discover';
import {
  closeSheet,
  dragSlider,
  expectPageNumber,
  getCurrentSlide,
  getPageCount,
  getPageText,
  getParagraphs,
  openSampleWork,
  openToolbar,
  openToolbarSheet,
  readStoredPosition,
  resumeWork,
  tapZone,
  turnPages,
  waitForPage,
  waitForStoredPosition,
} from './support/reader';

const NOVEL = '岬の郵便局';
const SHORT_STORY = '雨やどりの門';
const OPENING_LENGTH = 8;
/** Shares of the size slider's width. */
const SIZE_FRACTIONS = { 16: 0.24, 32: 1 };

async function setSize(page: Page, size: keyof typeof SIZE_FRACTIONS): Promise<void> {
  const slider = page.getByRole('slider', { name: 'Size' });
  await dragSlider(slider, SIZE_FRACTIONS[size]);
  await expect(slider).toHaveAttribute('aria-valuetext', `${size} pt`);
  await expect(getCurrentSlide(page).getByTestId('run-body').last()).toHaveCSS(
    'font-size',
    `${size}px`,
  );
}

async function readOpening(page: Page): Promise<string> {
  return (await getPageText(page)).slice(0, OPENING_LENGTH);
}

async function startSwipe(page: Page, distance: number): Promise<void> {
  await page.mouse.move(195 - distance / 2, 400);
  await page.mouse.down();
  await page.mouse.move(195 + distance / 2, 400, { steps: 5 });
}

test.beforeEach(({ page }) => launchApp(page));

test('a work opens on its title page, and the tap zones turn in the Japanese direction', async ({
  page,
}) => {
  await startReading(page, SHORT_STORY);
  await expect(getCurrentSlide(page).getByLabel(SHORT_STORY)).toBeAttached();
  await turnPages(page, 2);
  await expectPageNumber(page, 2);
  await turnPages(page, -1);
  await expect(getParagraphs(page).first()).toHaveAttribute(
    'aria-label',
    /^秋の終わりの夕方、一人の下人が、/,
  );
  await tapZone(page, 'centre');
  await expect(page.getByRole('button', { name: 'Contents' })).toBeVisible();
});

test('the page follows a swipe to the right and then turns', async ({ page }) => {
  await openSampleWork(page, SHORT_STORY);
  await startSwipe(page, 200);
  await expect
    .poll(async () => (await getCurrentSlide(page).boundingBox())?.x)
    .toBeGreaterThan(100);
  await page.mouse.up();
  await expectPageNumber(page, 2);
  await waitForPage(page);
  await startSwipe(page, -200);
  await page.mouse.up();
  await expectPageNumber(page, 1);
});

test('with no animation and flipped zones, the page stays still and the right side advances', async ({
  page,
}) => {
  await openSampleWork(page, SHORT_STORY);
  await openToolbarSheet(page, 'type');
  await page.getByRole('switch', { name: 'Flip tap zones' }).click();
  await page.getByRole('radio', { name: 'None' }).click();
  await closeSheet(page);
  await tapZone(page, 'right');
  await expectPageNumber(page, 2);
  await startSwipe(page, 200);
  expect((await getCurrentSlide(page).boundingBox())?.x).toBe(0);
  await page.mouse.up();
  await expectPageNumber(page, 3);
});

test('acceptance check 9: size 32 on page 40 keeps the first sentence on screen', async ({
  page,
}) => {
  await openSampleWork(page, NOVEL);
  await turnPages(page, 39);
  await expectPageNumber(page, 40);
  const opening = await readOpening(page);
  await openToolbarSheet(page, 'type');
  await setSize(page, 32);
  await closeSheet(page);
  expect(await getPageText(page)).toContain(opening);
});

test('acceptance check 12: the last page leads to Finished with three suggestions', async ({
  page,
}) => {
  await openSampleWork(page, SHORT_STORY);
  await turnPages(page, await getPageCount(page));
  await expect(page.getByRole('heading', { name: 'Finished' })).toBeVisible();
  await expect(page.getByTestId('suggestion')).toHaveCount(3);
  await pressButton(page, 'Go to Library');
  await selectTab(page, 'Finished');
  await expect(page.getByRole('button', { name: new RegExp(SHORT_STORY) }).first()).toBeVisible();
});

test('reader fault: ten size changes between 16 and 32 never move the stored offset', async ({
  page,
}) => {
  await openSampleWork(page, NOVEL);
  await turnPages(page, 22);
  await expectPageNumber(page, 23);
  const opening = await readOpening(page);
  const position = await waitForStoredPosition(page);
  await openToolbarSheet(page, 'type');
  for (const size of Array.from({ length: 10 }, () => [32, 16] as const).flat()) {
    await setSize(page, size);
    expect(await getPageText(page)).toContain(opening);
    expect(await readStoredPosition(page)).toBe(position);
  }
});

test('reader fault: rotating while a half-read work loads keeps its offset', async ({ page }) => {
  await openSampleWork(page, NOVEL);
  await turnPages(page, 22);
  await expectPageNumber(page, 23);
  const opening = await readOpening(page);
  const position = await waitForStoredPosition(page);
  await launchApp(page);
  const readGate = await page.evaluateHandle(() => {
    const { fileStore } = window.preview.services;
    const { readText } = fileStore;
    const gate = { open() {} };
    const gateOpened = new Promise<void>(resolve => (gate.open = resolve));
    fileStore.readText = path => gateOpened.then(() => readText(path));
    return gate;
  });
  await resumeWork(page, NOVEL);
  await expect(page.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await page.setViewportSize({ width: 844, height: 390 });
  await readGate.evaluate(gate => gate.open());
  await expect.poll(() => getPageText(page)).toContain(opening);
  expect(await readStoredPosition(page)).toBe(position);
});

test('reader fault: after three turns and a kill, the third page opens', async ({ page }) => {
  await startReading(page, NOVEL);
  await waitForPage(page);
  await turnPages(page, 3);
  await expectPageNumber(page, 3);
  const text = await getPageText(page);
  await waitForStoredPosition(page);
  await launchApp(page);
  await resumeWork(page, NOVEL);
  await expectPageNumber(page, 3);
  expect(await getPageText(page)).toBe(text);
});

test('reader fault: one tap returns from an accidental drag of the slider', async ({ page }) => {
  await openSampleWork(page, NOVEL);
  await turnPages(page, 4);
  await expectPageNumber(page, 5);
  const position = await waitForStoredPosition(page);
  await openToolbar(page);
  await dragSlider(page.getByRole('slider'), 0.2);
  await expect(page.getByRole('slider')).toHaveAttribute('aria-valuetext', /^[78]\d%$/);
  await pressButton(page, 'Back to where you were');
  await expectPageNumber(page, 5);
  await expect.poll(() => readStoredPosition(page)).toBe(position);
});

test('pages read at a reading pace reach the daily goal, and flipped pages do not', async ({
  page,
}) => {
  await downloadWork(page, NOVEL);
  await pressButton(page, 'Read daily');
  await pressButton(page, 'Read');
  await waitForPage(page);
  await turnPages(page, 12);
  await expectPageNumber(page, 12);
  const goalMark = getCurrentSlide(page).getByText('Today’s goal reached');
  await expect(goalMark).toHaveCount(0);
  for (let pageNumber = 13; pageNumber <= 24; pageNumber++) {
    await advanceTime(page, 120_000);
    await turnPages(page, 1);
    await expectPageNumber(page, pageNumber);
  }
  await expect(goalMark).toBeVisible();
  // At the default speed, less than 20 minutes would be left.
  await expect(getCurrentSlide(page).getByText(/^(1 h.*|[4-5]\d min) left$/)).toBeVisible();
});

test('a damaged download offers Download again and reopens at the same page', async ({ page }) => {
  await openSampleWork(page, NOVEL);
  await turnPages(page, 2);
  await expectPageNumber(page, 3);
  await waitForStoredPosition(page);
  await page.evaluate(() =>
    window.preview.services.fileStore.writeText('works/900002/chunk-0.json', '[{'),
  );
  await launchApp(page);
  await resumeWork(page, NOVEL);
  await pressButton(page, 'Download again');
  await expectPageNumber(page, 3);
});
