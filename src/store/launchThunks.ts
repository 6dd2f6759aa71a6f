import type { AppThunk } from './createStore';
import { setIsAiSupported, setIsOnline } from './deviceSlice';
import { loadDownloads } from './downloadsThunks';
import { loadReadingStates } from './librarySlice';
import { refreshEntitlement } from './planSlice';

const MIN_AI_MEMORY_BYTES = 2.5 * 1024 ** 3;

/** Everything that the first screen waits for. Rejects if the user database cannot be opened. */
export function loadUserData(): AppThunk<Promise<void>> {
  return async dispatch => {
    await Promise.all([dispatch(loadReadingStates()), dispatch(loadDownloads())]);
  };
}

/** Follows the network and the store. Returns the function that stops following them. */
export function subscribeToServices(): AppThunk<() => void> {
  return (dispatch, _getState, { billing, networkMonitor }) => {
    const unsubscribeFromBilling = billing.subscribe(() => dispatch(refreshEntitlement()));
    const unsubscribeFromNetwork = networkMonitor.subscribe(isOnline => {
      dispatch(setIsOnline(isOnline));
      void dispatch(refreshEntitlement());
    });
    return () => {
      unsubscribeFromBilling();
      unsubscribeFromNetwork();
    };
  };
}

export function checkAiSupport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { deviceCapabilities }) => {
    dispatch(
      setIsAiSupported((await deviceCapabilities.getTotalMemoryBytes()) >= MIN_AI_MEMORY_BYTES),
    );
  };
}
