import { captureRef } from 'react-native-view-shot';

import type { ViewCapture } from '../services/ViewCapture';

export function createViewCapture(): ViewCapture {
  return {
    async captureView(viewRef) {
      const location = await captureRef(viewRef, { format: 'png', result: 'tmpfile' });
      // Android returns a URI and iOS a path.
      return location.startsWith('/') ? `file://${location}` : location;
    },
  };
}
