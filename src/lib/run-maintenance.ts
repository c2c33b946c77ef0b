import type { AppServices } from './app-services';
import { readCloudConfig } from './cloud/cloud-config';
import { purgeExpiredRecords } from './recently-deleted/purge';
import { deleteStaleWorkDirectories } from './files/export-files';
import { deleteDiscardedFiles } from './photos/discarded-files';
import { deleteObsoleteRecordingData } from './recording/obsolete-data';

export async function runMaintenance(
  services: Pick<
    AppServices,
    'clock' | 'database' | 'fileSystem' | 'iCloudDrive'
  >,
): Promise<void> {
  await deleteStaleWorkDirectories(services);
  const config = await services.database.read(connection =>
    readCloudConfig(connection, services),
  );
  const hasCloud =
    config.kind === 'icloud'
      ? config.accountId !== null
      : config.kind !== 'none';
  // With a cloud, sync purges after each pull, which may first bring a restore.
  if (!hasCloud) await purgeExpiredRecords(services);
  await deleteDiscardedFiles(services);
  await deleteObsoleteRecordingData(services);
}
