import { useWindowDimensions } from 'react-native';

/** The window's width, in text-scaled points, that two columns of content need. */
const MIN_SIDE_BY_SIDE_WIDTH = 280;

/** True if enlarged text needs the whole width, so that side-by-side content must stack. */
export function useIsNarrow(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_SIDE_BY_SIDE_WIDTH;
}
