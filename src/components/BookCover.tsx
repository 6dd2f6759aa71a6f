import { memo } from 'react';
import { View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';
import type { Work } from '../lib/catalogue/types';
import { coverColors, coverWidths } from '../theme/tokens';
import { VerticalText } from './VerticalText';

// The cover is drawn on a 100 × 142 grid and scaled to its width.
const GRID_WIDTH = 100;
const GRID_HEIGHT = 142;
const STITCHES = 'M91 0v142M91 18h9M91 53h9M91 89h9M91 124h9';
const SLIP = { inset: 10, padding: 6, minHeight: 72 };
const SHORT_TITLE = { fontSize: 14, maxRowCount: 5 };
const LONG_TITLE = { fontSize: 11, maxRowCount: 9 };
const AUTHOR = { fontSize: 9, maxRowCount: 9, right: 16, bottom: 9 };

function getClothColor(workId: string): string {
  const { cloths } = coverColors;
  const hash = [...workId].reduce(
    (sum, character) => (sum * 31 + character.charCodeAt(0)) % 9973,
    0,
  );
  return cloths[hash % cloths.length];
}

interface BookCoverProps {
  work: Work;
  size: keyof typeof coverWidths;
}

/** A stitched binding with a title slip. It is decoration: the row or screen names the work. */
export const BookCover = memo(function Cover({ work, size }: BookCoverProps) {
  const width = coverWidths[size];
  const scale = width / GRID_WIDTH;
  const height = Math.round(GRID_HEIGHT * scale);
  const title = work.title.length <= SHORT_TITLE.maxRowCount ? SHORT_TITLE : LONG_TITLE;
  return (
    <View aria-hidden style={{ width, height }}>
      <Svg width={width} height={height} viewBox={`0 0 ${GRID_WIDTH} ${GRID_HEIGHT}`}>
        <Rect width={GRID_WIDTH} height={GRID_HEIGHT} rx={3} fill={getClothColor(work.id)} />
        <Path d={STITCHES} stroke={coverColors.thread} strokeWidth={1 / scale} />
      </Svg>
      <View
        className="absolute"
        style={{
          top: SLIP.inset * scale,
          left: SLIP.inset * scale,
          padding: SLIP.padding * scale,
          minHeight: SLIP.minHeight * scale,
          backgroundColor: coverColors.slip,
        }}
      >
        <VerticalText
          text={work.title}
          fontSize={title.fontSize * scale}
          color={coverColors.ink}
          maxRowCount={title.maxRowCount}
          maxColumnCount={2}
        />
      </View>
      {width >= coverWidths.shelf && (
        <View
          className="absolute"
          style={{ right: AUTHOR.right * scale, bottom: AUTHOR.bottom * scale }}
        >
          <VerticalText
            text={work.authorName}
            fontSize={AUTHOR.fontSize * scale}
            color={coverColors.slip}
            maxRowCount={AUTHOR.maxRowCount}
            maxColumnCount={1}
          />
        </View>
      )}
    </View>
  );
});
