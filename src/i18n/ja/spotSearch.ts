import type { spotSearch as english } from '../en/spotSearch';
import type { JapaneseMessages } from '../JapaneseMessages';

export const spotSearch: JapaneseMessages<typeof english> = {};
