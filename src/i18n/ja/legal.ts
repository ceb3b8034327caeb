import type { legal as english } from '../en/legal';
import type { JapaneseMessages } from '../JapaneseMessages';

export const legal: JapaneseMessages<typeof english> = {};
