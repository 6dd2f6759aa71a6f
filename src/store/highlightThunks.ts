import { listWorkHighlights, removeHighlight, writeHighlight } from '../db/highlightRepository';
import { isSameRange } from '../lib/document/ranges';
import type { StoredWork, TextRange } from '../lib/document/types';
import { createHighlight } from '../lib/reader/highlights';
import { HIGHLIGHT_COLORS, type Highlight, type HighlightColor } from '../lib/reading/types';
import type { AppThunk } from './createStore';
import { attemptSave, attemptUpdate } from './saveFailureSlice';

interface HighlightRequest {
  workId: string;
  storedWork: StoredWork;
  range: TextRange;
  /** Without it, an existing highlight keeps its colour and a new one takes the first. */
  color?: HighlightColor;
}

/** A highlight on exactly that range is reused, with its note. Resolves with null on failure. */
export function highlightRange(request: HighlightRequest): AppThunk<Promise<Highlight | null>> {
  const { workId, range } = request;
  return (dispatch, _getState, { clock, userDatabase }) => {
    async function writeRange() {
      const existing = (await listWorkHighlights(userDatabase, workId)).find(other =>
        isSameRange(other, range),
      );
      const color = request.color ?? existing?.color ?? HIGHLIGHT_COLORS[0];
      const highlight = existing
        ? { ...existing, color }
        : await createHighlight({ ...request, color, now: clock.getTime() });
      await writeHighlight(userDatabase, highlight);
      return highlight;
    }
    return dispatch(attemptUpdate(writeRange));
  };
}

/** Inserts or replaces, so it also undoes deleteHighlight. */
export function saveHighlight(highlight: Highlight): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { userDatabase }) =>
    dispatch(attemptSave(() => writeHighlight(userDatabase, highlight)));
}

export function deleteHighlight({ id }: Highlight): AppThunk<Promise<boolean>> {
  return (dispatch, _getState, { userDatabase }) =>
    dispatch(attemptSave(() => removeHighlight(userDatabase, id)));
}
