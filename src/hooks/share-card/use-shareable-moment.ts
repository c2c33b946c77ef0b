import { MOMENT_DETAILS_TABLES } from '@/db/repositories/moments';
import { narrations } from '@/db/schema/records';
import type { MomentDetails } from '@/domain/moment';
import type { SharingOptions } from '@/domain/shareable-story';
import { findShareableMoment } from '@/lib/shareable-story';
import { useDatabaseQuery } from '../use-database-query';

/** Returns undefined while loading, and null once sync deletes the moment or makes it Private. */
export function useShareableMoment(
  momentId: string,
  options: SharingOptions,
): MomentDetails | null | undefined {
  return useDatabaseQuery({
    key: ['shareableMoment', momentId, options],
    tables: [...MOMENT_DETAILS_TABLES, narrations],
    read: connection => findShareableMoment(connection, momentId, options),
  }).data;
}
