import { useCallback } from 'react';
import { useShowNotice } from '../components/Snackbar';
import { commonStrings } from '../i18n/common';
import { readerStrings } from '../i18n/reader';
import type { Highlight } from '../lib/reading/types';
import { deleteHighlight, saveHighlight } from '../store/highlightThunks';
import { useAppDispatch } from './storeHooks';
import { useStrings } from './useStrings';

/** Returns a function that deletes a highlight and offers to undo that. */
export function useDeleteHighlight(): (highlight: Highlight) => void {
  const dispatch = useAppDispatch();
  const showNotice = useShowNotice();
  const { undo } = useStrings(commonStrings);
  const message = useStrings(readerStrings).highlight.deleted;
  return useCallback(
    async highlight => {
      if (await dispatch(deleteHighlight(highlight))) {
        const onPress = () => dispatch(saveHighlight(highlight));
        showNotice({ message, action: { label: undo, onPress } });
      }
    },
    [dispatch, message, showNotice, undo],
  );
}
