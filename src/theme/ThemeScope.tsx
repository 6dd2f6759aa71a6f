import { vars } from 'nativewind';
import { createContext, useContext, useMemo, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { appThemes, type Palette, type Theme } from './tokens';

const ThemeContext = createContext<Theme>(appThemes.light);

/** Applies theme to the colour classes and hooks below it. It fills its parent. */
export function ThemeScope({ theme, children }: PropsWithChildren<{ theme: Theme }>) {
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(theme.palette).map(([token, color]) => [`--${token}`, color]),
        ),
      ),
    [theme],
  );
  return (
    <ThemeContext.Provider value={theme}>
      <View className="flex-1" style={colorVariables}>
        {children}
      </View>
    </ThemeContext.Provider>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

export function usePalette(): Palette {
  return useTheme().palette;
}
