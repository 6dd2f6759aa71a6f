import { expect } from '@playwright/test';
import { commonStrings } from '../../src/i18n/common';
import { readerStrings } from '../../src/i18n/reader';
import { pressButton, selectTab } from '../support/app';
import { startReading } from '../support/discover';
import {
  closeSheet,
  dragSlider,
  getCurrentSlide,
  getPageCount,
  openSampleWork,
  openToolbar,
  openToolbarSheet,
  selectText,
  turnPages,
  waitForPage,
} from '../support/reader';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'reader-page',
    async run({ page, language, capture }) {
      const strings = readerStrings[language];
      await startReading(page, '雨やどりの門', language);
      await waitForPage(page);
      await capture('reader-title');
      await turnPages(page, 1);
      await selectText(page, '一人の', '古い門');
      await capture('reader-selection');
      await pressButton(page, strings.highlight.note);
      await page.getByRole('textbox').fill('書き出しの一文。');
      await capture('reader-highlight');
      await pressButton(page, commonStrings[language].done);
      await openToolbar(page);
      await pressButton(page, strings.toolbar.addBookmark);
      await capture('reader-toolbar');
      await openToolbarSheet(page, 'contents', language);
      await selectTab(page, strings.contents.tabs.bookmarks);
      await capture('reader-bookmarks');
      await selectTab(page, strings.contents.tabs.highlights);
      await capture('reader-highlights');
      await closeSheet(page, language);
      await capture('reader-page');
      await openToolbarSheet(page, 'type', language);
      await capture('reader-type');
      await closeSheet(page, language);
      await turnPages(page, (await getPageCount(page)) - 1);
      await capture('reader-colophon');
      await turnPages(page, 1);
      await capture('reader-finished');
    },
  },
  {
    name: 'reader-navigation',
    async run({ page, language, capture }) {
      await openSampleWork(page, '岬の郵便局', language);
      await openToolbar(page);
      await dragSlider(page.getByRole('slider'), 0.4);
      await capture('reader-slider');
      await openToolbarSheet(page, 'contents', language);
      await capture('reader-contents');
      await selectTab(page, readerStrings[language].contents.tabs.bookmarks);
      await capture('reader-bookmarks-empty');
      await closeSheet(page, language);
      await openToolbarSheet(page, 'search', language);
      await page.getByRole('searchbox').last().fill('飛行船');
      await capture('reader-search-empty');
      await page.getByRole('searchbox').last().fill('手紙');
      await capture('reader-search');
      await page.getByTestId('passage-row').first().click();
      await capture('reader-search-match');
    },
  },
  {
    name: 'reader-figure',
    async run({ page, language, capture }) {
      await openSampleWork(page, '月をはかる子ども', language);
      const figure = getCurrentSlide(page).getByTestId('page-figure');
      await expect(async () => {
        if (!(await figure.isVisible())) {
          await turnPages(page, 1);
        }
        await expect(figure).toBeVisible({ timeout: 1000 });
      }).toPass();
      await capture('reader-figure');
      const { x, y, width, height } = (await figure.boundingBox())!;
      await page.mouse.click(x + width / 2, y + height / 2);
      await capture('reader-figure-enlarged');
    },
  },
];
