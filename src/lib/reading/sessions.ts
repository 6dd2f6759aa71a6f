import { createId } from '../random/createId';
import { getLocalDate, getStartOfDay, MINUTE_MS } from '../time/localDate';
import type { Session, SessionSource } from './types';

/** A page left faster than this was flipped, not read. */
const MAX_CHARS_PER_MINUTE = 3000;
/** Time beyond this pace is idle time. It allows for a learner who looks up many words. */
const MIN_CHARS_PER_MINUTE = 50;
const MAX_PAUSE_MS = 5 * MINUTE_MS;

/** One page read or one sentence heard. */
export interface ReadingEvent {
  workId: string;
  source: SessionSource;
  charCount: number;
  /** Foreground time on the page, or the sentence's speaking time. */
  durationMs: number;
}

function createSession(event: ReadingEvent, endedAt: number): Session {
  const startedAt = endedAt - event.durationMs;
  return { ...event, id: createId(), localDate: getLocalDate(startedAt), startedAt, endedAt };
}

function splitAtMidnight(event: ReadingEvent, now: number): Session[] {
  const midnight = getStartOfDay(now);
  const earlierMs = midnight - (now - event.durationMs);
  if (earlierMs <= 0) {
    return [createSession(event, now)];
  }
  const earlierCharCount = Math.round((event.charCount * earlierMs) / event.durationMs);
  return [
    createSession({ ...event, charCount: earlierCharCount, durationMs: earlierMs }, midnight),
    createSession(
      { ...event, charCount: event.charCount - earlierCharCount, durationMs: now - midnight },
      now,
    ),
  ].filter(session => session.charCount > 0);
}

function isContinuation(previous: Session, next: Session): boolean {
  return (
    previous.workId === next.workId &&
    previous.source === next.source &&
    previous.localDate === next.localDate &&
    Math.abs(next.startedAt - previous.endedAt) <= MAX_PAUSE_MS
  );
}

/** Returns the sessions to write for an event that ends at now: latestSession extended, or new ones. */
export function applyReadingEvent(
  latestSession: Session | undefined,
  event: ReadingEvent,
  now: number,
): Session[] {
  const { charCount } = event;
  if (charCount <= 0 || event.durationMs < (charCount / MAX_CHARS_PER_MINUTE) * MINUTE_MS) {
    return [];
  }
  const idleLimitMs = (charCount / MIN_CHARS_PER_MINUTE) * MINUTE_MS;
  const durationMs = Math.round(Math.min(event.durationMs, idleLimitMs));
  return splitAtMidnight({ ...event, durationMs }, now).map(session =>
    latestSession && isContinuation(latestSession, session)
      ? {
          ...latestSession,
          endedAt: session.endedAt,
          durationMs: latestSession.durationMs + session.durationMs,
          charCount: latestSession.charCount + session.charCount,
        }
      : session,
  );
}
