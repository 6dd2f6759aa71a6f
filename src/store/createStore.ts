import {
  combineSlices,
  configureStore,
  type ThunkAction,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { aiSlice, readStoredAiState } from './aiSlice';
import type { AppServices } from './appServices';
import { deviceSlice } from './deviceSlice';
import { discoverSlice, readStoredDiscoverState } from './discoverSlice';
import { downloadsSlice } from './downloadsSlice';
import { librarySlice } from './librarySlice';
import { listeningSlice } from './listeningSlice';
import { planSlice, readStoredEntitlement } from './planSlice';
import { preferencesSlice, readStoredPreferences } from './preferencesSlice';
import { saveFailureSlice } from './saveFailureSlice';

const rootReducer = combineSlices(
  aiSlice,
  deviceSlice,
  discoverSlice,
  downloadsSlice,
  librarySlice,
  listeningSlice,
  planSlice,
  preferencesSlice,
  saveFailureSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type AppThunk<Result = void> = ThunkAction<Result, RootState, AppServices, UnknownAction>;

export function createStore(services: AppServices) {
  return configureStore({
    reducer: rootReducer,
    // Read synchronously, so that the first frame has the right language, theme and plan.
    preloadedState: {
      preferences: readStoredPreferences(services.keyValueStore),
      discover: readStoredDiscoverState(services.keyValueStore),
      ai: readStoredAiState(services.keyValueStore),
      plan: readStoredEntitlement(services.keyValueStore),
    },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: services },
        // Both development checks traverse the whole state on every action.
        immutableCheck: false,
        serializableCheck: false,
      }),
  });
}

export type AppStore = ReturnType<typeof createStore>;
export type AppDispatch = AppStore['dispatch'];
