import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { durations } from '../theme/tokens';

const PRESSED_SCALE = 0.97;

type ShrinkingPressableProps = Omit<PressableProps, 'children'> & { children: ReactNode };

/** The press feedback of buttons. Rows use RowPressable. */
export function ShrinkingPressable({ children, ...pressableProps }: ShrinkingPressableProps) {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
  const animateScale = (value: number) =>
    scale.set(withTiming(value, { duration: durations.pressMs }));

  return (
    <Pressable
      role="button"
      onPressIn={() => animateScale(PRESSED_SCALE)}
      onPressOut={() => animateScale(1)}
      {...pressableProps}
    >
      <Animated.View style={animatedStyle}>{children}</Animated.View>
    </Pressable>
  );
}
