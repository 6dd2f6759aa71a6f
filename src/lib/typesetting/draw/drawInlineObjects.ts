import type { Annotation, AnnotationOf } from '../../document/types';
import { BOX_PADDING, getFigureSize, groupKunten } from '../measure/measureInlineObjects';
import { getBoundingRect, selectCells } from '../rects';
import type { FontFace } from '../types';
import { createBoxRules, getRuleThickness, type BoxEdge, type Column } from './Column';

/** In Mincho, the hairlines of 一 and 二 vanish at half size. */
const ORDER_MARK_FACE: FontFace = { typeface: 'gothic', isBold: false };

function drawKunten(column: Column, annotations: Annotation[]): void {
  const { measured } = column.line;
  for (const group of groupKunten(measured, annotations)) {
    const cell = column.cells.find(({ index }) => index === group.index);
    if (!cell) {
      continue;
    }
    const { fontSize } = group;
    const top = cell.y + cell.height - cell.expansion - group.length;
    const drawMarks = (text: string, x: number, face: FontFace) => {
      if (text !== '') {
        const length = Math.min((text.length * measured.getPitch(cell.width)) / 2, group.length);
        column.builder.addLabel(
          text,
          { x, top, length, isSpread: true },
          { role: 'body', face, fontSize },
        );
      }
    };
    drawMarks(group.okurigana, cell.x + cell.width - fontSize / 2, measured.getFace(cell.index));
    drawMarks(group.order, cell.x + fontSize / 2, ORDER_MARK_FACE);
  }
}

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
  const { line } = column;
  const annotations = line.measured.paragraph.annotations.filter(
    ({ start, end }) => end >= line.start && start <= line.end,
  );
  drawKunten(column, annotations);
  for (const annotation of annotations) {
    if (annotation.kind === 'box') {
      drawBox(column, annotation);
    } else if (annotation.kind === 'figure') {
      addFigure(column, annotation);
    } else if (annotation.kind === 'editorialNote' || annotation.kind === 'gaijiDescription') {
      addNote(column, annotation);
    }
  }
}
