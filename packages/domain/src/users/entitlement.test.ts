import { getPhotoLimit, isPremiumActive } from './entitlement';

const NOW = new Date('2024-05-03T00:00:00Z');
const ACTIVE = { isPremium: true, premiumUntil: NOW.getTime() + 1 };

it('is active until premiumUntil', () => {
  expect(isPremiumActive(ACTIVE, NOW)).toBe(true);
});

it.each([
  ['from the moment of premiumUntil', { premiumUntil: NOW.getTime() }],
  ['without premiumUntil', { premiumUntil: null }],
  ['when isPremium is false', { isPremium: false }],
])('is inactive %s', (_description, changes) => {
  expect(isPremiumActive({ ...ACTIVE, ...changes }, NOW)).toBe(false);
});

it('allows 20 photos while active and 4 after a lapse', () => {
  expect(getPhotoLimit(isPremiumActive(ACTIVE, NOW))).toBe(20);
  expect(getPhotoLimit(isPremiumActive(ACTIVE, new Date(ACTIVE.premiumUntil)))).toBe(4);
});
