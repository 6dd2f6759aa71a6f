// Usage: [SCENES=regex] [VARIANTS=regex] npm run screenshots
import { expect, test } from '@playwright/test';
import { readdirSync } from 'node:fs';
import { launchApp } from '../support/app';
import { VARIANTS, type Scene } from './scene';

const TRANSITION_WAIT_MS = 400;

const scenePattern = new RegExp(process.env.SCENES ?? '');
const variantPattern = new RegExp(process.env.VARIANTS ?? '');
const scenes = readdirSync(__dirname)
  .filter(fileName => !/^(capture|scene|playwright)\./.test(fileName))
  .flatMap((fileName): Scene[] => require(`./${fileName}`).scenes)
  .filter(({ name }) => scenePattern.test(name));

for (const variant of VARIANTS.filter(({ name }) => variantPattern.test(name))) {
  const { viewport, colorScheme, language, text = 'normal' } = variant;

  test.describe(variant.name, () => {
    test.use({ viewport, colorScheme, deviceScaleFactor: 2 });

    for (const scene of scenes) {
      test(scene.name, async ({ page }) => {
        const warnings: string[] = [];
        page.on('pageerror', error => warnings.push(error.message));
        page.on('console', message => {
          const isWarning = ['warning', 'error'].includes(message.type());
          // The browser logs each failed request, which the fault scenes cause on purpose.
          if (isWarning && !message.text().startsWith('Failed to load resource')) {
            warnings.push(message.text());
          }
        });

        await launchApp(page, { locale: language, text, ...scene.launchOptions });
        await scene.run({
          page,
          language,
          async capture(name) {
            await page.waitForTimeout(TRANSITION_WAIT_MS);
            await page.screenshot({ path: `screenshots/${variant.name}/${name}.png` });
          },
        });

        expect(warnings).toEqual([]);
      });
    }
  });
}
