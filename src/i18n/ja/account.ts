import type { account as english } from '../en/account';
import type { JapaneseMessages } from '../JapaneseMessages';

export const account: JapaneseMessages<typeof english> = {};
