import { getBoxEnds } from '../lineWidth';
import { BLOCK_BOX_PADDING } from '../paragraphFrame';
import type { Rule } from '../types';
import type { Column } from './Column';
import { createBoxRules, getRuleThickness, type BoxEdge } from './rules';

function drawBlockBox(columns: Column[]): Rule[] {
  const [first, last] = [columns[0], columns[columns.length - 1]];
  const { metrics } = first.line.measured;
  const padding = metrics.characterPitch * BLOCK_BOX_PADDING;
  const top = Math.min(...columns.map(({ line }) => line.top)) - padding;
  const bottom = Math.max(...columns.map(({ line }) => line.bottom)) + padding;
  const left = last.x - last.line.leftExtent;
  const edges: BoxEdge[] = ['top', 'bottom'];
  if (getBoxEnds(first.line.measured, first.line.indexes).opensBox) {
    edges.push('right');
  }
  if (getBoxEnds(last.line.measured, last.line.indexes).closesBox) {
    edges.push('left');
  }
  const width = first.x + first.line.rightExtent - left;
  const rect = { x: left, y: first.top + top, width, height: bottom - top };
  return createBoxRules(rect, edges, getRuleThickness(metrics));
}

/** A box that continues on another page stays open on that side. */
export function drawBlockBoxes(columns: Column[]): Rule[] {
  const groups: Column[][] = [[]];
  for (const column of columns) {
    const { measured, indexes } = column.line;
    if (measured.paragraph.style?.boxPosition) {
      groups[groups.length - 1].push(column);
    }
    if (getBoxEnds(measured, indexes).closesBox) {
      groups.push([]);
    }
  }
  return groups.filter(group => group.length > 0).flatMap(drawBlockBox);
}
