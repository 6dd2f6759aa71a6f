import { View } from 'react-native';
import { Hairline } from '../../../components/Hairline';
import { IconButton } from '../../../components/IconButton';
import { Typography } from '../../../components/Typography';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useReadingSpeed } from '../../../hooks/useReadingProgress';
import { useStrings } from '../../../hooks/useStrings';
import { formats } from '../../../i18n/formats';
import { libraryStrings } from '../../../i18n/library';
import { DAILY_GOAL_RANGE } from '../../../lib/reading/dailyGoal';
import { estimateMinutesLeft } from '../../../lib/reading/readingSpeed';
import type { ReadingState } from '../../../lib/reading/types';
import { updateReadingState } from '../../../store/librarySlice';

export function DailyGoalControl({ readingState }: { readingState: ReadingState }) {
  const { workId, dailyGoalChars } = readingState;
  const { min, max, step } = DAILY_GOAL_RANGE;
  const dispatch = useAppDispatch();
  const strings = useStrings(libraryStrings).goal;
  const { formatCharCount, formatDuration } = useStrings(formats);
  const minuteCount = estimateMinutesLeft(dailyGoalChars, useReadingSpeed());
  const changeGoal = (change: number) =>
    dispatch(updateReadingState(workId, { dailyGoalChars: dailyGoalChars + change }));

  return (
    <>
      <View className="flex-row items-center gap-2 px-gutter pb-4">
        <View accessible className="flex-1">
          <Typography variant="caption" font="semibold" color="foregroundSubtle">
            {strings.title}
          </Typography>
          <Typography aria-live="polite" variant="statement">
            {formatCharCount(dailyGoalChars)}
          </Typography>
          <Typography variant="caption" color="foregroundSubtle">
            {strings.formatEstimate(formatDuration(minuteCount))}
          </Typography>
        </View>
        <View className="flex-row rounded-button bg-mutedBackground">
          <IconButton
            icon="minus"
            label={strings.decrease}
            isDisabled={dailyGoalChars <= min}
            onPress={() => changeGoal(-step)}
          />
          <IconButton
            icon="plus"
            label={strings.increase}
            isDisabled={dailyGoalChars >= max}
            onPress={() => changeGoal(step)}
          />
        </View>
      </View>
      <Hairline />
    </>
  );
}
