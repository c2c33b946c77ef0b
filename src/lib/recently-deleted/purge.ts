import { listIdsDeletedBefore, purgeRecords } from '@/db/purge';
import { RECORD_KINDS, RETENTION_MS, type RecordKind } from '@/domain/record';
import type { AppServices } from '../app-services';
import { storeCarriedLinks } from '../family/store-carried-links';
import { deleteDiscardedFiles } from '../photos/discarded-files';
import { deleteObsoleteRecordingData } from '../recording/obsolete-data';

type PurgeServices = Pick<AppServices, 'clock' | 'database' | 'fileSystem'>;

/** Removes deleted records for good, with their photos and recordings. */
export async function purgeDeletedRecords(
  services: PurgeServices,
  kind: RecordKind,
  ids: string[],
): Promise<void> {
  await services.database.write(async transaction => {
    if (kind === 'person') await storeCarriedLinks(transaction, ids);
    await purgeRecords(transaction, kind, ids);
  });
  await deleteDiscardedFiles(services);
  await deleteObsoleteRecordingData(services);
}

export async function purgeExpiredRecords(
  services: PurgeServices,
): Promise<void> {
  const cutoffTime = services.clock.getTime() - RETENTION_MS;
  for (const kind of RECORD_KINDS) {
    const ids = await services.database.read(connection =>
      listIdsDeletedBefore(connection, kind, cutoffTime),
    );
    if (ids.length > 0) await purgeDeletedRecords(services, kind, ids);
  }
}
