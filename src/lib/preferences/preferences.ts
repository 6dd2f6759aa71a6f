import { AMBIENT_SOUNDS, type AmbientSound } from '../ambient/types';
import { SLEEP_TIMER_SETTINGS, type SleepTimerSetting } from '../speech/types';
import {
  DEFAULT_TYPE_SETTINGS,
  MARGIN_SIZES,
  TYPE_SETTING_RANGES,
  TYPEFACES,
  type TypeSettings,
} from '../typesetting/settings';
import { acceptOneOf, acceptRange, isBoolean, isString, type Validators } from './storedRecord';

export type Language = 'en' | 'ja';

export const READER_THEME_NAMES = ['white', 'sepia', 'grey', 'black'] as const;
export type ReaderThemeName = (typeof READER_THEME_NAMES)[number];

export const LISTENING_RANGES = {
  speechRate: { min: 0.5, max: 2, step: 0.1 },
  autoTurnCharsPerMinute: { min: 200, max: 800, step: 50 },
  ambientVolume: { min: 0, max: 1, step: 0.05 },
};

export interface Preferences extends TypeSettings {
  language: Language | 'system';
  appearance: 'system' | 'light' | 'dark';
  /** Null follows the appearance: sepia when light, black when dark. */
  theme: ReaderThemeName | null;
  pageAnimation: 'slide' | 'none';
  tapFlip: boolean;
  voiceId: string | null;
  hasSeenVoiceOffer: boolean;
  speechRate: number;
  sleepTimer: SleepTimerSetting;
  autoTurnCharsPerMinute: number;
  ambientSound: AmbientSound | null;
  ambientVolume: number;
}

export const DEFAULT_PREFERENCES: Preferences = {
  ...DEFAULT_TYPE_SETTINGS,
  language: 'system',
  appearance: 'system',
  theme: null,
  pageAnimation: 'slide',
  tapFlip: false,
  voiceId: null,
  hasSeenVoiceOffer: false,
  speechRate: 1,
  sleepTimer: 'off',
  autoTurnCharsPerMinute: 500,
  ambientSound: null,
  ambientVolume: 0.5,
};

export const PREFERENCE_VALIDATORS: Validators<Preferences> = {
  typeface: acceptOneOf(TYPEFACES),
  size: acceptRange(TYPE_SETTING_RANGES.size),
  lineSpacing: acceptRange(TYPE_SETTING_RANGES.lineSpacing),
  charSpacing: acceptRange(TYPE_SETTING_RANGES.charSpacing),
  margins: acceptOneOf(MARGIN_SIZES),
  furigana: isBoolean,
  rubyGloss: isBoolean,
  language: acceptOneOf(['system', 'en', 'ja']),
  appearance: acceptOneOf(['system', 'light', 'dark']),
  theme: acceptOneOf([null, ...READER_THEME_NAMES]),
  pageAnimation: acceptOneOf(['slide', 'none']),
  tapFlip: isBoolean,
  voiceId: isString,
  hasSeenVoiceOffer: isBoolean,
  speechRate: acceptRange(LISTENING_RANGES.speechRate),
  sleepTimer: acceptOneOf(SLEEP_TIMER_SETTINGS),
  autoTurnCharsPerMinute: acceptRange(LISTENING_RANGES.autoTurnCharsPerMinute),
  ambientSound: acceptOneOf(AMBIENT_SOUNDS),
  ambientVolume: acceptRange(LISTENING_RANGES.ambientVolume),
};

export function resolveLanguage(preference: Preferences['language'], locale: string): Language {
  if (preference !== 'system') {
    return preference;
  }
  return /^ja\b/i.test(locale.replace('_', '-')) ? 'ja' : 'en';
}
