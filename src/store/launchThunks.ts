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

/** Loads the model, so it runs after the first screen. Any failure leaves the AI features hidden. */
export function checkAiSupport(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { aiEngine, deviceCapabilities }) => {
    const memoryBytes = await deviceCapabilities.getTotalMemoryBytes().catch(() => 0);
    dispatch(setIsAiSupported(memoryBytes >= MIN_AI_MEMORY_BYTES && (await aiEngine.checkModel())));
  };
}
