export const TYPEFACES = ['mincho', 'gothic', 'rounded'] as const;
export const MARGIN_SIZES = ['small', 'medium', 'large'] as const;

export type Typeface = (typeof TYPEFACES)[number];
export type MarginSize = (typeof MARGIN_SIZES)[number];

export interface TypeSettings {
  typeface: Typeface;
  /** In points. */
  size: number;
  /** The distance between column centres, in em. */
  lineSpacing: number;
  /** The space added between characters, in em. */
  charSpacing: number;
  margins: MarginSize;
  furigana: boolean;
  rubyGloss: boolean;
}

export const TYPE_SETTING_RANGES = {
  size: { min: 12, max: 32, step: 1 },
  lineSpacing: { min: 1.2, max: 2.4, step: 0.1 },
  charSpacing: { min: 0, max: 0.3, step: 0.02 },
} as const;

export const SPACING_PRESETS = {
  paperback: { lineSpacing: 1.7, charSpacing: 0 },
  narrow: { lineSpacing: 1.5, charSpacing: 0 },
  standard: { lineSpacing: 1.8, charSpacing: 0.02 },
  wide: { lineSpacing: 2.1, charSpacing: 0.1 },
} as const;

export const DEFAULT_TYPE_SETTINGS: TypeSettings = {
  typeface: 'mincho',
  size: 18,
  ...SPACING_PRESETS.standard,
  margins: 'medium',
  furigana: true,
  rubyGloss: false,
};
