import { commonStrings } from '../../src/i18n/common';
import { grammarStrings } from '../../src/i18n/grammar';
import { wordsStrings } from '../../src/i18n/words';
import { pressButton, selectTab, updateScenario } from '../support/app';
import { getWordRows, seedWords } from '../support/words';
import type { Scene, SceneContext } from './scene';

async function openWords({ page, language }: SceneContext, wordCount: number): Promise<void> {
  await seedWords(page, wordCount);
  await selectTab(page, commonStrings[language].tabs.Words);
}

export const scenes: Scene[] = [
  {
    name: 'words-empty',
    async run(context) {
      await openWords(context, 0);
      await context.capture('words-empty');
    },
  },
  {
    name: 'words-list',
    async run(context) {
      const { page, language, capture } = context;
      const strings = wordsStrings[language];
      await openWords(context, 8);
      await capture('words-list');
      await pressButton(page, strings.search);
      await page.getByRole('searchbox').last().fill('tasogare');
      await capture('words-search');
      await page.getByRole('searchbox').last().fill('zebra');
      await capture('words-no-results');
      await pressButton(page, strings.closeSearch);
      await getWordRows(page, '甍').click();
      await page.getByText(grammarStrings[language].partsOfSpeech.noun).first().waitFor();
      await capture('word-detail');
      await pressButton(page, strings.deleteWord);
      await capture('words-deleted');
      await pressButton(page, commonStrings[language].undo);
      await pressButton(page, strings.export.title);
      await capture('words-export');
    },
  },
  {
    name: 'words-limit',
    async run(context) {
      await openWords(context, 30);
      await context.capture('words-limit');
    },
  },
  {
    name: 'words-pro',
    launchOptions: { plan: 'yearly' },
    async run(context) {
      const { page, language, capture } = context;
      const strings = wordsStrings[language].export;
      await openWords(context, 48);
      await capture('words-pro');
      await updateScenario(page, { plan: 'expired' });
      await capture('words-expired');
      await updateScenario(page, { plan: 'yearly' });
      await pressButton(page, strings.title);
      await pressButton(page, new RegExp(`^${strings.quoteCard}`));
      await capture('words-passage-picker');
      await page
        .getByRole('dialog')
        .getByRole('button', { name: /正直と/ })
        .click();
      await capture('quote-card');
    },
  },
];
