import type { activity as english } from '../en/activity';
import type { JapaneseMessages } from '../JapaneseMessages';

export const activity: JapaneseMessages<typeof english> = {};
