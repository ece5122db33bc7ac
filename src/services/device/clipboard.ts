import Clipboard from '@react-native-clipboard/clipboard';
import { Platform } from 'react-native';

import type { ClipboardService } from '../../types/deviceServices';

/** What the library returns on Android for a clip without text, such as an image. */
const ANDROID_MISSING_TEXT = 'null';

export const clipboard: ClipboardService = {
  readUrlCandidate: async () => {
    // Reading the content shows a permission prompt on iOS. Pattern detection does not.
    if (Platform.OS === 'ios' && !(await Clipboard.hasWebURL())) return null;
    const text = await Clipboard.getString();
    return text === '' || text === ANDROID_MISSING_TEXT ? null : text;
  },
  writeText: text => Clipboard.setString(text),
};
