import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import type { Sharing } from '../Platform';

export const expoSharing: Sharing = {
  async shareText(text) {
    await Share.share({ message: text });
  },

  async shareViewAsImage(view, dialogTitle) {
    // The file is not released here, because on Android the receiving app reads it after
    // shareAsync resolves. It is a temporary file, which is removed with the app's caches.
    const path = await captureRef(view, { format: 'png', result: 'tmpfile' });
    // captureRef returns a file URL on Android and a bare path on iOS.
    const fileUrl = path.startsWith('file://') ? path : `file://${path}`;
    await shareAsync(fileUrl, { dialogTitle, mimeType: 'image/png', UTI: 'public.png' });
  },
};
