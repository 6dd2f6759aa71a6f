import { useEffect, useReducer } from 'react';
import { useAppSelector } from '../../../hooks/storeHooks';
import { useIsAppActive } from '../../../hooks/useIsAppActive';
import { useServices } from '../../../hooks/useServices';
import { useStrings } from '../../../hooks/useStrings';
import { formatCountdown, listeningStrings } from '../../../i18n/listening';
import { getRemainingMs } from '../../../lib/speech/sleepTimer';
import { MINUTE_MS } from '../../../lib/time/localDate';
import type { ReadAloudPlayer } from '../../../store/listening/ReadAloudPlayer';
import { selectListening } from '../../../store/listeningSlice';
import { selectPreferences } from '../../../store/preferencesSlice';

const REFRESH_INTERVAL_MS = 1000;

/** The sleep timer's time left as text, or null if no timer is set. */
export function useSleepTimeLeft(player: ReadAloudPlayer | null): string | null {
  const { clock } = useServices();
  const strings = useStrings(listeningStrings);
  const timer = useAppSelector(state => selectListening(state).sleepTimer);
  const rate = useAppSelector(state => selectPreferences(state).speechRate);
  const isAppActive = useIsAppActive();
  const [refreshCount, refresh] = useReducer((count: number) => count + 1, 0);

  useEffect(
    () => (timer && isAppActive ? clock.startTimer(refresh, REFRESH_INTERVAL_MS) : undefined),
    [clock, timer, isAppActive, refreshCount],
  );

  if (!timer || !player) {
    return null;
  }
  const remainingMs = getRemainingMs(timer, {
    now: clock.getTime(),
    offset: player.position.getOffset(),
    rate,
  });
  return timer.setting === 'chapter'
    ? strings.formatChapterTimeLeft(Math.max(1, Math.round(remainingMs / MINUTE_MS)))
    : strings.formatTimeLeft(formatCountdown(remainingMs));
}
