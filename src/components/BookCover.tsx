import { memo } from 'react';
import { View } from 'react-native';
import type { Work } from '../lib/catalogue/types';
import { coverColors, coverWidths } from '../theme/tokens';
import { VerticalText } from './VerticalText';

// The cover is drawn on a 100 × 142 grid and scaled to its width.
const GRID_WIDTH = 100;
const GRID_HEIGHT = 142;
const CORNER_RADIUS = 3;
const SPINE_WIDTH = 9;
const STITCH_PAIRS = { tops: [18, 89], height: 35 };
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

/** Borders, because an SVG is a bitmap of its own on Android, and a screen shows dozens of covers. */
function Stitches({ scale }: { scale: number }) {
  const borderColor = coverColors.thread;
  return (
    <View className="flex-1 self-end border-l" style={{ width: SPINE_WIDTH * scale, borderColor }}>
      {STITCH_PAIRS.tops.map(top => (
        <View
          key={top}
          className="absolute inset-x-0 border-y"
          style={{ top: top * scale, height: STITCH_PAIRS.height * scale, borderColor }}
        />
      ))}
    </View>
  );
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
    <View
      aria-hidden
      style={{
        width,
        height,
        borderRadius: CORNER_RADIUS * scale,
        backgroundColor: getClothColor(work.id),
      }}
    >
      <Stitches scale={scale} />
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
