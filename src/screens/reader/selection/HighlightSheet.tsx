import { useState } from 'react';
import { BottomSheet } from '../../../components/BottomSheet';
import { useAppDispatch } from '../../../hooks/storeHooks';
import type { Highlight } from '../../../lib/reading/types';
import { saveHighlight } from '../../../store/highlightThunks';
import { useSheet } from '../useSheet';
import { HighlightEditor } from './HighlightEditor';

/** Each edit is saved at once. After a failed save the sheet stays open until it succeeds or is discarded. */
export function HighlightSheet() {
  const dispatch = useAppDispatch();
  const { request, isOpen, onClose } = useSheet('highlight');
  const [unsavedHighlight, setUnsavedHighlight] = useState<Highlight | null>(null);

  async function saveEdit(highlight: Highlight): Promise<boolean> {
    const isSaved = await dispatch(saveHighlight(highlight));
    setUnsavedHighlight(isSaved ? null : highlight);
    return isSaved;
  }

  function closeWithoutSaving() {
    setUnsavedHighlight(null);
    onClose();
  }

  async function saveAndClose() {
    if (!unsavedHighlight || (await saveEdit(unsavedHighlight))) {
      closeWithoutSaving();
    }
  }

  return (
    <BottomSheet isOpen={isOpen} onClose={saveAndClose}>
      {request && (
        <HighlightEditor
          key={request.highlight.id}
          initialHighlight={request.highlight}
          isNoteFocused={request.isNoteFocused}
          isUnsaved={unsavedHighlight !== null}
          onEdit={saveEdit}
          onDone={saveAndClose}
          onDiscard={closeWithoutSaving}
        />
      )}
    </BottomSheet>
  );
}
