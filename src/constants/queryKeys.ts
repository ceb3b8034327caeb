/** Each account has its own query client, so keys do not include the uid. */
export const queryKeys = {
  premiumOffer: () => ['premiumOffer'] as const,
};
