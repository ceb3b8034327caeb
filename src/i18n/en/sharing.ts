export const sharing = {
  shareImage: 'Share image',
  shareLink: 'Share a link',
  failed: 'Couldn’t share this. Try again.',
};
