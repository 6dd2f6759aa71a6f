import { appThemes, readerThemes, type ColorToken } from '../../src/theme/tokens';

const MIN_CONTRAST = 4.5;
const TEXT_TOKENS = [
  'foreground',
  'foregroundMuted',
  'foregroundSubtle',
  'accent',
  'error',
] as const;

const TEXT_AND_BACKGROUND_PAIRS: [ColorToken, ColorToken][] = [
  ...TEXT_TOKENS.flatMap((text): [ColorToken, ColorToken][] => [
    [text, 'background'],
    [text, 'elevatedBackground'],
  ]),
  ['foregroundMuted', 'mutedBackground'],
  ['foreground', 'raisedBackground'],
  ['accent', 'accentSoft'],
  ['onAccent', 'accent'],
  ['onPremium', 'premium'],
  ['onError', 'error'],
  ['onSnackbar', 'snackbar'],
  ['snackbarAction', 'snackbar'],
];

/** Relative luminance, as WCAG 2 defines it. */
function computeLuminance(hexColor: string): number {
  const [red, green, blue] = [1, 3, 5].map(index => {
    const channel = parseInt(hexColor.slice(index, index + 2), 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function computeContrast(firstColor: string, secondColor: string): number {
  const luminances = [firstColor, secondColor].map(computeLuminance);
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

test.each(Object.entries({ ...appThemes, ...readerThemes }))(
  'text in the %s theme meets WCAG AA',
  (_name, { palette }) => {
    const failingPairs = TEXT_AND_BACKGROUND_PAIRS.filter(
      ([text, background]) => computeContrast(palette[text], palette[background]) < MIN_CONTRAST,
    );
    expect(failingPairs).toEqual([]);
  },
);
