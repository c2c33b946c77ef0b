import { and, eq, or, sql } from 'drizzle-orm';
import type { Moment } from '@/domain/moment';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { momentPeople, moments } from '../schema/records';
import { matchMoments, TIMELINE_ORDER } from './moments';

/** Includes deleted moments, which keep their tags for a restore. */
export async function listTaggedMomentIds(
  connection: Connection,
  personId: string,
): Promise<string[]> {
  const rows = await connection
    .select({ momentId: momentPeople.momentId })
    .from(momentPeople)
    .where(eq(momentPeople.personId, personId));
  return rows.map(({ momentId }) => momentId);
}

/** Includes deleted moments. */
export function listMomentTags(
  connection: Connection,
  momentIds: string[],
): Promise<Pick<Moment, 'id' | 'personIds'>[]> {
  return connection
    .select({ id: moments.id, personIds: moments.personIds })
    .from(moments)
    .where(isOneOf(moments.id, momentIds));
}

/** Lists the moments without a tag of `person` whose title or text contains one of `names`. */
export function listUntaggedMoments(
  connection: Connection,
  person: { id: string; storyId: string },
  names: string[],
): Promise<Moment[]> {
  const nameConditions = names.flatMap(name =>
    [moments.title, moments.text].map(
      column => sql`instr(${column}, ${name}) > 0`,
    ),
  );
  return connection
    .select()
    .from(moments)
    .where(
      and(
        matchMoments({ storyId: person.storyId }),
        sql`${moments.id} not in (select ${momentPeople.momentId} from ${momentPeople} where ${momentPeople.personId} = ${person.id})`,
        or(...nameConditions),
      ),
    )
    .orderBy(...TIMELINE_ORDER);
}
