import { lookupStrings } from '../../src/i18n/lookup';
import { readerStrings } from '../../src/i18n/reader';
import { pressButton, selectTab, updateScenario } from '../support/app';
import { closeSheet, openSampleWork, openToolbarSheet } from '../support/reader';
import { getLookupSheet, lookUpText, seedWords } from '../support/words';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'lookup-tabs',
    async run({ page, language, capture }) {
      const strings = lookupStrings[language];
      await openSampleWork(page, '雨やどりの門', language);
      await lookUpText(page, '下人');
      await capture('lookup');
      await pressButton(page, strings.reading.formatEditLabel('げにん'));
      await capture('lookup-reading');
      await pressButton(page, strings.reading.apply);
      await selectTab(page, strings.tabs.wikipedia);
      await page.getByText(strings.wikipedia.licence).waitFor();
      await capture('lookup-wikipedia');
      for (const wikipedia of ['disambiguation', 'noArticle'] as const) {
        await selectTab(page, strings.tabs.dictionary);
        await updateScenario(page, { wikipedia });
        await selectTab(page, strings.tabs.wikipedia);
        await getLookupSheet(page).getByRole('progressbar').waitFor({ state: 'detached' });
        await capture(`lookup-wikipedia-${wikipedia === 'noArticle' ? 'missing' : wikipedia}`);
      }
      await updateScenario(page, { network: 'offline' });
      await capture('lookup-offline');
      await selectTab(page, strings.tabs.web);
      await updateScenario(page, { network: 'online' });
      await capture('lookup-web');
    },
  },
  {
    name: 'lookup-classical',
    async run({ page, language, capture }) {
      const strings = lookupStrings[language].match;
      await seedWords(page, 29);
      await openSampleWork(page, '渡守の記', language);
      await lookUpText(page, '見えざりき');
      await capture('lookup-inflection');
      await closeSheet(page, language);
      await lookUpText(page, '書物');
      await capture('lookup-limit');
      await pressButton(page, strings.adjust);
      await pressButton(page, strings.end.extend);
      await pressButton(page, strings.end.extend);
      await capture('lookup-adjusted');
    },
  },
  {
    name: 'lookup-glosses',
    async run({ page, language, capture }) {
      await openSampleWork(page, '渡守の記', language);
      await openToolbarSheet(page, 'type', language);
      await page.getByRole('switch', { name: readerStrings[language].type.rubyGloss }).click();
      await closeSheet(page, language);
      await page.getByTestId('run-gloss').first().waitFor({ state: 'attached' });
      await capture('lookup-glosses');
    },
  },
];
