import moment from 'moment';
import { View } from 'react-native';
import { Typography } from '../../../components/Typography';
import { useStrings } from '../../../hooks/useStrings';
import { formats } from '../../../i18n/formats';
import { historyStrings } from '../../../i18n/history';
import type { HistoryBucket, HistoryPeriod } from '../../../lib/reading/history';
import { roundUpToMinutes } from '../../../lib/time/localDate';

interface HistoryChartProps {
  buckets: HistoryBucket[];
  period: HistoryPeriod;
}

export function HistoryChart({ buckets, period }: HistoryChartProps) {
  const { weekdays } = useStrings(historyStrings);
  const { formatDay, formatDuration } = useStrings(formats);
  const maxDurationMs = Math.max(1, ...buckets.map(({ durationMs }) => durationMs));
  const isDense = period === 'month';

  const formatLabel = {
    week: (key: string) => weekdays[moment(key).day()],
    month: formatDay,
    year: (key: string) => moment(key).format('M'),
    all: (key: string) => key,
  }[period];
  const labelledBuckets = isDense ? [buckets[0], buckets[buckets.length - 1]] : buckets;

  return (
    <View className="gap-2 px-gutter py-4">
      <View className="h-28 flex-row items-end">
        {buckets.map(({ key, durationMs }, index) => (
          <View
            key={key}
            accessible
            role="img"
            aria-label={`${period === 'week' || isDense ? formatDay(key) : key}, ${formatDuration(roundUpToMinutes(durationMs))}`}
            className="h-full flex-1 items-center justify-end"
          >
            <View
              className={`min-h-1 w-2/3 max-w-12 rounded ${index === buckets.length - 1 ? 'bg-accent' : 'bg-foregroundSubtle opacity-30'}`}
              style={{ height: `${(100 * durationMs) / maxDurationMs}%` }}
            />
          </View>
        ))}
      </View>
      <View aria-hidden className="flex-row justify-between">
        {labelledBuckets.map(({ key }) => (
          <Typography
            key={key}
            variant="tabLabel"
            color="foregroundSubtle"
            className={isDense ? '' : 'flex-1 text-center'}
          >
            {formatLabel(key)}
          </Typography>
        ))}
      </View>
    </View>
  );
}
