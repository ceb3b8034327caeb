import type { spots as english } from '../en/spots';
import type { JapaneseMessages } from '../JapaneseMessages';

export const spots: JapaneseMessages<typeof english> = {};
