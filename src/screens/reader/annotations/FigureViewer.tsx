import { useCallback, useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated from 'react-native-reanimated';
import { EmptyState } from '../../../components/EmptyState';
import { useAsyncResult } from '../../../hooks/useAsyncResult';
import { useStrings } from '../../../hooks/useStrings';
import { readerStrings } from '../../../i18n/reader';
import type { AnnotationOf } from '../../../lib/document/types';
import { readerThemes } from '../../../theme/tokens';
import { useReader } from '../ReaderContext';
import { useZoomGesture } from './useZoomGesture';

export function FigureViewer({ figure }: { figure: AnnotationOf<'figure'> }) {
  const { storedWork } = useReader();
  const strings = useStrings(readerStrings).annotations;
  const { gesture, zoomStyle, onLayout } = useZoomGesture();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { data: uri, error } = useAsyncResult(
    useCallback(() => storedWork.getFigureUri(figure.fileName), [figure.fileName, storedWork]),
  );
  if (uri === null || error || isUnreadable) {
    return <EmptyState icon="image" message={strings.missingFigure} />;
  }
  return (
    <GestureDetector gesture={gesture}>
      <View collapsable={false} onLayout={onLayout} style={styles.paper}>
        <Animated.View style={[StyleSheet.absoluteFill, zoomStyle]}>
          {uri !== undefined && (
            <Image
              testID="enlarged-figure"
              accessible
              aria-label={figure.description || strings.figure}
              source={{ uri }}
              resizeMode="contain"
              onError={() => setIsUnreadable(true)}
              style={StyleSheet.absoluteFill}
            />
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  // A line drawing with a transparent ground would vanish on a dark theme.
  paper: { flex: 1, overflow: 'hidden', backgroundColor: readerThemes.white.palette.background },
});
