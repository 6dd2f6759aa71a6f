import { useMemo, type Ref } from 'react';
import { PixelRatio, View } from 'react-native';
import { BookCover } from '../../../components/BookCover';
import { Typography } from '../../../components/Typography';
import { VerticalText } from '../../../components/VerticalText';
import { useStrings } from '../../../hooks/useStrings';
import { wordsStrings } from '../../../i18n/words';
import type { Work } from '../../../lib/catalogue/types';
import { layoutQuote, type QuoteLayout } from '../../../lib/words/quoteLayout';
import { usePalette } from '../../../theme/ThemeScope';

/** Four by five, the tallest image that social networks show uncropped. */
export const CARD_ASPECT_RATIO = 5 / 4;
const PADDING = 26;
const FOOTER_HEIGHT = 78;

function getTextArea(cardWidth: number) {
  return {
    width: cardWidth - 2 * PADDING,
    height: cardWidth * CARD_ASPECT_RATIO - 2 * PADDING - FOOTER_HEIGHT,
  };
}

export function useQuoteLayout(text: string, cardWidth: number): QuoteLayout {
  return useMemo(
    () => layoutQuote(text, { ...getTextArea(cardWidth), pixelRatio: PixelRatio.get() }),
    [cardWidth, text],
  );
}

interface QuoteCardProps {
  work: Work;
  layout: QuoteLayout;
  ref: Ref<View>;
}

/** The shared image, which fills its parent. Its text ignores the system's text size, so that it always fits. */
export function QuoteCard({ work, layout, ref }: QuoteCardProps) {
  const palette = usePalette();
  const { appName } = useStrings(wordsStrings).quoteCard;
  return (
    <View
      ref={ref}
      testID="quote-card"
      collapsable={false}
      className="flex-1 justify-between bg-background"
      style={{ padding: PADDING }}
    >
      <View className="items-center">
        <VerticalText {...layout} color={palette.foreground} />
      </View>
      <View className="flex-row items-end gap-3">
        <BookCover work={work} size="small" />
        <View className="flex-1">
          <Typography font="minchoBold" numberOfLines={2} allowFontScaling={false}>
            {work.title}
          </Typography>
          <View className="flex-row items-baseline gap-2">
            <Typography
              variant="caption"
              font="mincho"
              color="foregroundMuted"
              numberOfLines={1}
              allowFontScaling={false}
              className="flex-1"
            >
              {work.authorName}
            </Typography>
            <Typography
              variant="tabLabel"
              font="semibold"
              color="foregroundSubtle"
              allowFontScaling={false}
            >
              {appName}
            </Typography>
          </View>
        </View>
      </View>
    </View>
  );
}
