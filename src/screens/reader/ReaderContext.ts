import { createContext, useContext, useSyncExternalStore } from 'react';
import type { NavigationState } from '../../lib/reader/PageNavigator';
import { getSlidePage } from '../../lib/reader/slides';
import type { Page } from '../../lib/typesetting/types';
import type { LookupRequest, Reader, ViewState, WordListRequest } from './createReader';

export const ReaderContext = createContext<Reader | null>(null);

export function useReader(): Reader {
  const reader = useContext(ReaderContext);
  if (!reader) {
    throw new Error('useReader requires a ReaderContext provider');
  }
  return reader;
}

/** selectValue must return a primitive or an object that the state holds. */
export function useNavigatorState<Value>(selectValue: (state: NavigationState) => Value): Value {
  const { navigator } = useReader();
  return useSyncExternalStore(navigator.subscribe, () => selectValue(navigator.getState()));
}

/** selectValue must return a primitive or an object that the state holds. */
export function useViewState<Value>(selectValue: (state: ViewState) => Value): Value {
  const { view } = useReader();
  return useSyncExternalStore(view.subscribe, () => selectValue(view.getState()));
}

/** Null on the title page, on the Finished page and while loading. */
export function useCurrentPage(): Page | null {
  return useNavigatorState(state => getSlidePage(state.current));
}

export function useLookupRequest(): LookupRequest | null {
  return useViewState(state => state.lookupRequest);
}

export function useWordListRequest(): WordListRequest | null {
  return useViewState(state => state.wordListRequest);
}
