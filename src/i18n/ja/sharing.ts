import type { sharing as english } from '../en/sharing';
import type { JapaneseMessages } from '../JapaneseMessages';

export const sharing: JapaneseMessages<typeof english> = {};
