import { useEffect, useLayoutEffect, useRef, useState, type PropsWithChildren } from 'react';
import {
  AccessibilityInfo,
  Keyboard,
  KeyboardAvoidingView,
  Pressable,
  StyleSheet,
  TextInput,
  useWindowDimensions,
  View,
} from 'react-native';
import { GestureDetector, usePanGesture } from 'react-native-gesture-handler';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { scheduleOnRN } from 'react-native-worklets';
import { useBackButton } from '../hooks/useBackButton';
import { useStrings } from '../hooks/useStrings';
import { commonStrings } from '../i18n/common';
import { durations, shadows, sizes } from '../theme/tokens';
import { scheduleScreenReaderAction } from './screenReader';
import { SheetPortal } from './SheetHost';
import { Typography } from './Typography';

const DISMISS_DISTANCE = 80;
const DISMISS_VELOCITY = 800;
const TIMING = { duration: durations.transitionMs, easing: Easing.out(Easing.cubic) };

interface BottomSheetProps {
  isOpen: boolean;
  onClose(): void;
  title?: string;
  /** A fixed share of the window's height. Without it the sheet fits its content. */
  heightFraction?: number;
  /** Leaves the screen behind undimmed, for sheets that act on visible text. */
  isBackdropClear?: boolean;
}

/** Returns the ref of the view that takes the screen reader's focus, unless a text input has it. */
function useInitialFocus() {
  const focusTarget = useRef<View>(null);
  useEffect(
    () =>
      scheduleScreenReaderAction(() => {
        if (focusTarget.current && !TextInput.State.currentlyFocusedInput()) {
          AccessibilityInfo.sendAccessibilityEvent(focusTarget.current, 'focus');
        }
      }),
    [],
  );
  return focusTarget;
}

function SheetFrame(props: PropsWithChildren<BottomSheetProps>) {
  const { isOpen, onClose, title, heightFraction, isBackdropClear, children } = props;
  const strings = useStrings(commonStrings);
  const insets = useSafeAreaInsets();
  const { height: windowHeight } = useWindowDimensions();
  const openFraction = useSharedValue(0);
  const dragOffset = useSharedValue(0);
  const focusTarget = useInitialFocus();

  useBackButton(isOpen, onClose);
  useEffect(() => {
    openFraction.set(withTiming(isOpen ? 1 : 0, TIMING));
  }, [isOpen, openFraction]);

  const pan = usePanGesture({
    onUpdate: ({ translationY }) => {
      'worklet';
      dragOffset.set(Math.max(0, translationY));
    },
    onDeactivate: ({ translationY, velocityY }) => {
      'worklet';
      dragOffset.set(withTiming(0, { duration: durations.transitionMs }));
      if (translationY > DISMISS_DISTANCE || velocityY > DISMISS_VELOCITY) {
        scheduleOnRN(onClose);
      }
    },
  });
  const scrimStyle = useAnimatedStyle(() => ({ opacity: openFraction.get() }));
  const slideStyle = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - openFraction.get()) * windowHeight + dragOffset.get() }],
  }));

  return (
    <View
      role="dialog"
      aria-modal
      aria-label={title}
      onAccessibilityEscape={onClose}
      className={`absolute inset-0 overflow-hidden ${isOpen ? 'pointer-events-auto' : 'pointer-events-none'}`}
    >
      {!isBackdropClear && (
        <Animated.View style={[StyleSheet.absoluteFill, scrimStyle]}>
          <View className="flex-1 bg-scrim" />
        </Animated.View>
      )}
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        <Pressable
          ref={title === undefined ? focusTarget : undefined}
          role="button"
          aria-label={strings.close}
          onPress={onClose}
          className="grow"
          style={{ minHeight: insets.top + sizes.gutter }}
        />
        <Animated.View
          style={[
            styles.slider,
            { paddingLeft: insets.left, paddingRight: insets.right },
            slideStyle,
          ]}
        >
          <View
            className="w-full max-w-content shrink self-center rounded-t-sheet bg-elevatedBackground"
            style={[
              shadows.sheet,
              {
                height: heightFraction && heightFraction * windowHeight,
                paddingBottom: Math.max(insets.bottom, sizes.gutter / 2),
              },
            ]}
          >
            <GestureDetector gesture={pan}>
              <View className="px-gutter pb-3 pt-2.5">
                <View className="h-1 w-9 self-center rounded-full bg-divider" />
                {title !== undefined && (
                  <View ref={focusTarget} accessible role="heading" className="mt-4">
                    <Typography variant="title" numberOfLines={2}>
                      {title}
                    </Typography>
                  </View>
                )}
              </View>
            </GestureDetector>
            {children}
          </View>
        </Animated.View>
      </KeyboardAvoidingView>
    </View>
  );
}

/**
 * children are mounted only while it shows; put what can overflow in a ScrollView.
 * Keep a text input's state in children: state above the portal arrives one commit late, which breaks IME input.
 */
export function BottomSheet(props: PropsWithChildren<BottomSheetProps>) {
  const { isOpen } = props;
  const [isMounted, setIsMounted] = useState(isOpen);

  useEffect(() => {
    if (isOpen) {
      setIsMounted(true);
      return;
    }
    const timeout = setTimeout(() => setIsMounted(false), durations.transitionMs);
    return () => clearTimeout(timeout);
  }, [isOpen]);

  // A keyboard that is already open would cover the sheet. This precedes the children's autoFocus.
  useLayoutEffect(() => {
    if (isOpen) {
      Keyboard.dismiss();
      return () => Keyboard.dismiss();
    }
  }, [isOpen]);

  return isOpen || isMounted ? (
    <SheetPortal isClosing={!isOpen}>
      <SheetFrame {...props} />
    </SheetPortal>
  ) : null;
}

const styles = StyleSheet.create({ slider: { flexShrink: 1 } });
