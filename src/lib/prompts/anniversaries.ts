import { range } from 'es-toolkit';
import type { Connection } from '@/db/database';
import { listMomentsByIds } from '@/db/repositories/moments';
import { listMomentIdsOnDates } from '@/db/repositories/suggestions';
import {
  getDateParts,
  toCalendarDate,
  type CalendarDate,
} from '@/domain/dates';
import { isPrivate, type MomentDetails } from '@/domain/moment';

const MAX_YEAR_COUNT = 200;

/** Lists the moments of this day in earlier years, oldest first, without Private ones. */
export async function listAnniversaries(
  connection: Connection,
  storyId: string,
  today: CalendarDate,
): Promise<MomentDetails[]> {
  const { year, month, day } = getDateParts(today);
  const standsForLeapDay =
    month === 2 && day === 28 && !toCalendarDate({ year, month, day: 29 });
  const days = standsForLeapDay ? [28, 29] : [day];
  const dates = range(year - MAX_YEAR_COUNT, year).flatMap(pastYear =>
    days.flatMap(
      pastDay => toCalendarDate({ year: pastYear, month, day: pastDay }) ?? [],
    ),
  );
  const moments = await listMomentsByIds(
    connection,
    await listMomentIdsOnDates(connection, storyId, dates),
  );
  return moments.filter(moment => !isPrivate(moment));
}
