import { useAppDispatch } from '../../hooks/storeHooks';
import { useShowUndoNotice } from '../../hooks/useShowUndoNotice';
import { useStrings } from '../../hooks/useStrings';
import { wordsStrings } from '../../i18n/words';
import type { SavedWord } from '../../lib/words/types';
import { deleteWord, restoreWord } from '../../store/wordThunks';

/** Returns a function that deletes a word and offers to undo that. It resolves with whether it succeeded. */
export function useDeleteWord(): (word: SavedWord) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showUndoNotice = useShowUndoNotice();
  const strings = useStrings(wordsStrings);
  return async word => {
    const deletedWord = await dispatch(deleteWord(word));
    if (deletedWord) {
      showUndoNotice(strings.formatDeleted(word.headword), () =>
        dispatch(restoreWord(deletedWord)),
      );
    }
    return deletedWord !== null;
  };
}
