import { commonStrings } from '../../src/i18n/common';
import { creditsStrings } from '../../src/i18n/credits';
import { privacyStrings } from '../../src/i18n/privacy';
import { settingsStrings } from '../../src/i18n/settings';
import { pressButton, selectTab, updateScenario } from '../support/app';
import type { Scene } from './scene';

export const scenes: Scene[] = [
  {
    name: 'settings',
    launchOptions: { user: 'returning' },
    async run({ page, language, capture }) {
      const strings = settingsStrings[language];
      const common = commonStrings[language];
      await selectTab(page, common.tabs.Settings);
      await capture('settings');
      const subscreens = {
        'settings-reading': strings.readingDefaults,
        'settings-privacy': privacyStrings[language].title,
        'settings-credits': creditsStrings[language].title,
        'settings-storage': strings.storage,
      };
      for (const [name, label] of Object.entries(subscreens)) {
        await pressButton(page, label);
        await capture(name);
        await pressButton(page, common.back);
      }
      await pressButton(page, new RegExp(strings.language));
      await capture('settings-language');
    },
  },
  {
    name: 'pro',
    async run({ page, language, capture }) {
      await selectTab(page, commonStrings[language].tabs.Settings);
      await pressButton(page, new RegExp(settingsStrings[language].proName));
      await capture('pro-offer');
      for (const plan of ['trial', 'lifetime', 'expired'] as const) {
        await updateScenario(page, { plan });
        await capture(`pro-${plan}`);
      }
      await updateScenario(page, { network: 'offline' });
      await capture('pro-offline');
    },
  },
];
