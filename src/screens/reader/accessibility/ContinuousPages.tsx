import { useLayoutEffect, useRef } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useNavigatorState, useReader } from '../ReaderContext';
import { AccessibleSlide } from './AccessibleSlide';

/** Neither platform reports the end of a scroll that its screen reader started. */
const SCROLL_SETTLE_MS = 150;
const MIN_SCROLL_DISTANCE = 24;

/**
 * VoiceOver and TalkBack read on past the last visible element only by scrolling to the next.
 * The three slides' elements are therefore stacked in a ScrollView, and its scrolling turns the
 * page. Elements keep their keys across the turn, so the focus stays on the one being spoken.
 */
export function ContinuousPages({ height }: { height: number }) {
  const { turnPage } = useReader();
  const { slideIndex, previous, current, next } = useNavigatorState(state => state);
  const scrollView = useRef<ScrollView>(null);
  const settleTimeout = useRef<ReturnType<typeof setTimeout>>(undefined);
  const restingY = previous ? height : 0;

  useLayoutEffect(() => {
    scrollView.current?.scrollTo({ y: restingY, animated: false });
    return () => clearTimeout(settleTimeout.current);
  }, [restingY, slideIndex]);

  function handleScroll(y: number) {
    clearTimeout(settleTimeout.current);
    if (Math.abs(y - restingY) >= MIN_SCROLL_DISTANCE) {
      const direction = y > restingY ? 'next' : 'previous';
      settleTimeout.current = setTimeout(() => turnPage(direction), SCROLL_SETTLE_MS);
    }
  }

  return (
    <ScrollView
      ref={scrollView}
      testID="continuous-pages"
      style={StyleSheet.absoluteFill}
      pagingEnabled
      showsVerticalScrollIndicator={false}
      onScroll={({ nativeEvent }) => handleScroll(nativeEvent.contentOffset.y)}
      // The first scrollTo precedes the content's layout.
      onContentSizeChange={() => scrollView.current?.scrollTo({ y: restingY, animated: false })}
    >
      {[previous, current, next].map(
        (slide, slotIndex) =>
          slide && (
            <View key={slideIndex + slotIndex} testID="accessible-slide" style={{ height }}>
              <AccessibleSlide slide={slide} />
            </View>
          ),
      )}
    </ScrollView>
  );
}
