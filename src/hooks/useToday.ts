import { useEffect, useState } from 'react';
import { getLocalDate, type LocalDate } from '../lib/time/localDate';
import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/** Polling also catches a change of the device's clock or time zone, which no event reports. */
const POLL_INTERVAL_MS = 5000;

export function useToday(): LocalDate {
  const { clock } = useServices();
  const isAppActive = useIsAppActive();
  const [today, setToday] = useState(() => getLocalDate(clock.getTime()));

  useEffect(() => {
    if (!isAppActive) {
      return;
    }
    const updateToday = () => setToday(getLocalDate(clock.getTime()));
    updateToday();
    const interval = setInterval(updateToday, POLL_INTERVAL_MS);
    return () => clearInterval(interval);
  }, [clock, isAppActive]);

  return today;
}
