import type { statistics as english } from '../en/statistics';
import type { JapaneseMessages } from '../JapaneseMessages';

export const statistics: JapaneseMessages<typeof english> = {};
