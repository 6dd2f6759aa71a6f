import { findLatestSession, saveSessions } from '../db/sessionRepository';
import { applyReadingEvent, type ReadingEvent } from '../lib/reading/sessions';
import type { AppThunk } from './createStore';
import { attemptSave } from './saveFailureSlice';

/** Writes each event at once, so that a kill loses at most the page on screen. */
export function recordReading(event: ReadingEvent): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { clock, userDatabase }) => {
    const now = clock.getTime();
    const writeSessions = async () => {
      const sessions = applyReadingEvent(await findLatestSession(userDatabase), event, now);
      if (sessions.length > 0) {
        await saveSessions(userDatabase, sessions);
      }
    };
    return dispatch(attemptSave(() => userDatabase.runExclusive(writeSessions)));
  };
}
