import { createAnchor, resolveAnchors } from '../lib/document/anchor';
import { readText } from '../lib/document/readWork';
import type { Anchor, StoredWork, TextRange } from '../lib/document/types';
import { getReadFraction } from '../lib/reader/progress';
import { TITLE_OFFSET } from '../lib/reader/slides';
import type { AppThunk } from './createStore';
import { selectDownload } from './downloadsSlice';
import { openStoredWork } from './downloadsThunks';
import { savePosition, selectReadingState, updateReadingState } from './librarySlice';
import { attemptSave } from './saveFailureSlice';

export interface SavedPassage extends Anchor {
  length: number;
}

export interface OpenedWork {
  storedWork: StoredWork;
  charCount: number;
  /** The offset to show first; TITLE_OFFSET for a work that has not been started. */
  offset: number;
  passage: TextRange | null;
  /** The reading position, if a passage is shown instead. */
  returnOffset: number | null;
}

interface WorkPosition {
  workId: string;
  storedWork: StoredWork;
  offset: number;
}

const latestPositions = new WeakMap<StoredWork, WorkPosition>();

/** resolveAnchors reads the whole work, so it runs only if the text has shifted. */
async function resolveAnchor(storedWork: StoredWork, anchor: Anchor): Promise<number> {
  const { offset, snippet } = anchor;
  const text = await readText(storedWork, { start: offset, end: offset + snippet.length });
  const isIntact = text === snippet && offset <= storedWork.index.textEnd;
  return isIntact ? offset : (await resolveAnchors(storedWork, [anchor]))[0];
}

/** Opens a downloaded work at its reading position, or at passage, which writes nothing. */
export function openWork(workId: string, passage?: SavedPassage): AppThunk<Promise<OpenedWork>> {
  return async (dispatch, getState, { clock }) => {
    const storedWork = await dispatch(openStoredWork(workId));
    const download = selectDownload(getState(), workId);
    const charCount = download.status === 'ready' ? download.charCount : storedWork.index.bodyEnd;
    const { position = 0, snippet = '' } = selectReadingState(getState(), workId) ?? {};
    const isStarted = position > 0 || snippet !== '';
    const savedOffset = isStarted
      ? await resolveAnchor(storedWork, { offset: position, snippet })
      : null;

    if (passage) {
      const start = await resolveAnchor(storedWork, passage);
      const range = { start, end: start + passage.length };
      return { storedWork, charCount, offset: start, passage: range, returnOffset: savedOffset };
    }
    void dispatch(updateReadingState(workId, { lastOpenedAt: clock.getTime() }));
    const offset = savedOffset ?? TITLE_OFFSET;
    return { storedWork, charCount, offset, passage: null, returnOffset: null };
  };
}

/** Saves offset as the reading position. During rapid turns only the latest offset is written. */
export function recordPosition(position: WorkPosition): AppThunk<Promise<boolean>> {
  const { workId, storedWork, offset } = position;
  const percent = getReadFraction(storedWork.index, offset) * 100;
  return (dispatch, _getState, { userDatabase }) => {
    async function writeIfLatest() {
      if (latestPositions.get(storedWork) === position) {
        await dispatch(savePosition(workId, await createAnchor(storedWork, offset), percent));
      }
    }
    latestPositions.set(storedWork, position);
    return dispatch(attemptSave(() => userDatabase.runExclusive(writeIfLatest)));
  };
}
