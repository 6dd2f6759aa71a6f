import { Children, createContext, useContext, useEffect, type ReactNode } from 'react';
import { Text, type TextProps } from 'react-native';
import { typeScale } from '../theme/tokens';
import { scheduleAnnouncement } from './screenReader';

const VARIANTS = {
  figure: { size: 'text-figure', font: 'bold' },
  screenTitle: { size: 'text-screenTitle', font: 'bold' },
  statement: { size: 'text-statement', font: 'bold' },
  title: { size: 'text-title', font: 'bold' },
  heading: { size: 'text-heading', font: 'semibold' },
  quotation: { size: 'text-quotation', font: 'mincho' },
  body: { size: 'text-body', font: 'regular' },
  label: { size: 'text-label', font: 'regular' },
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

/** Pretendard JP 1.3.9 has the glyphs of 戸 and 戶 swapped, so Noto Sans draws them. */
const SWAPPED_GLYPH_PATTERN = /([戸戶])/;
const SUBSTITUTE_FONT_CLASSES: Partial<Record<Font, string>> = {
  regular: 'font-gothic',
  semibold: 'font-gothicBold',
  bold: 'font-gothicBold',
};

export const MAX_FONT_SCALE = 2;

/** A phone sets a whole paragraph at the line height of one span, so nested text keeps the outer one. */
const OuterLineHeightContext = createContext<number | null>(null);

type Font = keyof typeof FONT_CLASSES;

export type TextColor = keyof typeof COLOR_CLASSES;

export interface TypographyProps extends TextProps {
  variant?: keyof typeof VARIANTS;
  font?: Font;
  color?: TextColor;
}

function substituteSwappedGlyphs(child: ReactNode, font: Font): ReactNode {
  if (typeof child !== 'string' || !SWAPPED_GLYPH_PATTERN.test(child)) {
    return child;
  }
  return child.split(SWAPPED_GLYPH_PATTERN).map((part, index) =>
    index % 2 === 0 ? (
      part
    ) : (
      <Text key={index} className={SUBSTITUTE_FONT_CLASSES[font]}>
        {part}
      </Text>
    ),
  );
}

/** Neither phone speaks a Text because of its role or aria-live. */
function useLiveRegion({ role, 'aria-live': liveMode }: TextProps, children: ReactNode): void {
  const isLive = role === 'alert' || role === 'status' || liveMode === 'polite';
  const message = isLive && typeof children === 'string' ? children : null;
  useEffect(() => (message ? scheduleAnnouncement(message) : undefined), [message]);
}

/** All text outside the page. className is for layout; size, font and colour are props. */
export function Typography({
  variant = 'body',
  font = VARIANTS[variant].font,
  color = 'foreground',
  className = '',
  style,
  children,
  ...textProps
}: TypographyProps) {
  const outerLineHeight = useContext(OuterLineHeightContext);
  useLiveRegion(textProps, children);
  return (
    <Text
      className={`${VARIANTS[variant].size} ${FONT_CLASSES[font]} ${COLOR_CLASSES[color]} ${className}`}
      style={outerLineHeight === null ? style : [{ lineHeight: outerLineHeight }, style]}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      {...textProps}
    >
      <OuterLineHeightContext.Provider value={outerLineHeight ?? typeScale[variant].lineHeight}>
        {Children.map(children, child => substituteSwappedGlyphs(child, font))}
      </OuterLineHeightContext.Provider>
    </Text>
  );
}
