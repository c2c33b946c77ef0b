import { openDatabase, type Database } from '@/db/database';
import { DamagedDatabaseError } from '@/db/errors';
import { getAttachmentDirectory } from '../photos/photo-files';
import {
  getDatabasePath,
  SET_ASIDE_DIRECTORY,
  SNAPSHOT_DIRECTORY,
  type FileServices,
} from './database-files';
import {
  replaceDamagedDatabase,
  type RecoveryServices,
} from './replace-database';

/**
 * Opens the database, and first replaces one that is missing or too damaged to open.
 * It reads no more than opening does: `onDamage` reports what a later query finds.
 */
export async function openAppDatabase(
  services: RecoveryServices,
  onDamage?: () => void,
): Promise<Database> {
  const callbacks = {
    onDamage,
    onEmptyFile: () => assertFirstLaunch(services),
  };
  try {
    return await openDatabase(services, callbacks);
  } catch (error) {
    if (!(error instanceof DamagedDatabaseError)) throw error;
    await replaceDamagedDatabase(services);
    return openDatabase(services, callbacks);
  }
}

async function assertFirstLaunch(services: FileServices): Promise<void> {
  const { fileSystem } = services;
  for (const directory of [
    getDatabasePath(services, SNAPSHOT_DIRECTORY),
    getDatabasePath(services, SET_ASIDE_DIRECTORY),
    getAttachmentDirectory(fileSystem),
  ]) {
    if ((await fileSystem.listDirectory(directory)).length > 0) {
      throw new DamagedDatabaseError(`file is empty, but ${directory} is not`);
    }
  }
}
