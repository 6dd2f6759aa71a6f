import { expect, type Locator, type Page } from '@playwright/test';
import { aiStrings } from '../../src/i18n/ai';
import type { Facet } from '../../src/lib/ai/types';
import type { Language } from '../../src/lib/preferences/preferences';
import { pressButton, selectTab } from './app';
import { closeSheet, getCurrentSlide, openToolbar } from './reader';
import { lookUpText } from './words';

/** The preview's ONNX runtime, a global of the page. */
declare const ort: { InferenceSession: { prototype: { run(): Promise<unknown> } } };

/** Five different words on the first page of 雨やどりの門. */
const FIRST_PAGE_WORDS = ['下人', '夕方', '屋根', '主人', '老婆'];

export function getAnswer(page: Page): Locator {
  return page.getByTestId('ai-answer');
}

export function getAddedReadings(page: Page): Locator {
  return getCurrentSlide(page).getByTestId('run-addedReading');
}

export async function openAiTab(page: Page, text: string): Promise<void> {
  await lookUpText(page, text);
  await selectTab(page, aiStrings.en.tab);
}

export async function explainFacet(page: Page, facet: Facet, language: Language = 'en') {
  await pressButton(page, aiStrings[language].facets[facet]);
  await expect(getAnswer(page)).toBeVisible();
}

export async function spendDailyExplanations(page: Page, language: Language = 'en') {
  for (const text of FIRST_PAGE_WORDS) {
    await openAiTab(page, text);
    await explainFacet(page, 'meaning', language);
    await closeSheet(page, language);
  }
}

export async function startAssist(page: Page, language: Language = 'en'): Promise<void> {
  await openToolbar(page);
  await pressButton(page, aiStrings[language].assist.title);
}

/** Makes every later inference reject, as a runtime that has run out of memory does. */
export async function breakInference(page: Page): Promise<void> {
  await page.evaluate(() => {
    ort.InferenceSession.prototype.run = () => Promise.reject(new Error('Out of memory'));
  });
}
