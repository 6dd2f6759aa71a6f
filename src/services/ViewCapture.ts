import type { RefObject } from 'react';
import type { View } from 'react-native';

export interface ViewCapture {
  /** Returns the URI of a PNG image of the view. */
  captureView(viewRef: RefObject<View | null>): Promise<string>;
}
