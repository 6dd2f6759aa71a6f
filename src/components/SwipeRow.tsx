import {
  useCallback,
  useLayoutEffect,
  useRef,
  useState,
  type PropsWithChildren,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import Swipeable, { type SwipeableMethods } from 'react-native-gesture-handler/ReanimatedSwipeable';
import type { IconName } from './iconPaths';
import { LineIcon } from './LineIcon';
import { RowPressable } from './RowPressable';
import { Typography } from './Typography';

const ACTION_WIDTH = 88;

export interface RowAction {
  label: string;
  icon: IconName;
  isDestructive?: boolean;
  onPress(): void;
}

interface SwipeRowProps {
  /** A list recycles the row for other items. Each one starts closed. */
  itemId: string;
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
      className={`flex-1 items-center justify-center gap-1 px-1 ${isDestructive ? 'bg-error' : 'bg-mutedBackground'}`}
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
  itemId,
  actions,
  accessory,
  onPress,
  onLongPress,
  children,
}: PropsWithChildren<SwipeRowProps>) {
  const swipeable = useRef<SwipeableMethods>(null);
  const [revealedItemId, setRevealedItemId] = useState<string | null>(null);
  const isRevealed = revealedItemId !== null;

  const closeRow = useCallback(() => {
    swipeable.current?.reset();
    setRevealedItemId(null);
  }, []);

  useLayoutEffect(() => {
    if (isRevealed && revealedItemId !== itemId) {
      closeRow();
    }
  }, [closeRow, isRevealed, itemId, revealedItemId]);

  // Swipeable needs the width before a drag starts; the buttons can wait for it.
  const renderActions = () => (
    <View aria-hidden className="flex-row" style={{ width: actions.length * ACTION_WIDTH }}>
      {isRevealed &&
        actions.map(action => (
          <SwipeAction
            key={action.label}
            {...action}
            onPress={() => {
              closeRow();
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
      onSwipeableClose={() => setRevealedItemId(null)}
      onSwipeableOpenStartDrag={() => setRevealedItemId(itemId)}
      renderRightActions={renderActions}
    >
      <View className="flex-row items-center bg-background">
        <RowPressable
          // A touch that drags or closes the row must not also press it.
          onPress={() => !isRevealed && onPress()}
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
