import { useRef, type PropsWithChildren, type ReactNode } from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { IconName } from './iconPaths';
import { LineIcon } from './LineIcon';
import { RowPressable } from './RowPressable';
import { Typography } from './Typography';

export interface RowAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface SwipeRowProps {
  actions: RowAction[];
  onPress(): void;
  onLongPress?(): void;
  /** A control of its own at the row's end. */
  accessory?: ReactNode;
}

function SwipeAction({ label, icon, isDestructive, onPress }: RowAction) {
  const color = isDestructive ? 'onError' : 'foreground';
  return (
    <RowPressable
      onPress={onPress}
      className={`w-[88px] items-center justify-center gap-1 px-1 ${isDestructive ? 'bg-error' : 'bg-mutedBackground'}`}
    >
      <LineIcon name={icon} size="medium" color={color} />
      <Typography variant="caption" font="semibold" color={color} className="text-center">
        {label}
      </Typography>
    </RowPressable>
  );
}

/** A row whose actions are revealed by a swipe, and offered to the screen reader as custom actions. */
export function SwipeRow({
  actions,
  accessory,
  onPress,
  onLongPress,
  children,
}: PropsWithChildren<SwipeRowProps>) {
  const swipeable = useRef<SwipeableMethods>(null);

  // A touch that drags or closes the row must not also press it.
  const isRevealed = useRef(false);
  const markRevealed = () => (isRevealed.current = true);
  const markClosed = () => (isRevealed.current = false);

  const renderActions = () => (
    <View aria-hidden className="flex-row">
      {actions.map(action => (
        <SwipeAction
          key={action.label}
          {...action}
          onPress={() => {
            swipeable.current?.reset();
            markClosed();
            action.onPress();
          }}
        />
      ))}
    </View>
  );

  return (
    <Swipeable
      ref={swipeable}
      overshootRight={false}
      onSwipeableClose={markClosed}
      onSwipeableOpenStartDrag={markRevealed}
      renderRightActions={renderActions}
    >
      <View className="flex-row items-center bg-background">
        <RowPressable
          onPress={() => !isRevealed.current && onPress()}
          onLongPress={onLongPress}
          className="flex-1"
          accessibilityActions={actions.map(({ label }) => ({ name: label, label }))}
          onAccessibilityAction={({ nativeEvent }) =>
            actions.find(({ label }) => label === nativeEvent.actionName)?.onPress()
          }
        >
          {children}
        </RowPressable>
        {accessory}
      </View>
    </Swipeable>
  );
}
