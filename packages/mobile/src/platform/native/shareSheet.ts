// The system share sheet through react-native-share.
import Share from 'react-native-share';

import type { ShareSheet } from '../FileStorage';

export const shareSheet: ShareSheet = {
  async shareFile(path, mimeType) {
    const encodedPath = path.split('/').map(encodeURIComponent).join('/');
    await Share.open({
      url: `file://${encodedPath}`,
      type: mimeType,
      failOnCancel: false,
    });
  },
  async shareText(text) {
    await Share.open({ message: text, failOnCancel: false });
  },
};
