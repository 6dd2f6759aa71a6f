import { View } from 'react-native';
import { useStrings } from '../../../hooks/useStrings';
import { commonStrings } from '../../../i18n/common';
import { usePageGeometry } from '../pager/usePageGeometry';

/** The columns' lengths, as shares of a full line; the pattern repeats. */
const COLUMN_FRACTIONS = [1, 1, 0.6, 1, 1, 1, 0.35];

export function PageSkeleton() {
  const strings = useStrings(commonStrings);
  const geometry = usePageGeometry();
  const { blockTop, blockWidth, fontSize, lineLength, linePitch } = geometry;
  const firstColumnLeft = geometry.blockRight - geometry.outerGapWidth - fontSize;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={strings.loading}
      className="flex-1 bg-background"
    >
      {Array.from({ length: Math.ceil(blockWidth / linePitch) }, (_, index) => (
        <View
          key={index}
          className="absolute rounded bg-mutedBackground opacity-50"
          style={{
            top: blockTop,
            left: firstColumnLeft - index * linePitch,
            width: fontSize,
            height: lineLength * COLUMN_FRACTIONS[index % COLUMN_FRACTIONS.length],
          }}
        />
      ))}
    </View>
  );
}
