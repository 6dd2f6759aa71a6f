import type { Clock } from '../../src/services/Clock';

export interface FakeClock extends Clock {
  /** Changes the time without firing timers, as a user who sets the device's date does. */
  setTime(time: number): void;
  /** Moves the time forward and fires due timers in order, letting promises settle between them. */
  advanceTime(durationMs: number): Promise<void>;
}

interface Timer {
  dueTime: number;
  callback(): void;
}

const TICK_INTERVAL_MS = 20;
/** The depth of promise chain that can settle between two timers. */
const MICROTASK_FLUSH_COUNT = 200;

async function flushMicrotasks(): Promise<void> {
  for (let index = 0; index < MICROTASK_FLUSH_COUNT; index++) {
    await Promise.resolve();
  }
}

/** With isTicking the time also passes by itself; without it, only advanceTime moves it. */
export function createFakeClock(startTime: number, { isTicking = false } = {}): FakeClock {
  const timers = new Set<Timer>();
  const getElapsedMs = () => (isTicking ? Date.now() : 0);
  let offsetMs = startTime - getElapsedMs();
  const getTime = () => getElapsedMs() + offsetMs;

  function takeDueTimer(time: number): Timer | undefined {
    const [timer] = [...timers].sort((left, right) => left.dueTime - right.dueTime);
    return timer && timer.dueTime <= time && timers.delete(timer) ? timer : undefined;
  }

  async function advanceTime(durationMs: number): Promise<void> {
    const endTime = getTime() + durationMs;
    await flushMicrotasks();
    for (let timer = takeDueTimer(endTime); timer; timer = takeDueTimer(endTime)) {
      offsetMs += Math.max(0, timer.dueTime - getTime());
      timer.callback();
      await flushMicrotasks();
    }
    offsetMs += Math.max(0, endTime - getTime());
  }

  if (isTicking) {
    setInterval(() => takeDueTimer(getTime())?.callback(), TICK_INTERVAL_MS);
  }

  return {
    getTime,
    advanceTime,
    setTime(time) {
      const shiftMs = time - getTime();
      offsetMs += shiftMs;
      timers.forEach(timer => (timer.dueTime += shiftMs));
    },
    startTimer(callback, delayMs) {
      const timer = { dueTime: getTime() + delayMs, callback };
      timers.add(timer);
      return () => timers.delete(timer);
    },
  };
}
