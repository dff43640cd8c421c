import Share from 'react-native-share';

import type { ShareSheet } from '../services/types';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    await Share.open({ url: `file://${path}`, type: mimeType, failOnCancel: false });
  },
};
