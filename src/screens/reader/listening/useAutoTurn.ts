import { useEffect, useRef, useState } from 'react';
import { useServices } from '../../../hooks/useServices';
import { countPageCharacters } from '../../../lib/reader/pageText';
import { getSlidePage } from '../../../lib/reader/slides';
import { getAutoTurnIntervalMs } from '../../../lib/speech/autoTurn';
import { useNavigatorState, useReader } from '../ReaderContext';

const SECOND_MS = 1000;

/** Turns each page after its interval, counting only while isRunning. Returns the time left. */
export function useAutoTurn(isRunning: boolean, charsPerMinute: number): number {
  const { clock } = useServices();
  const reader = useReader();
  const slide = useNavigatorState(state => state.current);
  const page = getSlidePage(slide);
  const intervalMs = getAutoTurnIntervalMs(page ? countPageCharacters(page) : 0, charsPerMinute);
  const elapsedMs = useRef(0);
  const [remainingMs, setRemainingMs] = useState(intervalMs);

  useEffect(() => {
    elapsedMs.current = 0;
  }, [slide]);

  useEffect(() => {
    if (!isRunning || !slide) {
      setRemainingMs(Math.max(0, intervalMs - elapsedMs.current));
      return;
    }
    const startTime = clock.getTime() - elapsedMs.current;
    let cancelTimer: (() => void) | undefined;
    function updateCountdown() {
      const timeLeftMs = Math.max(0, startTime + intervalMs - clock.getTime());
      setRemainingMs(timeLeftMs);
      if (timeLeftMs === 0) {
        reader.turnPage('next');
      } else {
        cancelTimer = clock.startTimer(updateCountdown, timeLeftMs % SECOND_MS || SECOND_MS);
      }
    }
    updateCountdown();
    return () => {
      cancelTimer?.();
      elapsedMs.current = clock.getTime() - startTime;
    };
  }, [clock, intervalMs, isRunning, reader, slide]);

  return remainingMs;
}
