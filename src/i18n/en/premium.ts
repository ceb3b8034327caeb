export const premium = {
  title: 'Meguricho Premium',
  tagline: 'More room for every journey.',
  member: 'You’re a Premium member',
  memberUntil: 'Paid until {{date}}. Manage or cancel it in your app store.',
  lapsed: 'Your Premium ended on {{date}}. Your photos are kept and your private visits stay private.',
  benefits: {
    photos: { title: '{{premiumLimit}} photos a visit', detail: 'Up from {{freeLimit}}' },
    privacy: { title: 'Private visits', detail: 'Hidden from others, still counted' },
    statistics: { title: 'Statistics', detail: 'Charts by month, year and category' },
    routes: { title: 'Progress on every route', detail: 'With first and last visit and days taken' },
    badges: { title: 'Route badges', detail: 'Also for the routes you’ve already completed' },
  },
  price: { month: '{{price}} a month', year: '{{price}} a year' },
  renewal: {
    month:
      'Renews every month, charged to your app store account, unless you cancel at least 24 hours before the period ends.',
    year: 'Renews every year, charged to your app store account, unless you cancel at least 24 hours before the period ends.',
  },
  subscribe: 'Subscribe',
  restore: 'Restore purchase',
  notOnSale: 'Premium isn’t on sale yet. Everything else in Meguricho is free.',
  offerFailed: 'Couldn’t load the price.',
  offline: 'Subscribing needs a connection.',
  outcome: {
    activated: 'Welcome to Premium',
    cancelled: 'Purchase cancelled. You haven’t been charged.',
    nothingToRestore: 'This store account has no subscription to restore.',
    unverified:
      'We couldn’t confirm your purchase yet. There’s no need to pay again: it will be completed when you’re next online, or with Restore purchase.',
    invalidReceipt: 'The store’s receipt couldn’t be verified. Try Restore purchase.',
    otherAccount: 'This subscription belongs to another Meguricho account. Sign in with that one to use it.',
    expired: 'That subscription has ended.',
    failed: 'The store couldn’t complete this. Please try again.',
  },
};
