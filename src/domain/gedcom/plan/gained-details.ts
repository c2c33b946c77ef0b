import type { DatePrecision, PartialDate } from '../../dates';
import { compareDates } from '../../family/matching/compare-details';
import { isDeathBeforeBirth } from '../../family/person-input';
import { personSchema, type Person } from '../../person';
import { joinWithAnd } from '../../text';
import type { z } from 'zod';

export const gainedDetailsSchema = personSchema
  .pick({
    birthName: true,
    gender: true,
    birth: true,
    birthPlace: true,
    death: true,
    isDeceased: true,
    note: true,
    importId: true,
    isSelf: true,
  })
  .partial();
export type GainedDetails = z.infer<typeof gainedDetailsSchema>;

const PRECISIONS: DatePrecision[] = ['year', 'month', 'day'];

/** What a "yes" adds to `person`: the details they lack, and a fuller form of a date they have. */
export function listGainedDetails(
  person: Person,
  source: Person,
): GainedDetails {
  const dates = {
    ...(isFullerDate(source.birth, person.birth) && { birth: source.birth }),
    ...(isFullerDate(source.death, person.death) && { death: source.death }),
  };
  const isAlive = !person.isDeceased && !person.death && !source.death;
  return {
    ...(!isDeathBeforeBirth({ ...person, ...dates }) && dates),
    ...(isAlive && source.isDeceased && { isDeceased: true }),
    ...(!person.birthName &&
      source.birthName && { birthName: source.birthName }),
    ...(!person.birthPlace &&
      source.birthPlace && { birthPlace: source.birthPlace }),
    ...(!person.gender && source.gender && { gender: source.gender }),
    ...(!person.note && source.note && { note: source.note }),
    // The next import of this file then needs no question.
    ...(!person.importId && { importId: source.importId }),
  };
}

/** Formats "the dates and the note", or an empty string. */
export function formatGainedDetails(details: GainedDetails): string {
  return joinWithAnd(
    [
      (details.birth ?? details.death) && 'the dates',
      details.isDeceased && 'the record of a death',
      details.birthName && 'the birth name',
      details.birthPlace && 'the birthplace',
      details.gender && 'the gender',
      details.note && 'the note',
    ].flatMap(text => text || []),
  );
}

function isFullerDate(
  date: PartialDate | null,
  current: PartialDate | null,
): boolean {
  if (!date || !current) return date !== null;
  return (
    !date.isApproximate &&
    compareDates(date, current) === 'equal' &&
    PRECISIONS.indexOf(date.precision) > PRECISIONS.indexOf(current.precision)
  );
}
