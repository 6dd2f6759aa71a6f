import { useBackButton } from '../../../hooks/useBackButton';
import { useCurrentPage, useReader, useViewState } from '../ReaderContext';
import { SelectionHandle } from './SelectionHandle';
import { SelectionMenu } from './SelectionMenu';

/** The selection's handles and menu. PageTints draws the selection itself. */
export function SelectionLayer() {
  const { clearSelection } = useReader();
  const page = useCurrentPage();
  const selection = useViewState(state => state.selection);
  const isDragged = useViewState(state => state.isSelectionDragged);
  useBackButton(selection !== null, clearSelection);
  if (!page || !selection) {
    return null;
  }
  return (
    <>
      <SelectionHandle page={page} selection={selection} edge="start" />
      <SelectionHandle page={page} selection={selection} edge="end" />
      {!isDragged && <SelectionMenu page={page} selection={selection} />}
    </>
  );
}
