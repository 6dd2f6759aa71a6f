import nativewindPreset from 'nativewind/preset';
import type { Config } from 'tailwindcss';
import { appThemes, cornerRadii, fontFamilies, sizes, typeScale } from './src/theme/tokens';

function mapValues<Value, Result>(
  record: Record<string, Value>,
  mapValue: (value: Value, key: string) => Result,
): Record<string, Result> {
  return Object.fromEntries(
    Object.entries(record).map(([key, value]) => [key, mapValue(value, key)]),
  );
}

const formatPixels = (value: number) => `${value}px`;
const pixelSizes = mapValues(sizes, formatPixels);

export default {
  content: ['./App.tsx', './src/**/*.tsx'],
  presets: [nativewindPreset],
  // The app sets its own palette; "media" makes NativeWind's web runtime throw.
  darkMode: 'class',
  theme: {
    colors: {
      transparent: 'transparent',
      ...mapValues(appThemes.light.palette, (_color, token) => `var(--${token})`),
    },
    fontFamily: fontFamilies,
    // Each weight is its own font family, so that font-bold selects a file and never a synthetic weight.
    fontWeight: {},
    fontSize: {
      // A line height misplaces the text of an iOS input.
      input: formatPixels(typeScale.heading.fontSize),
      ...mapValues(typeScale, ({ fontSize, lineHeight }): [string, string] => [
        formatPixels(fontSize),
        formatPixels(lineHeight),
      ]),
    },
    extend: {
      borderRadius: mapValues(cornerRadii, formatPixels),
      spacing: pixelSizes,
    },
  },
} satisfies Config;
