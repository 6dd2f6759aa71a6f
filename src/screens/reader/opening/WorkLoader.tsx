import { useCallback, type PropsWithChildren } from 'react';
import { useAppDispatch } from '../../../hooks/storeHooks';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import type { Work } from '../../../lib/catalogue/types';
import { openWork, type SavedPassage } from '../../../store/readerThunks';
import { createReader } from '../createReader';
import { ReaderContext } from '../ReaderContext';
import { OpeningMessage } from './OpeningMessage';
import { PageSkeleton } from './PageSkeleton';

interface WorkLoaderProps {
  work: Work;
  passage?: SavedPassage;
}

/** Opens a downloaded work and provides its Reader to children. */
export function WorkLoader({ work, passage, children }: PropsWithChildren<WorkLoaderProps>) {
  const dispatch = useAppDispatch();
  const strings = useStrings(commonStrings);
  const { data, error, isLoading, reload } = useAsyncResult(
    useCallback(
      async () => createReader(work, await dispatch(openWork(work.id, passage))),
      [dispatch, passage, work],
    ),
  );

  if (error) {
    const action = { label: strings.retry, onPress: reload };
    return (
      <OpeningMessage
        title={work.title}
        icon="alert"
        message={strings.loadFailed}
        action={action}
      />
    );
  }
  return isLoading || !data ? (
    <PageSkeleton />
  ) : (
    <ReaderContext.Provider value={data}>{children}</ReaderContext.Provider>
  );
}
