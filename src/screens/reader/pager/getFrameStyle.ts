import type { ViewStyle } from 'react-native';
import type { Rect } from '../../../lib/typesetting/types';

export function getFrameStyle({ x, y, width, height }: Rect): ViewStyle {
  return { position: 'absolute', left: x, top: y, width, height };
}
