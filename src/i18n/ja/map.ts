import type { map as english } from '../en/map';
import type { JapaneseMessages } from '../JapaneseMessages';

export const map: JapaneseMessages<typeof english> = {};
