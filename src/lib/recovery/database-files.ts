// The files beside the database. Every name is relative to `databaseDirectory`.
import { DamagedDatabaseError } from '@/db/errors';
import { DATABASE_FILE_NAME } from '@/services/sql-driver';
import type { Services } from '@/services/services';

export type FileServices = Pick<Services, 'databaseDirectory' | 'fileSystem'>;

export const SNAPSHOT_DIRECTORY = 'heartwood-snapshots';
/** Holds damaged databases and, apart from them, the snapshots that they had. */
export const SET_ASIDE_DIRECTORY = 'heartwood-set-aside';
export const SET_ASIDE_SNAPSHOT_DIRECTORY = `${SET_ASIDE_DIRECTORY}/snapshots`;
export const PRIVACY_FILE_NAME = 'heartwood-privacy.json';
export const IMAGE_LINK_FILE_NAME = 'heartwood-image-links.json';
/** A snapshot or a replacement while it is written. */
export const PARTIAL_FILE_NAME = 'heartwood-partial.db';
/** A complete database that is about to replace the current one. */
export const REPLACEMENT_FILE_NAME = `${SET_ASIDE_DIRECTORY}/replacement.db`;

/** The main file is first, so that an interrupted move never leaves it without its log. */
const FILE_SUFFIXES = ['', '-wal', '-shm', '-journal'];
const PAGE_BYTE_COUNT = 4096;

export function getDatabasePath(
  { databaseDirectory }: FileServices,
  name: string,
): string {
  return `${databaseDirectory}/${name}`;
}

/** Returns 0 for a missing file. */
export async function getDatabaseSize(
  services: FileServices,
  fileName: string,
): Promise<number> {
  const path = getDatabasePath(services, fileName);
  return (await services.fileSystem.getFileInfo(path))?.size ?? 0;
}

/** SQLite reads the missing end of a truncated page as zeros, and reports nothing. */
export async function assertWholePages(services: FileServices): Promise<void> {
  const size = await getDatabaseSize(services, DATABASE_FILE_NAME);
  if (size % PAGE_BYTE_COUNT !== 0) {
    throw new DamagedDatabaseError(`file size ${size} ends inside a page`);
  }
}

/** Moves a closed database with its log. */
export async function moveDatabase(
  services: FileServices,
  sourceName: string,
  targetName: string,
): Promise<void> {
  const { fileSystem } = services;
  const sourcePath = getDatabasePath(services, sourceName);
  const targetPath = getDatabasePath(services, targetName);
  await fileSystem.createDirectory(targetPath.replace(/[^/]*$/, ''));
  for (const suffix of FILE_SUFFIXES) {
    if (await fileSystem.getFileInfo(sourcePath + suffix)) {
      await fileSystem.moveFile(sourcePath + suffix, targetPath + suffix);
    }
  }
}

export async function deleteDatabase(
  services: FileServices,
  fileName: string,
): Promise<void> {
  for (const suffix of FILE_SUFFIXES) {
    await services.fileSystem.deletePath(
      getDatabasePath(services, fileName + suffix),
    );
  }
}
