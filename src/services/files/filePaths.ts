export type ImageSize = 'full' | 'thumbnail';

/** Every file that holds an account's data is below this directory. */
export function getUserDirectory(uid: string): string {
  return `users/${uid}`;
}

export function getImageDirectory(uid: string): string {
  return `${getUserDirectory(uid)}/images`;
}

export function getImageFileName(imageId: string, size: ImageSize): string {
  return `${imageId}.${size}.jpg`;
}

export function getImageId(fileName: string): string {
  return fileName.replace(/\.(full|thumbnail)\.jpg$/, '');
}

export function getImagePath(uid: string, imageId: string, size: ImageSize): string {
  return `${getImageDirectory(uid)}/${getImageFileName(imageId, size)}`;
}
