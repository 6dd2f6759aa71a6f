import type { Option } from '../../../components/options';
import { useStrings } from '../../../hooks/useStrings';
import { listeningStrings } from '../../../i18n/listening';
import { SLEEP_TIMER_SETTINGS, type SleepTimerSetting } from '../../../lib/speech/types';

export function useSleepTimerOptions(): Option<SleepTimerSetting>[] {
  const strings = useStrings(listeningStrings);
  const labels = { off: strings.off, chapter: strings.endOfChapter };
  return SLEEP_TIMER_SETTINGS.map(value => ({
    value,
    label: typeof value === 'number' ? strings.formatMinutes(value) : labels[value],
  }));
}
