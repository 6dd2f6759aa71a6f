import { defineConfig } from '@playwright/test';
import { findChromiumPath } from './e2e/support/chromiumPath';

const PORT = process.env.PREVIEW_PORT ?? '8081';

export default defineConfig({
  testDir: 'e2e',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: `http://localhost:${PORT}`,
    viewport: { width: 390, height: 844 },
    locale: 'en-US',
    timezoneId: 'Asia/Tokyo',
    actionTimeout: 30_000,
    launchOptions: { executablePath: findChromiumPath() },
  },
  webServer: {
    command: `npm run dev -- --offline --port ${PORT}`,
    // Answers once the bundle is built.
    url: `http://localhost:${PORT}/ready`,
    reuseExistingServer: true,
    timeout: 600_000,
  },
});
