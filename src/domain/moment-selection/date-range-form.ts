import { z } from 'zod';
import { dateInputSchema, parseDateInput, type DateInput } from '../date-input';
import type { CalendarDate } from '../dates';
import { datePrecisionSchema } from '../schemas/dates';
import type { DateRangeScope } from './scope';

export const dateRangeFormSchema = z
  .object({
    precision: datePrecisionSchema,
    start: dateInputSchema,
    end: dateInputSchema,
  })
  .transform(({ precision, start, end }, context): DateRangeScope => {
    function parseField(name: string, input: DateInput): CalendarDate {
      const { date, userMessage: message } = parseDateInput(input, precision);
      if (message) context.addIssue({ code: 'custom', path: [name], message });
      // After an issue, zod discards the result.
      return date ?? '';
    }
    const startDate = parseField('start', start);
    const endDate = parseField('end', end);
    if (endDate !== '' && endDate < startDate) {
      context.addIssue({
        code: 'custom',
        path: ['end'],
        message: 'The end date can’t be before the start date.',
      });
    }
    return { kind: 'dateRange', startDate, endDate, precision };
  });
