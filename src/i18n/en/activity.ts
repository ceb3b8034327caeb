export const activity = {
  title: 'Activity',
  titleWithUnread: 'Activity, unread',
  unread: 'New',
  message: {
    like: '{{name}} liked your visit to {{place}}',
    likeWithoutPlace: '{{name}} liked your visit',
    follow: '{{name}} started following you',
    spotRequestApproved: '{{place}} has been added, so you can record your visit',
    spotRequestRejected: 'We couldn’t add {{place}}',
  },
  empty: {
    title: 'No activity yet',
    message: 'Likes, new followers and news of your place requests appear here.',
    action: 'Record a visit',
  },
};
