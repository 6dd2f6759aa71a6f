import { readerStrings } from '../i18n/reader';
import type { Highlight } from '../lib/reading/types';
import { deleteHighlight, saveHighlight } from '../store/highlightThunks';
import { useAppDispatch } from './storeHooks';
import { useShowUndoNotice } from './useShowUndoNotice';
import { useStrings } from './useStrings';

/** Returns a function that deletes a highlight and offers to undo that. */
export function useDeleteHighlight(): (highlight: Highlight) => void {
  const dispatch = useAppDispatch();
  const showUndoNotice = useShowUndoNotice();
  const message = useStrings(readerStrings).highlight.deleted;
  return async highlight => {
    if (await dispatch(deleteHighlight(highlight))) {
      showUndoNotice(message, () => dispatch(saveHighlight(highlight)));
    }
  };
}
