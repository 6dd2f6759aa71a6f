import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { libraryStrings } from '../../../i18n/library';
import { getRemainingGoalChars } from '../../../lib/reading/dailyGoal';
import { estimateMinutesLeft } from '../../../lib/reading/readingSpeed';
import type { ReadingState } from '../../../lib/reading/types';

const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

interface TodayStatementProps {
  readingStates: ReadingState[];
  todayCharCounts: Record<string, number>;
  charsPerMinute: number;
}

/** Today's reading, and what is left of the goals of the works in daily mode. */
export function TodayStatement({
  readingStates,
  todayCharCounts,
  charsPerMinute,
}: TodayStatementProps) {
  const strings = useStrings(libraryStrings).today;
  const dailyStates = readingStates.filter(({ shelf }) => shelf === 'daily');
  const remainingChars = sum(
    dailyStates.map(state => getRemainingGoalChars(state, todayCharCounts[state.workId])),
  );
  const isReached = remainingChars === 0;

  return (
    <Typography variant="statement" className="px-gutter pb-3 pt-5">
      {strings.formatRead(sum(Object.values(todayCharCounts)))}
      {dailyStates.length > 0 && (
        <>
          {'\n'}
          {!isReached && strings.beforeMinutes}
          <Typography variant="statement" color="accent">
            {isReached
              ? strings.goalReached
              : strings.formatMinutes(estimateMinutesLeft(remainingChars, charsPerMinute))}
          </Typography>
          {!isReached && strings.afterMinutes}
        </>
      )}
    </Typography>
  );
}
