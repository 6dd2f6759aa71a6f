import { expect, type Locator, type Page } from '@playwright/test';
import { createSampleWordStatements } from '../../dev/fixtures/sampleWords';
import { longPressText } from './reader';

/** Saves the sample words and relaunches the app, which has its own copy of the database. */
export async function seedWords(page: Page, wordCount: number): Promise<void> {
  await page.evaluate(
    async json => {
      const database = await window.preview.services.databaseProvider.openUserDatabase();
      await database.executeTransaction(JSON.parse(json));
    },
    JSON.stringify(await createSampleWordStatements(wordCount)),
  );
  await page.reload();
  await page.locator('#splash').waitFor({ state: 'detached' });
}

export function getLookupSheet(page: Page): Locator {
  return page.getByRole('dialog').last();
}

export function getHeadword(page: Page): Locator {
  return getLookupSheet(page).getByRole('heading').first();
}

/** Long-presses text and waits for the sheet to show a word. */
export async function lookUpText(page: Page, text: string): Promise<void> {
  await longPressText(page, text);
  await expect(getHeadword(page)).toBeVisible();
}

/** Without headword, every row of the Words tab. */
export function getWordRows(page: Page, headword = ''): Locator {
  return page.getByRole('button', { name: new RegExp(`^${headword}.*(books?|作品で)`) });
}
