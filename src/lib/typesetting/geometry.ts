import { LENGTH_TOLERANCE, RUBY_SCALE, roundToPixel } from './lengths';
import type { MarginSize, TypeSettings } from './settings';
import type { PageGeometry } from './types';

const MARGINS: Record<MarginSize, { horizontal: number; vertical: number }> = {
  small: { horizontal: 14, vertical: 0 },
  medium: { horizontal: 26, vertical: 8 },
  large: { horizontal: 44, vertical: 32 },
};

/** Margins grow in proportion on a window whose shorter side exceeds this. */
const PHONE_WIDTH = 430;
const RUNNING_HEAD_HEIGHT = 36;
const RUNNING_FOOT_HEIGHT = 24;
const RUNNING_FOOT_MARGIN = 26;
const MIN_VERTICAL_INSET = 8;
const MIN_RUBY_MARGIN = 4;
const MIN_ROW_COUNT = 4;

/** In em: the ink of a hanging 、 or 。 below the last row. */
const HANGING_LENGTH = 0.5;

/** In em: the text, its ruby, a gloss and a gap. */
const MIN_GLOSS_LINE_SPACING = 2.3;

interface PageGeometryInput {
  window: { width: number; height: number };
  insets: { top: number; right: number; bottom: number; left: number };
  pixelRatio: number;
  settings: TypeSettings;
}

function countWholeUnits(length: number, unitLength: number): number {
  return Math.floor(length / unitLength + LENGTH_TOLERANCE);
}

/** Fits whole columns of whole characters into the safe area and centres them. */
export function computePageGeometry(input: PageGeometryInput): PageGeometry {
  const { window, insets, pixelRatio, settings } = input;
  const fontSize = roundToPixel(settings.size, pixelRatio);
  const characterPitch = roundToPixel(fontSize * (1 + settings.charSpacing), pixelRatio);
  const lineSpacing = Math.max(
    settings.lineSpacing,
    settings.rubyGloss ? MIN_GLOSS_LINE_SPACING : 0,
  );
  const linePitch = roundToPixel(fontSize * lineSpacing, pixelRatio);
  const labelRowCount = settings.rubyGloss ? 2 : 1;
  const outerGapWidth = Math.min(linePitch - fontSize, labelRowCount * RUBY_SCALE * fontSize);

  const margins = MARGINS[settings.margins];
  const marginScale = Math.max(1, Math.min(window.width, window.height) / PHONE_WIDTH);
  const safeWidth = window.width - insets.left - insets.right;
  const sideMargin = Math.max(margins.horizontal * marginScale, outerGapWidth + MIN_RUBY_MARGIN);
  const gapCount = Math.max(0, countWholeUnits(safeWidth - 2 * sideMargin - fontSize, linePitch));
  const textWidth = fontSize + gapCount * linePitch;

  const headTop = Math.max(insets.top, MIN_VERTICAL_INSET);
  const footTop = window.height - Math.max(insets.bottom, MIN_VERTICAL_INSET) - RUNNING_FOOT_HEIGHT;
  const textAreaTop = headTop + RUNNING_HEAD_HEIGHT;
  const textAreaHeight = footTop - textAreaTop - HANGING_LENGTH * fontSize;
  const rowCount = Math.max(
    MIN_ROW_COUNT,
    countWholeUnits(textAreaHeight - 2 * margins.vertical * marginScale, characterPitch),
  );
  const lineLength = rowCount * characterPitch;
  const band = { x: insets.left + RUNNING_FOOT_MARGIN, width: safeWidth - 2 * RUNNING_FOOT_MARGIN };

  return {
    width: window.width,
    height: window.height,
    typeface: settings.typeface,
    hasRuby: settings.furigana,
    pixelRatio,
    fontSize,
    characterPitch,
    linePitch,
    lineLength,
    outerGapWidth,
    blockWidth: textWidth + outerGapWidth,
    blockTop: roundToPixel(textAreaTop + (textAreaHeight - lineLength) / 2, pixelRatio),
    blockRight: insets.left + (safeWidth + textWidth) / 2 + outerGapWidth,
    runningHead: { ...band, y: headTop, height: RUNNING_HEAD_HEIGHT },
    runningFoot: { ...band, y: footTop, height: RUNNING_FOOT_HEIGHT },
  };
}
