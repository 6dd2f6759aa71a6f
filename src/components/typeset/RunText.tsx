import { Platform, StyleSheet, Text, type TextStyle } from 'react-native';
import { getBaselineOffset } from '../../lib/typesetting/fonts';
import type { TextRun } from '../../lib/typesetting/types';
import { getFontFamily } from './readingFonts';

/** Android rounds sizes up to whole pixels, so a size that is already whole must stay just below. */
const ROUNDING_GUARD = Platform.OS === 'android' ? 0.003 : 0;

/** In em: more than the fonts' own line height, so that no platform cuts a single row. */
const SINGLE_ROW_HEIGHT = 2;

/** In em: the room beside the text, so that it never wraps. */
const STACKED_WIDTH = 2;
const HORIZONTAL_WIDTH = 6;

const ITALIC_SKEW = '-12deg';

function getFontStyle(run: TextRun, lineHeight: number) {
  const { face, fontSize } = run;
  return {
    baselineOffset: getBaselineOffset({ face, fontSize, lineHeight, platform: Platform.OS }),
    font: {
      fontFamily: getFontFamily(face),
      fontSize: fontSize - ROUNDING_GUARD,
      lineHeight: lineHeight - ROUNDING_GUARD,
    },
  };
}

/** The box has an empty row at each end, because a glyph can be taller than its row. */
function getStackedStyle(run: TextRun): TextStyle {
  const { baselineOffset, font } = getFontStyle(run, run.rowPitch);
  const width = run.fontSize * STACKED_WIDTH;
  return {
    ...font,
    left: run.x - width / 2,
    top: run.y - run.rowPitch - baselineOffset,
    width,
    height: (run.rows.length + 2) * run.rowPitch,
    transform: run.isItalic ? [{ skewX: ITALIC_SKEW }] : undefined,
  };
}

/** The box is centred on the run and transformed about that centre. */
function getSingleRowStyle(run: TextRun): TextStyle {
  const height = run.fontSize * SINGLE_ROW_HEIGHT;
  const { baselineOffset, font } = getFontStyle(run, height);
  const isHorizontal = run.orientation === 'horizontal';
  const width = isHorizontal ? run.fontSize * HORIZONTAL_WIDTH : 2 * run.rowPitch + run.fontSize;
  return {
    ...font,
    left: run.x - width / 2,
    top: run.y + (run.rowPitch - height) / 2,
    width,
    height,
    transform: [
      { rotate: isHorizontal ? '0deg' : '90deg' },
      { scaleX: run.scaleX ?? 1 },
      { scaleY: run.orientation === 'mirrored' ? -1 : 1 },
      { skewX: run.isItalic ? ITALIC_SKEW : '0deg' },
      { translateY: -baselineOffset },
    ],
  };
}

export function RunText({ run, color }: { run: TextRun; color: string }) {
  const isStacked = run.orientation === 'stacked';
  return (
    <Text
      // NativeWind would add eight hooks to each of a page's many runs.
      cssInterop={false}
      allowFontScaling={false}
      testID={`run-${run.role}`}
      style={[styles.run, isStacked ? getStackedStyle(run) : getSingleRowStyle(run), { color }]}
    >
      {isStacked ? `\n${run.rows.join('\n')}` : run.rows[0]}
    </Text>
  );
}

const styles = StyleSheet.create({
  run: {
    position: 'absolute',
    textAlign: 'center',
    writingDirection: 'ltr',
    includeFontPadding: false,
    userSelect: 'none',
  },
});
