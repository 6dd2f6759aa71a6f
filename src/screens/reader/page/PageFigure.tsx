import { useEffect, useState } from 'react';
import { Image, StyleSheet, Text, View } from 'react-native';
import type { AnnotationOf, StoredWork } from '../../../lib/document/types';
import type { Rect } from '../../../lib/typesetting/types';
import { fontFamilies, readerThemes, typeScale } from '../../../theme/tokens';

interface PageFigureProps {
  figure: AnnotationOf<'figure'>;
  rect: Rect;
  mutedColor: string;
  getFigureUri: StoredWork['getFigureUri'];
}

/** Shows the figure's description where its image is missing or unreadable. */
export function PageFigure({ figure, rect, mutedColor, getFigureUri }: PageFigureProps) {
  // undefined while loading.
  const [uri, setUri] = useState<string | null>();
  useEffect(() => {
    getFigureUri(figure.fileName).then(setUri, () => setUri(null));
  }, [figure.fileName, getFigureUri]);

  const frame = { left: rect.x, top: rect.y, width: rect.width, height: rect.height };
  if (uri === undefined) {
    return null;
  }
  if (uri === null) {
    return (
      <View style={[styles.placeholder, frame, { borderColor: mutedColor }]}>
        <Text allowFontScaling={false} style={[styles.description, { color: mutedColor }]}>
          {figure.description}
        </Text>
      </View>
    );
  }
  return (
    <Image
      testID="page-figure"
      source={{ uri }}
      resizeMode="contain"
      onError={() => setUri(null)}
      style={[styles.image, frame]}
    />
  );
}

const styles = StyleSheet.create({
  // Line drawings are often black on a transparent ground, which a dark theme would hide.
  image: { position: 'absolute', backgroundColor: readerThemes.white.palette.background },
  placeholder: {
    position: 'absolute',
    justifyContent: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
  },
  description: { ...typeScale.caption, fontFamily: fontFamilies.gothic, textAlign: 'center' },
});
