import { createSelector, createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  deleteReadingState,
  listReadingStates,
  saveReadingState,
} from '../db/readingStateRepository';
import type { Anchor } from '../lib/document/types';
import { DEFAULT_DAILY_GOAL_CHARS } from '../lib/reading/dailyGoal';
import type { ReadingState, Shelf } from '../lib/reading/types';
import type { AppThunk, RootState } from './createStore';
import { attemptSave } from './saveFailureSlice';

type ReadingStatesById = Record<string, ReadingState>;

export const librarySlice = createSlice({
  name: 'library',
  initialState: {} as ReadingStatesById,
  reducers: {
    setReadingStates: (_state, action: PayloadAction<ReadingState[]>) =>
      Object.fromEntries(action.payload.map(state => [state.workId, state])),
    setReadingState(state, action: PayloadAction<ReadingState>) {
      state[action.payload.workId] = action.payload;
    },
    unsetReadingState(state, action: PayloadAction<string>) {
      delete state[action.payload];
    },
  },
});

const { setReadingStates, setReadingState, unsetReadingState } = librarySlice.actions;

export function selectReadingState(state: RootState, workId: string): ReadingState | undefined {
  return state.library[workId];
}

/** Most recently opened first. */
export const selectReadingStates = createSelector(
  (state: RootState) => state.library,
  statesById =>
    Object.values(statesById).sort((left, right) => right.lastOpenedAt - left.lastOpenedAt),
);

export function loadReadingStates(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { userDatabase }) => {
    dispatch(setReadingStates(await listReadingStates(userDatabase)));
  };
}

/** Takes over the position that a completed download has moved to the new text. */
export function reloadPosition(workId: string): AppThunk<Promise<void>> {
  return async (dispatch, getState, { userDatabase }) => {
    const stored = (await listReadingStates(userDatabase)).find(state => state.workId === workId);
    const current = selectReadingState(getState(), workId);
    if (stored && current?.snippet === stored.snippet) {
      dispatch(setReadingState({ ...current, position: stored.position }));
    }
  };
}

/** Merges changes into the work's reading state, which is created on the Reading shelf if absent. */
export function updateReadingState(
  workId: string,
  changes: Partial<Omit<ReadingState, 'workId'>>,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { clock, userDatabase }) => {
    const readingState: ReadingState = {
      ...(selectReadingState(getState(), workId) ?? {
        workId,
        position: 0,
        snippet: '',
        percent: 0,
        shelf: 'reading',
        lastOpenedAt: clock.getTime(),
        dailyGoalChars: DEFAULT_DAILY_GOAL_CHARS,
      }),
      ...changes,
    };
    dispatch(setReadingState(readingState));
    return dispatch(attemptSave(() => saveReadingState(userDatabase, readingState)));
  };
}

/** Reading on resumes a work that was set aside; a finished work stays finished. */
export function savePosition(
  workId: string,
  { offset, snippet }: Anchor,
  percent: number,
): AppThunk<Promise<boolean>> {
  return (dispatch, getState, { clock }) => {
    const shelf = selectReadingState(getState(), workId)?.shelf ?? 'reading';
    return dispatch(
      updateReadingState(workId, {
        position: offset,
        snippet,
        percent: shelf === 'finished' ? 100 : percent,
        shelf: shelf === 'setAside' ? 'reading' : shelf,
        lastOpenedAt: clock.getTime(),
      }),
    );
  };
}

/** Reverts the store if change is not saved, so that a later write cannot complete it unasked. */
function revertOnFailure(
  workId: string,
  change: AppThunk<Promise<boolean>>,
): AppThunk<Promise<boolean>> {
  return async (dispatch, getState) => {
    const previousState = selectReadingState(getState(), workId);
    const isSaved = await dispatch(change);
    if (!isSaved) {
      dispatch(previousState ? setReadingState(previousState) : unsetReadingState(workId));
    }
    return isSaved;
  };
}

/** Taking a work off the Finished shelf starts it again from its first page. */
export function moveToShelf(workId: string, shelf: Shelf): AppThunk<Promise<boolean>> {
  return revertOnFailure(workId, (dispatch, getState) => {
    if (shelf === 'finished') {
      return dispatch(updateReadingState(workId, { shelf, percent: 100 }));
    }
    const isRestarting = selectReadingState(getState(), workId)?.shelf === 'finished';
    const restart = isRestarting ? { position: 0, snippet: '', percent: 0 } : {};
    return dispatch(updateReadingState(workId, { shelf, ...restart }));
  });
}

export function removeFromLibrary(workId: string): AppThunk<Promise<boolean>> {
  return revertOnFailure(workId, (dispatch, _getState, { userDatabase }) => {
    dispatch(unsetReadingState(workId));
    return dispatch(attemptSave(() => deleteReadingState(userDatabase, workId)));
  });
}
