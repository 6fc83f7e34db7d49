import Share from 'react-native-share';

import type {ShareSheet} from '../ShareSheet';

export const shareSheet: ShareSheet = {
  async shareFile({uri, fileName, mimeType}) {
    await Share.open({
      url: uri,
      type: mimeType,
      subject: fileName,
      failOnCancel: false,
      useInternalStorage: true,
    });
  },
};
