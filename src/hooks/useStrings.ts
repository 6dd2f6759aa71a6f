import { resolveLanguage, type Language } from '../lib/preferences/preferences';
import { useAppSelector } from './storeHooks';
import { useServices } from './useServices';

export function useLanguage(): Language {
  const { deviceCapabilities } = useServices();
  const preference = useAppSelector(state => state.preferences.language);
  return resolveLanguage(preference, deviceCapabilities.getLocale());
}

/** Returns the app language's half of a table from src/i18n. */
export function useStrings<Strings>(table: Record<Language, Strings>): Strings {
  return table[useLanguage()];
}
