export interface WakeLock {
  /** Keeps the screen on. Returns the release function. */
  acquireLock(): () => void;
}
