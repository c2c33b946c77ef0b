import { listIdsDeletedBefore, purgeRecords } from '@/db/purge';
import { RECORD_KINDS, RETENTION_MS, type RecordKind } from '@/domain/record';
import type { AppServices } from '../app-services';
import { deletePhotoFiles } from '../photos/photo-files';

type PurgeServices = Pick<AppServices, 'database' | 'fileSystem'>;

/** Removes deleted records for good, with their photo files. */
export async function purgeNow(
  { database, fileSystem }: PurgeServices,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  const photoIds = await database.write(transaction =>
    purgeRecords(transaction, kind, ids),
  );
  await deletePhotoFiles(fileSystem, photoIds);
}

export async function purgeExpiredRecords(
  services: PurgeServices & Pick<AppServices, 'clock'>,
): Promise<void> {
  const cutoffTime = services.clock.getTime() - RETENTION_MS;
  for (const kind of RECORD_KINDS) {
    const ids = await services.database.read(connection =>
      listIdsDeletedBefore(connection, kind, cutoffTime),
    );
    if (ids.length > 0) await purgeNow(services, kind, ids);
  }
}
