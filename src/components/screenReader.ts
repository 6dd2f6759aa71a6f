import { AccessibilityInfo } from 'react-native';

/** Long enough for a sheet to arrive, and for the next keystroke to replace a message. */
const SETTLE_DELAY_MS = 300;

/** Runs action shortly, if a screen reader is on. Returns the function that cancels it. */
export function scheduleScreenReaderAction(action: () => void): () => void {
  const timeout = setTimeout(async () => {
    if (await AccessibilityInfo.isScreenReaderEnabled()) {
      action();
    }
  }, SETTLE_DELAY_MS);
  return () => clearTimeout(timeout);
}

/** Speaks message after the current speech. Returns the function that cancels it. */
export function scheduleAnnouncement(message: string): () => void {
  return scheduleScreenReaderAction(() =>
    AccessibilityInfo.announceForAccessibilityWithOptions(message, { queue: true }),
  );
}
