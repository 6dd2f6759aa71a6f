import { expect, type Locator, type Page } from '@playwright/test';
import { commonStrings } from '../../src/i18n/common';
import { discoverStrings } from '../../src/i18n/discover';
import { readerStrings } from '../../src/i18n/reader';
import type { Anchor } from '../../src/lib/document/types';
import type { Language } from '../../src/lib/preferences/preferences';
import type { Point } from '../../src/lib/typesetting/types';
import { pressButton } from './app';
import { openWorkDetail, startReading } from './discover';

/** Longer than the reader's long-press delay. */
const HOLD_MS = 600;
const TAP_ZONE_FRACTIONS = { left: 0.02, centre: 0.5, right: 0.98 };

interface Glyph extends Point {
  character: string;
}

/** The last one belongs to the top screen. */
export function getCurrentSlide(page: Page): Locator {
  return page.getByTestId('current-slide').last();
}

export function getParagraphs(page: Page): Locator {
  return page.getByTestId('pager').last().getByTestId('reader-paragraph');
}

/** Waits until the current slide is at rest in the window and no sheet covers it. */
export async function waitForPage(page: Page): Promise<void> {
  await expect(page.getByRole('dialog')).toHaveCount(0);
  await expect.poll(async () => (await getCurrentSlide(page).boundingBox())?.x).toBe(0);
}

export async function expectPageNumber(page: Page, pageNumber: number): Promise<void> {
  await expect(getCurrentSlide(page).getByTestId('page-number')).toHaveText(
    new RegExp(`^${pageNumber} / `),
  );
}

export async function getPageCount(page: Page): Promise<number> {
  const label = getCurrentSlide(page).getByTestId('page-number');
  await expect(label).toContainText('/');
  return Number((await label.innerText()).split('/')[1]);
}

/** The side zones are tapped in the margin, where no highlight or note takes the tap. */
export function tapZone(page: Page, zone: keyof typeof TAP_ZONE_FRACTIONS): Promise<void> {
  const { width, height } = page.viewportSize()!;
  return page.mouse.click(width * TAP_ZONE_FRACTIONS[zone], height * 0.4);
}

/** Taps without waiting between the taps; a negative pageCount turns back. */
export async function turnPages(page: Page, pageCount: number): Promise<void> {
  for (let turnIndex = 0; turnIndex < Math.abs(pageCount); turnIndex++) {
    await tapZone(page, pageCount > 0 ? 'left' : 'right');
  }
  await waitForPage(page);
}

/** From Discover, downloads a work and opens it at the first page of its text. */
export async function openSampleWork(page: Page, title: string, language: Language = 'en') {
  await startReading(page, title, language);
  await waitForPage(page);
  await turnPages(page, 1);
  await expectPageNumber(page, 1);
  await waitForPage(page);
}

export async function openToolbar(page: Page): Promise<void> {
  await waitForPage(page);
  const { width } = page.viewportSize()!;
  const slider = page.getByRole('slider');
  if (!(await slider.isVisible())) {
    // The top edge has no highlight or figure that would take the tap.
    await page.mouse.click(width / 2, 2);
  }
  await expect(slider).toBeVisible();
}

export async function openToolbarSheet(
  page: Page,
  name: 'contents' | 'type' | 'search',
  language: Language = 'en',
): Promise<void> {
  await openToolbar(page);
  await pressButton(page, readerStrings[language].toolbar[name]);
  await expect(page.getByRole('dialog')).toBeVisible();
}

export async function closeSheet(page: Page, language: Language = 'en'): Promise<void> {
  const backdrop = page.getByRole('dialog').getByLabel(commonStrings[language].close).first();
  await backdrop.click({ position: { x: 4, y: 4 } });
  await waitForPage(page);
}

export async function leaveReader(page: Page, language: Language = 'en'): Promise<void> {
  await openToolbar(page);
  await pressButton(page, commonStrings[language].back);
}

/** Drags a slider to a share of its width, from the left. */
export async function dragSlider(slider: Locator, fraction: number): Promise<void> {
  const { mouse } = slider.page();
  await slider.hover();
  const { x, y, width, height } = (await slider.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width * fraction, y + height / 2, { steps: 4 });
  await mouse.up();
}

/** The upright characters of the body text in reading order, at their centres on screen. */
async function listGlyphs(page: Page): Promise<Glyph[]> {
  const glyphs = await getCurrentSlide(page)
    .getByTestId('run-body')
    .evaluateAll(runs =>
      runs.flatMap(run => {
        const { x, y, width, height } = run.getBoundingClientRect();
        const rows = (run.textContent ?? '').split('\n');
        // A stacked run has an empty row at each end.
        const rowHeight = rows.length > 1 ? height / (rows.length + 1) : height;
        return rows.map((row, rowIndex) => ({
          character: row,
          x: x + width / 2,
          y: y + (rowIndex + 0.5) * rowHeight,
        }));
      }),
    );
  // Small kana are drawn slightly off their column's centre.
  return glyphs
    .filter(({ character }) => character.trim() !== '')
    .sort((left, right) => (Math.abs(left.x - right.x) > 6 ? right.x - left.x : left.y - right.y))
    .flatMap(glyph =>
      [...glyph.character.normalize('NFKC')].map(character => ({ ...glyph, character })),
    );
}

/** The drawn body text, in NFKC and without spaces. */
export async function getPageText(page: Page): Promise<string> {
  return (await listGlyphs(page)).map(({ character }) => character).join('');
}

/** Returns the centre of each character of text's first occurrence on the page. */
export async function findTextPoints(page: Page, text: string): Promise<Point[]> {
  await expect.poll(() => getPageText(page)).toContain(text);
  await waitForPage(page);
  const glyphs = await listGlyphs(page);
  const pageText = glyphs.map(({ character }) => character).join('');
  const index = [...pageText.slice(0, pageText.indexOf(text))].length;
  return glyphs.slice(index, index + [...text].length);
}

export async function holdAt(page: Page, { x, y }: Point): Promise<void> {
  await page.mouse.move(x, y);
  await page.mouse.down();
  await page.waitForTimeout(HOLD_MS);
  await expect(page.getByTestId('selection-end')).toBeAttached();
}

/** Long-presses the first character of text and releases in place. */
export async function longPressText(page: Page, text: string): Promise<void> {
  await holdAt(page, (await findTextPoints(page, text))[0]);
  await page.mouse.up();
}

/** Selects from the first character of fromText to the last of toText. */
export async function selectText(page: Page, fromText: string, toText = fromText): Promise<void> {
  const { x, y } = (await findTextPoints(page, toText)).at(-1)!;
  await holdAt(page, (await findTextPoints(page, fromText))[0]);
  await page.mouse.move(x, y, { steps: 4 });
  await page.mouse.up();
}

export async function tapText(page: Page, text: string): Promise<void> {
  const [{ x, y }] = await findTextPoints(page, text);
  await page.mouse.click(x, y);
}

/** From a fresh launch of an app that has started title, opens it at its saved position. */
export async function resumeWork(page: Page, title: string): Promise<void> {
  await openWorkDetail(page, title);
  await pressButton(page, discoverStrings.en.continueReading);
}

/** Reads the persisted database, which is what a relaunch sees. */
function readStoredAnchor(page: Page): Promise<Anchor | undefined> {
  return page.evaluate(async () => {
    const database = await window.preview.services.databaseProvider.openUserDatabase();
    const sql = 'SELECT position AS offset, snippet FROM reading_states';
    return (await database.selectRows<Anchor>(sql)).at(0);
  });
}

export async function readStoredPosition(page: Page): Promise<number | undefined> {
  return (await readStoredAnchor(page))?.offset;
}

/** Waits until the stored position is the start of the page on screen, and returns it. */
export async function waitForStoredPosition(page: Page): Promise<number | undefined> {
  const keepLetters = (text = '') => text.replace(/[^\p{Script=Han}ぁ-ん]/gu, '');
  const opening = keepLetters(await getPageText(page)).slice(0, 8);
  await expect
    .poll(async () => keepLetters((await readStoredAnchor(page))?.snippet))
    .toMatch(new RegExp(`^${opening}`));
  return readStoredPosition(page);
}

/** Turns pages until one draws an element with testId, and returns the first such element. */
export async function turnUntilVisible(page: Page, testId: string): Promise<Locator> {
  const element = getCurrentSlide(page).getByTestId(testId).first();
  const pageCount = await getPageCount(page);
  for (let pageNumber = 2; pageNumber <= pageCount && !(await element.isVisible()); pageNumber++) {
    await turnPages(page, 1);
    await expectPageNumber(page, pageNumber);
    await waitForPage(page);
  }
  return element;
}

/** A drawn element takes no pointer events, which Locator.click requires. */
export async function tapElement(page: Page, element: Locator): Promise<void> {
  const { x, y, width, height } = (await element.boundingBox())!;
  await page.mouse.click(x + width / 2, y + height / 2);
}
