import { useNavigation } from '@react-navigation/native';
import { useAppDispatch, useAppStore } from '../../../hooks/storeHooks';
import { readParagraphAt } from '../../../lib/document/readWork';
import { getParagraphEnd } from '../../../lib/document/documentText';
import type { TextRange } from '../../../lib/document/types';
import { readQuotation } from '../../../lib/reader/highlights';
import type { HighlightColor } from '../../../lib/reading/types';
import { highlightRange } from '../../../store/highlightThunks';
import { selectIsPro } from '../../../store/planSlice';
import { useReader } from '../ReaderContext';

/** What the user can do with a range of the text. */
export function useRangeActions() {
  const reader = useReader();
  const dispatch = useAppDispatch();
  const store = useAppStore();
  const navigation = useNavigation();
  const { storedWork } = reader;
  const workId = reader.work.id;

  return {
    /** The selection stays if the write fails, so that it can be tried again. */
    async addHighlight(range: TextRange, color: HighlightColor) {
      if (await dispatch(highlightRange({ workId, storedWork, range, color }))) {
        reader.clearSelection();
      }
    },
    async editHighlight(range: TextRange, isNoteFocused = false) {
      const highlight = await dispatch(highlightRange({ workId, storedWork, range }));
      if (highlight) {
        reader.openSheet({ name: 'highlight', highlight, isNoteFocused });
      }
    },
    async lookUpRange({ start, end }: TextRange) {
      const paragraph = await readParagraphAt(storedWork, start);
      const range = { start, end: Math.min(end, getParagraphEnd(paragraph)) };
      reader.requestLookup({ paragraph, offset: start, range });
    },
    async openQuoteCard(range: TextRange) {
      if (selectIsPro(store.getState())) {
        navigation.navigate('QuoteCard', { workId, text: await readQuotation(storedWork, range) });
      } else {
        navigation.navigate('Pro', { feature: 'export' });
      }
    },
  };
}
