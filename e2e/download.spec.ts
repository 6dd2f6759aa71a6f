import { expect, test, type Page } from '@playwright/test';
import { launchApp, pressButton, updateScenario } from './support/app';
import { downloadWork, getWorkRows, openWorkDetail } from './support/discover';
import {
  expectPageNumber,
  getPageText,
  leaveReader,
  tapZone,
  turnPages,
  waitForPage,
} from './support/reader';

const TITLE = '岬の郵便局';

function getButton(page: Page, name: string) {
  return page.getByRole('button', { name, exact: true });
}

test('acceptance check 1: a downloaded work opens offline and turns right to left', async ({
  page,
}) => {
  await launchApp(page);
  await downloadWork(page, TITLE);

  await launchApp(page, { network: 'offline' });
  await openWorkDetail(page, TITLE);
  await pressButton(page, 'Read');
  await waitForPage(page);
  await turnPages(page, 1);
  await expectPageNumber(page, 1);
  const firstPageText = await getPageText(page);
  await tapZone(page, 'left');
  await expectPageNumber(page, 2);
  expect(await getPageText(page)).not.toBe(firstPageText);
  await tapZone(page, 'right');
  await expectPageNumber(page, 1);
});

test('Today’s book opens in one tap and is then under Continue reading', async ({ page }) => {
  await launchApp(page);
  await pressButton(page, 'Start reading');
  await waitForPage(page);
  await turnPages(page, 1);
  await leaveReader(page);
  await page.getByRole('button', { name: /% read/ }).click();
  await expectPageNumber(page, 1);
});

for (const fault of ['refused', 'truncated'] as const) {
  test(`a ${fault} download fails and succeeds on retry`, async ({ page }) => {
    await launchApp(page, { download: fault });
    await openWorkDetail(page, TITLE);
    await pressButton(page, 'Download');
    await expect(page.getByRole('alert')).toHaveText('Download failed – retry');
    await updateScenario(page, { download: 'none' });
    await pressButton(page, 'Try again');
    await expect(getButton(page, 'Read')).toBeVisible();
  });
}

test('a download without a network fails and says why', async ({ page }) => {
  await launchApp(page, { network: 'offline' });
  await openWorkDetail(page, TITLE);
  await pressButton(page, 'Download');
  await expect(page.getByRole('alert')).toHaveText('Download failed – retry');
  await expect(page.getByText('You are offline.')).toBeVisible();
});

test('a full disk gives Not enough space', async ({ page }) => {
  await launchApp(page);
  await openWorkDetail(page, TITLE);
  await updateScenario(page, { storage: 'full' });
  await pressButton(page, 'Download');
  await expect(page.getByRole('alert').first()).toHaveText('Not enough space');
});

test('a stale URL is recovered without the user noticing', async ({ page }) => {
  await launchApp(page, { download: 'staleUrl' });
  await openWorkDetail(page, TITLE);
  await pressButton(page, 'Download');
  await expect(getButton(page, 'Read')).toBeVisible();
});

test('a download shows progress and can be cancelled', async ({ page }) => {
  await launchApp(page, { download: 'slow' });
  await openWorkDetail(page, TITLE);
  await pressButton(page, 'Download');
  await expect(page.getByText(/^Downloading [1-9]\d?%$/)).toBeVisible();
  await pressButton(page, 'Cancel');
  await expect(getButton(page, 'Download')).toBeVisible();
});

test('a kill during a download leaves the work to be retried', async ({ page }) => {
  await launchApp(page, { download: 'timeout' });
  await openWorkDetail(page, TITLE);
  await pressButton(page, 'Download');
  await expect(page.getByRole('progressbar', { name: 'Downloading' })).toBeVisible();
  await launchApp(page);
  await openWorkDetail(page, TITLE);
  await pressButton(page, 'Try again');
  await expect(getButton(page, 'Read')).toBeVisible();
});

test('a downloaded work is marked in the results', async ({ page }) => {
  await launchApp(page);
  await downloadWork(page, TITLE);
  await pressButton(page, 'Back');
  await expect(getWorkRows(page, TITLE).getByRole('img', { name: 'Downloaded' })).toBeVisible();
});
