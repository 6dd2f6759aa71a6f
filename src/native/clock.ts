import BackgroundTimer from 'react-native-background-timer';

import type { Clock } from '../services/Clock';
import { createReferenceCounter } from './referenceCounter';

export function createClock(): Clock {
  // Android's timers stop counting while the CPU sleeps; start() holds a partial wake lock.
  const acquireCpuLock = createReferenceCounter(
    () => BackgroundTimer.start(),
    () => BackgroundTimer.stop(),
  );

  return {
    getTime: () => Date.now(),
    startTimer(callback, delayMs) {
      const releaseCpuLock = acquireCpuLock();
      const timerId = BackgroundTimer.setTimeout(() => {
        try {
          callback();
        } finally {
          releaseCpuLock();
        }
      }, delayMs);
      return () => {
        BackgroundTimer.clearTimeout(timerId);
        releaseCpuLock();
      };
    },
  };
}
