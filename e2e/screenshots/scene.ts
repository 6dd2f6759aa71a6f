import type { Page } from '@playwright/test';
import type { Language } from '../../src/lib/preferences/preferences';
import type { LaunchOptions } from '../support/app';

export interface SceneContext {
  page: Page;
  language: Language;
  /** Saves the screen as it is now, under a kebab-case name. */
  capture(name: string): Promise<void>;
}

/** One launch of the app, which visits and captures related states. */
export interface Scene {
  name: string;
  launchOptions?: LaunchOptions;
  run(context: SceneContext): Promise<void>;
}

interface Variant {
  name: string;
  viewport: { width: number; height: number };
  language: Language;
  colorScheme: 'light' | 'dark';
  text?: 'large';
}

const PHONE = { width: 390, height: 844 };

export const VARIANTS: Variant[] = [
  { name: 'en-light', viewport: PHONE, language: 'en', colorScheme: 'light' },
  { name: 'ja-dark', viewport: PHONE, language: 'ja', colorScheme: 'dark' },
  { name: 'small', viewport: { width: 320, height: 568 }, language: 'en', colorScheme: 'dark' },
  { name: 'tablet', viewport: { width: 820, height: 1180 }, language: 'ja', colorScheme: 'light' },
  {
    name: 'landscape',
    viewport: { width: 844, height: 390 },
    language: 'en',
    colorScheme: 'light',
  },
  { name: 'large-text', viewport: PHONE, language: 'en', colorScheme: 'light', text: 'large' },
];
