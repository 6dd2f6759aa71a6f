/** Each setting is a URL parameter and a control of the panel. Its first option is the default. */
export const SCENARIO_OPTIONS = {
  network: ['online', 'offline'],
  download: ['none', 'slow', 'refused', 'timeout', 'truncated', 'corrupt', 'notFound', 'staleUrl'],
  archive: ['all', 'fixtures'],
  storage: ['available', 'full'],
  plan: ['purchased', 'free', 'trial', 'monthly', 'yearly', 'lifetime', 'expired'],
  purchase: ['purchased', 'pending', 'cancelled', 'failed'],
  store: ['available', 'noTrial', 'error'],
  wikipedia: ['live', 'article', 'disambiguation', 'noArticle', 'error'],
  ai: ['supported', 'unsupported'],
  voices: ['standard', 'premium', 'none'],
  voiceDownload: ['installer', 'manual'],
  microphone: ['granted', 'denied'],
  recognition: ['available', 'unavailable', 'languageMissing'],
  user: ['new', 'returning'],
  locale: ['browser', 'en', 'ja'],
  text: ['normal', 'large'],
} as const;

export type SettingName = keyof typeof SCENARIO_OPTIONS;

export type ScenarioSettings = { [Name in SettingName]: (typeof SCENARIO_OPTIONS)[Name][number] };

/** The simulated state of the device and the outside world, which the fakes read. */
export interface Scenario {
  readonly settings: ScenarioSettings;
  updateSettings(changes: Partial<ScenarioSettings>): void;
  subscribe(name: SettingName, listener: () => void): () => void;
}

export function createScenario(initialSettings: Partial<ScenarioSettings> = {}): Scenario {
  const defaults = Object.entries(SCENARIO_OPTIONS).map(([name, options]) => [name, options[0]]);
  const settings: ScenarioSettings = { ...Object.fromEntries(defaults), ...initialSettings };
  const subscriptions = new Set<{ name: SettingName; listener: () => void }>();
  return {
    settings,
    updateSettings(changes) {
      Object.assign(settings, changes);
      subscriptions.forEach(({ name, listener }) => name in changes && listener());
    },
    subscribe(name, listener) {
      const subscription = { name, listener };
      subscriptions.add(subscription);
      return () => subscriptions.delete(subscription);
    },
  };
}

export function parseScenarioSettings(parameters: URLSearchParams): Partial<ScenarioSettings> {
  const entries = [...parameters].filter(([name]) => name in SCENARIO_OPTIONS);
  for (const [name, value] of entries) {
    const options: readonly string[] = SCENARIO_OPTIONS[name as SettingName];
    if (!options.includes(value)) {
      throw new Error(`Parameter ${name} is "${value}"; expected one of: ${options.join(', ')}`);
    }
  }
  return Object.fromEntries(entries);
}
