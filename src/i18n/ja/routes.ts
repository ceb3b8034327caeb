import type { routes as english } from '../en/routes';
import type { JapaneseMessages } from '../JapaneseMessages';

export const routes: JapaneseMessages<typeof english> = {};
