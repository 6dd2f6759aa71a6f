import type { Page } from '@playwright/test';
import { commonStrings } from '../../src/i18n/common';
import { listeningStrings } from '../../src/i18n/listening';
import { MINUTE_MS } from '../../src/lib/time/localDate';
import { advanceTime, pressButton, selectTab, updateScenario } from '../support/app';
import {
  feedTranscript,
  LONG_WORK_TITLE,
  openListeningOptions,
  pressModeButton,
} from '../support/listening';
import { closeSheet, getPageText, openSampleWork, openToolbar } from '../support/reader';
import type { Scene } from './scene';

function pressRow(page: Page, label: string): Promise<void> {
  return pressButton(page, new RegExp(`^${label}`));
}

export const scenes: Scene[] = [
  {
    name: 'listening-read-aloud',
    async run({ page, language, capture }) {
      const strings = listeningStrings[language];
      await openSampleWork(page, LONG_WORK_TITLE, language);
      await pressModeButton(page, 'readAloud', language);
      await capture('listening-voice-offer');
      await pressButton(page, strings.voice.formatStart('Hana', strings.voice.qualities.standard));
      await advanceTime(page, 3000);
      await capture('listening-playing');
      await openListeningOptions(page, language);
      await pressButton(page, strings.formatMinutes(15));
      await capture('listening-options-free');
      await closeSheet(page, language);
      await pressButton(page, strings.pause);
      await openToolbar(page);
      await capture('listening-paused-toolbar');
      await pressButton(page, strings.play);
      await advanceTime(page, 15 * MINUTE_MS);
      await capture('listening-timer-ended');
      await pressButton(page, strings.play);
      await page.waitForFunction(() => window.preview.services.speechSynthesizer.queue.length > 0);
      await page.evaluate(() => window.preview.services.speechSynthesizer.queue[0].onEnd('failed'));
      await capture('listening-failed');
    },
  },
  {
    name: 'listening-no-voice',
    launchOptions: { voices: 'none', voiceDownload: 'manual' },
    async run({ page, language, capture }) {
      await openSampleWork(page, LONG_WORK_TITLE, language);
      await pressModeButton(page, 'readAloud', language);
      await capture('listening-no-voice');
    },
  },
  {
    name: 'listening-pro',
    launchOptions: { plan: 'lifetime', microphone: 'denied' },
    async run({ page, language, capture }) {
      const strings = listeningStrings[language];
      await openSampleWork(page, LONG_WORK_TITLE, language);
      await pressModeButton(page, 'readAlong', language);
      await capture('listening-microphone-denied');
      await closeSheet(page, language);
      await updateScenario(page, { microphone: 'granted' });
      await pressModeButton(page, 'readAlong', language);
      await feedTranscript(page, (await getPageText(page)).slice(0, 40));
      await page.getByText(strings.readAlong.following).waitFor();
      await capture('listening-read-along');
      await page.evaluate(() =>
        window.preview.services.speechRecognizer.endSession('languageMissing'),
      );
      await capture('listening-language-missing');
      await closeSheet(page, language);
      await pressModeButton(page, 'autoTurn', language);
      await capture('listening-auto-turn');
      await openListeningOptions(page, language);
      await pressButton(page, strings.ambient.sounds.rain);
      await capture('listening-auto-turn-options');
    },
  },
  {
    name: 'listening-settings',
    launchOptions: { plan: 'lifetime', voices: 'premium' },
    async run({ page, language, capture }) {
      const strings = listeningStrings[language];
      const { tabs, close } = commonStrings[language];
      await selectTab(page, tabs.Settings);
      await pressRow(page, strings.voice.title);
      await capture('listening-voices');
      await page
        .getByRole('dialog')
        .getByLabel(close)
        .click({ position: { x: 4, y: 4 } });
      await pressRow(page, strings.ambient.title);
      await capture('listening-ambient');
    },
  },
];
