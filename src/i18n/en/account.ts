export const account = {
  title: 'Delete account',
  heading: 'This can’t be undone',
  intro:
    'You’ll be signed out at once and this phone will be cleared. Everything else is deleted within 30 days.',
  whatIsDeleted: 'What is deleted',
  visits: 'Visits, photos and goshuin',
  progress: 'Your map, routes, rank and badges',
  community: 'Your profile, likes and follows',
  beforeYouGo: 'Before you go',
  exportTitle: 'Export your journal',
  exportDetail: 'Keep your visits and photos as a file. It’s free.',
  subscription:
    'Deleting your account doesn’t stop a Premium subscription. Cancel it in the App Store or Google Play.',
  needsConnection: 'Deleting your account needs a connection. Try again when you have signal.',
  failed: 'Couldn’t delete your account. Check your connection and try again.',
  confirmTitle: 'Delete your account?',
  confirmMessage: 'All your visits, photos and goshuin will be lost for good.',
  confirm: 'Delete for good',
  deleted: 'Your account is being deleted.',
  clearFailed: 'Couldn’t finish clearing this phone. It will be tried again next time.',
};
