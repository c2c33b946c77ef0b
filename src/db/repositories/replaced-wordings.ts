import { and, desc, isNull } from 'drizzle-orm';
import type { ReplacedWording } from '@/domain/replaced-wording';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { replacedWordings } from '../schema/records';

/** Lists the replaced texts of the given moments or people, the most recently written first. */
export function listReplacedWordings(
  connection: Connection,
  ownerIds: string[],
): Promise<ReplacedWording[]> {
  return connection
    .select()
    .from(replacedWordings)
    .where(
      and(
        isOneOf(replacedWordings.ownerId, ownerIds),
        isNull(replacedWordings.deletedAt),
      ),
    )
    .orderBy(desc(replacedWordings.writtenAt), replacedWordings.id);
}
