import { expect, type Locator, type Page } from '@playwright/test';
import { discoverStrings } from '../../src/i18n/discover';
import type { Language } from '../../src/lib/preferences/preferences';
import { pressButton } from './app';

export function searchCatalogue(page: Page, query: string): Promise<void> {
  return page.getByRole('searchbox').fill(query);
}

/** The rows of the top screen whose name starts with title. */
export function getWorkRows(page: Page, title: string): Locator {
  return page.getByRole('button', { name: new RegExp(`^${title}`) });
}

/** From Discover, opens the detail screen of the first result for title. */
export async function openWorkDetail(page: Page, title: string): Promise<void> {
  await searchCatalogue(page, title);
  await expect(page.getByText(/^(\d+ works?|\d+作品)$/)).toBeVisible();
  await getWorkRows(page, title).first().click();
  await expect(page.getByRole('heading', { name: title })).toBeVisible();
}

/** From Discover, downloads title and stays on its detail screen. */
export async function downloadWork(page: Page, title: string, language: Language = 'en') {
  const strings = discoverStrings[language].download;
  await openWorkDetail(page, title);
  await pressButton(page, strings.start);
  await expect(page.getByRole('button', { name: strings.read, exact: true })).toBeVisible();
}

/** From Discover, downloads title and opens it in the reader. */
export async function startReading(page: Page, title: string, language: Language = 'en') {
  await downloadWork(page, title, language);
  await pressButton(page, discoverStrings[language].download.read);
}
