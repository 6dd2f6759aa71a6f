import { View } from 'react-native';
import { LineIcon } from '../../../components/LineIcon';
import { Typography, type TypographyProps } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { formatCount, formats } from '../../../i18n/formats';
import { readerStrings } from '../../../i18n/reader';
import { getPageNumber } from '../../../lib/typesetting/Paginator';
import type { Page } from '../../../lib/typesetting/types';
import { selectIsListeningBarVisible } from '../../../store/listeningSlice';
import { useViewState } from '../ReaderContext';
import { useIsGoalReached, useMinutesLeft } from '../WorkData';
import { getFrameStyle } from './getFrameStyle';
import { MAX_MARGIN_TEXT_SCALE } from './RunningHead';

function FootText(props: TypographyProps) {
  return (
    <Typography
      variant="tabLabel"
      color="foregroundSubtle"
      numberOfLines={1}
      maxFontSizeMultiplier={MAX_MARGIN_TEXT_SCALE}
      {...props}
    />
  );
}

export function RunningFoot({ page }: { page: Page }) {
  const strings = useStrings(readerStrings).page;
  const { formatTimeLeft } = useStrings(formats);
  const pageStarts = useViewState(state => state.pageStarts);
  const minutesLeft = useMinutesLeft(page.start);
  const isGoalReached = useIsGoalReached();
  if (useAppSelector(selectIsListeningBarVisible)) {
    return null;
  }
  return (
    <View
      className="flex-row items-center justify-between gap-2"
      style={getFrameStyle(page.geometry.runningFoot)}
    >
      <FootText>{minutesLeft > 0 && formatTimeLeft(minutesLeft)}</FootText>
      {isGoalReached && (
        <View className="shrink flex-row items-center gap-1">
          <LineIcon name="check" size="small" color="accent" />
          <FootText className="shrink">{strings.goalReached}</FootText>
        </View>
      )}
      <FootText testID="page-number">
        {pageStarts &&
          `${formatCount(getPageNumber(pageStarts, page.start))} / ${formatCount(pageStarts.length)}`}
      </FootText>
    </View>
  );
}
