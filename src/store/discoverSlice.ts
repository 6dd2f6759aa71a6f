import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { isString, parseStoredRecord } from '../lib/preferences/storedRecord';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { AppThunk } from './createStore';
import { attemptSave } from './saveFailureSlice';

const STORAGE_KEY = 'discover';
const MAX_VIEWED_WORK_COUNT = 20;

const initialState = { viewedWorkIds: [] as string[] };

export const discoverSlice = createSlice({
  name: 'discover',
  initialState,
  reducers: {
    setViewedWorkIds(state, action: PayloadAction<string[]>) {
      state.viewedWorkIds = action.payload;
    },
  },
  selectors: { selectViewedWorkIds: state => state.viewedWorkIds },
});

/** Most recent first. */
export const { selectViewedWorkIds } = discoverSlice.selectors;

export function readStoredDiscoverState(keyValueStore: KeyValueStore): typeof initialState {
  return parseStoredRecord(keyValueStore.getString(STORAGE_KEY), initialState, {
    viewedWorkIds: value => Array.isArray(value) && value.every(isString),
  });
}

export function saveViewedWorkIds(viewedWorkIds: string[]): AppThunk {
  return (dispatch, _getState, { keyValueStore }) => {
    dispatch(discoverSlice.actions.setViewedWorkIds(viewedWorkIds));
    const json = JSON.stringify({ viewedWorkIds });
    void dispatch(attemptSave(() => keyValueStore.setString(STORAGE_KEY, json)));
  };
}

export function recordWorkView(workId: string): AppThunk {
  return (dispatch, getState) => {
    const otherIds = selectViewedWorkIds(getState()).filter(id => id !== workId);
    dispatch(saveViewedWorkIds([workId, ...otherIds].slice(0, MAX_VIEWED_WORK_COUNT)));
  };
}
