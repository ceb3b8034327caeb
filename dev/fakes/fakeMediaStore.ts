import type { FileStore } from '../../src/services/files/FileStore';
import type { MediaStore } from '../../src/services/media/MediaStore';

const MEDIA_DIRECTORY = 'fake-media';

function getMediaPath(mediaId: string): string {
  return `${MEDIA_DIRECTORY}/${mediaId}.jpg`;
}

/** Keeps uploads in the device's document directory, so no other device can load them. */
export function createFakeMediaStore(fileStore: FileStore): MediaStore {
  return {
    async upload(localUri, path) {
      const mediaId = path.replace(/\W/g, '-');
      await fileStore.copyFile(localUri, getMediaPath(mediaId));
      return { mediaId, url: fileStore.getUri(getMediaPath(mediaId)) };
    },
    remove: (mediaId) => fileStore.removeFile(getMediaPath(mediaId)),
    isTrustedUrl: (url) => url.startsWith(fileStore.getUri(MEDIA_DIRECTORY)),
  };
}
