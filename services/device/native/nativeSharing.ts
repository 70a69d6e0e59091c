import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';

import type { FileStorage } from '../fileStorage';
import { getMimeType, MIME_TYPES } from '../mimeTypes';
import type { Sharing } from '../sharing';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

export function createNativeSharing(files: FileStorage): Sharing {
  function shareFile(name: string): Promise<void> {
    return shareAsync(files.getUri(name), { mimeType: getMimeType(name) });
  }

  async function openInAndroidViewer(name: string): Promise<void> {
    try {
      await startActivityAsync('android.intent.action.VIEW', {
        data: new File(files.getUri(name)).contentUri,
        type: MIME_TYPES.pdf,
        flags: FLAG_GRANT_READ_URI_PERMISSION,
      });
    } catch {
      // No PDF viewer is installed. The share sheet can still print or send the file.
      await shareFile(name);
    }
  }

  return {
    shareFile,
    async shareText(text) {
      await Share.share({ message: text });
    },
    // The iOS share sheet previews the file.
    openPdf: Platform.OS === 'android' ? openInAndroidViewer : shareFile,
  };
}
