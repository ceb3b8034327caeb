import type { premium as english } from '../en/premium';
import type { JapaneseMessages } from '../JapaneseMessages';

export const premium: JapaneseMessages<typeof english> = {};
