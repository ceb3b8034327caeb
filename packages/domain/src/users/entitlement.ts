import type { User } from './user';

export const FREE_PHOTO_LIMIT = 4;
export const PREMIUM_PHOTO_LIMIT = 20;

export type Entitlement = Pick<User, 'isPremium' | 'premiumUntil'>;

export function isPremiumActive({ isPremium, premiumUntil }: Entitlement, now: Date): boolean {
  return isPremium && premiumUntil !== null && premiumUntil > now.getTime();
}

export function getPhotoLimit(hasPremium: boolean): number {
  return hasPremium ? PREMIUM_PHOTO_LIMIT : FREE_PHOTO_LIMIT;
}
