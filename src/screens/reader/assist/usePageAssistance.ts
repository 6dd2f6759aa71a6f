import { useCallback, useMemo } from 'react';
import { useAppDispatch, useAppSelector } from '../../../hooks/storeHooks';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useLanguage } from '../../../hooks/useStrings';
import { useToday } from '../../../hooks/useToday';
import type { Page } from '../../../lib/typesetting/types';
import {
  getAssistedPage,
  loadPageAssistance,
  type AssistQuery,
  type PageAssistance,
} from '../../../store/aiAssistThunks';
import { selectIsPageFree } from '../../../store/aiSlice';
import { selectIsAiSupported } from '../../../store/deviceSlice';
import { useReader } from '../ReaderContext';

/** query is null without a page. isAssisted is true if the plan allows the page and assist is on. */
export function useAssistQuery(page: Page | null): {
  query: AssistQuery | null;
  isAssisted: boolean;
} {
  const workId = useReader().work.id;
  const today = useToday();
  const language = useLanguage();
  const glossLanguage = useAppSelector(state => (state.preferences.rubyGloss ? language : null));
  const isAssisted = useAppSelector(
    state =>
      page !== null &&
      state.ai.isAssistOn &&
      selectIsAiSupported(state) &&
      selectIsPageFree(state, getAssistedPage(workId, page), today),
  );
  const query = useMemo(
    () => page && { workId, page, glossLanguage },
    [glossLanguage, page, workId],
  );
  return { query, isAssisted };
}

/** Null while the page is not assisted, while loading and after an error. */
export function usePageAssistance(page: Page): PageAssistance | null {
  const dispatch = useAppDispatch();
  const { query, isAssisted } = useAssistQuery(page);
  const { data, isLoading } = useAsyncResult(
    useCallback(
      async () => (query && isAssisted ? dispatch(loadPageAssistance(query)) : null),
      [dispatch, isAssisted, query],
    ),
  );
  return data && !isLoading ? data : null;
}
