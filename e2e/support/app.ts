import type { Locator, Page } from '@playwright/test';
import type { ScenarioSettings } from '../../dev/scenario';

export interface LaunchOptions extends Partial<ScenarioSettings> {
  /** The device's date and time, such as 2030-04-01T09:00. */
  date?: string;
}

/** Launches the app, or relaunches it with its stored data, and waits for the first screen. */
export async function launchApp(page: Page, options: LaunchOptions = {}): Promise<void> {
  const parameters = new URLSearchParams({ archive: 'fixtures', wikipedia: 'article', ...options });
  const [bundleResponse] = await Promise.all([
    page.waitForResponse(/main\.bundle/, { timeout: 0 }),
    page.goto(`/app?${parameters}`),
  ]);
  if (bundleResponse.status() >= 400) {
    const { message } = await (await page.request.get(bundleResponse.url())).json();
    throw new Error(`The app does not bundle: ${message}`);
  }
  await page.locator('#splash').waitFor({ state: 'detached' });
}

export function updateScenario(page: Page, changes: Partial<ScenarioSettings>): Promise<void> {
  return page.evaluate(settings => window.preview.scenario.updateSettings(settings), changes);
}

export function advanceTime(page: Page, durationMs: number): Promise<void> {
  return page.evaluate(duration => window.preview.clock.advanceTime(duration), durationMs);
}

export function setDeviceDate(page: Page, date: string): Promise<void> {
  return page.evaluate(value => window.preview.clock.setTime(new Date(value).getTime()), date);
}

export function pressButton(page: Page, name: string | RegExp): Promise<void> {
  return page.getByRole('button', { name, exact: true }).click();
}

export function selectTab(page: Page, name: string): Promise<void> {
  return page.getByRole('tab', { name, exact: true }).click();
}

export async function swipeLeft(page: Page, row: Locator): Promise<void> {
  await row.hover();
  const { x, y, width, height } = (await row.boundingBox())!;
  await page.mouse.move(x + width * 0.8, y + height / 2);
  await page.mouse.down();
  await page.mouse.move(x + width * 0.1, y + height / 2, { steps: 8 });
  await page.mouse.up();
}
