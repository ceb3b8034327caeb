export const sharing = {
  shareImage: 'Share image',
  failed: 'Couldn’t share the image. Try again.',
};
