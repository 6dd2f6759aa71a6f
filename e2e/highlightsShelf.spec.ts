import { expect, test, type Page } from '@playwright/test';
import { launchApp, pressButton, selectTab } from './support/app';
import { closeSheet, getPageText, leaveReader, openSampleWork, selectText } from './support/reader';

async function openShelf(page: Page) {
  await selectTab(page, 'Library');
  await pressButton(page, 'Highlights');
}

test('acceptance check 8: a pink highlight with a note is on the shelf under its book', async ({
  page,
}) => {
  await launchApp(page);
  await openSampleWork(page, '雨やどりの門');
  await selectText(page, '町はずれ');
  await pressButton(page, 'Note');
  await page.getByRole('radio', { name: 'Pink' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('舞台の説明');
  await closeSheet(page);
  await leaveReader(page);
  await pressButton(page, 'Back');
  await openShelf(page);

  const highlight = page.getByRole('button', { name: /^町はずれ 舞台の説明/ });
  await expect(page.getByRole('heading', { name: '雨やどりの門' })).toBeVisible();
  await expect(highlight).toBeVisible();
  await pressButton(page, 'Blue');
  await expect(highlight).toBeHidden();
  await pressButton(page, 'Pink');
  await expect(highlight).toBeVisible();
});

test('a highlight opens the reader at its passage', async ({ page }) => {
  await launchApp(page, { user: 'returning' });
  await openShelf(page);
  await pressButton(page, /^私がそこへ配達人として/);
  await expect.poll(() => getPageText(page)).toContain('配達人として');
});
