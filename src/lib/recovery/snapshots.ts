import { assertIntegrity, writeDatabaseCopy } from '@/db/database-file';
import { DATABASE_FILE_NAME } from '@/services/sql-driver';
import type { AppServices } from '../app-services';
import {
  assertWholePages,
  deleteDatabase,
  getDatabasePath,
  getDatabaseSize,
  moveDatabase,
  PARTIAL_FILE_NAME,
  SNAPSHOT_DIRECTORY,
  type FileServices,
} from './database-files';

export type SnapshotServices = FileServices &
  Pick<AppServices, 'clock' | 'database'>;

export interface Snapshot {
  fileName: string;
  takenAt: number;
}

const SNAPSHOT_NAME_PATTERN = /^\d+\.db$/;

/** Lists the snapshots in `directoryName`, the newest first. */
export async function listSnapshots(
  services: FileServices,
  directoryName: string,
): Promise<Snapshot[]> {
  const files = await services.fileSystem.listDirectory(
    getDatabasePath(services, directoryName),
  );
  return files
    .filter(({ name }) => SNAPSHOT_NAME_PATTERN.test(name))
    .map(({ name }) => ({
      fileName: `${directoryName}/${name}`,
      takenAt: parseInt(name, 10),
    }))
    .sort((first, second) => second.takenAt - first.takenAt);
}

/** Reads the whole file. Call it before anything that would replace a good copy. */
export function checkDatabase(services: SnapshotServices): Promise<void> {
  return services.database.read(async connection => {
    await assertWholePages(services);
    await assertIntegrity(connection);
  });
}

/** A snapshot must not take the space that the next save needs. */
export async function hasSpaceForSnapshot(
  services: FileServices,
): Promise<boolean> {
  const size = await getDatabaseSize(services, DATABASE_FILE_NAME);
  return (await services.fileSystem.getFreeByteCount()) > 2 * size;
}

/** Deletes the earlier snapshots only once the new one is complete. */
export async function renewSnapshot(services: SnapshotServices): Promise<void> {
  const fileName = `${SNAPSHOT_DIRECTORY}/${services.clock.getTime()}.db`;
  await deleteDatabase(services, PARTIAL_FILE_NAME);
  await services.database.read(connection =>
    writeDatabaseCopy(connection, PARTIAL_FILE_NAME),
  );
  await moveDatabase(services, PARTIAL_FILE_NAME, fileName);
  for (const snapshot of await listSnapshots(services, SNAPSHOT_DIRECTORY)) {
    if (snapshot.fileName !== fileName) {
      await deleteDatabase(services, snapshot.fileName);
    }
  }
}
