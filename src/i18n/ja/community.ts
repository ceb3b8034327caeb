import type { community as english } from '../en/community';
import type { JapaneseMessages } from '../JapaneseMessages';

export const community: JapaneseMessages<typeof english> = {};
