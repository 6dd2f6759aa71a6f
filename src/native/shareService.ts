import Share from 'react-native-share';

import type { ShareService } from '../services/ShareService';

export function createShareService(): ShareService {
  return {
    async shareFile({ uri, mimeType }) {
      await Share.open({ url: uri, type: mimeType, failOnCancel: false });
    },
  };
}
