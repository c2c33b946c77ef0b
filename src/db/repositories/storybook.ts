import type { Moment } from '@/domain/moment';
import type { Connection } from '../database';
import { moments } from '../schema/records';
import { matchMoments, TIMELINE_ORDER } from './moments';

/** Lists only the date and the Private flag of each moment, in timeline order. */
export function listMomentPrivacy(
  connection: Connection,
  storyId: string,
): Promise<Pick<Moment, 'startDate' | 'privateFlag'>[]> {
  return connection
    .select({ startDate: moments.startDate, privateFlag: moments.privateFlag })
    .from(moments)
    .where(matchMoments({ storyId }))
    .orderBy(...TIMELINE_ORDER);
}
