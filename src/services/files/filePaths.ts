export type ImageSize = 'full' | 'thumbnail';

/** Every file that holds an account's data is below this directory. */
export function getUserDirectory(uid: string): string {
  return `users/${uid}`;
}

export function getImageDirectory(uid: string): string {
  return `${getUserDirectory(uid)}/images`;
}

export function getImagePath(uid: string, imageId: string, size: ImageSize): string {
  return `${getImageDirectory(uid)}/${imageId}.${size}.jpg`;
}
