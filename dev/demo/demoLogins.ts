export const DEMO_PASSWORD = 'meguricho';

export const DEMO_LOGINS = {
  premium: {
    uid: 'demo-haruka',
    email: 'haruka@example.com',
    displayName: 'Haruka',
    description: 'Premium, two thirds of the way round Shikoku',
  },
  free: {
    uid: 'demo-daniel',
    email: 'daniel@example.com',
    displayName: 'Daniel',
    description: 'Free, with one completed route',
  },
  empty: {
    uid: 'demo-sora',
    email: 'sora@example.com',
    displayName: 'Sora',
    description: 'Free, with no visits',
  },
} as const;
