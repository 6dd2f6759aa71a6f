import { expect, test, type Page } from '@playwright/test';
import { FACETS } from '../src/lib/ai/types';
import {
  breakInference,
  explainFacet,
  getAddedReadings,
  getAnswer,
  openAiTab,
  spendDailyExplanations,
  startAssist,
} from './support/ai';
import {
  advanceTime,
  launchApp,
  pressButton,
  setDeviceDate,
  updateScenario,
  type LaunchOptions,
} from './support/app';
import { downloadWork } from './support/discover';
import {
  closeSheet,
  expectPageNumber,
  getCurrentSlide,
  getPageText,
  openSampleWork,
  openToolbar,
  resumeWork,
  turnPages,
} from './support/reader';
import { getLookupSheet, lookUpText } from './support/words';

const SHORT_WORK_TITLE = '雨やどりの門';
const LONG_WORK_TITLE = '岬の郵便局';
const LIMIT_MESSAGE = 'Daily AI limit reached';
const HOUR_MS = 3_600_000;

async function openReader(page: Page, options?: LaunchOptions, title = SHORT_WORK_TITLE) {
  await launchApp(page, options);
  await openSampleWork(page, title);
}

/** The date is polled, so a new day can take some seconds to show. */
function expectRemainingCount(page: Page, count: number): Promise<void> {
  return expect(page.getByText(`On this device · ${count} of 5 left today`)).toBeVisible({
    timeout: 15_000,
  });
}

async function spendOneExplanation(page: Page, date: string) {
  await openReader(page, { date });
  await openAiTab(page, '下人');
  await explainFacet(page, 'meaning');
  await expectRemainingCount(page, 4);
}

test('acceptance check 4: the sixth explanation shows the limit, and the first still opens', async ({
  page,
}) => {
  await openReader(page);
  await spendDailyExplanations(page);
  await openAiTab(page, '石段');
  await pressButton(page, 'Meaning');
  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  await expect(getAnswer(page)).toHaveCount(0);
  await closeSheet(page);

  await openAiTab(page, '下人');
  await expect(getAnswer(page)).toContainText('menial');
  await expectRemainingCount(page, 0);
  await pressButton(page, 'Usage');
  await pressButton(page, 'Get unlimited with Pro');
  await expect(page.getByText('You have used today’s 5 free AI explanations.')).toBeVisible();
});

test('acceptance check 5: five explanations are available again on the next day', async ({
  page,
}) => {
  await openReader(page, { date: '2030-04-10T09:00' });
  await spendDailyExplanations(page);
  await openAiTab(page, '石段');
  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  await setDeviceDate(page, '2030-04-11T09:00');
  await expectRemainingCount(page, 5);
  await explainFacet(page, 'meaning');
  await expectRemainingCount(page, 4);
});

test('acceptance check 6: an unsupported device has no AI tab, read-along or reading assist', async ({
  page,
}) => {
  await openReader(page, { ai: 'unsupported' });
  await lookUpText(page, '下人');
  await expect(getLookupSheet(page).getByRole('tab')).toHaveText([
    'Dictionary',
    'Wikipedia',
    'Web',
  ]);
  await closeSheet(page);
  await openToolbar(page);
  await expect(page.getByRole('button', { name: 'Listen' })).toBeVisible();
  await expect(page.getByRole('button', { name: /Read along|Reading assist/ })).toHaveCount(0);
});

test('opening the tab spends nothing', async ({ page }) => {
  await openReader(page);
  await openAiTab(page, '下人');
  await expect(page.getByRole('button', { name: 'Explain the meaning here' })).toBeVisible();
  await expectRemainingCount(page, 5);
});

test('a failed answer offers a retry and spends nothing', async ({ page }) => {
  await openReader(page);
  await openAiTab(page, '主人');
  await breakInference(page);
  await pressButton(page, 'Meaning');
  await expect(page.getByRole('button', { name: 'Try again' })).toBeVisible();
  await expectRemainingCount(page, 5);
});

test('a refused facet opens as soon as the user has Pro', async ({ page }) => {
  await openReader(page);
  await openAiTab(page, '主人');
  for (const facet of FACETS.slice(0, 5)) {
    await explainFacet(page, facet);
  }
  await pressButton(page, 'English');
  await expect(page.getByText(LIMIT_MESSAGE)).toBeVisible();
  await updateScenario(page, { plan: 'lifetime' });
  await expect(getAnswer(page)).toContainText('Phrase-by-phrase gloss');
});

test('every facet and reading assist work offline and make no request', async ({
  page,
  context,
}) => {
  await openReader(page, { plan: 'lifetime' });
  // The preview fetches the bundled dictionary and model, which a phone reads from its own storage.
  await openAiTab(page, '主人');
  await expect(getAnswer(page)).toBeVisible();
  const requestedUrls: string[] = [];
  page.on(
    'request',
    request => request.resourceType() !== 'font' && requestedUrls.push(request.url()),
  );
  await updateScenario(page, { network: 'offline' });
  await context.setOffline(true);
  for (const facet of FACETS) {
    await explainFacet(page, facet);
  }
  await closeSheet(page);
  await startAssist(page);
  await expect(getAddedReadings(page).first()).toBeAttached();
  expect(requestedUrls).toEqual([]);
});

test('an example opens its page in another book, and Back returns to the answer', async ({
  page,
}) => {
  await launchApp(page);
  await downloadWork(page, '古本屋の猫');
  await openReader(page);
  await openAiTab(page, '主人');
  await explainFacet(page, 'examples');
  await expect(getAnswer(page)).not.toContainText(SHORT_WORK_TITLE);
  await getAnswer(page)
    .getByRole('button', { name: /主人は無口な老人/ })
    .click();
  await expect.poll(() => getPageText(page)).toContain('主人は無口な老人');
  await page.mouse.click(page.viewportSize()!.width / 2, 2);
  await pressButton(page, 'Back');
  await expect(getAnswer(page)).toBeVisible();
});

test('an example from an earlier page of the open book offers the way back', async ({ page }) => {
  await openReader(page);
  await turnPages(page, 1);
  await expectPageNumber(page, 2);
  await openAiTab(page, '下人');
  await explainFacet(page, 'examples');
  await getAnswer(page)
    .getByRole('button', { name: /一人の下人/ })
    .click();
  await expectPageNumber(page, 1);
  await expect(page.getByText('Back to where you were')).toBeVisible();
});

test.describe('in New York', () => {
  test.use({ timezoneId: 'America/New_York' });

  test('the count lasts the 25 hours of the day that ends daylight saving', async ({ page }) => {
    await spendOneExplanation(page, '2030-11-03T00:10');
    await setDeviceDate(page, '2030-11-03T23:50');
    await explainFacet(page, 'usage');
    await expectRemainingCount(page, 3);
  });

  test('the count resets after the 23 hours of the day that starts daylight saving', async ({
    page,
  }) => {
    await spendOneExplanation(page, '2030-03-10T00:10');
    await advanceTime(page, 23 * HOUR_MS);
    await expectRemainingCount(page, 5);
  });
});

test.describe('in a changing time zone', () => {
  test.use({ timezoneId: '' }); // Leaves the override to the test.

  test('each local date has one allowance, even if it comes back', async ({ page, context }) => {
    const session = await context.newCDPSession(page);
    const setTimeZone = (timezoneId: string) =>
      session.send('Emulation.setTimezoneOverride', { timezoneId });
    await setTimeZone('Pacific/Honolulu');
    await spendOneExplanation(page, '2030-04-10T20:30');
    await setTimeZone('Asia/Tokyo');
    await expectRemainingCount(page, 5);
    await explainFacet(page, 'usage');
    await explainFacet(page, 'english');
    await expectRemainingCount(page, 3);
    await setTimeZone('Pacific/Honolulu');
    await expectRemainingCount(page, 4);
  });
});

test.describe('reading assist', () => {
  test('adds readings in another style than ruby, and moves no text', async ({ page }) => {
    await openReader(page);
    const slide = getCurrentSlide(page);
    const measureText = () =>
      slide
        .getByTestId(/^run-(body|ruby)$/)
        .evaluateAll(runs => runs.map(run => run.getBoundingClientRect().toJSON()));
    const expectedRects = await measureText();
    await startAssist(page);
    await expect(getAddedReadings(page).first()).toBeAttached();
    expect(await measureText()).toEqual(expectedRects);
    const rubyColor = await slide
      .getByTestId('run-ruby')
      .first()
      .evaluate(run => getComputedStyle(run).color);
    await expect(getAddedReadings(page).first()).not.toHaveCSS('color', rubyColor);
  });

  test('gives a free user five pages, each on request', async ({ page }) => {
    await openReader(page, {}, LONG_WORK_TITLE);
    for (let pageNumber = 1; pageNumber <= 5; pageNumber++) {
      await startAssist(page);
      await expect(page.getByText(`${5 - pageNumber} of 5 pages left today`)).toBeVisible();
      await turnPages(page, 1);
      await expectPageNumber(page, pageNumber + 1);
    }
    await startAssist(page);
    await expect(page.getByText('Daily reading assist limit reached')).toBeVisible();
    await expect(getAddedReadings(page)).toHaveCount(0);
    await turnPages(page, -1);
    await expect(getAddedReadings(page).first()).toBeAttached();
  });

  test('stays on for Pro across pages and launches, until it is turned off', async ({ page }) => {
    await openReader(page, { plan: 'lifetime' });
    await startAssist(page);
    await turnPages(page, 1);
    await expectPageNumber(page, 2);
    await expect(getAddedReadings(page).first()).toBeAttached();
    await launchApp(page, { plan: 'lifetime' });
    await resumeWork(page, SHORT_WORK_TITLE);
    await expect(getAddedReadings(page).first()).toBeAttached();
    await openToolbar(page);
    await pressButton(page, 'Turn off reading assist');
    await expect(getAddedReadings(page)).toHaveCount(0);
  });
});
