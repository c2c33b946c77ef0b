import { and, isNull } from 'drizzle-orm';
import type { DeviceNarration } from '@/domain/narration';
import { isOneOf } from '../conditions';
import type { Connection } from '../database';
import { narrations } from '../schema/records';

/** Lists the narrations of the given moments that are not deleted, the oldest first. */
export function listNarrations(
  connection: Connection,
  momentIds: string[],
): Promise<DeviceNarration[]> {
  return connection
    .select()
    .from(narrations)
    .where(
      and(isOneOf(narrations.ownerId, momentIds), isNull(narrations.deletedAt)),
    )
    .orderBy(narrations.createdAt, narrations.id);
}
