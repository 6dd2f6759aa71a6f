import { View } from 'react-native';
import { GestureDetector, useCompetingGestures } from 'react-native-gesture-handler';
import type { PageGeometry } from '../../../lib/typesetting/types';
import { AccessiblePages } from '../accessibility/AccessiblePages';
import { useNavigatorState } from '../ReaderContext';
import { usePageLongPress } from '../selection/usePageLongPress';
import { SlideView } from './SlideView';
import { usePageTap } from './usePageTap';
import { useSlideMotion } from './useSlideMotion';

/** The current slide between its two neighbours, with the gestures that act on it. */
export function Pager({ geometry }: { geometry: PageGeometry }) {
  const { slideIndex, previous, current, next } = useNavigatorState(state => state);
  const { position, swipeGesture } = useSlideMotion(geometry.width);
  // The Finished page has buttons of its own.
  const isPaper = current?.kind !== 'finished';
  const gesture = useCompetingGestures(
    usePageLongPress(current?.kind === 'text'),
    swipeGesture,
    usePageTap(geometry.width, isPaper),
  );

  return (
    <GestureDetector gesture={gesture}>
      <View testID="pager" className="flex-1" collapsable={false}>
        {[previous, current, next].map((slide, slotIndex) => {
          const index = slideIndex + slotIndex - 1;
          return (
            slide && (
              <SlideView
                key={index}
                index={index}
                slide={slide}
                geometry={geometry}
                position={position}
                isCurrent={slide === current}
              />
            )
          );
        })}
        {isPaper && <AccessiblePages height={geometry.height} />}
      </View>
    </GestureDetector>
  );
}
