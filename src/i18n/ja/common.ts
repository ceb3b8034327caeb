import type { common as english } from '../en/common';
import type { JapaneseMessages } from '../JapaneseMessages';

export const common: JapaneseMessages<typeof english> = {};
