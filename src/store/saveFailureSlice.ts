import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import { StorageFullError } from '../services/StorageFullError';
import type { AppThunk } from './createStore';

export type SaveFailure = 'storageFull' | 'unknown';

/** The write failure that the snackbar has yet to show. */
export const saveFailureSlice = createSlice({
  name: 'saveFailure',
  initialState: null as SaveFailure | null,
  reducers: {
    setSaveFailure: (_state, action: PayloadAction<SaveFailure | null>) => action.payload,
  },
  selectors: { selectSaveFailure: state => state },
});

export const { setSaveFailure } = saveFailureSlice.actions;
export const { selectSaveFailure } = saveFailureSlice.selectors;

/** Runs write and tells the user if it fails. Resolves with whether it succeeded. */
export function attemptSave(write: () => unknown): AppThunk<Promise<boolean>> {
  return async dispatch => {
    try {
      await write();
      return true;
    } catch (error) {
      dispatch(setSaveFailure(error instanceof StorageFullError ? 'storageFull' : 'unknown'));
      return false;
    }
  };
}

/** Like attemptSave, but after every earlier update. Resolves with its result, or null on failure. */
export function attemptUpdate<Result>(
  update: () => Promise<Result>,
): AppThunk<Promise<Result | null>> {
  return async (dispatch, _getState, { userDatabase }) => {
    const result = userDatabase.runExclusive(update);
    return (await dispatch(attemptSave(() => result))) ? result : null;
  };
}
