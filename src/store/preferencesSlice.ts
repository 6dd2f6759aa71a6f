import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import {
  DEFAULT_PREFERENCES,
  PREFERENCE_VALIDATORS,
  type Preferences,
} from '../lib/preferences/preferences';
import { parseStoredRecord } from '../lib/preferences/storedRecord';
import type { KeyValueStore } from '../services/KeyValueStore';
import type { AppThunk } from './createStore';
import { attemptSave } from './saveFailureSlice';

const STORAGE_KEY = 'preferences';

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState: DEFAULT_PREFERENCES,
  reducers: {
    mergePreferences(state, action: PayloadAction<Partial<Preferences>>) {
      Object.assign(state, action.payload);
    },
  },
  selectors: { selectPreferences: state => state },
});

export const { selectPreferences } = preferencesSlice.selectors;

export function readStoredPreferences(keyValueStore: KeyValueStore): Preferences {
  const json = keyValueStore.getString(STORAGE_KEY);
  return parseStoredRecord(json, DEFAULT_PREFERENCES, PREFERENCE_VALIDATORS);
}

export function updatePreferences(changes: Partial<Preferences>): AppThunk {
  return (dispatch, getState, { keyValueStore }) => {
    dispatch(preferencesSlice.actions.mergePreferences(changes));
    const json = JSON.stringify(selectPreferences(getState()));
    void dispatch(attemptSave(() => keyValueStore.setString(STORAGE_KEY, json)));
  };
}
