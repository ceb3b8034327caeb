import type { settings as english } from '../en/settings';
import type { JapaneseMessages } from '../JapaneseMessages';

export const settings: JapaneseMessages<typeof english> = {};
