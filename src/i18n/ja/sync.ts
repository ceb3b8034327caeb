import type { sync as english } from '../en/sync';
import type { JapaneseMessages } from '../JapaneseMessages';

export const sync: JapaneseMessages<typeof english> = {};
