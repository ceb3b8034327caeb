import type { auth as english } from '../en/auth';
import type { JapaneseMessages } from '../JapaneseMessages';

export const auth: JapaneseMessages<typeof english> = {};
