import { breakLines, type Line } from './LineBreaker';
import { drawColumn } from './draw/drawColumn';
import { splitGraphemes } from './labels';
import { roundToPixel } from './lengths';
import { getNaturalLength } from './lineFitting';
import type { FontFace, Rule, TextMetrics, TextRun } from './types';

const ELLIPSIS = '…';

interface VerticalTextInput {
  text: string;
  face: FontFace;
  fontSize: number;
  maxRowCount: number;
  maxColumnCount: number;
  /** The distance between column centres, in em. */
  columnSpacing: number;
  pixelRatio: number;
}

interface VerticalTextLayout {
  width: number;
  height: number;
  runs: TextRun[];
  rules: Rule[];
}

function createMetrics(input: VerticalTextInput): TextMetrics {
  const fontSize = roundToPixel(input.fontSize, input.pixelRatio);
  const linePitch = fontSize * input.columnSpacing;
  return {
    typeface: input.face.typeface,
    fontSize,
    characterPitch: fontSize,
    linePitch,
    lineLength: fontSize * input.maxRowCount,
    blockWidth: linePitch * input.maxColumnCount,
    outerGapWidth: 0,
    pixelRatio: input.pixelRatio,
    hasRuby: false,
  };
}

function breakText(text: string, face: FontFace, metrics: TextMetrics): Line[] {
  const annotations = face.isBold ? [{ kind: 'bold' as const, start: 0, end: text.length }] : [];
  return breakLines({ start: 0, text, annotations }, metrics);
}

function appendEllipsis({ measured, indexes }: Line, face: FontFace): Line {
  const graphemes = splitGraphemes(measured.text.slice(indexes.start, indexes.end));
  for (;;) {
    const lines = breakText(graphemes.join('').trimEnd() + ELLIPSIS, face, measured.metrics);
    if (lines.length === 1) {
      return lines[0];
    }
    graphemes.pop();
  }
}

/** Sets plain text in columns, and ends it with an ellipsis if it needs more than maxColumnCount. */
export function layoutVerticalText(input: VerticalTextInput): VerticalTextLayout {
  const { text, face, maxColumnCount } = input;
  const metrics = createMetrics(input);
  const allLines = text.split('\n').flatMap(paragraph => breakText(paragraph, face, metrics));
  const lines = allLines.slice(0, maxColumnCount);
  if (lines.length < allLines.length) {
    lines[lines.length - 1] = appendEllipsis(lines[lines.length - 1], face);
  }
  const width = metrics.fontSize + (lines.length - 1) * metrics.linePitch;
  const columns = lines.map((line, index) =>
    drawColumn(line, { x: width - metrics.fontSize / 2 - index * metrics.linePitch, y: 0 }),
  );
  const lineLengths = lines.map(({ measured, indexes, isJustified }) =>
    isJustified ? metrics.lineLength : getNaturalLength(measured, indexes),
  );
  return {
    width,
    height: Math.min(metrics.lineLength, Math.max(...lineLengths)),
    runs: columns.flatMap(column => column.builder.runs),
    rules: columns.flatMap(column => column.rules),
  };
}
