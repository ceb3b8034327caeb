import type { exporting as english } from '../en/exporting';
import type { JapaneseMessages } from '../JapaneseMessages';

export const exporting: JapaneseMessages<typeof english> = {};
