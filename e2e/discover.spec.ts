import { expect, test, type Page } from '@playwright/test';
import { advanceTime, launchApp, pressButton, setDeviceDate, updateScenario } from './support/app';
import { getWorkRows, openWorkDetail, searchCatalogue } from './support/discover';

const HOUR_MS = 3_600_000;

function getTodaysBook(page: Page, day: string) {
  return page.getByRole('button', { name: `Today’s book · ${day}` });
}

async function readTodaysTitle(page: Page, day: string): Promise<string> {
  return (await getTodaysBook(page, day).innerText()).split('\n')[1];
}

test.describe('search', () => {
  test.beforeEach(({ page }) => launchApp(page));

  test('results follow each keystroke and tell editions apart', async ({ page }) => {
    await page.getByRole('searchbox').pressSequentially('rashomon');
    await expect(page.getByText('4 works')).toBeVisible();
    await expect(getWorkRows(page, '羅生門 芥川.*Historical kana, old kanji')).toHaveCount(1);
  });

  test('a matching author leads to a page of their works', async ({ page }) => {
    await searchCatalogue(page, 'natsume soseki');
    await page.getByRole('button', { name: /^夏目漱石.*1867–1916/ }).click();
    await searchCatalogue(page, 'neko');
    await getWorkRows(page, '吾輩は猫である').click();
    await expect(page.getByRole('heading', { name: '吾輩は猫である' })).toBeVisible();
  });

  test('filters narrow the results and can be cleared', async ({ page }) => {
    await searchCatalogue(page, '羅生門 芥川');
    await pressButton(page, 'Orthography');
    await page.getByRole('checkbox', { name: /^Historical/ }).click();
    await pressButton(page, 'Show 1 work');
    await pressButton(page, 'Clear filters');
    await expect(page.getByText('3 works', { exact: true })).toBeVisible();
  });

  test('a long result keeps loading rows as it scrolls', async ({ page }) => {
    await searchCatalogue(page, '源氏物語 紫式部');
    await page.mouse.move(200, 500);
    await expect(async () => {
      await page.mouse.wheel(0, 500);
      await expect(
        getWorkRows(page, '源氏物語').and(page.getByRole('button', { name: '夢の浮橋' })),
      ).toBeAttached({ timeout: 200 });
    }).toPass({ intervals: [0] });
  });

  test('no results offers a way back', async ({ page }) => {
    await searchCatalogue(page, 'zzz');
    await pressButton(page, 'Clear search');
    await expect(getTodaysBook(page, '')).toBeVisible();
  });

  test('search works offline under a banner', async ({ page }) => {
    await updateScenario(page, { network: 'offline' });
    await searchCatalogue(page, '夏目 こころ');
    await expect(page.getByText('Offline – showing saved catalogue')).toBeVisible();
    await expect(getWorkRows(page, 'こころ')).toBeVisible();
  });

  test('See all opens the whole collection', async ({ page }) => {
    await pressButton(page, 'See all: Read in ten minutes');
    await expect(page.getByText(/^\d,\d{3} works$/)).toBeVisible();
  });
});

test.describe('work detail', () => {
  test.beforeEach(({ page }) => launchApp(page));

  test('credits the source edition, inputter and proofreader', async ({ page }) => {
    await openWorkDetail(page, '羅生門');
    for (const credit of ['ちくま文庫、筑摩書房', '野口英司、平山誠', 'もりみつじゅんじ']) {
      await expect(page.getByText(credit).last()).toBeVisible();
    }
  });

  test('Back returns from another edition to the first', async ({ page }) => {
    await openWorkDetail(page, '羅生門');
    await getWorkRows(page, '羅生門.*old kanji').click();
    await expect(page.getByText('Fiction · Historical kana, old kanji')).toBeVisible();
    await pressButton(page, 'Back');
    await expect(page.getByText('Fiction · Modern orthography').first()).toBeVisible();
  });

  test('a library work is credited, marked as machine-read and has no length', async ({ page }) => {
    await openWorkDetail(page, '蜻蛉日記');
    await expect(page.getByRole('link', { name: 'National Diet Library' })).toBeVisible();
    await expect(page.getByText('This text is machine-read')).toBeVisible();
    await expect(page.getByText('Unknown', { exact: true })).toHaveCount(3);
  });

  test('Set aside can be undone', async ({ page }) => {
    await openWorkDetail(page, '走れメロス');
    await pressButton(page, 'Read daily');
    await pressButton(page, 'Set aside');
    await expect(page.getByText('Moved to Set aside')).toBeVisible();
    await pressButton(page, 'Undo');
    await expect(page.getByRole('button', { name: 'Reading daily' })).toBeVisible();
  });

  test('a viewed work is under Recently viewed after a relaunch', async ({ page }) => {
    await openWorkDetail(page, '蜻蛉日記');
    await launchApp(page);
    await expect(page.getByRole('heading', { name: 'Recently viewed' })).toBeVisible();
    await expect(getWorkRows(page, '蜻蛉日記')).toBeVisible();
  });
});

test.describe('Today’s book', () => {
  test('changes at local midnight while the app is open', async ({ page }) => {
    await launchApp(page, { date: '2030-04-01T23:50' });
    const title = await readTodaysTitle(page, '1 April');
    await setDeviceDate(page, '2030-04-02T00:00');
    expect(await readTodaysTitle(page, '2 April')).not.toBe(title);
  });

  test.describe('in New York', () => {
    test.use({ timezoneId: 'America/New_York' });

    test('stays through the 25 hours of the day that ends daylight saving', async ({ page }) => {
      await launchApp(page, { date: '2030-11-03T00:10' });
      const title = await readTodaysTitle(page, '3 November');
      await launchApp(page, { date: '2030-11-03T23:50' });
      expect(await readTodaysTitle(page, '3 November')).toBe(title);
    });

    test('changes after the 23 hours of the day that starts daylight saving', async ({ page }) => {
      await launchApp(page, { date: '2030-03-10T00:10' });
      const title = await readTodaysTitle(page, '10 March');
      await advanceTime(page, 23 * HOUR_MS);
      expect(await readTodaysTitle(page, '11 March')).not.toBe(title);
    });
  });

  test.describe('in a changing time zone', () => {
    test.use({ timezoneId: '' }); // Leaves the override to the test.

    test('follows the local date', async ({ page, context }) => {
      const session = await context.newCDPSession(page);
      await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Asia/Tokyo' });
      await launchApp(page, { date: '2030-04-02T09:00' });
      const title = await readTodaysTitle(page, '2 April');
      await session.send('Emulation.setTimezoneOverride', { timezoneId: 'Pacific/Honolulu' });
      expect(await readTodaysTitle(page, '1 April')).not.toBe(title);
    });
  });
});
