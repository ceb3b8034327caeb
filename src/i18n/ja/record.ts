import type { record as english } from '../en/record';
import type { JapaneseMessages } from '../JapaneseMessages';

export const record: JapaneseMessages<typeof english> = {};
