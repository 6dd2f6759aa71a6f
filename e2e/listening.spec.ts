import { expect, type Page, test } from '@playwright/test';
import { MINUTE_MS } from '../src/lib/time/localDate';
import { advanceTime, launchApp, type LaunchOptions, pressButton, selectTab } from './support/app';
import {
  feedTranscript,
  isMicrophoneOn,
  LONG_WORK_TITLE,
  openListeningOptions,
  pressModeButton,
} from './support/listening';
import {
  closeSheet,
  expectPageNumber,
  getCurrentSlide,
  getPageText,
  leaveReader,
  longPressText,
  openSampleWork,
  openToolbar,
  openToolbarSheet,
  turnPages,
} from './support/reader';

const getSpokenText = (page: Page) =>
  page.evaluate(() => window.preview.services.speechSynthesizer.queue[0]?.text ?? null);

const isAmbientAudible = (page: Page) =>
  page.evaluate(() => window.preview.services.audioPlayer.loop !== null);

const isScreenKeptOn = (page: Page) => page.evaluate(() => 'wakeLock' in document.body.dataset);

/** The bar takes the place of the page number, so pages are told apart by their first words. */
const getPageOpening = async (page: Page) => (await getPageText(page)).slice(0, 12);

function setScreenLocked(page: Page, isLocked: boolean): Promise<void> {
  return page.evaluate(
    value => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    isLocked ? 'hidden' : 'visible',
  );
}

/** In steps, between which the work's chunks can load. */
async function advanceMinutes(page: Page, minuteCount: number): Promise<void> {
  for (let minute = 0; minute < minuteCount; minute++) {
    await advanceTime(page, MINUTE_MS);
  }
}

async function openLongWork(page: Page, options: LaunchOptions = {}): Promise<void> {
  await launchApp(page, { voices: 'premium', plan: 'lifetime', ...options });
  await openSampleWork(page, LONG_WORK_TITLE);
}

async function startListening(page: Page, ...optionLabels: string[]): Promise<void> {
  await pressModeButton(page, 'readAloud');
  await openListeningOptions(page);
  for (const label of optionLabels) {
    await pressButton(page, label);
  }
  await closeSheet(page);
}

test('acceptance check 10: a 15-minute sleep timer stops read-aloud at 15 minutes', async ({
  page,
}) => {
  await openLongWork(page, { plan: 'free' });
  await startListening(page, '15 min');
  await expect(page.getByText(/^(15:00|14:\d\d) left$/)).toBeVisible();

  await advanceMinutes(page, 14);
  await expect(page.getByText(/^0:\d\d left$/)).toBeVisible();
  expect(await getSpokenText(page)).not.toBeNull();

  await advanceMinutes(page, 1);
  await expect(page.getByText('Timer ended')).toBeVisible();
  expect(await getSpokenText(page)).toBeNull();
});

test('with the screen locked and a 30-minute timer, speech goes on across pages', async ({
  page,
}) => {
  await openLongWork(page);
  const firstOpening = await getPageOpening(page);
  await startListening(page, '30 min', 'Rain');
  await expect.poll(() => isAmbientAudible(page)).toBe(true);
  await setScreenLocked(page, true);
  await advanceMinutes(page, 29);
  expect(await getSpokenText(page)).not.toBeNull();
  expect(await isAmbientAudible(page)).toBe(true);
  await advanceMinutes(page, 1);
  await expect.poll(() => isAmbientAudible(page)).toBe(false);

  await setScreenLocked(page, false);
  await expect.poll(() => getPageOpening(page)).not.toBe(firstOpening);
  await expect(getCurrentSlide(page).getByTestId('range-tint').first()).toBeVisible();
  await pressButton(page, 'Back to where the timer started');
  await pressButton(page, 'Stop listening');
  await expectPageNumber(page, 1);
});

test('speech moves to the page that the user turns to, and stops on leaving', async ({ page }) => {
  await openLongWork(page);
  await startListening(page);
  await turnPages(page, 3);
  const opening = await getPageOpening(page);
  await advanceTime(page, 10_000);
  expect(await getPageOpening(page)).toBe(opening);
  await expect(getCurrentSlide(page).getByTestId('range-tint').first()).toBeVisible();
  await leaveReader(page);
  await expect.poll(() => getSpokenText(page)).toBeNull();
});

test('listening to the last sentence finishes the work', async ({ page }) => {
  await launchApp(page, { voices: 'premium' });
  await openSampleWork(page, '雨やどりの門');
  await startListening(page);
  await advanceMinutes(page, 6);
  await expect(page.getByRole('heading', { name: 'Finished' })).toBeVisible();
  await expect(page.getByRole('toolbar', { name: 'Listen' })).toHaveCount(0);
});

test('without a Japanese voice, the installer is offered and its voice is then used', async ({
  page,
}) => {
  await openLongWork(page, { voices: 'none' });
  await pressModeButton(page, 'readAloud');
  await expect(page.getByRole('heading', { name: 'No Japanese voice' })).toBeVisible();
  await pressButton(page, 'Download a voice');
  await pressButton(page, 'Listen with Hana (Highest quality)');
  await expect.poll(() => getSpokenText(page)).not.toBeNull();
});

test('Settings previews a voice and sets the default sleep timer', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Settings');
  await pressButton(page, /^Voice/);
  await page.getByRole('radio', { name: /Ren/ }).click();
  await expect
    .poll(() => page.evaluate(() => window.preview.services.speechSynthesizer.queue[0]?.voiceId))
    .toBe('standard-b');
  await page
    .getByRole('dialog')
    .getByLabel('Close')
    .click({ position: { x: 4, y: 4 } });
  await pressButton(page, /^Default sleep timer/);
  await page.getByRole('radio', { name: 'End of chapter' }).click();

  await openLongWork(page);
  await pressModeButton(page, 'readAloud');
  await expect(page.getByText(/^About \d min left$/)).toBeVisible();
});

test('the lookup sheet speaks its word', async ({ page }) => {
  await openLongWork(page);
  await longPressText(page, '郵便局');
  await pressButton(page, 'Pronounce');
  await expect
    .poll(() => page.evaluate(() => window.preview.services.speechSynthesizer.spokenTexts))
    .toEqual(['ユウビンキョク']);
});

test('read-along turns the page at its last words, and stops on leaving', async ({ page }) => {
  await openLongWork(page);
  await pressModeButton(page, 'readAlong');
  await feedTranscript(page, '明日の天気は晴れのち曇りで午後からは雨になるでしょう');
  await expect(page.getByText('Read aloud to begin')).toBeVisible();
  expect(await isScreenKeptOn(page)).toBe(true);

  const pageText = await getPageText(page);
  await feedTranscript(page, pageText.slice(0, 60));
  await expect(page.getByText('Following your voice')).toBeVisible();
  await page.evaluate(() => window.preview.services.speechRecognizer.endSession('completed'));
  await feedTranscript(page, pageText.slice(60));
  await expect.poll(() => getPageText(page)).not.toBe(pageText);

  await leaveReader(page);
  await expect.poll(() => isMicrophoneOn(page)).toBe(false);
  expect(await isScreenKeptOn(page)).toBe(false);
});

test('a denied microphone is explained, with a link to settings', async ({ page }) => {
  await openLongWork(page, { microphone: 'denied' });
  await pressModeButton(page, 'readAlong');
  await pressButton(page, 'Open settings');
  expect(
    await page.evaluate(() => window.preview.services.speechRecognizer.settingsOpenCount),
  ).toBe(1);
  expect(await isMicrophoneOn(page)).toBe(false);
});

test('read-along is absent without on-device recognition', async ({ page }) => {
  await openLongWork(page, { recognition: 'unavailable' });
  await openToolbar(page);
  await expect(page.getByRole('button', { name: 'Auto turn' })).toBeVisible();
  await expect(page.getByRole('button', { name: 'Read along' })).toHaveCount(0);
});

test('auto turn counts down, except under a sheet and in the background', async ({ page }) => {
  await openLongWork(page);
  await pressModeButton(page, 'autoTurn');
  const countdown = page.getByText(/^Next page in 0:\d\d$/);
  const intervalMs = Number((await countdown.innerText()).slice(-2)) * 1000;
  const pageText = await getPageText(page);
  expect(intervalMs / ((pageText.length / 500) * MINUTE_MS)).toBeCloseTo(1, 0);
  expect(await isScreenKeptOn(page)).toBe(true);

  await openToolbarSheet(page, 'contents');
  await advanceMinutes(page, 2);
  await closeSheet(page);
  await setScreenLocked(page, true);
  await expect.poll(() => isScreenKeptOn(page)).toBe(false);
  await advanceMinutes(page, 2);
  await setScreenLocked(page, false);
  await expect.poll(() => isScreenKeptOn(page)).toBe(true);
  expect(await getPageText(page)).toBe(pageText);

  await advanceTime(page, intervalMs);
  await expect.poll(() => getPageText(page)).not.toBe(pageText);
});

test('starting one mode stops the other', async ({ page }) => {
  await openLongWork(page);
  await startListening(page);
  await pressModeButton(page, 'readAlong');
  await expect.poll(() => isMicrophoneOn(page)).toBe(true);
  expect(await getSpokenText(page)).toBeNull();
  await pressModeButton(page, 'autoTurn');
  await expect.poll(() => isMicrophoneOn(page)).toBe(false);
});

test('auto turn leads a free user to the Pro screen', async ({ page }) => {
  await openLongWork(page, { plan: 'free' });
  await pressModeButton(page, 'autoTurn');
  await expect(page.getByText('Reading stays free, first page to last.')).toBeVisible();
  expect(await isScreenKeptOn(page)).toBe(false);
});
