import { createRequiredContext } from '../contexts/createRequiredContext';
import type { Formatter } from '../i18n/createFormatter';

export const [FormatterContext, useFormat] = createRequiredContext<Formatter>('FormatterContext');
