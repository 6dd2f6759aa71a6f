import { expect, type Page } from '@playwright/test';
import { listeningStrings } from '../../src/i18n/listening';
import type { Language } from '../../src/lib/preferences/preferences';
import { pressButton } from './app';
import { openToolbar } from './reader';

export const LONG_WORK_TITLE = '岬の郵便局';

export async function pressModeButton(
  page: Page,
  mode: 'readAloud' | 'readAlong' | 'autoTurn',
  language: Language = 'en',
): Promise<void> {
  await openToolbar(page);
  await pressButton(page, listeningStrings[language].modes[mode]);
}

export async function openListeningOptions(page: Page, language: Language = 'en'): Promise<void> {
  await pressButton(page, new RegExp(`^${listeningStrings[language].options}, `));
  await expect(page.getByRole('dialog')).toBeVisible();
}

export function isMicrophoneOn(page: Page): Promise<boolean> {
  return page.evaluate(() => window.preview.services.speechRecognizer.isListening());
}

export async function feedTranscript(page: Page, text: string): Promise<void> {
  await expect.poll(() => isMicrophoneOn(page)).toBe(true);
  await page.evaluate(
    words => window.preview.services.speechRecognizer.feedTranscript(words),
    text,
  );
}
