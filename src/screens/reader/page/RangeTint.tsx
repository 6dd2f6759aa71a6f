import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { DrawingLayer } from '../../../components/typeset/DrawingLayer';
import type { TextRange } from '../../../lib/document/types';
import { getRangeRects } from '../../../lib/typesetting/hitTesting';
import type { Page } from '../../../lib/typesetting/types';

interface RangeTintProps {
  page: Page;
  range: TextRange;
  color: string;
}

function RangeTintView({ page, range, color }: RangeTintProps) {
  return (
    <DrawingLayer>
      {getRangeRects(page, range).map(({ x, y, width, height }, index) => (
        <View
          key={index}
          testID="range-tint"
          style={[styles.tint, { left: x, top: y, width, height, backgroundColor: color }]}
        />
      ))}
    </DrawingLayer>
  );
}

/** Fills the background of the part of range that is on the page. */
export const RangeTint = memo(RangeTintView);

const styles = StyleSheet.create({ tint: { position: 'absolute', borderRadius: 2 } });
