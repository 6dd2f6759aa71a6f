import { expect, test, type Page } from '@playwright/test';
import { advanceTime, launchApp, pressButton, selectTab } from './support/app';

const HOUR_MS = 3_600_000;
const READ_TODAY = '1,260 characters today.';
const NOTHING_TODAY = 'Nothing read yet today.';

async function openLibrary(page: Page, date: string) {
  await launchApp(page, { user: 'returning', date });
  await selectTab(page, 'Library');
  await expect(page.getByText(READ_TODAY)).toBeVisible();
}

test('lowering the goal below today’s reading reaches it', async ({ page }) => {
  await openLibrary(page, '2030-04-10T20:30');
  await selectTab(page, 'Daily');
  await pressButton(page, 'More actions');
  await pressButton(page, 'Lower the goal');
  await pressButton(page, 'Lower the goal');
  await expect(page.getByText('Goal reached.')).toBeVisible();
});

test('progress starts again at midnight', async ({ page }) => {
  await openLibrary(page, '2030-04-10T23:00');
  await advanceTime(page, HOUR_MS);
  await expect(page.getByText(NOTHING_TODAY)).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('progress lasts the 25 hours of the day that ends daylight saving', async ({ page }) => {
    await openLibrary(page, '2030-11-03T00:10');
    await launchApp(page, { date: '2030-11-03T23:50' });
    await selectTab(page, 'Library');
    await expect(page.getByText(READ_TODAY)).toBeVisible();
  });

  test('progress starts again after the 23 hours of the day that starts daylight saving', async ({
    page,
  }) => {
    await openLibrary(page, '2030-03-10T00:10');
    await advanceTime(page, 23 * HOUR_MS);
    await expect(page.getByText(NOTHING_TODAY)).toBeVisible();
  });
});

test.describe('in a changing time zone', () => {
  test.use({ timezoneId: '' }); // Leaves the override to the test.

  test('reading stays on the date on which it was done', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
    await openLibrary(page, '2030-04-10T20:30');
    await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
    await expect(page.getByText(NOTHING_TODAY)).toBeVisible();
  });
});
