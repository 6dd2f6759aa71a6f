import { expect, test, type Page } from '@playwright/test';
import {
  launchApp,
  pressButton,
  selectTab,
  updateScenario,
  type LaunchOptions,
} from './support/app';

async function openProScreen(page: Page, options?: LaunchOptions) {
  await launchApp(page, options);
  await selectTab(page, 'Settings');
  await pressButton(page, /^Fumikura Pro/);
}

test('the app follows a Japanese device', async ({ page }) => {
  await launchApp(page, { locale: 'ja' });
  await expect(page.getByRole('tab', { name: '本棚' })).toBeVisible();
});

test('a chosen language survives a relaunch', async ({ page }) => {
  await launchApp(page);
  await selectTab(page, 'Settings');
  await pressButton(page, /^App language/);
  await page.getByRole('radio', { name: '日本語' }).click();
  await launchApp(page);
  await expect(page.getByRole('tab', { name: '本棚' })).toBeVisible();
});

test('starting a trial shows the date on which it ends', async ({ page }) => {
  await openProScreen(page, { date: '2030-04-10T09:00' });
  await pressButton(page, 'Start free trial');
  await expect(page.getByText('Yearly · Free trial until 13 April 2030').last()).toBeVisible();
});

test('a user who is not eligible is offered no trial', async ({ page }) => {
  await openProScreen(page, { store: 'noTrial' });
  await expect(page.getByRole('button', { name: 'Subscribe' })).toBeVisible();
});

for (const [purchase, message] of [
  ['pending', 'waiting for approval'],
  ['failed', 'did not go through'],
] as const) {
  test(`a ${purchase} purchase is explained`, async ({ page }) => {
    await openProScreen(page, { purchase });
    await pressButton(page, 'Start free trial');
    await expect(page.getByRole('alert')).toContainText(message);
  });
}

test('restoring with no purchase says so', async ({ page }) => {
  await openProScreen(page);
  await pressButton(page, 'Restore');
  await expect(page.getByRole('alert')).toContainText('nothing to restore');
});

test('prices load on retry after a store error', async ({ page }) => {
  await openProScreen(page, { store: 'error' });
  await page.getByText('The store could not be reached.').waitFor();
  await updateScenario(page, { store: 'available' });
  await pressButton(page, 'Try again');
  await expect(page.getByRole('radio', { name: /Lifetime/ })).toBeVisible();
});

test('a device without AI support is not offered AI features', async ({ page }) => {
  await openProScreen(page, { ai: 'unsupported' });
  await page.getByText('Auto page turn', { exact: true }).waitFor();
  await expect(page.getByText(/AI explanations|Read-along/)).toHaveCount(0);
});
