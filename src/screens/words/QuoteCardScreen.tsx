import { useRef, useState } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { ActionButton } from '../../components/ActionButton';
import { EmptyState } from '../../components/EmptyState';
import { createOptions } from '../../components/options';
import { Screen, ScreenScrollView } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { StackTitleBar } from '../../components/TitleBar';
import { Typography } from '../../components/Typography';
import { useCatalogue } from '../../hooks/useCatalogue';
import { useServices } from '../../hooks/useServices';
import { useStrings } from '../../hooks/useStrings';
import { readerStrings } from '../../i18n/reader';
import { wordsStrings } from '../../i18n/words';
import type { Work } from '../../lib/catalogue/types';
import type { ReaderThemeName } from '../../lib/preferences/preferences';
import type { ScreenProps } from '../../navigation/routes';
import { ThemeScope } from '../../theme/ThemeScope';
import { readerThemes, shadows, sizes } from '../../theme/tokens';
import { CARD_ASPECT_RATIO, QuoteCard, useQuoteLayout } from './components/QuoteCard';
import { useShareAction } from './useShareAction';

const MAX_CARD_WIDTH = 440;

function QuoteCardPreview({ work, text }: { work: Work; text: string }) {
  const { shareService, viewCapture } = useServices();
  const strings = useStrings(wordsStrings).quoteCard;
  const { theme, themes } = useStrings(readerStrings).type;
  const { width, height } = useWindowDimensions();
  const isLandscape = width > height;
  const cardWidth = Math.min(
    MAX_CARD_WIDTH,
    width - 2 * sizes.gutter,
    (height - sizes.row - 2 * sizes.gutter) / CARD_ASPECT_RATIO,
  );
  const layout = useQuoteLayout(text, cardWidth);
  const [themeName, setThemeName] = useState<ReaderThemeName>('sepia');
  const card = useRef<View>(null);
  const { isSharing, startSharing } = useShareAction(async () =>
    shareService.shareFile({ uri: await viewCapture.captureView(card), mimeType: 'image/png' }),
  );

  return (
    <ScreenScrollView>
      <View
        className={`gap-4 self-center pt-2 ${isLandscape ? 'flex-row items-center' : 'flex-col'}`}
      >
        <View style={[shadows.thumb, { width: cardWidth, height: cardWidth * CARD_ASPECT_RATIO }]}>
          <ThemeScope theme={readerThemes[themeName]}>
            <QuoteCard ref={card} work={work} layout={layout} />
          </ThemeScope>
        </View>
        <View className="gap-4" style={{ width: cardWidth }}>
          {layout.isTruncated && (
            <Typography variant="caption" color="foregroundSubtle">
              {strings.truncated}
            </Typography>
          )}
          <SegmentedControl
            label={theme}
            options={createOptions(themes)}
            value={themeName}
            onChange={setThemeName}
          />
          <ActionButton
            label={strings.share}
            icon="share"
            isBusy={isSharing}
            onPress={startSharing}
          />
        </View>
      </View>
    </ScreenScrollView>
  );
}

export function QuoteCardScreen({ route }: ScreenProps<'QuoteCard'>) {
  const { workId, text } = route.params;
  const work = useCatalogue().getWork(workId);
  const strings = useStrings(wordsStrings);
  return (
    <Screen>
      <StackTitleBar title={strings.export.quoteCard} />
      {work ? (
        <QuoteCardPreview work={work} text={text} />
      ) : (
        <EmptyState icon="book" message={strings.detail.unknownWork} />
      )}
    </Screen>
  );
}
