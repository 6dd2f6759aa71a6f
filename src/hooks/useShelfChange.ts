import type { AppThunk } from '../store/createStore';
import { removeFromLibrary, selectReadingState, updateReadingState } from '../store/librarySlice';
import { useAppStore } from './storeHooks';
import { useShowUndoNotice } from './useShowUndoNotice';

/** Returns a function that applies change to the work's reading state, then shows message with undo. */
export function useShelfChange(workId: string) {
  const store = useAppStore();
  const showUndoNotice = useShowUndoNotice();
  return async (change: AppThunk<Promise<boolean>>, message: string) => {
    const previousState = selectReadingState(store.getState(), workId);
    const revert = previousState
      ? updateReadingState(workId, previousState)
      : removeFromLibrary(workId);
    if (await store.dispatch(change)) {
      showUndoNotice(message, () => store.dispatch(revert));
    }
  };
}
