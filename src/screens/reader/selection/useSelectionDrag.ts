import { useEffect, useRef } from 'react';
import { isSameRange } from '../../../lib/document/ranges';
import type { TextRange } from '../../../lib/document/types';
import { SelectionDrag } from '../../../lib/reader/SelectionDrag';
import type { Point } from '../../../lib/typesetting/types';
import { useReader } from '../ReaderContext';

/** Writes a gesture's drag to the view state. */
export function useSelectionDrag() {
  const { navigator, view, setMark } = useReader();
  const drag = useRef<SelectionDrag>(null);
  useEffect(() => () => drag.current?.stop(), []);

  function updateSelection(selection: TextRange) {
    if (!isSameRange(selection, view.getState().selection)) {
      view.setState({ selection });
    }
  }

  return {
    startDrag(fixedRange: TextRange) {
      drag.current = new SelectionDrag(navigator, fixedRange, updateSelection);
      setMark('passage', null);
      view.setState({ isSelectionDragged: true, isToolbarVisible: false });
    },
    moveDrag: (point: Point) => drag.current?.moveTo(point),
    stopDrag() {
      drag.current?.stop();
      drag.current = null;
      view.setState({ isSelectionDragged: false });
    },
  };
}
