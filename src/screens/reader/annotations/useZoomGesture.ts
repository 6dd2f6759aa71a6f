import type { LayoutChangeEvent } from 'react-native';
import {
  usePanGesture,
  usePinchGesture,
  useSimultaneousGestures,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../../../theme/tokens';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 2.5;

/** Pinch, double tap and pan for content that fills the view that receives onLayout. */
export function useZoomGesture() {
  const scale = useSharedValue(1);
  const viewSize = useSharedValue({ x: 0, y: 0 });
  const translation = useSharedValue({ x: 0, y: 0 });

  function clampTranslation(axis: 'x' | 'y', value: number): number {
    'worklet';
    const limit = ((scale.get() - 1) * viewSize.get()[axis]) / 2;
    return clamp(value, -limit, limit);
  }

  const pinch = usePinchGesture({
    onUpdate: ({ scaleChange }) => {
      'worklet';
      scale.set(clamp(scale.get() * scaleChange, 1, MAX_SCALE));
    },
  });
  const pan = usePanGesture({
    onUpdate: ({ changeX, changeY }) => {
      'worklet';
      const { x, y } = translation.get();
      translation.set({
        x: clampTranslation('x', x + changeX),
        y: clampTranslation('y', y + changeY),
      });
    },
  });
  const doubleTap = useTapGesture({
    numberOfTaps: 2,
    onActivate: () => {
      'worklet';
      const targetScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      scale.set(withTiming(targetScale, { duration: durations.transitionMs }));
    },
  });
  const zoomStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: clampTranslation('x', translation.get().x) },
      { translateY: clampTranslation('y', translation.get().y) },
      { scale: scale.get() },
    ],
  }));

  return {
    gesture: useSimultaneousGestures(pinch, pan, doubleTap),
    zoomStyle,
    onLayout: ({ nativeEvent: { layout } }: LayoutChangeEvent) =>
      viewSize.set({ x: layout.width, y: layout.height }),
  };
}
