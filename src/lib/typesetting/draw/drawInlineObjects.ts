import type { Annotation, AnnotationOf } from '../../document/types';
import { BOX_PADDING, getFigureSize } from '../measure/measureInlineObjects';
import { getBoundingRect, selectCells } from '../rects';
import type { Column } from './Column';
import { createBoxRules, getRuleThickness, type BoxEdge } from './rules';

function drawBox(column: Column, box: Annotation): void {
  const { line } = column;
  const cells = selectCells(column.cells, box);
  if (cells.length === 0) {
    return;
  }
  const { metrics } = line.measured;
  const rect = getBoundingRect(cells);
  const padding = (BOX_PADDING * metrics.fontSize) / 2;
  const edges: BoxEdge[] = ['right', 'left'];
  if (box.start >= line.start) {
    edges.push('top');
  }
  if (box.end <= line.end) {
    edges.push('bottom');
  }
  const outerRect = {
    x: rect.x - 2 * padding,
    y: rect.y + padding / 2,
    width: rect.width + 4 * padding,
    height: rect.height - padding,
  };
  column.rules.push(...createBoxRules(outerRect, edges, getRuleThickness(metrics)));
}

function addFigure(column: Column, annotation: AnnotationOf<'figure'>): void {
  const [cell] = selectCells(column.cells, annotation);
  if (cell) {
    const { width, height } = getFigureSize(annotation, column.line.measured.metrics);
    const rect = { x: column.x - width / 2, y: cell.glyphTop, width, height };
    column.tapTargets.push({ annotation, rect });
  }
}

/** A note is opened from the last character of its range, or from the one before an empty range. */
function addNote(column: Column, annotation: AnnotationOf<'editorialNote' | 'gaijiDescription'>) {
  const { line } = column;
  const offset = Math.max(line.measured.paragraph.start, annotation.end - 1);
  const [cell] = selectCells(column.cells, { start: offset, end: offset + 1 });
  if (cell) {
    column.tapTargets.push({ annotation, rect: getBoundingRect([cell]) });
  } else if (line.start === line.end) {
    const size = line.measured.metrics.fontSize;
    const rect = { x: column.x - size / 2, y: column.top, width: size, height: size };
    column.tapTargets.push({ annotation, rect });
  }
}

export function drawInlineObjects(column: Column): void {
  for (const annotation of column.annotations) {
    if (annotation.kind === 'box') {
      drawBox(column, annotation);
    } else if (annotation.kind === 'figure') {
      addFigure(column, annotation);
    } else if (annotation.kind === 'editorialNote' || annotation.kind === 'gaijiDescription') {
      addNote(column, annotation);
    }
  }
}
