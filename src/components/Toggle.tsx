import { View } from 'react-native';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import { durations, shadows } from '../theme/tokens';

const THUMB_TRAVEL = 20;

/** The picture of a switch; SwitchRow is the control. It follows the reader's themes, which the system switch cannot. */
export function Toggle({ isOn }: { isOn: boolean }) {
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: withTiming(isOn ? THUMB_TRAVEL : 0, { duration: durations.transitionMs }) },
    ],
  }));
  return (
    <View className="h-7 w-12 p-0.5">
      <View
        className={`absolute inset-0 rounded-full ${isOn ? 'bg-accent' : 'bg-foregroundSubtle opacity-40'}`}
      />
      <Animated.View style={thumbStyle}>
        <View className="h-6 w-6 rounded-full bg-thumb" style={shadows.thumb} />
      </Animated.View>
    </View>
  );
}
