import { useNavigation } from '@react-navigation/native';
import { useMemo, useState } from 'react';
import { View } from 'react-native';
import { createOptions } from '../../../components/options';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { StatRow } from '../../../components/StatRow';
import { Typography } from '../../../components/Typography';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useStrings } from '../../../hooks/useStrings';
import { useToday } from '../../../hooks/useToday';
import { formatCount, formats } from '../../../i18n/formats';
import { historyStrings } from '../../../i18n/history';
import {
  summarizeHistory,
  type DailyTotal,
  type HistoryPeriod,
} from '../../../lib/reading/history';
import { measureReadingSpeed } from '../../../lib/reading/readingSpeed';
import { roundUpToMinutes } from '../../../lib/time/localDate';
import { selectIsPro } from '../../../store/planSlice';
import { HistoryChart } from './HistoryChart';

export function HistoryOverview({ dailyTotals }: { dailyTotals: DailyTotal[] }) {
  const navigation = useNavigation();
  const strings = useStrings(historyStrings);
  const { formatDuration } = useStrings(formats);
  const isPro = useAppSelector(selectIsPro);
  const today = useToday();
  const [selectedPeriod, setSelectedPeriod] = useState<HistoryPeriod>('week');
  const period = isPro ? selectedPeriod : 'week';
  const summary = useMemo(
    () => summarizeHistory(dailyTotals, period, today),
    [dailyTotals, period, today],
  );
  const speed = measureReadingSpeed(summary);

  function selectPeriod(newPeriod: HistoryPeriod) {
    setSelectedPeriod(newPeriod);
    if (!isPro && newPeriod !== 'week') {
      navigation.navigate('Pro', { feature: 'history' });
    }
  }

  return (
    <View>
      <View className="px-gutter">
        <SegmentedControl
          label={strings.period}
          options={createOptions(strings.periods)}
          value={period}
          onChange={selectPeriod}
        />
        <Typography variant="caption" font="semibold" color="foregroundSubtle" className="mt-5">
          {strings.periodTitles[period]}
        </Typography>
        <Typography variant="figure">
          {formatDuration(roundUpToMinutes(summary.durationMs))}
        </Typography>
      </View>
      <HistoryChart buckets={summary.buckets} period={period} />
      <StatRow
        stats={[
          { label: strings.characters, value: formatCount(summary.charCount) },
          { label: strings.speed, value: speed === null ? '–' : formatCount(speed) },
          { label: strings.streak, value: strings.formatDayCount(summary.streakDayCount) },
        ]}
      />
    </View>
  );
}
