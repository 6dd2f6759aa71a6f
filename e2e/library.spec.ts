import { expect, test, type Page } from '@playwright/test';
import { launchApp, pressButton, selectTab, swipeLeft, updateScenario } from './support/app';

const DATE = '2030-04-10T20:30';

const getRow = (page: Page, title: string) =>
  page.getByRole('button', { name: new RegExp(`^${title}`) });

test('an empty shelf leads to Discover', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Library');
  await pressButton(page, 'Find a book');
  await expect(page.getByRole('searchbox')).toBeVisible();
});

test.describe('a returning reader', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page, { user: 'returning', date: DATE });
    await selectTab(page, 'Library');
  });

  test('swipes a book aside, and undoes it', async ({ page }) => {
    await selectTab(page, 'Daily');
    await swipeLeft(page, getRow(page, '岬の郵便局'));
    await page
      .getByRole('button', { includeHidden: true })
      .filter({ hasText: 'Set aside' })
      .click();
    await expect(getRow(page, '岬の郵便局')).toBeHidden();
    await pressButton(page, 'Undo');
    await expect(getRow(page, '岬の郵便局')).toContainText('62%');
  });

  test('undoes the deletion of a download without a connection', async ({ page }) => {
    await updateScenario(page, { network: 'offline' });
    await selectTab(page, 'Daily');
    await pressButton(page, 'More actions');
    await pressButton(page, 'Delete download');
    await pressButton(page, 'Undo');
    await selectTab(page, 'Downloaded');
    await expect(page.getByText(/^6 books/)).toBeVisible();
  });

  test('keeps the position of a deleted download', async ({ page }) => {
    await selectTab(page, 'Daily');
    await pressButton(page, 'More actions');
    await pressButton(page, 'Delete download');
    await selectTab(page, 'Settings');
    await pressButton(page, 'Storage');
    await expect(page.getByRole('button', { name: /^Delete all downloads/ })).toContainText(
      '5 books',
    );
    await launchApp(page, { date: DATE });
    await selectTab(page, 'Library');
    await selectTab(page, 'Daily');
    await expect(getRow(page, '岬の郵便局')).toContainText('62%');
  });

  test('is told which limit hides older history', async ({ page }) => {
    await pressButton(page, 'History');
    await page.getByRole('radio', { name: 'Month' }).click();
    await expect(page.getByText('The free plan shows the last 7 days of history.')).toBeVisible();
  });

  test('sees all history with Pro', async ({ page }) => {
    await updateScenario(page, { plan: 'yearly' });
    await pressButton(page, 'History');
    await page.getByRole('radio', { name: 'All' }).click();
    await expect(page.getByText('1,158,360')).toBeVisible();
  });
});
