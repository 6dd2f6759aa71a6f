import { expect, test } from '@playwright/test';
import { launchApp, pressButton, selectTab, swipeLeft } from './support/app';
import { getWordRows, seedWords } from './support/words';

const WORD_COUNT = 300;
const MAX_MOUNTED_ROW_COUNT = 40;

test.beforeEach(async ({ page }) => {
  await launchApp(page, { plan: 'lifetime' });
  await seedWords(page, WORD_COUNT);
  await selectTab(page, 'Words');
});

test('a swiped row is closed when the list reuses it for another item', async ({ page }) => {
  const deleteButton = page.getByText('Delete', { exact: true });
  await swipeLeft(page, getWordRows(page).first());
  await expect(deleteButton).toBeVisible();

  await expect(async () => {
    await page.mouse.wheel(0, 1000);
    expect(await deleteButton.count()).toBe(0);
  }).toPass();
  const getRowOffsets = () =>
    getWordRows(page).evaluateAll(rows => rows.map(row => row.getBoundingClientRect().left));
  await expect.poll(async () => new Set(await getRowOffsets())).toEqual(new Set([0]));
});

test('a list under another screen mounts no more rows', async ({ page }) => {
  await getWordRows(page).first().click();
  await expect(page.getByText(/First met/)).toBeVisible();
  await pressButton(page, 'Back');
  await expect(getWordRows(page).first()).toBeVisible();
  expect(await getWordRows(page).count()).toBeLessThan(MAX_MOUNTED_ROW_COUNT);
});
