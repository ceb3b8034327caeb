import type { timeline as english } from '../en/timeline';
import type { JapaneseMessages } from '../JapaneseMessages';

export const timeline: JapaneseMessages<typeof english> = {};
