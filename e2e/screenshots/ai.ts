import { aiStrings } from '../../src/i18n/ai';
import { commonStrings } from '../../src/i18n/common';
import { FACETS } from '../../src/lib/ai/types';
import {
  breakInference,
  explainFacet,
  getAddedReadings,
  openAiTab,
  startAssist,
} from '../support/ai';
import { pressButton } from '../support/app';
import { downloadWork } from '../support/discover';
import { closeSheet, openSampleWork, openToolbar, openToolbarSheet } from '../support/reader';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'ai-facets',
    async run({ page, language, capture }) {
      const strings = aiStrings[language];
      await openSampleWork(page, '雨やどりの門', language);
      await openAiTab(page, '剥げ');
      await capture('ai-start');
      for (const facet of FACETS.filter(name => name !== 'examples')) {
        await explainFacet(page, facet, language);
        await capture(`ai-${facet}`);
      }
      await pressButton(page, strings.facets.examples);
      await page.getByText(strings.limit.title).waitFor();
      await capture('ai-limit');
    },
  },
  {
    name: 'ai-examples',
    launchOptions: { plan: 'lifetime' },
    async run({ page, language, capture }) {
      await downloadWork(page, '岬の郵便局', language);
      await pressButton(page, commonStrings[language].back);
      await openSampleWork(page, '雨やどりの門', language);
      await openAiTab(page, '下人');
      await explainFacet(page, 'examples', language);
      await capture('ai-examples-archive');
      await closeSheet(page, language);
      await openAiTab(page, '古い');
      await explainFacet(page, 'examples', language);
      await capture('ai-examples');
      await breakInference(page);
      await pressButton(page, aiStrings[language].facets.synonyms);
      await page.getByText(aiStrings[language].failed).waitFor();
      await capture('ai-failure');
    },
  },
  {
    name: 'ai-assist',
    async run({ page, language, capture }) {
      await openSampleWork(page, '雨やどりの門', language);
      await startAssist(page, language);
      await getAddedReadings(page).first().waitFor({ state: 'attached' });
      await capture('reading-assist');
      await openToolbar(page);
      await capture('reading-assist-toolbar');
      await openToolbarSheet(page, 'type', language);
      await page
        .getByRole('switch', { name: aiStrings[language].assist.title })
        .scrollIntoViewIfNeeded();
      await capture('reading-assist-switch');
    },
  },
];
