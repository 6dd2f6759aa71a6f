import { StyleSheet, View, type ViewProps } from 'react-native';

/** Fills its parent with absolutely positioned drawing that takes no touches and is not spoken. */
export function DrawingLayer({ children, testID }: Pick<ViewProps, 'children' | 'testID'>) {
  return (
    <View aria-hidden style={[StyleSheet.absoluteFill, styles.layer]} testID={testID}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ layer: { pointerEvents: 'none' } });
