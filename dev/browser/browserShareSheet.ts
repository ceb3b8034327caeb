import type { FileStore } from '../../src/services/files/FileStore';
import type { ShareSheet } from '../../src/services/sharing/ShareSheet';

const FILE_NAMES = { 'image/png': 'meguricho.png', 'application/zip': 'meguricho.zip' };

/** Downloads the file that a phone would share. */
export function createBrowserShareSheet(fileStore: FileStore): ShareSheet {
  return {
    async shareFile(uri, mimeType) {
      const bytes = await fileStore.readBytes(uri);
      const link = document.createElement('a');
      link.href = URL.createObjectURL(new Blob([bytes.slice()], { type: mimeType }));
      link.download = FILE_NAMES[mimeType];
      link.click();
    },
  };
}
