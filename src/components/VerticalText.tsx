import { memo } from 'react';
import { PixelRatio, View } from 'react-native';
import { layoutVerticalText } from '../lib/typesetting/layoutVerticalText';
import { fontFamilies } from '../theme/tokens';
import { DrawingLayer } from './typeset/DrawingLayer';
import { getFontFace } from './typeset/readingFonts';
import { RuleLine } from './typeset/RuleLine';
import { RunText } from './typeset/RunText';

const DEFAULT_COLUMN_SPACING = 1.3;

interface VerticalTextProps {
  /** A line feed starts a new column. */
  text: string;
  fontSize: number;
  color: string;
  /** One of the Mincho, Gothic and Rounded families. */
  fontFamily?: string;
  maxRowCount: number;
  maxColumnCount: number;
  /** The distance between column centres, in em. */
  columnSpacing?: number;
}

function VerticalTextView({
  color,
  fontFamily = fontFamilies.mincho,
  columnSpacing = DEFAULT_COLUMN_SPACING,
  ...content
}: VerticalTextProps) {
  const { width, height, runs, rules } = layoutVerticalText({
    ...content,
    face: getFontFace(fontFamily),
    columnSpacing,
    pixelRatio: PixelRatio.get(),
  });
  return (
    <View accessible aria-label={content.text} style={{ width, height }}>
      <DrawingLayer>
        {runs.map((run, index) => (
          <RunText key={index} run={run} color={color} />
        ))}
        {rules.map((rule, index) => (
          <RuleLine key={index} rule={rule} color={color} />
        ))}
      </DrawingLayer>
    </View>
  );
}

/** Plain text in columns from right to left, ending in an ellipsis if it does not fit. */
export const VerticalText = memo(VerticalTextView);
