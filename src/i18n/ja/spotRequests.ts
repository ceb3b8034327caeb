import type { spotRequests as english } from '../en/spotRequests';
import type { JapaneseMessages } from '../JapaneseMessages';

export const spotRequests: JapaneseMessages<typeof english> = {};
