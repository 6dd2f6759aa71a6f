import { useRef } from 'react';
import { usePanGesture } from 'react-native-gesture-handler';
import { findPageParagraph } from '../../../lib/reader/pageText';
import { getSlidePage } from '../../../lib/reader/slides';
import { findCharacterAt } from '../../../lib/typesetting/hitTesting';
import type { Point } from '../../../lib/typesetting/types';
import type { LookupRequest } from '../createReader';
import { useReader } from '../ReaderContext';
import { useSelectionDrag } from './useSelectionDrag';

const LONG_PRESS_MS = 350;
/** A resting finger moves less than this. */
const DRAG_THRESHOLD = 10;

/** A long-press looks its word up if released in place, and selects a range if dragged. */
export function usePageLongPress(isEnabled: boolean) {
  const reader = useReader();
  const { startDrag, moveDrag, stopDrag } = useSelectionDrag();
  // Null once the finger has moved.
  const stationaryPress = useRef<{ point: Point; request: LookupRequest }>(null);

  function startPress({ x, y }: Point) {
    const page = getSlidePage(reader.navigator.getState().current);
    const character = page && findCharacterAt(page, { x, y });
    if (page && character) {
      const offset = character.start;
      const request = { paragraph: findPageParagraph(page, offset), offset };
      stationaryPress.current = { point: { x, y }, request };
      startDrag(character);
      reader.view.setState({ selection: character });
    }
  }

  function movePress({ x, y }: Point) {
    const origin = stationaryPress.current?.point;
    if (!origin || Math.hypot(x - origin.x, y - origin.y) > DRAG_THRESHOLD) {
      stationaryPress.current = null;
      moveDrag({ x, y });
    }
  }

  function endPress({ canceled }: { canceled: boolean }) {
    if (stationaryPress.current) {
      reader.clearSelection();
      if (!canceled) {
        reader.requestLookup(stationaryPress.current.request);
      }
    }
    stationaryPress.current = null;
    stopDrag();
  }

  return usePanGesture({
    runOnJS: true,
    enabled: isEnabled,
    activateAfterLongPress: LONG_PRESS_MS,
    onActivate: startPress,
    onUpdate: movePress,
    onDeactivate: endPress,
  });
}
