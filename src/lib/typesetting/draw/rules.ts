import { roundToPixel } from '../lengths';
import type { Rect, Rule, TextMetrics } from '../types';

/** In em. */
const RULE_THICKNESS = 0.05;

export function getRuleThickness({ fontSize, pixelRatio }: TextMetrics): number {
  return roundToPixel(fontSize * RULE_THICKNESS, pixelRatio);
}

export type BoxEdge = 'top' | 'right' | 'bottom' | 'left';

export function createBoxRules(rect: Rect, edges: BoxEdge[], thickness: number): Rule[] {
  const edgeRects: Record<BoxEdge, Rect> = {
    top: { ...rect, height: thickness },
    right: { ...rect, x: rect.x + rect.width - thickness, width: thickness },
    bottom: { ...rect, y: rect.y + rect.height - thickness, height: thickness },
    left: { ...rect, width: thickness },
  };
  return edges.map(edge => ({ ...edgeRects[edge], lineStyle: 'solid' }));
}
