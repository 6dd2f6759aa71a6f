import type { TextRange } from '../document/types';
import type { Line } from './LineBreaker';
import type { Column } from './draw/Column';
import { drawBlockBoxes } from './draw/drawBlockBoxes';
import { drawColumn } from './draw/drawColumn';
import { LENGTH_TOLERANCE, sumLengths } from './lengths';
import { getMaxBlankLineCount, getMaxPageWidth } from './lineWidth';
import { getRight } from './rects';
import type { Page, PageGeometry, PageLine } from './types';

interface PageInput {
  range: TextRange;
  lines: Line[];
  geometry: PageGeometry;
  /** Whether the text continues on the next page although this one may not be full. */
  isRemainder: boolean;
}

function getUsedWidth(lines: Line[]): number {
  return sumLengths(lines.map(line => line.width)) - (lines[0]?.leadingGap ?? 0);
}

function removeExcessBlankLines(lines: Line[], geometry: PageGeometry): Line[] {
  let blankLineCount = 0;
  return lines.filter(line => {
    blankLineCount = line.isBlank ? blankLineCount + 1 : 0;
    return blankLineCount <= getMaxBlankLineCount(geometry);
  });
}

/** Returns the lines that take room: the text, and as many blank lines before it as fit. */
function selectVisibleLines(lines: Line[], geometry: PageGeometry): Line[] {
  const blankFlags = lines.map(line => line.isBlank);
  const end = blankFlags.lastIndexOf(false) + 1;
  let start = blankFlags.indexOf(false);
  while (start > 0 && getUsedWidth(lines.slice(start - 1, end)) <= getMaxPageWidth(geometry)) {
    start--;
  }
  return lines.slice(start, end);
}

/** Returns the blank width at the right of the page. */
function getStartMargin(visibleLines: Line[], { geometry, isRemainder }: PageInput): number {
  const freeWidth = geometry.blockWidth - getUsedWidth(visibleLines);
  if (freeWidth < 0) {
    return Math.min(0, freeWidth + geometry.outerGapWidth);
  }
  const textLines = visibleLines.filter(line => !line.isBlank);
  const isCentred =
    textLines.some(line => line.measured.paragraph.style?.isPageCentred) ||
    (textLines.some(({ role }) => role === 'figure') &&
      textLines.every(({ role }) => role === 'figure' || role === 'caption'));
  if (isCentred) {
    const textWidth = getUsedWidth(visibleLines.slice(visibleLines.indexOf(textLines[0])));
    return freeWidth - (geometry.blockWidth - textWidth) / 2;
  }
  return isRemainder ? freeWidth : 0;
}

function drawColumns(input: PageInput): Column[] {
  const { geometry } = input;
  const visibleLines = selectVisibleLines(removeExcessBlankLines(input.lines, geometry), geometry);
  let left = geometry.blockRight - getStartMargin(visibleLines, input);
  return visibleLines.map((line, index) => {
    left -= line.width - (index === 0 ? line.leadingGap : 0);
    return drawColumn(line, { x: left + line.leftExtent, y: geometry.blockTop });
  });
}

function createPageLine(line: Line, columns: Column[]): PageLine {
  const { start, end } = line;
  const index = columns.findIndex(column => column.line === line);
  if (index < 0) {
    return { start, end, gapLeft: 0, gapRight: 0, cells: [], gapRects: [] };
  }
  const { x, cells, sideItemRects, tapTargets } = columns[index];
  const gapLeft = x + line.measured.metrics.fontSize / 2;
  const gapRects = [...sideItemRects, ...cells, ...tapTargets.map(({ rect }) => rect)].filter(
    rect => getRight(rect) > gapLeft + LENGTH_TOLERANCE,
  );
  const gapRight = x - line.leftExtent + line.width - (index === 0 ? line.leadingGap : 0);
  return { start, end, gapLeft, gapRight, cells, gapRects };
}

export function layoutPage(input: PageInput): Page {
  const { range, lines, geometry } = input;
  const columns = drawColumns(input);
  return {
    ...range,
    geometry,
    paragraphs: [...new Set(lines.map(line => line.measured.paragraph))],
    lines: lines.map(line => createPageLine(line, columns)),
    runs: columns.flatMap(column => column.builder.runs),
    rules: [...columns.flatMap(column => column.rules), ...drawBlockBoxes(columns)],
    tapTargets: columns.flatMap(column => column.tapTargets),
  };
}
