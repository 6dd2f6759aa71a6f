import { useRef, useState, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import {
  GestureDetector,
  useCompetingGestures,
  usePanGesture,
  useTapGesture,
} from 'react-native-gesture-handler';
import { clamp } from '../lib/math/clamp';
import { shadows } from '../theme/tokens';

const THUMB_SIZE = 24;
/** Horizontal travel before a drag starts, so that a vertical scroll can start on the slider. */
const DRAG_THRESHOLD = 4;
const MAX_ACCESSIBLE_STEP_COUNT = 30;

interface SliderProps {
  label: string;
  value: number;
  /** What the screen reader says for value. */
  valueText: string;
  min: number;
  max: number;
  step: number;
  /** Fills from the right, as a Japanese book does. */
  isReversed?: boolean;
  onChange(value: number): void;
  /** Called when the finger lifts. */
  onCommit?(value: number): void;
}

/** children are drawn over the track. */
export function Slider(props: PropsWithChildren<SliderProps>) {
  const { label, value, valueText, min, max, step, isReversed, onChange, onCommit } = props;
  const [trackWidth, setTrackWidth] = useState(0);
  const draggedValue = useRef(value);
  const fraction = max > min ? (value - min) / (max - min) : 0;
  const thumbOffset = (isReversed ? 1 - fraction : fraction) * trackWidth;

  function snapValue(rawValue: number): number {
    const steppedValue = min + Math.round((rawValue - min) / step) * step;
    return Number(clamp(steppedValue, min, max).toFixed(4));
  }

  function getValueAt(x: number): number {
    const fromLeft = (x - THUMB_SIZE / 2) / trackWidth;
    return snapValue(min + (isReversed ? 1 - fromLeft : fromLeft) * (max - min));
  }

  function commitValue(newValue: number) {
    onChange(newValue);
    onCommit?.(newValue);
  }

  function dragTo({ x }: { x: number }) {
    draggedValue.current = getValueAt(x);
    if (draggedValue.current !== value) {
      onChange(draggedValue.current);
    }
  }

  const pan = usePanGesture({
    runOnJS: true,
    activeOffsetX: [-DRAG_THRESHOLD, DRAG_THRESHOLD],
    onActivate: dragTo,
    onUpdate: dragTo,
    onDeactivate: () => onCommit?.(draggedValue.current),
  });
  const tap = useTapGesture({ runOnJS: true, onActivate: ({ x }) => commitValue(getValueAt(x)) });
  const accessibleStep = Math.max(step, (max - min) / MAX_ACCESSIBLE_STEP_COUNT);

  return (
    <GestureDetector gesture={useCompetingGestures(pan, tap)} touchAction="pan-y">
      <View
        accessible
        // role="slider" does not give iOS the trait that lets VoiceOver adjust the value.
        accessibilityRole="adjustable"
        aria-label={label}
        aria-valuetext={valueText}
        accessibilityActions={[{ name: 'increment' }, { name: 'decrement' }]}
        onAccessibilityAction={({ nativeEvent }) => {
          const direction = nativeEvent.actionName === 'increment' ? 1 : -1;
          commitValue(snapValue(value + direction * accessibleStep));
        }}
        onLayout={({ nativeEvent }) => setTrackWidth(nativeEvent.layout.width - THUMB_SIZE)}
        className="h-touchTarget justify-center"
      >
        <View className={`mx-3 h-1 rounded-full bg-divider ${isReversed ? 'items-end' : ''}`}>
          <View className="h-1 rounded-full bg-accent" style={{ width: fraction * trackWidth }} />
          {props.children}
        </View>
        <View
          className="absolute h-6 w-6 rounded-full bg-thumb"
          style={[shadows.thumb, { left: thumbOffset }]}
        />
      </View>
    </GestureDetector>
  );
}
