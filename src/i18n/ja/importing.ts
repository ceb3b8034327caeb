import type { importing as english } from '../en/importing';
import type { JapaneseMessages } from '../JapaneseMessages';

export const importing: JapaneseMessages<typeof english> = {};
