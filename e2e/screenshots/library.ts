import type { Page } from '@playwright/test';
import { commonStrings } from '../../src/i18n/common';
import { historyStrings } from '../../src/i18n/history';
import { libraryStrings } from '../../src/i18n/library';
import { pressButton, selectTab, swipeLeft } from '../support/app';
import type { Scene, SceneContext } from './scene';

async function captureShelves({ page, language, capture }: SceneContext, suffix: string) {
  const strings = libraryStrings[language];
  const common = commonStrings[language];
  await selectTab(page, common.tabs.Library);
  for (const [segment, label] of Object.entries(strings.segments)) {
    await selectTab(page, label);
    await capture(`library-${segment.toLowerCase()}${suffix}`);
  }
  await pressButton(page, strings.highlights.title);
  await capture(`highlights${suffix}`);
  await pressButton(page, common.back);
  await pressButton(page, historyStrings[language].title);
  await capture(`history${suffix}`);
}

const selectPeriod = (page: Page, name: string) =>
  page.getByRole('radio', { name, exact: true }).click();

export const scenes: Scene[] = [
  { name: 'library-empty', run: context => captureShelves(context, '-empty') },
  {
    name: 'library-full',
    launchOptions: { user: 'returning', plan: 'yearly', date: '2030-04-10T20:30' },
    async run(context) {
      const { page, language, capture } = context;
      const strings = libraryStrings[language];
      const common = commonStrings[language];
      await captureShelves(context, '');
      for (const period of ['month', 'year', 'all'] as const) {
        await selectPeriod(page, historyStrings[language].periods[period]);
        await capture(`history-${period}`);
      }
      await pressButton(page, common.back);
      await selectTab(page, strings.segments.daily);
      await swipeLeft(page, page.getByRole('button', { name: /岬の郵便局/ }));
      await capture('library-swipe');
      await selectTab(page, strings.segments.reading);
      await selectTab(page, strings.segments.daily);
      await pressButton(page, common.moreActions);
      await capture('library-menu');
      await pressButton(page, strings.actions.setAside);
      await capture('library-undo');
    },
  },
];
