import { DEMO_LOGINS } from './demoLogins';

export interface DemoUser {
  uid: string;
  email: string;
  displayName: string;
  hasPremium: boolean;
}

function buildUser(handle: string, displayName: string, hasPremium = false): DemoUser {
  return { uid: `demo-${handle}`, email: `${handle}@example.com`, displayName, hasPremium };
}

/** The users who have visits in `visits.csv`. */
export const AUTHORS: DemoUser[] = [
  { ...DEMO_LOGINS.premium, hasPremium: true },
  { ...DEMO_LOGINS.free, hasPremium: false },
  buildUser('kenji', '城めぐりケンジ', true),
  buildUser('sakura', 'さくら'),
  buildUser('emma', 'Emma Lindqvist'),
  buildUser('takeshi', '山本 武'),
  buildUser('mei', 'Mei Ling'),
];

/** The users who only like and follow. */
export const READERS: DemoUser[] = Object.entries({
  akiko: 'あきこ',
  amelie: 'Amélie',
  chihiro: '千尋',
  goro: '五郎',
  hana: 'Hana K.',
  isabel: 'Isabel Moreno',
  jun: 'じゅん＠歩き遍路',
  kaito: 'Kaito',
  liam: 'Liam O’Connor',
  midori: 'みどり',
  minjun: 'Min-jun',
  naoki: '直樹',
  noah: 'Noah',
  priya: 'Priya',
  ren: '蓮',
  shizuka: 'しずか',
  tomas: 'Tomás',
  yuki: 'ゆきの御朱印日記',
}).map(([handle, displayName]) => buildUser(handle, displayName));

export const DEMO_USERS: DemoUser[] = [...AUTHORS, ...READERS, { ...DEMO_LOGINS.empty, hasPremium: false }];
