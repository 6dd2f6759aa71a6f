import { commonStrings } from '../../src/i18n/common';
import { discoverStrings } from '../../src/i18n/discover';
import { readerStrings } from '../../src/i18n/reader';
import { pressButton, selectTab, updateScenario } from '../support/app';
import { downloadWork, startReading } from '../support/discover';
import {
  closeSheet,
  dragSlider,
  getPageCount,
  openSampleWork,
  openToolbar,
  openToolbarSheet,
  selectText,
  tapElement,
  turnPages,
  turnUntilVisible,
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
      await page.getByTestId('passage-row').nth(1).click();
      await capture('reader-search-match');
    },
  },
  {
    name: 'reader-figure',
    async run({ page, language, capture }) {
      await openSampleWork(page, '月をはかる子ども', language);
      const figure = await turnUntilVisible(page, 'page-figure');
      await capture('reader-figure');
      await tapElement(page, figure);
      await capture('reader-figure-enlarged');
    },
  },
  {
    name: 'reader-opening',
    async run({ page, language, capture }) {
      const strings = discoverStrings[language].download;
      await downloadWork(page, '雨やどりの門', language);
      await page.evaluate(() =>
        window.preview.services.fileStore.removePath('works/900001/chunk-0.json'),
      );
      await pressButton(page, strings.read);
      const downloadButton = page.getByRole('button', { name: strings.again });
      await downloadButton.waitFor();
      await capture('reader-damaged');
      await updateScenario(page, { download: 'slow' });
      await downloadButton.click();
      await capture('reader-downloading');
    },
  },
];
