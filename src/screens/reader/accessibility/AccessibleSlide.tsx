import { memo, useEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import { listAccessibleTexts } from '../../../lib/reader/accessibleText';
import type { Slide } from '../../../lib/reader/slides';
import { getFrameStyle } from '../pager/getFrameStyle';
import { useReader, useViewState } from '../ReaderContext';
import { useElementActions } from './useElementActions';

function AccessibleSlideView({ slide }: { slide: Slide }) {
  const { work, view } = useReader();
  const strings = useStrings(readerStrings);
  const createActionProps = useElementActions();
  const firstElement = useRef<View>(null);
  const isFocusRequested = useViewState(state => state.focusedSlide === slide);

  useEffect(() => {
    if (isFocusRequested && firstElement.current) {
      AccessibilityInfo.sendAccessibilityEvent(firstElement.current, 'focus');
      view.setState({ focusedSlide: null });
    }
  }, [isFocusRequested, view]);

  const texts = slide.kind === 'text' ? listAccessibleTexts(slide.page) : [];
  if (slide.kind !== 'text' || texts.length === 0) {
    const labels = {
      title: [work.title, work.subtitle, work.authorName].filter(Boolean).join('、'),
      text: strings.actions.blankPage,
      finished: strings.finished.title,
    };
    return (
      <View
        ref={firstElement}
        accessible
        aria-label={labels[slide.kind]}
        accessibilityLanguage={slide.kind === 'title' ? 'ja-JP' : undefined}
        style={StyleSheet.absoluteFill}
        {...createActionProps()}
      />
    );
  }

  // Screen readers order elements by their frames, from the top left, which would reverse the
  // columns. Each element is therefore a band across the page, in reading order.
  const { page } = slide;
  const { runningHead, blockTop, lineLength } = page.geometry;
  return (
    <View style={getFrameStyle({ ...runningHead, y: blockTop, height: lineLength })}>
      {texts.map((text, index) => (
        <View
          key={text.start}
          ref={index === 0 ? firstElement : undefined}
          testID="reader-paragraph"
          accessible
          role={text.isHeading ? 'heading' : undefined}
          aria-label={text.label}
          accessibilityLanguage="ja-JP"
          className="flex-1"
          {...createActionProps({ page, text })}
        />
      ))}
    </View>
  );
}

export const AccessibleSlide = memo(AccessibleSlideView);
