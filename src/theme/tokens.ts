// The only source of colours, type and corners. tailwind.config.ts imports it, so it is plain data.

const lightPalette = {
  background: '#FFFFFF',
  elevatedBackground: '#FFFFFF',
  mutedBackground: '#F2F2F4',
  /** The selected segment, which sits on mutedBackground. */
  raisedBackground: '#FFFFFF',
  divider: '#E5E5E8',
  foreground: '#1A1A1A',
  foregroundMuted: '#5C5C62',
  foregroundSubtle: '#6E6E75',
  accent: '#14804F',
  onAccent: '#FFFFFF',
  accentSoft: '#F2FBF7',
  premium: '#FFF3B0',
  onPremium: '#7A6100',
  error: '#C23320',
  onError: '#FFFFFF',
  snackbar: '#26272B',
  onSnackbar: '#F2F2F4',
  snackbarAction: '#90D4B0',
  thumb: '#FFFFFF',
  scrim: 'rgba(0, 0, 0, 0.4)',
};

export type Palette = typeof lightPalette;
export type ColorToken = keyof Palette;

const darkPalette: Palette = {
  ...lightPalette,
  background: '#161719',
  elevatedBackground: '#1F2023',
  mutedBackground: '#2A2B2F',
  raisedBackground: '#45464A',
  divider: '#2E2F33',
  foreground: '#F2F2F4',
  foregroundMuted: '#B4B4BA',
  foregroundSubtle: '#94949B',
  accent: '#4DB882',
  onAccent: '#05311D',
  accentSoft: '#10301F',
  premium: '#3A330F',
  onPremium: '#FFE566',
  error: '#FF6B50',
  onError: '#2B0A04',
  snackbar: '#3A3B40',
  scrim: 'rgba(0, 0, 0, 0.6)',
};

export interface Theme {
  isDark: boolean;
  palette: Palette;
}

export const appThemes = {
  light: { isDark: false, palette: lightPalette },
  dark: { isDark: true, palette: darkPalette },
} satisfies Record<string, Theme>;

/** background is the page, foreground the text and foregroundSubtle the running head. */
export const readerThemes = {
  white: appThemes.light,
  sepia: {
    isDark: false,
    palette: {
      ...lightPalette,
      background: '#F6EFE0',
      elevatedBackground: '#FBF6EA',
      mutedBackground: '#EEE5D1',
      divider: '#E2D8C0',
      foreground: '#33291D',
      foregroundMuted: '#5A4E3A',
      foregroundSubtle: '#6F634C',
      accent: '#127548',
      accentSoft: '#E8F3E8',
    },
  },
  grey: {
    isDark: true,
    palette: {
      ...darkPalette,
      background: '#45464A',
      elevatedBackground: '#38393D',
      mutedBackground: '#4A4B50',
      raisedBackground: '#626369',
      divider: '#55565B',
      foreground: '#E5E5E8',
      foregroundMuted: '#CFCFD4',
      foregroundSubtle: '#BCBCC2',
      accent: '#7FD4A8',
      accentSoft: '#294536',
      error: '#FFA593',
      snackbar: '#1F2023',
    },
  },
  black: {
    isDark: true,
    palette: {
      ...darkPalette,
      background: '#000000',
      elevatedBackground: '#141517',
      mutedBackground: '#1C1D20',
      raisedBackground: '#38393D',
      foreground: '#C8C8CC',
      foregroundMuted: '#A8A8AE',
      foregroundSubtle: '#85858C',
    },
  },
} satisfies Record<string, Theme>;

/** swatch is the solid colour of a control; the tints are drawn behind text. */
export const highlightColors = {
  yellow: { swatch: '#F2CF4A', lightTint: '#F2CF4A66', darkTint: '#F2CF4A3D' },
  pink: { swatch: '#F090B0', lightTint: '#F090B066', darkTint: '#F090B047' },
  blue: { swatch: '#78B4EC', lightTint: '#78B4EC66', darkTint: '#78B4EC47' },
  green: { swatch: '#7FCB94', lightTint: '#7FCB9466', darkTint: '#7FCB943D' },
};

/** Behind a selected, looked-up, found or spoken range. */
export const markTints = { lightTint: '#14804F33', darkTint: '#4DB88247' };

export const coverColors = {
  cloths: ['#2F4A5C', '#7A3B34', '#4C5B3E', '#8A6A35', '#4A3F5E', '#33524D'],
  slip: '#F7F1E3',
  ink: '#2B2620',
  thread: 'rgba(247, 241, 227, 0.35)',
};

export const fontFamilies = {
  regular: 'PretendardJP-Regular',
  semibold: 'PretendardJP-SemiBold',
  bold: 'PretendardJP-Bold',
  mincho: 'NotoSerifJP-Regular',
  minchoBold: 'NotoSerifJP-Bold',
  gothic: 'NotoSansJP-Regular',
  gothicBold: 'NotoSansJP-Bold',
  rounded: 'ZenMaruGothic-Regular',
  roundedBold: 'ZenMaruGothic-Bold',
};

export const typeScale = {
  figure: { fontSize: 32, lineHeight: 42 },
  screenTitle: { fontSize: 26, lineHeight: 34 },
  statement: { fontSize: 20, lineHeight: 29 },
  title: { fontSize: 18, lineHeight: 26 },
  heading: { fontSize: 16, lineHeight: 23 },
  quotation: { fontSize: 15, lineHeight: 25 },
  body: { fontSize: 14, lineHeight: 21 },
  label: { fontSize: 13, lineHeight: 19 },
  caption: { fontSize: 12, lineHeight: 17 },
  tabLabel: { fontSize: 11, lineHeight: 15 },
};

export const cornerRadii = { chip: 8, button: 12, card: 16, sheet: 24 };

export const sizes = {
  gutter: 20,
  touchTarget: 44,
  button: 52,
  row: 56,
  /** The widest that a column of content grows on a tablet. */
  content: 680,
};

export const iconSizes = { small: 16, medium: 20, large: 24, illustration: 40 };

export const coverWidths = { small: 44, medium: 58, shelf: 88, feature: 104, detail: 124 };

export const shadows = {
  card: { boxShadow: '0 4px 20px rgba(0, 0, 0, 0.06)' },
  thumb: { boxShadow: '0 1px 5px rgba(0, 0, 0, 0.25)' },
  sheet: { boxShadow: '0 -6px 28px rgba(0, 0, 0, 0.14)' },
};

export const durations = { pressMs: 90, transitionMs: 220 };
