import { useRef } from 'react';
import { View } from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import type { TextRange } from '../../../lib/document/types';
import { getHandlePoint, type SelectionEdge } from '../../../lib/reader/selection';
import type { Page } from '../../../lib/typesetting/types';
import { sizes } from '../../../theme/tokens';
import { useSelectionDrag } from './useSelectionDrag';

/** The touch target lies mostly outside the selection, so that two close handles stay apart. */
const TARGET_OVERLAP = 10;

interface SelectionHandleProps {
  page: Page;
  selection: TextRange;
  edge: SelectionEdge;
}

/** It stays mounted while its end is off the page, because unmounting would cancel its drag. */
export function SelectionHandle({ page, selection, edge }: SelectionHandleProps) {
  const { startDrag, moveDrag, stopDrag } = useSelectionDrag();
  const grabOffset = useRef({ x: 0, y: 0 });
  const point = getHandlePoint(page, selection, edge);
  const { x, y } = point ?? { x: -sizes.touchTarget, y: 0 };
  const { fontSize } = page.geometry;
  const isStart = edge === 'start';

  const pan = usePanGesture({
    runOnJS: true,
    minDistance: 0,
    onBegin: ({ absoluteX, absoluteY }) => {
      const characterY = y + (isStart ? fontSize : -fontSize) / 2;
      grabOffset.current = { x: x - absoluteX, y: characterY - absoluteY };
    },
    onActivate: () => {
      const fixedOffset = isStart ? selection.end : selection.start;
      startDrag({ start: fixedOffset, end: fixedOffset });
    },
    onUpdate: ({ absoluteX, absoluteY }) =>
      moveDrag({ x: absoluteX + grabOffset.current.x, y: absoluteY + grabOffset.current.y }),
    onDeactivate: stopDrag,
  });

  return (
    <GestureDetector gesture={pan}>
      <View
        testID={`selection-${edge}`}
        aria-hidden
        collapsable={false}
        className={`absolute h-touchTarget w-touchTarget items-center ${isStart ? 'flex-col-reverse' : 'flex-col'}`}
        style={{
          left: x - sizes.touchTarget / 2,
          top: isStart ? y + TARGET_OVERLAP - sizes.touchTarget : y - TARGET_OVERLAP,
          paddingVertical: TARGET_OVERLAP - 1,
        }}
      >
        <View className="h-0.5 bg-accent" style={{ width: fontSize * 1.3 }} />
        <View className="h-3 w-3 rounded-full bg-accent" />
      </View>
    </GestureDetector>
  );
}
