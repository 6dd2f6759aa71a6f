import { useCallback, useEffect, useState } from 'react';
import { useAppDispatch, useAppSelector } from '../../hooks/storeHooks';
import { useAsyncResult } from '../../hooks/useAsyncResult';
import { selectIsPro } from '../../store/planSlice';
import { recordLookup, undoLookup } from '../../store/wordLookupThunks';
import { useReader } from '../reader/ReaderContext';
import type { Lookup } from './useLookup';

/** Keeps the occurrence with that id equal to the sheet's word, or absent once the user has undone it. */
export function useLookupRecord({ paragraph, word }: Lookup, occurrenceId: string) {
  const dispatch = useAppDispatch();
  const { work, storedWork } = useReader();
  const isPro = useAppSelector(selectIsPro);
  const [isUndone, setIsUndone] = useState(false);
  const { data: outcome, reload: retry } = useAsyncResult(
    useCallback(
      () =>
        dispatch(
          isUndone
            ? undoLookup(occurrenceId)
            : recordLookup({ occurrenceId, workId: work.id, storedWork, paragraph, word }),
        ),
      [dispatch, isUndone, occurrenceId, paragraph, storedWork, word, work.id],
    ),
  );

  // The word that led to a purchase is saved without being looked up again.
  const isRefused = outcome?.status === 'limitReached' || outcome?.status === 'readOnly';
  useEffect(() => {
    if (isPro && isRefused) {
      retry();
    }
  }, [isPro, isRefused, retry]);

  return { outcome, isUndone, setIsUndone, retry };
}
