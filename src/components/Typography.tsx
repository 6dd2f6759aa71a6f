import { Text, type TextProps } from 'react-native';

const VARIANTS = {
  figure: { size: 'text-figure', font: 'bold' },
  screenTitle: { size: 'text-screenTitle', font: 'bold' },
  statement: { size: 'text-statement', font: 'bold' },
  title: { size: 'text-title', font: 'bold' },
  heading: { size: 'text-heading', font: 'semibold' },
  quotation: { size: 'text-quotation', font: 'mincho' },
  body: { size: 'text-body', font: 'regular' },
  caption: { size: 'text-caption', font: 'regular' },
  tabLabel: { size: 'text-tabLabel', font: 'regular' },
} as const;

const FONT_CLASSES = {
  regular: 'font-regular',
  semibold: 'font-semibold',
  bold: 'font-bold',
  mincho: 'font-mincho',
  minchoBold: 'font-minchoBold',
  gothic: 'font-gothic',
  rounded: 'font-rounded',
};

const COLOR_CLASSES = {
  foreground: 'text-foreground',
  foregroundMuted: 'text-foregroundMuted',
  foregroundSubtle: 'text-foregroundSubtle',
  accent: 'text-accent',
  onAccent: 'text-onAccent',
  onPremium: 'text-onPremium',
  error: 'text-error',
  onError: 'text-onError',
  onSnackbar: 'text-onSnackbar',
  snackbarAction: 'text-snackbarAction',
};

export const MAX_FONT_SCALE = 2;

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  font?: keyof typeof FONT_CLASSES;
  color?: TextColor;
}

/** All text outside the page. className is for layout; size, font and colour are props. */
export function Typography({
  variant = 'body',
  font = VARIANTS[variant].font,
  color = 'foreground',
  className = '',
  ...textProps
}: TypographyProps) {
  return (
    <Text
      className={`${VARIANTS[variant].size} ${FONT_CLASSES[font]} ${COLOR_CLASSES[color]} ${className}`}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    />
  );
}
