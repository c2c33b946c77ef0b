import type { PartialDate } from '@/domain/dates';
import { partialDateSchema } from '@/domain/schemas/dates';

/** Parses `YYYY`, `YYYY-MM` or `YYYY-MM-DD`. */
export function parsePartialDate(text: string): PartialDate {
  return partialDateSchema.parse({
    date: `${text}-01-01`.slice(0, 'YYYY-MM-DD'.length),
    precision: ['year', 'month', 'day'][text.split('-').length - 1],
    isApproximate: false,
  });
}
