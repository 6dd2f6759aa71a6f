import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useRef, useState } from 'react';
import { ACTION_DURATION_MS } from '../../components/Snackbar';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useShowUndoNotice } from '../../hooks/useShowUndoNotice';
import { useStrings } from '../../hooks/useStrings';
import { libraryStrings } from '../../i18n/library';
import { deleteDownload, downloadWork } from '../../store/downloadsThunks';

/** Deletes a download only after its undo has lapsed or the screen is left, so that undo works offline. */
export function useDownloadDeletion() {
  const dispatch = useAppDispatch();
  const showUndoNotice = useShowUndoNotice();
  const strings = useStrings(libraryStrings);
  const [hiddenWorkId, setHiddenWorkId] = useState<string | null>(null);
  const pendingWorkId = useRef<string | null>(null);

  const commitDeletion = useCallback(async () => {
    const workId = pendingWorkId.current;
    if (workId !== null) {
      pendingWorkId.current = null;
      await dispatch(deleteDownload(workId));
      setHiddenWorkId(pendingWorkId.current);
    }
  }, [dispatch]);

  useFocusEffect(useCallback(() => () => commitDeletion(), [commitDeletion]));

  useEffect(() => {
    if (hiddenWorkId !== null) {
      const timeout = setTimeout(commitDeletion, ACTION_DURATION_MS);
      return () => clearTimeout(timeout);
    }
  }, [commitDeletion, hiddenWorkId]);

  function undoDeletion(workId: string) {
    if (pendingWorkId.current === workId) {
      pendingWorkId.current = null;
      setHiddenWorkId(null);
    } else {
      void dispatch(downloadWork(workId));
    }
  }

  function requestDeletion(workId: string) {
    void commitDeletion();
    pendingWorkId.current = workId;
    setHiddenWorkId(workId);
    showUndoNotice(strings.downloadDeleted, () => undoDeletion(workId));
  }

  return { hiddenWorkId, requestDeletion };
}
