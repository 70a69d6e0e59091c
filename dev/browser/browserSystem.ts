import type { FileStorage } from '../../services/device/fileStorage';
import type { Sharing } from '../../services/device/sharing';
import type { Clipboard, SystemApps } from '../../services/device/system';
import { showSystemBanner } from './systemBanner';

/** Sharing or opening a file downloads it. */
export function createBrowserSharing(files: FileStorage): Sharing {
  async function saveToDownloads(name: string): Promise<void> {
    Object.assign(document.createElement('a'), {
      href: files.getUri(name),
      download: name,
    }).click();
  }
  return {
    shareFile: saveToDownloads,
    openPdf: saveToDownloads,
    shareText: async (text) => showSystemBanner({ title: 'A phone would share', body: text }),
  };
}

export const browserClipboard: Clipboard = {
  copyText: (text) => navigator.clipboard.writeText(text),
};

export const browserSystemApps: SystemApps = {
  openSettings: async () =>
    showSystemBanner({
      title: 'A phone would open Settings',
      body: 'Change permissions with the controls shown in a wide window.',
    }),
  callPhone: async (phoneNumber) =>
    showSystemBanner({ title: 'A phone would call', body: phoneNumber }),
};
