import type { visits as english } from '../en/visits';
import type { JapaneseMessages } from '../JapaneseMessages';

export const visits: JapaneseMessages<typeof english> = {};
