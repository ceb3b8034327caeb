import type { profile as english } from '../en/profile';
import type { JapaneseMessages } from '../JapaneseMessages';

export const profile: JapaneseMessages<typeof english> = {};
