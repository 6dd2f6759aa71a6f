import type { Option } from '../../../components/options';
import { useStrings } from '../../../hooks/useStrings';
import { formats } from '../../../i18n/formats';
import { listeningStrings } from '../../../i18n/listening';
import { SLEEP_TIMER_SETTINGS, type SleepTimerSetting } from '../../../lib/speech/types';

export function useSleepTimerOptions(): Option<SleepTimerSetting>[] {
  const strings = useStrings(listeningStrings);
  const { formatDuration } = useStrings(formats);
  const labels = { off: strings.off, chapter: strings.endOfChapter };
  return SLEEP_TIMER_SETTINGS.map(value => ({
    value,
    label: typeof value === 'number' ? formatDuration(value) : labels[value],
  }));
}
