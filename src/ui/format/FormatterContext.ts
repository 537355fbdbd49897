import { createRequiredContext } from '../../services/requiredContext';
import type { Formatter } from './formatter';

/** The formatter, and with it `today`, changes at midnight and when the time zone changes. */
export const [FormatterContext, useFormatter] =
  createRequiredContext<Formatter>('FormatterContext');
