import type { goshuin as english } from '../en/goshuin';
import type { JapaneseMessages } from '../JapaneseMessages';

export const goshuin: JapaneseMessages<typeof english> = {};
