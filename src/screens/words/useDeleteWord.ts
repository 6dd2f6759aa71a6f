import { useCallback } from 'react';
import { useShowNotice } from '../../components/Snackbar';
import { useAppDispatch } from '../../hooks/storeHooks';
import { useStrings } from '../../hooks/useStrings';
import { commonStrings } from '../../i18n/common';
import { wordsStrings } from '../../i18n/words';
import type { SavedWord } from '../../lib/words/types';
import { deleteWord, restoreWord } from '../../store/wordThunks';

/** Returns a function that deletes a word and offers to undo that. It resolves with whether it succeeded. */
export function useDeleteWord(): (word: SavedWord) => Promise<boolean> {
  const dispatch = useAppDispatch();
  const showNotice = useShowNotice();
  const strings = useStrings(wordsStrings);
  const { undo } = useStrings(commonStrings);
  return useCallback(
    async word => {
      const deletedWord = await dispatch(deleteWord(word));
      if (deletedWord) {
        showNotice({
          message: strings.deleted(word.headword),
          action: { label: undo, onPress: () => dispatch(restoreWord(deletedWord)) },
        });
      }
      return deletedWord !== null;
    },
    [dispatch, showNotice, strings, undo],
  );
}
