import type { Page } from '@playwright/test';
import { commonStrings } from '../../src/i18n/common';
import { discoverStrings } from '../../src/i18n/discover';
import { pressButton, updateScenario } from '../support/app';
import { getWorkRows, openWorkDetail, searchCatalogue } from '../support/discover';
import type { Scene } from './scene';

const LONGEST_TITLE = '「テーブルよ、ごはんの用意」と、金貨をうむロバと、「こん棒、ふくろから」';

async function scrollDown(page: Page, distance: number): Promise<void> {
  const { width, height } = page.viewportSize() ?? { width: 0, height: 0 };
  await page.mouse.move(width / 2, height * 0.7);
  await page.mouse.wheel(0, distance);
}

export const scenes: Scene[] = [
  {
    name: 'discover',
    async run({ page, language, capture }) {
      const strings = discoverStrings[language];
      // The lower sections and search results are rendered in the background.
      await page.getByRole('heading', { name: strings.collections.library }).waitFor();
      await capture('discover');
      await scrollDown(page, 800);
      await capture('discover-rows');
      await searchCatalogue(page, 'zzz');
      await page.getByText(strings.noResults).waitFor();
      await capture('discover-no-results');
      await searchCatalogue(page, 'akutagawa');
      await pressButton(page, strings.filterNames.category);
      await page.getByRole('checkbox').first().click();
      await capture('discover-filter');
      await page.getByRole('dialog').getByRole('button').last().click();
      await updateScenario(page, { network: 'offline' });
      await capture('discover-results-offline');
      await page.getByRole('button', { name: /1892/ }).click();
      await capture('author');
    },
  },
  {
    name: 'work-detail',
    async run({ page, language, capture }) {
      const { back } = commonStrings[language];
      await searchCatalogue(page, '銀河鉄道の夜');
      await page.getByText(/^(\d+ works|\d+作品)$/).waitFor();
      await capture('discover-editions');
      await openWorkDetail(page, '羅生門');
      await capture('work-detail');
      await scrollDown(page, 2000);
      await capture('work-detail-related');
      await pressButton(page, back);
      await openWorkDetail(page, LONGEST_TITLE);
      await capture('work-detail-long-title');
      await pressButton(page, back);
      await openWorkDetail(page, '蜻蛉日記');
      await capture('work-detail-library');
    },
  },
  {
    name: 'download',
    launchOptions: { download: 'refused' },
    async run({ page, language, capture }) {
      const strings = discoverStrings[language];
      const { back, clear, retry } = commonStrings[language];
      await openWorkDetail(page, '岬の郵便局');
      await pressButton(page, strings.download.start);
      await page.getByText(strings.download.failures.transfer).last().waitFor();
      await capture('download-failed');
      await updateScenario(page, { download: 'slow' });
      await pressButton(page, retry);
      await capture('download-progress');
      await page.getByRole('button', { name: strings.download.read, exact: true }).waitFor();
      await pressButton(page, strings.shelves.daily.add);
      await capture('download-ready');
      await pressButton(page, back);
      await pressButton(page, clear);
      await getWorkRows(page, '岬の郵便局').first().waitFor();
      await capture('discover-recently-viewed');
    },
  },
];
