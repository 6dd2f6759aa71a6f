import { memo } from 'react';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { VerticalText } from '../../../components/VerticalText';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import type { PageGeometry } from '../../../lib/typesetting/types';
import { usePalette } from '../../../theme/ThemeScope';
import { fontFamilies, typeScale } from '../../../theme/tokens';
import { useReader } from '../ReaderContext';
import { getFrameStyle } from './getFrameStyle';
import { MAX_MARGIN_TEXT_SCALE } from './RunningHead';

/** The share of the line length that the title block takes. */
const BLOCK_FRACTION = 0.72;
const TITLE_SIZES = [typeScale.figure, typeScale.screenTitle, typeScale.statement].map(
  ({ fontSize }) => fontSize,
);
const MAX_TITLE_COLUMN_COUNT = 4;
const MAX_CREDIT_COLUMN_COUNT = 2;

function TitlePageView({ geometry }: { geometry: PageGeometry }) {
  const { work } = useReader();
  const strings = useStrings(readerStrings).page;
  const palette = usePalette();
  const isFlipped = useAppSelector(state => state.preferences.tapFlip);
  const { runningHead, runningFoot, blockTop, lineLength } = geometry;
  const height = lineLength * BLOCK_FRACTION;
  const titleSize =
    TITLE_SIZES.find(size => size * work.title.length <= height) ?? Math.min(...TITLE_SIZES);
  const credits = [work.authorName, work.translator && strings.formatTranslator(work.translator)];
  const getTextProps = (fontSize: number) => ({
    fontSize,
    fontFamily: fontFamilies[geometry.typeface],
    maxRowCount: Math.floor(height / fontSize),
    maxColumnCount: MAX_CREDIT_COLUMN_COUNT,
    color: palette.foregroundMuted,
  });
  const contentHeight = runningFoot.y + runningFoot.height - blockTop;

  return (
    <View style={getFrameStyle({ ...runningHead, y: blockTop, height: contentHeight })}>
      <View className="flex-1 justify-center">
        <View className="flex-row-reverse justify-center gap-4" style={{ height }}>
          <VerticalText
            {...getTextProps(titleSize)}
            text={work.title}
            color={palette.foreground}
            maxColumnCount={MAX_TITLE_COLUMN_COUNT}
          />
          {work.subtitle !== '' && (
            <VerticalText {...getTextProps(typeScale.heading.fontSize)} text={work.subtitle} />
          )}
          {credits.filter(Boolean).map(credit => (
            <View key={credit} className="justify-end">
              <VerticalText {...getTextProps(typeScale.title.fontSize)} text={credit} />
            </View>
          ))}
        </View>
      </View>
      <Typography
        variant="caption"
        color="foregroundSubtle"
        maxFontSizeMultiplier={MAX_MARGIN_TEXT_SCALE}
        className="text-center"
      >
        {`${strings.formatTurnHint(isFlipped)}\n${strings.lookupHint}`}
      </Typography>
    </View>
  );
}

export const TitlePage = memo(TitlePageView);
