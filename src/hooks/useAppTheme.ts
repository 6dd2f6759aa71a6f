import { useColorScheme } from 'react-native';
import type { ReaderThemeName } from '../lib/preferences/preferences';
import { appThemes, type Theme } from '../theme/tokens';
import { useAppSelector } from './storeHooks';

export function useAppTheme(): Theme {
  const systemScheme = useColorScheme();
  const appearance = useAppSelector(state => state.preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return scheme === 'dark' ? appThemes.dark : appThemes.light;
}

export function useReaderThemeName(): ReaderThemeName {
  const { isDark } = useAppTheme();
  return useAppSelector(state => state.preferences.theme) ?? (isDark ? 'black' : 'sepia');
}
