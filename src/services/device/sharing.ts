import { Platform, Share } from 'react-native';
import FileShare from 'react-native-share';

import type { SharingService } from '../../types/deviceServices';
import { encodeBase64 } from './encodeBase64';

export const sharing: SharingService = {
  shareUrl: async url => {
    // Android ignores `url`.
    await Share.share(Platform.OS === 'ios' ? { url } : { message: url });
  },
  shareFile: async ({ fileName, mimeType, content }) => {
    await FileShare.open({
      // With the singular `url` and `filename`, Android would append a second extension to the name.
      urls: [`data:${mimeType};base64,${encodeBase64(content)}`],
      filenames: [fileName],
      type: mimeType,
      // The library's file provider exposes the internal cache directory, but not the external one.
      useInternalStorage: true,
      failOnCancel: false,
    });
  },
};
