import type { Connection } from '@/db/database';
import { listMomentPrivacy } from '@/db/repositories/storybook';
import { countPeople } from '@/db/repositories/people';
import { getYear } from '@/domain/dates';
import { filterShareable, isPrivate } from '@/domain/moment';

/** What a storybook would hold, for the options screen. */
export interface StorybookSummary {
  momentCount: number;
  privateMomentCount: number;
  personCount: number;
  firstYear: number | null;
}

export async function readStorybookSummary(
  connection: Connection,
  storyId: string,
  options: { includesPrivate: boolean },
): Promise<StorybookSummary> {
  const moments = await listMomentPrivacy(connection, storyId);
  const included = filterShareable(moments, options);
  const [firstMoment] = included;
  return {
    momentCount: included.length,
    privateMomentCount: moments.filter(isPrivate).length,
    personCount: await countPeople(connection, storyId),
    firstYear: firstMoment ? getYear(firstMoment.startDate) : null,
  };
}
