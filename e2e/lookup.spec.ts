import { expect, test, type Page } from '@playwright/test';
import { launchApp, pressButton, selectTab, updateScenario } from './support/app';
import {
  closeSheet,
  findTextPoints,
  getCurrentSlide,
  getPageText,
  leaveReader,
  longPressText,
  openSampleWork,
  openToolbarSheet,
  selectText,
} from './support/reader';
import { getHeadword, getLookupSheet, getWordRows, lookUpText, seedWords } from './support/words';

const MODERN_WORK = '雨やどりの門';
const CLASSICAL_WORK = '渡守の記';

async function toggleTypeSetting(page: Page, name: string): Promise<void> {
  await openToolbarSheet(page, 'type');
  await page.getByRole('switch', { name }).click();
  await closeSheet(page);
}

async function openWordsFromSheet(page: Page): Promise<void> {
  await closeSheet(page);
  await leaveReader(page);
  await pressButton(page, 'Back');
  await selectTab(page, 'Words');
}

test.beforeEach(({ page }) => launchApp(page));

test('acceptance check 2: with furigana off, a long-press still pre-fills the reading', async ({
  page,
}) => {
  await openSampleWork(page, MODERN_WORK);
  await expect(getCurrentSlide(page).getByTestId('run-ruby').first()).toBeAttached();
  await toggleTypeSetting(page, 'Furigana');
  await expect(getCurrentSlide(page).getByTestId('run-ruby')).toHaveCount(0);

  await lookUpText(page, '骨牌');
  await pressButton(page, /^Edit the reading/);
  await expect(page.getByRole('textbox', { name: 'Reading' })).toHaveValue(/^(カルタ|かるた)$/);
});

test('acceptance check 3: the 30th word saves and the 31st shows the limit', async ({ page }) => {
  await seedWords(page, 29);
  await openSampleWork(page, MODERN_WORK);
  await lookUpText(page, '下人');
  await expect(page.getByText('Saved · Once, in 1 book')).toBeVisible();
  await closeSheet(page);

  await lookUpText(page, '屋根');
  await expect(page.getByText('Word limit reached (30)')).toBeVisible();
  await expect(getLookupSheet(page)).toContainText('roof');
});

test('the word that reached the limit is saved after buying Pro', async ({ page }) => {
  await seedWords(page, 30);
  await openSampleWork(page, MODERN_WORK);
  await lookUpText(page, '屋根');
  await pressButton(page, 'Get unlimited');
  await expect(page.getByText('You have saved the 30 words of the free plan.')).toBeVisible();
  await updateScenario(page, { plan: 'yearly' });
  await pressButton(page, 'Close');
  await expect(page.getByText('Saved · Once, in 1 book')).toBeVisible();
});

test('a match that is too long or too short can be changed, and replaces the saved word', async ({
  page,
}) => {
  await openSampleWork(page, MODERN_WORK);
  await lookUpText(page, '夕方');
  await pressButton(page, 'Adjust');
  const matchedText = page.getByTestId('matched-text');
  await pressButton(page, 'Shorten the start');
  await expect(matchedText).toHaveText('方');
  await pressButton(page, 'Extend the start');
  await expect(matchedText).toHaveText('夕方');
  await expect(page.getByRole('button', { name: 'Extend the end' })).toBeDisabled();
  await pressButton(page, 'Shorten the end');
  await expect(matchedText).toHaveText('夕');

  await openWordsFromSheet(page);
  await expect(getWordRows(page)).toHaveText([/^夕[^方].*Once, in 1 book/]);
});

test('a word at the foot of a column stays readable, with its sentence', async ({ page }) => {
  await openSampleWork(page, CLASSICAL_WORK);
  const [{ y: wordY }] = await findTextPoints(page, '渡守');
  await lookUpText(page, '渡守');
  const sentence = getLookupSheet(page).getByText(/^渡守は齡七十/);
  await expect(sentence).toBeInViewport({ ratio: 1 });
  await expect(getHeadword(page)).toBeInViewport({ ratio: 1 });
  expect(wordY).toBeGreaterThan((await getHeadword(page).boundingBox())!.y);
});

test('the word is tinted and its inflection explained until the sheet closes', async ({ page }) => {
  await openSampleWork(page, CLASSICAL_WORK);
  await lookUpText(page, 'ざりき');
  await expect(page.getByText('見えざりき = 見える + negative (ず) + past (き)')).toBeVisible();
  await expect(getCurrentSlide(page).getByTestId('range-tint')).toHaveCount(1);
  await closeSheet(page);
  await expect(getCurrentSlide(page).getByTestId('range-tint')).toHaveCount(0);
});

test('an old form is looked up in modern kanji while the page keeps it', async ({ page }) => {
  await openSampleWork(page, CLASSICAL_WORK);
  await lookUpText(page, '廣い');
  await expect(getHeadword(page)).toHaveText('広い');
  expect(await getPageText(page)).toContain('廣い');
});

test('a reading typed in romaji selects its entry, and kanji are refused', async ({ page }) => {
  await openSampleWork(page, MODERN_WORK);
  await lookUpText(page, '門の下');
  await pressButton(page, /^Edit the reading/);
  const field = page.getByRole('textbox', { name: 'Reading' });
  await field.fill('角');
  await field.press('Enter');
  await expect(page.getByText('Type the reading in kana or romaji.')).toBeVisible();
  await field.fill('Kado');
  await field.press('Enter');
  await expect(page.getByRole('button', { name: 'Edit the reading かど' })).toBeVisible();

  await openWordsFromSheet(page);
  await expect(getWordRows(page)).toHaveText([/^門かど/]);
});

test('a selection with no entry shows its parts and kanji', async ({ page }) => {
  await openSampleWork(page, CLASSICAL_WORK);
  await selectText(page, '書物の箱');
  await pressButton(page, 'Look up');
  await expect(page.getByText('The dictionary has no entry for this exact word.')).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Kanji' })).toBeAttached();
  await pressButton(page, /^箱/);
  await expect(getHeadword(page)).toHaveText('箱');
});

test('undo takes a mis-press out of the saved words', async ({ page }) => {
  await openSampleWork(page, MODERN_WORK);
  await lookUpText(page, '下人');
  await pressButton(page, 'Undo');
  await expect(page.getByText('Not saved')).toBeVisible();
  await openWordsFromSheet(page);
  await expect(page.getByText('Long-press any word while reading to save it.')).toBeVisible();
});

test('a long-press on punctuation leaves no sheet open', async ({ page }) => {
  await openSampleWork(page, MODERN_WORK);
  await longPressText(page, '、一人');
  await expect(page.getByText('There is no word at that spot.')).toBeVisible();
  await expect(page.getByRole('dialog')).toHaveCount(0);
});

test('on a full disk the word is shown, and can be saved later', async ({ page }) => {
  await openSampleWork(page, MODERN_WORK);
  await updateScenario(page, { storage: 'full' });
  await lookUpText(page, '下人');
  await expect(page.getByText('Not enough space')).toBeVisible();
  await updateScenario(page, { storage: 'available' });
  await pressButton(page, 'Try again');
  await expect(page.getByText('Saved · Once, in 1 book')).toBeVisible();
});

test('Wikipedia is asked only once its tab is open, and each answer has a state', async ({
  page,
}) => {
  await openSampleWork(page, MODERN_WORK);
  const remoteUrls: string[] = [];
  page.on(
    'request',
    request => request.url().includes('/remote/') && remoteUrls.push(request.url()),
  );
  await lookUpText(page, '下人');
  await expect(page.getByText(/^Saved/)).toBeVisible();
  expect(remoteUrls).toEqual([]);

  const messages = {
    article: /^下人は、この見本記事/,
    disambiguation: 'Several articles have this name.',
    noArticle: 'No article for 下人',
    error: 'Needs a connection',
  };
  for (const wikipedia of Object.keys(messages) as (keyof typeof messages)[]) {
    await updateScenario(page, { wikipedia });
    await selectTab(page, 'Wikipedia');
    await expect(page.getByText(messages[wikipedia])).toBeVisible();
    await selectTab(page, 'Dictionary');
  }
});

test('offline, the dictionary works and the other two tabs wait for a connection', async ({
  page,
}) => {
  await openSampleWork(page, MODERN_WORK);
  await updateScenario(page, { network: 'offline' });
  await lookUpText(page, '屋根');
  await expect(getLookupSheet(page)).toContainText('roof');
  for (const tab of ['Wikipedia', 'Web']) {
    await selectTab(page, tab);
    await expect(page.getByText('Needs a connection')).toBeVisible();
  }
  await updateScenario(page, { network: 'online' });
  await expect(page.getByText('https://duckduckgo.com/?q=屋根')).toBeVisible();
});

test('ruby glosses follow their switch', async ({ page }) => {
  await openSampleWork(page, CLASSICAL_WORK);
  const glosses = getCurrentSlide(page).getByTestId('run-gloss');
  await expect(glosses).toHaveCount(0);
  await toggleTypeSetting(page, 'Meanings beside difficult words');
  await expect(glosses.first()).toBeAttached();
  await toggleTypeSetting(page, 'Meanings beside difficult words');
  await expect(glosses).toHaveCount(0);
});
