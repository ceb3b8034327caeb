import type { badges as english } from '../en/badges';
import type { JapaneseMessages } from '../JapaneseMessages';

export const badges: JapaneseMessages<typeof english> = {};
