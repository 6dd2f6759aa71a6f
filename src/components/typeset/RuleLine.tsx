import { StyleSheet, View } from 'react-native';
import Svg, { Path } from 'react-native-svg';
import type { Rule } from '../../lib/typesetting/types';

/** For the styles that are wider than their stroke, relative to the rule's width. */
const THIN_STROKE_RATIO = 0.24;
const HALF_WAVELENGTH_RATIO = 1.1;

function createWavePath({ width, height }: Rule, strokeWidth: number): string {
  const arcCount = Math.max(1, Math.round(height / (width * HALF_WAVELENGTH_RATIO)));
  const arcLength = height / arcCount;
  const firstArc = `q${width - strokeWidth} ${arcLength / 2} 0 ${arcLength}`;
  return `M${width / 2} 0${firstArc}${`t0 ${arcLength}`.repeat(arcCount - 1)}`;
}

function getStroke(rule: Rule) {
  const { width, height } = rule;
  const strokeWidth = width * THIN_STROKE_RATIO;
  switch (rule.lineStyle) {
    case 'wavy':
      return { d: createWavePath(rule, strokeWidth), strokeWidth };
    case 'double':
      return {
        d: `M${strokeWidth / 2} 0v${height}M${width - strokeWidth / 2} 0v${height}`,
        strokeWidth,
      };
    default:
      return {
        d: `M${width / 2} 0v${height}`,
        strokeWidth: width,
        strokeDasharray: [width * (rule.lineStyle === 'dotted' ? 1.5 : 6), width * 2.5],
      };
  }
}

export function RuleLine({ rule, color }: { rule: Rule; color: string }) {
  const frame = { left: rule.x, top: rule.y, width: rule.width, height: rule.height };
  if (rule.lineStyle === 'solid') {
    return <View style={[styles.rule, frame, { backgroundColor: color }]} />;
  }
  return (
    <Svg style={[styles.rule, frame]} width={rule.width} height={rule.height}>
      <Path {...getStroke(rule)} stroke={color} fill="none" />
    </Svg>
  );
}

const styles = StyleSheet.create({ rule: { position: 'absolute' } });
