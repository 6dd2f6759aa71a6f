import { useCallback, type PropsWithChildren } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import type { Work } from '../../../lib/catalogue/types';
import { openWork, type SavedPassage } from '../../../store/readerThunks';
import { createReader } from '../createReader';
import { ReaderContext } from '../ReaderContext';
import { OpeningFailure } from './OpeningMessage';
import { PageSkeleton } from './PageSkeleton';

interface WorkLoaderProps {
  work: Work;
  passage?: SavedPassage;
}

/** Opens a downloaded work and provides its Reader to children. */
export function WorkLoader({ work, passage, children }: PropsWithChildren<WorkLoaderProps>) {
  const dispatch = useAppDispatch();
  const { data, error, isLoading, reload } = useAsyncResult(
    useCallback(
      async () => createReader(work, await dispatch(openWork(work.id, passage))),
      [dispatch, passage, work],
    ),
  );

  if (error) {
    return <OpeningFailure title={work.title} onRetry={reload} />;
  }
  return isLoading || !data ? (
    <PageSkeleton />
  ) : (
    <ReaderContext.Provider value={data}>{children}</ReaderContext.Provider>
  );
}
