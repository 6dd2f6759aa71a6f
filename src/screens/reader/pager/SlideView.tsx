import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import type { Slide } from '../../../lib/reader/slides';
import type { PageGeometry } from '../../../lib/typesetting/types';
import { FinishedPage } from './FinishedPage';
import { TextPage } from './TextPage';
import { TitlePage } from './TitlePage';

interface SlideViewProps {
  slide: Slide;
  index: number;
  position: SharedValue<number>;
  geometry: PageGeometry;
  isCurrent: boolean;
}

function SlideFrame({ slide, index, position, geometry, isCurrent }: SlideViewProps) {
  const { width } = geometry;
  // A later slide lies to the left.
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: (position.get() - index) * width }],
  }));
  return (
    <Animated.View style={[StyleSheet.absoluteFill, slideStyle]}>
      {/* AccessiblePages describes the other slides. */}
      <View
        testID={isCurrent ? 'current-slide' : 'neighbor-slide'}
        aria-hidden={!isCurrent || slide.kind !== 'finished'}
        className="flex-1 overflow-hidden bg-background"
      >
        {slide.kind === 'title' && <TitlePage geometry={geometry} />}
        {slide.kind === 'text' && <TextPage page={slide.page} />}
        {slide.kind === 'finished' && <FinishedPage />}
      </View>
    </Animated.View>
  );
}

export const SlideView = memo(SlideFrame);
