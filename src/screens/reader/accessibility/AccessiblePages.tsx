import { StyleSheet, View } from 'react-native';
import { useNavigatorState } from '../ReaderContext';
import { AccessibleSlide } from './AccessibleSlide';
import { ContinuousPages } from './ContinuousPages';
import { useIsScreenReaderEnabled } from './useIsScreenReaderEnabled';

/** The transparent elements that assistive technology reads in place of the drawn glyphs. */
export function AccessiblePages({ height }: { height: number }) {
  const current = useNavigatorState(state => state.current);
  if (useIsScreenReaderEnabled()) {
    return <ContinuousPages height={height} />;
  }
  return (
    <View style={StyleSheet.absoluteFill}>{current && <AccessibleSlide slide={current} />}</View>
  );
}
